export async function upgradeDirectory() {}
