// A screen's first reads can come this long before it subscribes.
const OPENING_MS = 10_000;

/** Watches the revision on replies, so that a screen need not read again what it has only just read. */
export function createRevisionWatch(now = Date.now) {
  let latest;
  let changedAt = -Infinity;
  let isFirst = true;

  return {
    /** A failed read has no revision. */
    note(revision) {
      if (!isFirst && revision !== latest) changedAt = now();
      [latest, isFirst] = [revision, false];
    },
    /** Whether this is a greeting, and all that was read since a screen opened is as new as it. */
    bringsNoNews: ({ revision }, openedAt) =>
      Boolean(revision) && revision === latest && changedAt < openedAt - OPENING_MS,
  };
}
