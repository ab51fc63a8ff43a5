export async function refreshEntries() {}
