export default async function organizationRoutes() {}
