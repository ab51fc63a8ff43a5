export async function createImportTables() {}
