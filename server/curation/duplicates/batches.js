import { chunk } from 'es-toolkit';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { administeredOrganization } from '../../access/rights.js';
import { conflict, notFound } from '../../http/errors.js';
import { newId } from '../../storage/ids.js';
import { IDENTITIES } from '../identities.js';
import { applyMerge, mayUnmerge, planMerge, unmerge } from '../merges.js';
import { judgePairs } from './judge.js';
import { catchUp, reweigh } from './refresh.js';
import { idsOf, rankedPairs, sureIn } from './suggestions.js';

const MERGES_A_TURN = 10;
const MOST_IN_A_BATCH = 2000;
const BATCHES_LISTED = 10;

/** Counts the items for which `work` says yes. Each turn is a write of its own, so scoring goes on between them. */
async function countInTurns({ write }, items, work) {
  let count = 0;
  for (const turn of chunk(items, MERGES_A_TURN)) {
    count += await write(async (tx) => {
      let done = 0;
      for (const item of turn) done += Number(await work(tx, item));
      return done;
    });
    await nextTurn();
  }
  return count;
}

/** Earlier merges of the batch may have changed what is known, so a pair is weighed once more. */
async function mergeIfSure(tx, actor, batch, ids) {
  const { kind } = batch;
  const [pair] = await judgePairs(tx, batch, [await survivorsOf(tx, kind, ids)]);
  if (pair?.sure) {
    const [keep, merge] = pair.a.past.length >= pair.b.past.length ? [pair.a, pair.b] : [pair.b, pair.a];
    const plan = await planMerge(tx, actor, { kind, keepId: keep.id, mergeId: merge.id });
    if (plan.owned.length === 2 && !plan.obstacle) return Boolean(await applyMerge(tx, actor, plan, batch));
  }
  await reweigh(tx, batch, ids);
  return false;
}

async function survivorsOf(db, kind, ids) {
  const query = db.selectFrom(IDENTITIES[kind].table).select('canonicalId').where('id', 'in', ids);
  return (await query.orderBy('id').execute()).map(({ canonicalId }) => canonicalId);
}

/** Merges every sure pair. `expected` is how many the admin was shown, so that none is merged unseen. */
export async function mergeSurePairs(store, actor, organizationId, { kind, expected }) {
  const { db } = store;
  await administeredOrganization(db, actor, organizationId);
  const batch = { id: newId(), organizationId, kind };
  const isCurrent = await catchUp(store, batch);
  const count = await sureIn(db, batch);
  if (!isCurrent || count !== expected) {
    throw conflict('suggestions_changed', 'The suggestions have changed. Look at them again.');
  }
  const pairs = await rankedPairs(db, batch, { offset: 0, limit: Math.min(count, MOST_IN_A_BATCH) });
  const merged = await countInTurns(store, pairs.map(idsOf), (tx, ids) => mergeIfSure(tx, actor, batch, ids));
  return { id: merged > 0 ? batch.id : null, merged };
}

/** An organization's latest batches that still have merges to undo. */
export async function batchesOf(db, actor, organizationId) {
  await administeredOrganization(db, actor, organizationId);
  const batches = await db
    .selectFrom('merges')
    .select((row) => ['batchId as id', 'kind', 'at', row.fn.countAll().as('count')])
    .where('organizationId', '=', organizationId)
    .where('batchId', 'is not', null)
    .groupBy(['batchId', 'kind', 'at'])
    .orderBy('batchId', 'desc')
    .limit(BATCHES_LISTED)
    .execute();
  return { batches };
}

/** Undoes a batch's merges, latest first. Those that are no longer the actor's to undo are `left`. */
export async function undoBatch(store, actor, batchId) {
  const ofBatch = (db) => db.selectFrom('merges').selectAll().where('batchId', '=', batchId);
  const edges = await ofBatch(store.db).orderBy('id', 'desc').execute();
  if (edges.length === 0) throw notFound('batch of merges');
  await administeredOrganization(store.db, actor, edges[0].organizationId);
  const undone = await countInTurns(store, edges, async (tx, edge) => {
    const stands = await ofBatch(tx).where('id', '=', edge.id).executeTakeFirst();
    if (!stands || !(await mayUnmerge(tx, actor, edge))) return false;
    await unmerge(tx, actor, edge.id);
    return true;
  });
  return { undone, left: edges.length - undone };
}
