export default async function archiveRoutes() {}
