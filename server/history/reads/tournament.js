import { sql } from 'kysely';
import { preparedVariants } from '../../storage/queries.js';
import { columnsOf, sumsOf } from '../../storage/sql.js';
import { MATCH_RECORD, SCORING_STATS } from '../figures.js';
import { playerTable } from './leaders.js';
import { readPage, windowed } from './paging.js';
import { asFigures, fromResults, linesWithEntries, liveGames, liveLines, sumBy } from './playerFigures.js';

const inDivision =
  ($, { byDivision }) =>
  (query) =>
    byDivision ? query.where('entries.divisionId', '=', $.divisionId) : query;

const entriesOf = (db, $, shape) =>
  db.selectFrom('entries').where('entries.tournamentId', '=', $.id).$call(inDivision($, shape));

/** Each player's figures with their `entryId`. A draft has no rollups, so its organizers get its bare lines. */
function figuresOf(db, $, shape) {
  const linesIn = (lines, games) =>
    asFigures(lines)
      .select('entries.id as entryId')
      .where('line.gameId', 'in', games.where('tournamentId', '=', $.id))
      .$call(inDivision($, shape));
  if (shape.isDraft) return linesIn(linesWithEntries(db), db.selectFrom('games').select('id'));
  return fromResults(db)
    .select('entryId')
    .where('entryId', 'in', entriesOf(db, $, shape).select('id'))
    .unionAll(linesIn(liveLines(db), liveGames(db)));
}

const POINTS = sql`coalesce(goals, 0) + coalesce(assists, 0)`;

const readLeaders = playerTable(
  (db, $, shape) => {
    const value = shape.stat === 'points' ? POINTS : sql.ref(shape.stat);
    const sums = sumBy(db, 'playerId', figuresOf(db, $, shape)).select(sql`min("entryId")`.as('entryId'));
    return db
      .selectFrom(sums.as('sums'))
      .selectAll()
      .select([POINTS.as('points'), sql`${value}`.as('value')])
      .where(
        shape.everyone ? sql`coalesce(goals, assists, blocks, "gamesPlayed") is not null` : sql`${value} > 0`,
      );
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

const findTeamStats = preparedVariants((db, $, shape) => {
  const scoring = db
    .selectFrom(figuresOf(db, $, shape).as('figures'))
    .select(['entryId', ...sumsOf(SCORING_STATS)])
    .groupBy('entryId');
  return entriesOf(db, $, shape)
    .leftJoin('team_results', 'team_results.entryId', 'entries.id')
    .leftJoin(scoring.as('scoring'), 'scoring.entryId', 'entries.id')
    .select(columnsOf('entries', ['teamId', 'name', 'logoUrl', 'divisionId']))
    .select(columnsOf('team_results', ['divisionName', 'place', 'spirit', ...MATCH_RECORD]))
    .select(SCORING_STATS)
    .orderBy('entries.divisionId')
    .orderBy('team_results.place', (order) => order.nullsLast())
    .orderBy('wins', 'desc')
    .orderBy('entries.name')
    .orderBy('entries.id')
    .$call(windowed($));
});

export const tournamentTeamStats = (db, tournament, { divisionId, ...page }) =>
  readPage(
    'rows',
    findTeamStats(shapeOf(tournament, divisionId)),
    db,
    { id: tournament.id, divisionId },
    page,
  );
