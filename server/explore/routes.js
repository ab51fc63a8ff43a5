export default async function exploreRoutes() {}
