export { groupBy } from '../../history/figures.js';

/** The value under a key, made on first use. */
export function ensure(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

export const addTo = (map, key, item) => ensure(map, key, () => []).push(item);

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
export const idsOf = (rows) => rows.map(({ id }) => id);
