import { addColumn, COUNT } from '../tables.js';

const COLUMNS = [
  ['entries', 'withdrawn', COUNT],
  // Derived: a team's rank in a one-pool league that has given no place yet.
  ['entries', 'leagueRank', 'integer'],
  // The team left before its pool fed a started game, so it gives up its rank there.
  ['pool_teams', 'withdrawn', COUNT],
  // The tie that `publishedRank` was typed to settle, as JSON. With none, the rank overrules the results.
  ['pool_teams', 'settledTie', 'text'],
  // How long a game holds its field and its teams.
  ['games', 'minutes', 'integer'],
  // Derived: a bracket game that will not be played, since one side has nobody.
  ['games', 'walkover', COUNT],
  // Derived data never reads the clock, so the passing of the last day is stored.
  ['tournaments', 'pastLastDay', COUNT],
];

export async function upgradeCompetition(db) {
  for (const [table, column, definition] of COLUMNS) {
    await addColumn(db, table, column, definition);
  }
}
