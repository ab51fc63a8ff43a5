import { claimPlayer } from '../../accounts/users.js';
import { insertMany, prepared, preparedVariants } from '../../storage/queries.js';
import { touch, touchAll } from '../../storage/touched.js';
import { appendEvents, retractEvents } from './events.js';

const STEPS_AT_ONCE = 60;

/** `values` is the rows' cells in one flat list. */
const insertPacked = preparedVariants((db, $, { table, columns, count }) =>
  db
    .insertInto(table)
    .values(
      Array.from({ length: count }, (_, row) =>
        Object.fromEntries(columns.map((column, index) => [column, $[row * columns.length + index]])),
      ),
    ),
);

const updateIfUnchanged = preparedVariants((db, $, { table, key, set, empty }) =>
  db
    .updateTable(table)
    .set(Object.fromEntries(set.map((column) => [column, $[`new ${column}`]])))
    .where((row) =>
      row.and([...key, ...set].map((c) => (empty.includes(c) ? row(c, 'is', null) : row(c, '=', $[c])))),
    ),
);

const addToJournal = prepared((db, $) =>
  db.insertInto('import_steps').values({ importId: $.importId, position: $.position, undo: $.undo }),
);

async function claimByEmail(tx, emails) {
  const accounts = await tx.selectFrom('users').select('email').where('email', 'in', emails).execute();
  for (const { email } of accounts) await claimPlayer(tx, email);
}

/** What each kind of step does. `retract` undoes, and `update`, `refresh` and `settle` serve for both. */
export const ACTIONS = {
  mark() {},

  note: (tx, { tournamentIds }, importId) =>
    insertMany(
      tx,
      'import_tournaments',
      tournamentIds.map((tournamentId) => ({ importId, tournamentId })),
    ),

  async insert(tx, { batches, emails = [] }) {
    for (const { table, columns, values } of batches) {
      await insertPacked({ table, columns, count: values.length / columns.length })(tx, values);
    }
    if (emails.length > 0) await claimByEmail(tx, emails);
  },

  /** A row that someone has edited since keeps their edit. */
  async update(tx, { changes }) {
    for (const { table, key, from, to } of changes) {
      const set = Object.keys(to);
      if (set.length === 0) continue;
      const shape = {
        table,
        key: Object.keys(key),
        set,
        empty: set.filter((column) => from[column] === null),
      };
      const newValues = Object.fromEntries(set.map((column) => [`new ${column}`, to[column]]));
      await updateIfUnchanged(shape)(tx, { ...key, ...from, ...newValues });
    }
  },

  append: appendEvents,
  retract: retractEvents,

  publish: (tx, { tournamentIds }) =>
    tx.updateTable('tournaments').set({ status: 'finished' }).where('id', 'in', tournamentIds).execute(),

  propose: (tx, { divisionId }) => touch(tx, 'division', divisionId),

  refresh: (tx, { entryIds }) => touchAll(tx, 'entry', entryIds),

  settle(tx, { tournamentId, divisionId }) {
    touch(tx, 'division', divisionId);
    touch(tx, 'tournament', tournamentId);
  },
};

/** Steps that only write rows cost what they take. The others leave work for the commit, each kind its own. */
export const kindOf = ({ action }) =>
  ['refresh', 'settle', 'propose', 'append', 'retract'].includes(action) ? action : 'rows';

/** Writes a planner's steps, each in the same transaction as its line of the journal. */
export async function applySteps(lease, planner) {
  const { importId } = lease;
  let stepsDone = 0;
  let coming = planner.takeSteps(STEPS_AT_ONCE);
  for (let steps = await coming; steps.length > 0; steps = await coming) {
    // The thread builds the next steps while these are written.
    coming = planner.takeSteps(STEPS_AT_ONCE);
    coming.catch(() => {});
    await lease.inSlices(
      async (tx) => {
        const step = steps.shift();
        await ACTIONS[step.action](tx, step, importId);
        stepsDone += 1;
        if (step.undo)
          await addToJournal(tx, { importId, position: stepsDone, undo: JSON.stringify(step.undo) });
        return { kind: kindOf(step), hasMore: steps.length > 0 };
      },
      () => ({ stepsDone }),
    );
  }
}
