export default async function reportRoutes() {}
