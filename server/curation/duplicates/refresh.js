import { uniqBy } from 'es-toolkit';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { insertMany, prepared } from '../../storage/queries.js';
import { listIn } from '../../storage/sql.js';
import { clearBacklog, findBacklog } from './backlog.js';
import { CANDIDATES, namesakesOf } from './candidates.js';
import { pairKey } from './facts.js';
import { judgePairs } from './judge.js';

const TEAMS_A_TURN = { player: 4, team: 100 };
const PATIENCE_MS = 3000;
// A very common name would otherwise fill the list with every pair of its bearers.
const NAMESAKES_COMPARED = 5;

const removePairsBy = (column) =>
  prepared((db, $) =>
    db
      .deleteFrom('duplicate_pairs')
      .where('organizationId', '=', $.organizationId)
      .where(column, 'in', listIn(db, $.ids))
      .returning(['firstId', 'secondId']),
  );
const REMOVALS = ['firstId', 'secondId'].map(removePairsBy);

const neighboursIn = (ids) =>
  ids.flatMap((id, index) =>
    ids.slice(Math.max(0, index - NAMESAKES_COMPARED), index).map((earlier) => [earlier, id]),
  );

/** Weighs again every stored pair of these records, and the new `pairs` with them. */
export async function reweigh(tx, list, ids, pairs = []) {
  const { organizationId, kind } = list;
  const values = { organizationId, ids: JSON.stringify([...new Set([...ids, ...pairs.flat()])]) };
  const all = [...pairs];
  for (const remove of REMOVALS) {
    for (const { firstId, secondId } of await remove(tx, values)) all.push([firstId, secondId]);
  }
  const distinct = uniqBy(all, (pair) => pairKey(...pair)).map((pair) => pair.toSorted());
  const rows = (await judgePairs(tx, list, distinct)).map(({ a, b, score, sure }) => ({
    organizationId,
    kind,
    firstId: a.id,
    secondId: b.id,
    score,
    sure: Number(sure),
  }));
  await insertMany(tx, 'duplicate_pairs', rows);
}

async function takeTurn(tx, list) {
  const backlog = await findBacklog(tx, { ...list, limit: TEAMS_A_TURN[list.kind] });
  const teamIds = backlog.map(({ teamId }) => teamId);
  if (teamIds.length === 0) return;
  const values = { ...list, teamIds: JSON.stringify(teamIds) };
  const { ids, sortNames, alike } = await CANDIDATES[list.kind](tx, values);
  const namesakes = await namesakesOf(tx, list, sortNames);
  await reweigh(tx, list, ids, [...alike, ...namesakes.flatMap(neighboursIn)]);
  await clearBacklog(tx, list, teamIds);
}

/**
 * Brings a `list`, which is `{organizationId, kind}`, up to date with what has changed since it was last read.
 * It works in turns, so scoring goes on between them, and resolves to false if some is left for the next call.
 */
export async function catchUp({ db, write }, list) {
  const deadline = performance.now() + PATIENCE_MS;
  while ((await findBacklog(db, { ...list, limit: 1 })).length > 0) {
    if (performance.now() > deadline) return false;
    await write((tx) => takeTurn(tx, list));
    await nextTurn();
  }
  return true;
}
