export async function upgradeOwnership() {}
