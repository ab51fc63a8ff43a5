export async function upgradeScoring() {}
