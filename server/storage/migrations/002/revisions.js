export async function upgradeRevisions() {}
