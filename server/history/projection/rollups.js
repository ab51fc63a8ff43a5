import { groupBy } from 'es-toolkit';
import { withDependents } from './dependents.js';
import { playerResultsOf } from './playerRollups.js';
import { compareRows, storedRows } from './rows.js';
import { loadEntries } from './sources.js';
import { PLAYER_RESULTS, TEAM_GAMES, TEAM_RESULTS } from './tables.js';
import { teamGamesOf, teamResultOf } from './teamRollups.js';

async function rollupsFromRecords(db, entryIds) {
  const sources = await loadEntries(db, entryIds);
  const gamesByEntry = sources.map(teamGamesOf);
  const rosterOf = ({ entry }) => `${entry.tournamentId} ${entry.listedTeamId}`;
  const byRoster = groupBy(sources, rosterOf);
  const divisionIdsOf = (source) => byRoster[rosterOf(source)].map(({ entry }) => entry.divisionId);
  return {
    teamResults: sources.map((source, index) =>
      teamResultOf(source, gamesByEntry[index], divisionIdsOf(source)),
    ),
    teamGames: gamesByEntry.flat(),
    playerResults: playerResultsOf(sources),
  };
}

/** These entries' rollups as `stored` and as `wanted` by the records, and the `differences` by table. */
export async function compareRollups(db, changedIds) {
  const entryIds = await withDependents(db, changedIds);
  const wanted = await rollupsFromRecords(db, entryIds);
  const tables = { teamResults: TEAM_RESULTS, teamGames: TEAM_GAMES, playerResults: PLAYER_RESULTS };
  const stored = {};
  const differences = {};
  for (const [name, table] of Object.entries(tables)) {
    stored[name] = await storedRows(db, table, entryIds);
    differences[name] = compareRows(table, stored[name], wanted[name]);
  }
  return { entryIds, stored, wanted, differences };
}
