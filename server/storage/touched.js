const notesByTransaction = new WeakMap();
const NOTHING = new Map();

export const startNoting = (tx) => notesByTransaction.set(tx, new Map());

/**
 * Notes that a write changed a record, so that the derivers bring what follows from it up to date before
 * the commit. `derivers.js` lists the kinds. A `detail` is kept for them beside the id.
 */
export function touch(tx, kind, id, detail) {
  const notes = notesByTransaction.get(tx);
  if (!notes.has(kind)) notes.set(kind, new Map());
  const ofKind = notes.get(kind);
  if (!ofKind.has(id)) ofKind.set(id, []);
  if (detail !== undefined) ofKind.get(id).push(detail);
}

export function touchAll(tx, kind, ids) {
  for (const id of ids) touch(tx, kind, id);
}

/** Each touched id of this kind, with its details in the order that they were noted. */
export const touched = (tx, kind) => notesByTransaction.get(tx).get(kind) ?? NOTHING;
