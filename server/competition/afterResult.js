export async function afterResult() {}
