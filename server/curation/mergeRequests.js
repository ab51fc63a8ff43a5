import { mustFind, mustFindSurvivor } from '../access/rights.js';
import { conflict, forbidden } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { newId } from '../storage/ids.js';
import { insertRow } from '../storage/queries.js';
import { comparePair, IDENTITIES } from './identities.js';
import { applyMerge, planMerge } from './merges.js';

const MAX_OPEN_REQUESTS = 200;

const removeRequest = (tx, id) => tx.deleteFrom('merge_requests').where('id', '=', id).execute();
const askedOf = ({ keepId, mergeId, offeredId }) => (offeredId === keepId ? mergeId : keepId);

async function requestView(db, actor, { id, kind, keepId, mergeId, userId }) {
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
  const open = await tx
    .selectFrom('merge_requests')
    .select('id')
    .where('userId', '=', actor.userId)
    .execute();
  if (open.length >= MAX_OPEN_REQUESTS) {
    throw conflict('too_many_requests_open', `At most ${MAX_OPEN_REQUESTS} merge requests can wait at once.`);
  }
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

/** Those that I made, and those that wait for my answer. */
export async function requestsOf(db, actor, page) {
  const { userId } = actor;
  const organizations = db
    .selectFrom('organization_admins')
    .select('organizationId')
    .where('userId', '=', userId);
  const asked = (row) =>
    row
      .case()
      .when('offeredId', '=', row.ref('keepId'))
      .then(row.ref('mergeId'))
      .else(row.ref('keepId'))
      .end();
  const isMine = (row, table, mine) =>
    row.exists(db.selectFrom(table).select(`${table}.id`).where(`${table}.id`, '=', asked(row)).where(mine));
  const myTeam = (team) =>
    team.or([
      team('ownerId', '=', userId),
      team('clubId', 'in', organizations),
      team('organizationId', 'in', organizations),
    ]);
  const myPlayer = (player) =>
    player('players.userId', '=', userId).or(
      player('players.userId', 'is', null).and(
        player('registrarId', '=', userId).or('organizationId', 'in', organizations),
      ),
    );
  const query = db
    .selectFrom('merge_requests')
    .selectAll()
    .where((row) =>
      row.or([row('userId', '=', userId), isMine(row, 'teams', myTeam), isMine(row, 'players', myPlayer)]),
    )
    .orderBy('id', 'desc');
  const { rows, nextOffset } = await fetchPage('rows', query, page);
  return { requests: await Promise.all(rows.map((row) => requestView(db, actor, row))), nextOffset };
}
