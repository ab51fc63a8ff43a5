/** A query's key: its subject first, then ids and filters, so that any prefix can be invalidated. */
export const cacheKey = (subject, ...parts) => [subject, ...parts.map((part) => part ?? null)];
