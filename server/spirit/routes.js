export default async function spiritRoutes() {}
