import { groupBy } from 'es-toolkit';
import { deleteRows, writeCells } from './rows.js';
import { scopesOf, squadScopesOf, teamScopesOf } from './scopes.js';
import { LEADER_TOTALS, SEPARATELY_KNOWN, SQUAD_TOTALS, TEAM_TOTALS, TOTALS } from './tables.js';
import { MATCH_RECORD, MEDALS, PLAYER_FIGURES } from '@ultimate-tracker/rules/figures';

const POINTS_BY_PLACE = [25, 20, 16, 13, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1];
const TOURNAMENTS = 1;

// Each gives what one rollup adds, in the order of its table's value columns.
const teamShare = (result) => [
  1,
  result.played,
  ...MEDALS.map((_, index) => Number(result.place === index + 1)),
  POINTS_BY_PLACE[(result.place ?? result.leagueRank) - 1] ?? 0,
  Number(result.place === null && result.leagueRank !== null),
  ...MATCH_RECORD.map((column) => result[column]),
];
function playerShare(result) {
  const share = [1, result.played, result.imported];
  for (const figure of PLAYER_FIGURES) share.push(result[figure] ?? 0);
  for (const figure of SEPARATELY_KNOWN) share.push(Number(result[figure] !== null));
  return share;
}

/** Running sums for the tables of totals: table → scope → team or player → amounts. */
export const createTally = () => new Map(TOTALS.map((table) => [table, new Map()]));

function sumsIn(tally, table, scopes) {
  const byScope = tally.get(table);
  return scopes.map((scope) => byScope.get(scope) ?? byScope.set(scope, new Map()).get(scope));
}

/** Adds one tournament's shares. Whoever is in two of its entries has still been to one tournament. */
function tournamentAdder(sign) {
  const countedIn = new Map();
  return (targets, id, share) => {
    const earlier = countedIn.get(id);
    if (share[TOURNAMENTS]) countedIn.set(id, earlier ? [...earlier, ...targets] : targets);
    for (const sums of targets) {
      let amounts = sums.get(id);
      if (!amounts) sums.set(id, (amounts = new Array(share.length).fill(0)));
      for (let index = 0; index < share.length; index++)
        if (share[index]) amounts[index] += sign * share[index];
      if (share[TOURNAMENTS] && earlier?.includes(sums)) amounts[TOURNAMENTS] -= sign;
    }
  };
}

/**
 * Adds rollups to a tally, or with a `sign` of -1 takes them out. With any result of a team or a player, it
 * needs their others in that tournament.
 */
export function addToTally(tally, { teamResults, playerResults }, sign = 1) {
  const playersByEntry = groupBy(playerResults, (result) => result.entryId);
  for (const ofTournament of Object.values(groupBy(teamResults, (result) => result.tournamentId))) {
    const add = tournamentAdder(sign);
    for (const result of ofTournament) {
      add(sumsIn(tally, TEAM_TOTALS, teamScopesOf(result)), result.teamId, teamShare(result));
      const players = playersByEntry[result.entryId];
      if (!players) continue;
      const targets = [
        ...sumsIn(tally, LEADER_TOTALS, scopesOf(result)),
        ...sumsIn(tally, SQUAD_TOTALS, squadScopesOf(result)),
      ];
      for (const player of players) add(targets, player.playerId, playerShare(player));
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
