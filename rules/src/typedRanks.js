import { rankAround } from './ranking.js';

// `groups` are a pool's level teams, best first, each a list of ids. A typed rank either overrules the
// results or settles a tie. The second kind keeps that tie as `{rank, teamIds}` and lasts only as long.

const groupOf = (groups, teamId) => groups.find((group) => group.includes(teamId)) ?? [];
const entriesWhere = (map, test) => new Map([...map].filter(([key, value]) => test(key, value)));

/** For each of the `typed` ranks that settles a tie, that tie. Teams that have not played are in no tie. */
export function tiesSettledBy(groups, typed, hasPlayed) {
  const isTied = (teamId) => groupOf(groups, teamId).length > 1 && groupOf(groups, teamId).every(hasPlayed);
  const computed = rankAround(groups);
  const moves = (teamId, rank) => !isTied(teamId) && (rank !== computed.get(teamId) || !hasPlayed(teamId));
  const around = rankAround(groups, entriesWhere(typed, moves));
  const staysInTie = (teamId, rank) =>
    !moves(teamId, rank) &&
    rank >= around.get(teamId) &&
    rank < around.get(teamId) + groupOf(groups, teamId).length;

  // A team that is typed in beside a tie, at the rank that it has anyway, goes on following the results.
  const settling = [...entriesWhere(typed, staysInTie).keys()];
  if (!settling.some(isTied)) return new Map();
  const ranks = rankAround(
    groups,
    entriesWhere(typed, (teamId) => !settling.includes(teamId)),
  );
  const tieOf = (teamId) => ({ rank: ranks.get(teamId), teamIds: [...groupOf(groups, teamId)].sort() });
  return new Map(settling.map((teamId) => [teamId, tieOf(teamId)]));
}

/** The typed ranks that hold now. One that settles a tie moves up and down the table with it. */
export function ranksInForce(groups, typed, settledTies) {
  const inForce = entriesWhere(typed, (teamId) => !settledTies.has(teamId));
  const ranks = rankAround(groups, inForce);
  for (const [teamId, tie] of settledTies) {
    const lasts = [...groupOf(groups, teamId)].sort().join() === tie.teamIds.join();
    if (lasts && typed.has(teamId)) inForce.set(teamId, typed.get(teamId) - tie.rank + ranks.get(teamId));
  }
  return inForce;
}
