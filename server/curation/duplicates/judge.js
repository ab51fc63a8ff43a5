import { refuseSameGame } from '../identities.js';
import { SimilarNames } from '../similarNames.js';
import { namesakesOf } from './candidates.js';
import { gendersDiffer, metInATournament, weigh } from './evidence.js';
import { loadRecords, pairKey, toldApart } from './facts.js';

// Past this many bearers a name is simply common, and they are not all compared with each other.
const MOST_NAMESAKES = 12;

function areAlike(a, b) {
  if (a.sortName === b.sortName) return true;
  const names = new SimilarNames();
  names.add(a.name, a);
  return names.like(b.name).length > 0;
}

async function areTwo(db, kind, a, b) {
  if (gendersDiffer(a, b) || !areAlike(a, b)) return true;
  if (!metInATournament(a, b)) return false;
  // A name can be typed twice in one tournament. Two like names there are siblings or strangers.
  return kind === 'team' || a.sortName !== b.sortName || Boolean(await refuseSameGame(db, a, b));
}

/** The ids of the records whose name is known to belong to more than one. */
function contestedIds(groups, records, apart) {
  const clash = (a, b) =>
    a && b && !gendersDiffer(a, b) && (metInATournament(a, b) || apart.has(pairKey(a.id, b.id)));
  const isContested = (ids) =>
    ids.length > MOST_NAMESAKES ||
    ids.some((id, index) => ids.slice(0, index).some((other) => clash(records.get(id), records.get(other))));
  return new Set(groups.filter((ids) => ids.length > 2 && isContested(ids)).flat());
}

const belongsTo = (organizationId) => (record) =>
  !record.userId && [record.organizationId, record.clubId].includes(organizationId);

/**
 * Weighs pairs of ids as things stand, and gives `{a, b, evidence, score, sure}` for those that may be one.
 * A pair is sure only if the organization can merge it without asking anyone.
 */
export async function judgePairs(db, list, pairs) {
  const records = await loadRecords(db, list.kind, [...new Set(pairs.flat())]);
  const groups = await namesakesOf(
    db,
    list,
    [...records.values()].map(({ sortName }) => sortName),
  );
  const others = groups
    .filter((ids) => ids.length <= MOST_NAMESAKES)
    .flat()
    .filter((id) => !records.has(id));
  for (const [id, record] of await loadRecords(db, list.kind, others)) records.set(id, record);
  const apart = await toldApart(db, list, [...records.keys()]);
  const contested = contestedIds(groups, records, apart);

  const judged = [];
  for (const pair of pairs) {
    const [a, b] = pair.map((id) => records.get(id));
    if (!a || !b || a === b || apart.has(pairKey(...pair)) || (await areTwo(db, list.kind, a, b))) continue;
    const { sure, ...weight } = weigh(list.kind, a, b, { contested: contested.has(a.id) });
    const isFree = [a, b].every(belongsTo(list.organizationId)) && !(a.email && b.email);
    judged.push({ a, b, ...weight, sure: sure && isFree });
  }
  return judged;
}
