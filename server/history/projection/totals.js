import { groupBy, MATCH_RECORD, PLAYER_STATS } from '../figures.js';
import { deleteRows, writeCells } from './rows.js';
import { scopesOf, teamScopesOf } from './scopes.js';
import { LEADER_TOTALS, SQUAD_TOTALS, TEAM_TOTALS, TOTALS } from './tables.js';

const POINTS_BY_PLACE = [25, 20, 16, 13, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1];

// Each gives what one rollup adds, in the order of its table's value columns.
const teamShare = (result) => [
  1,
  ...[1, 2, 3].map((place) => Number(result.place === place)),
  POINTS_BY_PLACE[result.place - 1] ?? 0,
  ...MATCH_RECORD.map((column) => result[column]),
];
const playerShare = (result) => [
  1,
  result.imported,
  ...PLAYER_STATS.map((stat) => result[stat] ?? 0),
  ...PLAYER_STATS.map((stat) => Number(result[stat] !== null)),
];

/** Running sums for the tables of totals: table → scope → team or player → amounts. */
export const createTally = () => new Map(TOTALS.map((table) => [table, new Map()]));

function sumsIn(tally, table, scopes) {
  const byScope = tally.get(table);
  for (const scope of scopes) if (!byScope.has(scope)) byScope.set(scope, new Map());
  return scopes.map((scope) => byScope.get(scope));
}

function addShare(targets, id, share, sign) {
  for (const sums of targets) {
    const amounts = sums.get(id);
    if (!amounts)
      sums.set(
        id,
        share.map((amount) => sign * amount || 0),
      );
    else for (let index = 0; index < share.length; index++) amounts[index] += sign * share[index];
  }
}

/** Adds rollups to a tally, or with a `sign` of -1 takes them out. */
export function addToTally(tally, { teamResults, playerResults }, sign = 1) {
  const playersByEntry = groupBy(playerResults, (result) => result.entryId);
  for (const result of teamResults) {
    addShare(sumsIn(tally, TEAM_TOTALS, teamScopesOf(result)), result.teamId, teamShare(result), sign);
    if (!playersByEntry.has(result.entryId)) continue;
    const targets = [
      ...sumsIn(tally, LEADER_TOTALS, scopesOf(result)),
      ...sumsIn(tally, SQUAD_TOTALS, [result.teamId, result.clubId].filter(Boolean)),
    ];
    for (const player of playersByEntry.get(result.entryId)) {
      addShare(targets, player.playerId, playerShare(player), sign);
    }
  }
}

/** Adds a tally of changes to the stored totals, touching only the rows that it moves. */
export async function applyTally(tx, tally) {
  for (const [table, byScope] of tally) {
    const cells = [];
    const shrunk = [];
    for (const [scope, sums] of byScope) {
      for (const [id, amounts] of sums) {
        if (amounts.some(Boolean)) cells.push(scope, id, ...amounts);
        if (amounts[0] < 0) shrunk.push({ scope, [table.key[1]]: id });
      }
    }
    await writeCells(tx, table, cells, { adding: true });
    await deleteRows(tx, table, shrunk, { onlyEmpty: true });
  }
}
