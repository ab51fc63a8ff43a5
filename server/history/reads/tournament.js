import { sql } from 'kysely';
import { preparedVariants } from '../../storage/queries.js';
import { columnsOf } from '../../storage/sql.js';
import { playerTable } from './leaders.js';
import { readPage, windowed } from './paging.js';
import {
  asFigures,
  fromResults,
  linesWithPlayers,
  liveGames,
  liveLines,
  sumByPlayer,
} from './playerFigures.js';
import { addLines, teamLines } from './teamResults.js';
import { GAME_FIGURES, MATCH_RECORD, PLAYER_STATS } from '@ultimate-tracker/rules/figures';

const inDivision =
  ($, { byDivision }, table) =>
  (query) =>
    byDivision ? query.where(`${table}.divisionId`, '=', $.divisionId) : query;

/** Narrows lines to those that no rollup holds: a draft's, which its organizers see, or games in progress. */
const outsideRollups = (db, $, shape) => (lines) => {
  const games = shape.isDraft ? db.selectFrom('games').select('id') : liveGames(db);
  return lines
    .where('line.gameId', 'in', games.where('tournamentId', '=', $.id))
    .$call(inDivision($, shape, 'entries'));
};

/** Each player's figures with their `entryId`. */
function figuresOf(db, $, shape) {
  const lines = asFigures(shape.isDraft ? linesWithPlayers(db) : liveLines(db))
    .select('entries.id as entryId')
    .$call(outsideRollups(db, $, shape));
  const results = db
    .selectFrom('team_results')
    .where('tournamentId', '=', $.id)
    .$call(inDivision($, shape, 'team_results'));
  return fromResults(results)
    .select(sql`min(result."entryId")`.as('entryId'))
    .unionAll(lines);
}

const POINTS = sql`coalesce(goals, 0) + coalesce(assists, 0)`;
const isKnown = sql`coalesce(${sql.join(PLAYER_STATS.map((stat) => sql.ref(stat)))}) is not null`;

const readLeaders = playerTable(
  (db, $, shape) => {
    const value = shape.stat === 'points' ? POINTS : sql.ref(shape.stat);
    const sums = sumByPlayer(db, figuresOf(db, $, shape)).select(sql`min("entryId")`.as('entryId'));
    return db
      .selectFrom(sums.as('sums'))
      .selectAll()
      .select([POINTS.as('points'), sql`${value}`.as('value')])
      .where(shape.everyone ? isKnown : sql`${value} > 0`);
  },
  (query) =>
    query
      .innerJoin('entries', 'entries.id', 'ranked.entryId')
      .select(['entries.teamId', 'entries.name as teamName', 'entries.logoUrl']),
);

const shapeOf = ({ status }, divisionId) => ({
  isDraft: status === 'draft',
  byDivision: Boolean(divisionId),
});

/** With `everyone`, also the players whose figures are known to be zero. */
export const tournamentLeaders = (db, tournament, { stat = 'points', divisionId, everyone, ...page }) =>
  readLeaders(
    db,
    { stat, everyone, ...shapeOf(tournament, divisionId) },
    { id: tournament.id, divisionId },
    page,
  );

const findTeamStats = preparedVariants((db, $, shape) =>
  db
    .selectFrom('entries')
    .leftJoin('team_results', 'team_results.entryId', 'entries.id')
    .select(['entries.id as entryId', ...columnsOf('entries', ['teamId', 'name', 'logoUrl', 'divisionId'])])
    .select(columnsOf('team_results', ['divisionName', 'place', 'spirit', ...MATCH_RECORD, ...GAME_FIGURES]))
    .where('entries.tournamentId', '=', $.id)
    .$call(inDivision($, shape, 'entries'))
    .orderBy('entries.divisionId')
    .orderBy('team_results.place', (order) => order.nullsLast())
    .orderBy('wins', 'desc')
    .orderBy('entries.name')
    .orderBy('entries.id')
    .$call(windowed($)),
);

const findTeamLines = preparedVariants((db, $, shape) => teamLines(db).$call(outsideRollups(db, $, shape)));

export async function tournamentTeamStats(db, tournament, { divisionId, ...page }) {
  const shape = shapeOf(tournament, divisionId);
  const values = { id: tournament.id, divisionId };
  const table = await readPage('rows', findTeamStats(shape), db, values, page);
  addLines(table.rows, await findTeamLines(shape)(db, values), GAME_FIGURES);
  return table;
}
