export async function upgradeHistory() {}
