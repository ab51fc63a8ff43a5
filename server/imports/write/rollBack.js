import { ACTIONS, kindOf } from './apply.js';
import { removeUnused } from './remove.js';

const LAST_POSITION = 2 ** 31 - 1;
/** Other imports share these, so those that stay remain in the journal, to go with the last import that uses them. */
const SHARED_TABLES = new Set(['organizations', 'series', 'teams', 'players']);

const stepBefore = (tx, importId, position) =>
  tx
    .selectFrom('import_steps')
    .selectAll()
    .where('importId', '=', importId)
    .where('position', '<', position)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();

const UNDOING = { ...ACTIONS, remove: removeUnused };

/** Takes back one step and strikes it from the journal. Gives the ids of its rows that had to stay. */
async function undoStep(tx, { importId, position }, undo) {
  const kept = (await UNDOING[undo.action](tx, undo)) ?? [];
  const isThisStep = (step) => step.and({ importId, position });
  if (kept.length > 0 && SHARED_TABLES.has(undo.table)) {
    const rest = JSON.stringify({ ...undo, keys: kept });
    await tx.updateTable('import_steps').set({ undo: rest }).where(isThisStep).execute();
  } else await tx.deleteFrom('import_steps').where(isThisStep).execute();
  return kept;
}

/** Plays an import's journal backwards. It can stop anywhere and be run again. */
async function playBackwards(lease, importId, progress) {
  const kept = {};
  let position = LAST_POSITION;
  let stepsDone = 0;
  await lease.inSlices(
    async (tx) => {
      const step = await stepBefore(tx, importId, position);
      if (!step) return { hasMore: false };
      const undo = JSON.parse(step.undo);
      const { length } = await undoStep(tx, step, undo);
      if (length > 0) kept[undo.table] = (kept[undo.table] ?? 0) + length;
      position = step.position;
      stepsDone += 1;
      return { kind: kindOf(undo), hasMore: true };
    },
    () => progress(stepsDone),
  );
  return kept;
}

const undoneWithLeftovers = (db, organizationId) =>
  db
    .selectFrom('imports')
    .select('id')
    .where('organizationId', '=', organizationId)
    .where('status', 'in', ['undone', 'failed'])
    .where((row) =>
      row.exists(row.selectFrom('import_steps').select('position').whereRef('importId', '=', 'imports.id')),
    )
    .execute();

/**
 * Takes back all that an import wrote, whether it finished, failed or died half way.
 * Gives, for each table, how many rows stay because other records rely on them.
 */
export async function rollBack(db, lease, organizationId) {
  const { importId } = lease;
  await lease.transact(async (tx) => {
    const steps = tx
      .selectFrom('import_steps')
      .select(tx.fn.countAll().as('stepCount'))
      .where('importId', '=', importId);
    return { ...(await steps.executeTakeFirst()), stepsDone: 0 };
  });
  const kept = await playBackwards(lease, importId, (stepsDone) => ({ stepsDone }));
  for (const { id } of await undoneWithLeftovers(db, organizationId))
    await playBackwards(lease, id, () => {});
  await lease.transact(async (tx) => {
    await tx.deleteFrom('import_tournaments').where('importId', '=', importId).execute();
  });
  return kept;
}
