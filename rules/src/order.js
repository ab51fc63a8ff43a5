export const compareText = (a, b) => (a < b ? -1 : Number(a > b));

/** The one order of a game's log, the same on every device whatever order events arrived in. */
export const compareEvents = (a, b) =>
  a.seq - b.seq ||
  Date.parse(a.createdAt) - Date.parse(b.createdAt) ||
  compareText(a.deviceId, b.deviceId) ||
  compareText(a.id, b.id);

/** Joins logs into one, in order. The first copy of an id wins. */
export function mergeLogs(...logs) {
  const byId = new Map();
  for (const log of logs) {
    for (const event of log) if (!byId.has(event.id)) byId.set(event.id, event);
  }
  return [...byId.values()].sort(compareEvents);
}
