import { z } from 'zod';

/** Extend it with a route's own filters. */
export const pageQuery = z.object({
  offset: z.coerce.number().int().min(0).max(1_000_000).default(0),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

/** Ask for one row more than the page holds: it tells whether another page follows, without a count. */
export const pageWindow = ({ offset, limit }) => ({ offset, limit: limit + 1 });

/** `{[key]: rows, nextOffset}` from rows fetched with `pageWindow`. */
export const toPage = (key, rows, { offset, limit }) => ({
  [key]: rows.slice(0, limit),
  nextOffset: rows.length > limit ? offset + limit : null,
});

export async function fetchPage(key, query, page) {
  const { offset, limit } = pageWindow(page);
  return toPage(key, await query.limit(limit).offset(offset).execute(), page);
}
