import { setImmediate as nextTurn } from 'node:timers/promises';
import { newId } from './ids.js';
import { prepared, preparedVariants } from './queries.js';
import { tableOf } from './statements.js';

/** Raised by every write. */
const ANYTHING = 'anything';
/** Raised by every write that is not confined to scopes, and part of each scope's revision. */
export const RECORDS = 'records';
// Nothing public is read from these, so signing in or looking for duplicates lapses nothing.
const UNREAD_TABLES = new Set([
  'sessions',
  'sign_in_codes',
  'rate_windows',
  'duplicate_backlog',
  'duplicate_pairs',
]);

const confinements = new WeakMap();

/** Says that if this write changed no tables but `tables`, what was read of other scopes than `scopes` holds. */
export const confineRevision = (tx, tables, scopes) => confinements.set(tx, { tables, scopes });

const forgetStamps = prepared((db) => db.deleteFrom('revisions'));
const saveStamps = preparedVariants((db, $, count) =>
  db
    .insertInto('revisions')
    .values(Array.from({ length: count }, (_, index) => ({ scope: $[index], stamp: $.stamp })))
    .onConflict((clash) => clash.column('scope').doUpdateSet({ stamp: $.stamp })),
);

/**
 * Raises the revisions of what a write changed, judged by the statements that it ran, so nobody can forget to.
 * A stamp is unique and not a count, so that none comes round again after a backup is restored.
 */
export async function raiseRevisions(tx, changes) {
  const changed = changes.map(tableOf).filter((table) => !UNREAD_TABLES.has(table));
  if (changed.length === 0) return;
  const confinement = confinements.get(tx);
  const isConfined = confinement && changed.every((table) => confinement.tables.has(table));
  if (!isConfined) await forgetStamps(tx);
  const scopes = [ANYTHING, ...(isConfined ? confinement.scopes : [RECORDS])];
  await saveStamps(scopes.length)(tx, { ...scopes, stamp: newId() });
}

const findStampsUnless = prepared((db, $) =>
  db
    .selectFrom('revisions')
    .selectAll()
    .where(db.selectFrom('revisions').select('stamp').where('scope', '=', ANYTHING), '!=', $.known),
);

/**
 * Gives `of(scope)`: a text that differs after any commit, by any process, that could change the scope, or with
 * no scope anything. The database is asked afresh each time, but once for all who ask at the same moment.
 */
export function watchRevisions(db) {
  let stamps = new Map();
  let strays = 0;
  let lastLook = Promise.resolve();
  let nextLook = null;

  async function look() {
    await Promise.allSettled([lastLook, nextTurn()]);
    [lastLook, nextLook] = [nextLook, null];
    const rows = await findStampsUnless(db, { known: stamps.get(ANYTHING) ?? '' });
    if (rows.length > 0) stamps = new Map(rows.map(({ scope, stamp }) => [scope, stamp]));
  }

  return {
    async of(scope = ANYTHING) {
      await (nextLook ??= look());
      return [stamps.get(RECORDS), stamps.get(scope), strays].join('.');
    },
    /** Something changed without a stamp, so nothing that this process has read still holds. */
    lapseAll: () => (strays += 1),
  };
}
