export default async function importRoutes() {}
