export async function createHistoryTables() {}
