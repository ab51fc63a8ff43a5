import { mustFind } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, inUse } from '../http/errors.js';
import { assertNoneRunning, isAbandoned, Lease } from './write/lease.js';
import { rollBack } from './write/rollBack.js';

/** A later import may have put places, totals or sheets on this one's rows, so it has to go first. */
async function assertNothingBuiltOn(tx, importId) {
  const later = await tx
    .selectFrom('import_tournaments as own')
    .innerJoin('import_tournaments as other', 'other.tournamentId', 'own.tournamentId')
    .innerJoin('imports', 'imports.id', 'other.importId')
    .select(['imports.id', 'fileName'])
    .where('own.importId', '=', importId)
    .where('other.importId', '>', importId)
    .orderBy('imports.id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!later) return;
  const message = `A later import (${later.fileName}) added to the same tournament. Undo that one first.`;
  throw conflict('undo_later_first', message, { later });
}

async function assertStillFiledHere(tx, { id, organizationId }) {
  const moved = tx
    .selectFrom('import_tournaments')
    .innerJoin('tournaments', 'tournaments.id', 'tournamentId')
    .select('tournaments.id')
    .where('importId', '=', id)
    .where((row) => row('organizationId', 'is', null).or('organizationId', '!=', organizationId));
  if (await moved.executeTakeFirst())
    throw inUse('A tournament of this import has since left the organization.');
}

async function completeUndo(store, lease, actor, { id, organizationId, fileName, summary }) {
  const kept = await rollBack(store.db, lease, organizationId);
  await lease.transact(async (tx) => {
    await recordChange(tx, actor, {
      action: 'import.undo',
      subjectId: id,
      organizationId,
      details: { fileName, kept },
    });
    return { status: 'undone', runner: null, summary: JSON.stringify({ ...JSON.parse(summary), kept }) };
  });
}

/** Takes back an import that did not get to its end. */
export async function abandon(store, lease, organizationId) {
  await lease.transact(() => ({ status: 'failing' }));
  await rollBack(store.db, lease, organizationId);
  await lease.transact(() => ({ status: 'failed', runner: null }));
}

/** Removes what an import added, except what other records have come to rely on. */
export async function undoImport(store, actor, importId, onStart) {
  const lease = new Lease(store, importId);
  let row;
  await lease.take(async (tx, held) => {
    row = await mustFind(tx, 'imports', importId);
    await assertNoneRunning(tx, row.organizationId);
    if (row.status !== 'done') throw conflict('already_undone', 'This import has already been taken back.');
    await assertNothingBuiltOn(tx, importId);
    await assertStillFiledHere(tx, row);
    await tx
      .updateTable('imports')
      .set({ ...held, status: 'undoing', stepsDone: 0 })
      .where('id', '=', importId)
      .execute();
  });
  try {
    onStart?.(importId);
    await completeUndo(store, lease, actor, row);
  } finally {
    lease.drop();
  }
}

async function takeOver(store, row) {
  const lease = new Lease(store, row.id);
  const isTaken = await lease.take(async (tx, held) => {
    const { numUpdatedRows } = await tx
      .updateTable('imports')
      .set(held)
      .where((found) => found.and({ id: row.id, runner: row.runner, heartbeatAt: row.heartbeatAt }))
      .executeTakeFirst();
    return numUpdatedRows > 0n;
  });
  if (!isTaken) return;
  try {
    if (row.status !== 'undoing') return await abandon(store, lease, row.organizationId);
    await completeUndo(store, lease, { userId: null, now: new Date().toISOString() }, row);
  } finally {
    lease.drop();
  }
}

/** Takes back each import whose process died, and finishes each undo. Any number of processes may call it. */
export async function recoverAbandoned(store) {
  const unfinished = await store.db
    .selectFrom('imports')
    .selectAll()
    .where('runner', 'is not', null)
    .execute();
  for (const row of unfinished.filter(isAbandoned)) await takeOver(store, row);
}
