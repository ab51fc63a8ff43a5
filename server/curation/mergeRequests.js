import { sql } from 'kysely';
import { mustFind, mustFindSurvivor } from '../access/rights.js';
import { conflict, forbidden } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { newId } from '../storage/ids.js';
import { insertRow } from '../storage/queries.js';
import { comparePair, IDENTITIES } from './identities.js';
import { refuseTooManyOpen } from './inbox/openRequests.js';
import { applyMerge, planMerge } from './merges.js';

const removeRequest = (tx, id) => tx.deleteFrom('merge_requests').where('id', '=', id).execute();
const askedOf = ({ keepId, mergeId, offeredId }) => (offeredId === keepId ? mergeId : keepId);

export async function requestView(db, actor, { id, kind, keepId, mergeId, userId }) {
  const records = await Promise.all(
    [keepId, mergeId].map((side) => mustFindSurvivor(db, IDENTITIES[kind].table, side)),
  );
  const { sides } = await comparePair(db, kind, records);
  return { id, kind, keep: sides[0], merge: sides[1], incoming: userId !== actor.userId };
}

/** One record's owner offers it, and asks the other's owner to agree. */
export async function requestMerge(tx, actor, input) {
  const { kind, keep, merge, owned, obstacle } = await planMerge(tx, actor, input);
  if (owned.length === 0) throw forbidden('Only whoever looks after one of the two can ask for a merge.');
  if (obstacle) throw obstacle;
  await refuseTooManyOpen(tx, actor, 'merge_requests');
  const request = { id: newId(), kind, keepId: keep.id, mergeId: merge.id, offeredId: owned[0].id };
  return requestView(tx, actor, await insertRow(tx, 'merge_requests', { ...request, userId: actor.userId }));
}

async function ownsSide(db, actor, kind, id) {
  const { table, canEdit } = IDENTITIES[kind];
  return canEdit(db, actor, await mustFindSurvivor(db, table, id));
}

export async function acceptRequest(tx, actor, id) {
  const request = await mustFind(tx, 'merge_requests', id);
  if (!(await ownsSide(tx, actor, request.kind, askedOf(request)))) {
    throw forbidden('Only whoever looks after the other record can agree.');
  }
  // The offered profile may have been claimed since, and then it is no longer the asker's to give.
  if (!(await ownsSide(tx, request, request.kind, request.offeredId))) {
    throw conflict('request_outdated', 'Whoever asked no longer looks after that record.');
  }
  await removeRequest(tx, id);
  return applyMerge(tx, actor, await planMerge(tx, actor, request));
}

export async function dropRequest(tx, actor, id) {
  const request = await mustFind(tx, 'merge_requests', id);
  if (request.userId !== actor.userId && !(await ownsSide(tx, actor, request.kind, askedOf(request)))) {
    throw forbidden('This request is between others.');
  }
  await removeRequest(tx, id);
}

/** The merge requests that wait for a user's answer. */
export function selectMergesAskedOf(db, userId) {
  const asked = sql`case when "offeredId" = "keepId" then "mergeId" else "keepId" end`;
  const managesAsked = ({ table, manages }) =>
    db
      .selectFrom(`${table} as named`)
      .innerJoin(table, `${table}.id`, 'named.canonicalId')
      .select('named.id')
      .where('named.id', '=', asked)
      .where(manages(db, userId));
  return db
    .selectFrom('merge_requests')
    .where((row) => row.or(Object.values(IDENTITIES).map((kind) => row.exists(managesAsked(kind)))));
}

/** Those that I made, and those that wait for my answer. */
export async function requestsOf(db, actor, page) {
  const incoming = selectMergesAskedOf(db, actor.userId).select('id');
  const query = db
    .selectFrom('merge_requests')
    .selectAll()
    .where((row) => row('userId', '=', actor.userId).or('id', 'in', incoming))
    .orderBy('id', 'desc');
  const { rows, nextOffset } = await fetchPage('rows', query, page);
  return { requests: await Promise.all(rows.map((row) => requestView(db, actor, row))), nextOffset };
}
