import { WHOLE_TEAM } from '../../scoring/projection.js';
import { prepared } from '../../storage/queries.js';
import { columnsOf } from '../../storage/sql.js';
import { inPlayFor, linesWithEntries } from './playerFigures.js';
import { addKnown, GAME_FIGURES } from '@ultimate-tracker/rules/figures';

/** A team's history, which an outsider's entry joins only once it is confirmed. */
export const resultsOfTeam = (db, $) =>
  db
    .selectFrom('team_results')
    .where('team_results.teamId', '=', $.id)
    .where('team_results.confirmed', '=', 1);

/** Each team's own figures in each game, with its `entryId`. */
export const teamLines = (db) =>
  linesWithEntries(db)
    .select(['entries.id as entryId', ...columnsOf('line', GAME_FIGURES)])
    .where('line.playerId', '=', WHOLE_TEAM);

/** Adds the `figures` of each line to the result of its entry. */
export function addLines(results, lines, figures) {
  for (const line of lines) {
    const result = results.find(({ entryId }) => entryId === line.entryId);
    if (result) for (const figure of figures) result[figure] = addKnown(result[figure], line[figure]);
  }
  return results;
}

const findLiveLines = prepared((db, $) => teamLines(db).$call(inPlayFor(db, $.id)));

/** A team's results with its games in progress, which no rollup holds yet. */
export const withLiveGames = async (db, id, results) =>
  addLines(results, await findLiveLines(db, { id }), GAME_FIGURES);
