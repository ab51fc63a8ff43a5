/** The value under a key, made on first use. */
export function ensure(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

export const addTo = (map, key, item) => ensure(map, key, () => []).push(item);

/** Gives a Map, since most groups here are by record and not by text. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
export const idsOf = (rows) => rows.map(({ id }) => id);
