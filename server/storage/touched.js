const notesByTransaction = new WeakMap();
const NOTHING = new Map();

/** `changes` is `{stated, derived}`: what the write's own statements changed, and what the derivers' did. */
export const startNoting = (tx, changes) => notesByTransaction.set(tx, { kinds: new Map(), changes });

/**
 * Notes that a write changed a record, so that the derivers bring what follows from it up to date before
 * the commit. `derivers.js` lists the kinds. A `detail` is kept for them beside the id.
 */
export function touch(tx, kind, id, detail) {
  const { kinds } = notesByTransaction.get(tx);
  if (!kinds.has(kind)) kinds.set(kind, new Map());
  const ofKind = kinds.get(kind);
  if (!ofKind.has(id)) ofKind.set(id, []);
  if (detail !== undefined) ofKind.get(id).push(detail);
}

export function touchAll(tx, kind, ids) {
  for (const id of ids) touch(tx, kind, id);
}

/** Each touched id of this kind, with its details in the order that they were noted. */
export const touched = (tx, kind) => notesByTransaction.get(tx).kinds.get(kind) ?? NOTHING;

export const touchedKinds = (tx) => [...notesByTransaction.get(tx).kinds.keys()];

/** The tables and columns that have been written so far, as `{stated, derived}` sets of `changesBy`. */
export const writtenBy = (tx) => notesByTransaction.get(tx).changes;
