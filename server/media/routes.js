export default async function mediaRoutes() {}
