export async function upgradeImports() {}
