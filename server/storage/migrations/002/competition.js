export async function upgradeCompetition() {}
