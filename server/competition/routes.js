export default async function competitionRoutes() {}
