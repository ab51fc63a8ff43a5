import { isErased } from '../access/erased.js';
import { mustFind, mustFindSurvivor } from '../access/rights.js';
import { recordChange } from '../audit/record.js';
import { conflict, forbidden, notFound, Refusal } from '../http/errors.js';
import { newId } from '../storage/ids.js';
import { insertRow } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { touchEntriesAndTournaments } from '../tournaments/touches.js';
import { comparePair, IDENTITIES } from './identities.js';

const acrossOwners = () =>
  new Refusal(403, 'merge_across_owners', 'Someone else looks after one of the two, and has to agree.');

export async function openRecord(db, table, id) {
  const record = await mustFindSurvivor(db, table, id);
  // An erased profile must not be tied to a name again.
  if (isErased(record)) throw notFound('player');
  return record;
}

/** The two surviving records, the right way round, with those that the actor `owns` and any `obstacle`. */
export async function planMerge(db, actor, { kind, keepId, mergeId }) {
  const { table, canEdit, precedence, obstacle } = IDENTITIES[kind];
  const records = [await openRecord(db, table, keepId), await openRecord(db, table, mergeId)];
  const swapped = precedence(records[1]) > precedence(records[0]);
  const [keep, merge] = swapped ? records.toReversed() : records;
  const owned = [];
  for (const record of records) if (await canEdit(db, actor, record)) owned.push(record);
  return {
    kind,
    keep,
    merge,
    swapped,
    owned,
    obstacle:
      keep.id === merge.id
        ? conflict('already_merged', 'They are one record already.')
        : await obstacle(db, keep, merge),
  };
}

const refusalOf = ({ owned, obstacle }) => obstacle ?? (owned.length < 2 ? acrossOwners() : null);

export async function previewMerge(db, actor, input) {
  const plan = await planMerge(db, actor, input);
  const { sides, together } = await comparePair(db, plan.kind, [plan.keep, plan.merge]);
  const refusal =
    plan.owned.length > 0
      ? refusalOf(plan)
      : forbidden('Only whoever looks after these records can merge them.');
  return {
    keep: sides[0],
    merge: sides[1],
    result: { name: plan.keep.name, ...together },
    swapped: plan.owned.length > 0 && plan.swapped,
    refusal: refusal && { code: refusal.code, message: refusal.message },
  };
}

/** Points these records at `canonicalId`, then moves every total that they count in. */
async function repoint(tx, kind, ids, canonicalId) {
  const { table, entries } = IDENTITIES[kind];
  if (kind === 'team') touch(tx, 'team', canonicalId);
  await tx.updateTable(table).set({ canonicalId }).where('id', 'in', ids).execute();
  touchEntriesAndTournaments(
    tx,
    await entries(tx, canonicalId).select(['entries.id', 'entries.tournamentId']).execute(),
  );
}

/** The organization whose trail a merge belongs in: a record's own, or the latest that it played in. */
async function organizationOf(tx, { kind, keep, merge }) {
  const own = keep.organizationId ?? merge.organizationId ?? keep.clubId ?? merge.clubId;
  if (own) return own;
  const latest = await IDENTITIES[kind]
    .entries(tx, keep.id)
    .innerJoin('tournaments', 'tournaments.id', 'entries.tournamentId')
    .select('tournaments.organizationId')
    .where('tournaments.organizationId', 'is not', null)
    .orderBy('startDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.organizationId ?? null;
}

const recordMerge = (tx, actor, verb, { kind, keptId, mergedId, organizationId }) =>
  recordChange(tx, actor, {
    action: `${kind}.${verb}`,
    subjectId: keptId,
    organizationId,
    details: { mergedId },
  });

export async function mergeView(db, { id, kind, at, keptId, mergedId }) {
  const { table } = IDENTITIES[kind];
  const [keep, merge] = [await mustFind(db, table, keptId), await mustFind(db, table, mergedId)];
  const survivor = await mustFindSurvivor(db, table, keptId);
  const side = (record) => ({ id: record.id, name: survivor.hidden ? survivor.name : record.name });
  return { id, kind, at, keep: side(keep), merge: side(merge) };
}

/** Carries out a plan whose owners have all agreed. No record is rewritten, so it can be undone. */
export async function applyMerge(tx, actor, plan, batch) {
  if (plan.obstacle) throw plan.obstacle;
  const { kind, keep, merge } = plan;
  const aliases = tx.selectFrom(IDENTITIES[kind].table).select('id').where('canonicalId', '=', merge.id);
  const carried = await IDENTITIES[kind].onMerge?.(tx, keep, merge);
  await repoint(tx, kind, aliases, keep.id);
  const edge = await insertRow(tx, 'merges', {
    id: newId(),
    kind,
    keptId: keep.id,
    mergedId: merge.id,
    organizationId: batch?.organizationId ?? (await organizationOf(tx, plan)),
    batchId: batch?.id,
    carried: carried && JSON.stringify(carried),
    at: actor.now,
  });
  await recordMerge(tx, actor, 'merge', edge);
  return mergeView(tx, edge);
}

export async function mergeRecords(tx, actor, input) {
  const plan = await planMerge(tx, actor, input);
  if (plan.owned.length < 2) throw acrossOwners();
  return applyMerge(tx, actor, plan);
}

/** A record and all that had been merged into it by the time it was merged itself. */
async function branchOf(tx, id) {
  const ids = [id];
  for (const keptId of ids) {
    const edges = await tx.selectFrom('merges').select('mergedId').where('keptId', '=', keptId).execute();
    ids.push(...edges.map(({ mergedId }) => mergedId));
  }
  return ids;
}

/** Either record's owner may part them again. */
export async function mayUnmerge(db, actor, { kind, keptId, mergedId }) {
  const { table, canEdit } = IDENTITIES[kind];
  return (
    (await canEdit(db, actor, await mustFindSurvivor(db, table, keptId))) ||
    canEdit(db, actor, { id: mergedId })
  );
}

export async function unmerge(tx, actor, id) {
  const edge = await mustFind(tx, 'merges', id);
  if (!(await mayUnmerge(tx, actor, edge))) {
    throw forbidden('Only whoever looks after one of the two can undo their merge.');
  }
  const { table, onUnmerge } = IDENTITIES[edge.kind];
  const survivor = await mustFindSurvivor(tx, table, edge.keptId);
  await tx.deleteFrom('merges').where('id', '=', id).execute();
  await repoint(tx, edge.kind, await branchOf(tx, edge.mergedId), edge.mergedId);
  await onUnmerge(tx, survivor, edge);
  await recordMerge(tx, actor, 'unmerge', edge);
}
