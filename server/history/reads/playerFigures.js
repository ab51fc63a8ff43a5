import { sql } from 'kysely';
import { aliasesOf, columnsOf, sumsOf } from '../../storage/sql.js';
import { addKnown, PLAYER_STATS, SCORING_STATS } from '../figures.js';

// Each builder here selects `playerId`, `tournaments`, `imported` and the four stats, so that they can be unioned.
const SUMMED = ['tournaments', 'imported', ...PLAYER_STATS];

export const fromTotals = (db, table, scope) =>
  db
    .selectFrom(table)
    .select(['playerId', 'tournaments', 'imported'])
    .select(
      PLAYER_STATS.map((stat) =>
        sql`case when ${sql.ref(`${stat}Known`)} > 0 then ${sql.ref(stat)} end`.as(stat),
      ),
    )
    .where('scope', '=', scope);

export const fromResults = (db) =>
  db
    .selectFrom('player_results as result')
    .select([
      'result.playerId',
      sql`1`.as('tournaments'),
      ...columnsOf('result', ['imported', ...PLAYER_STATS]),
    ]);

/** Cross joins fix the order in SQLite: from the few lines outwards, never from a team's whole past. */
export const linesWithEntries = (db) =>
  db
    .selectFrom('game_lines as line')
    .crossJoin('games')
    .crossJoin('entries')
    .crossJoin('players as listed')
    .whereRef('games.id', '=', 'line.gameId')
    .whereRef('entries.divisionId', '=', 'games.divisionId')
    .whereRef('entries.teamId', '=', 'line.teamId')
    .whereRef('listed.id', '=', 'line.playerId');

/**
 * Lines of games in progress, which no rollup holds yet. Each needs the player's `result` in that entry,
 * which a draft and a disowned listing lack, and none is added to imported totals.
 */
export const liveLines = (db) =>
  linesWithEntries(db)
    .crossJoin('player_results as result')
    .whereRef('result.entryId', '=', 'entries.id')
    .whereRef('result.playerId', '=', 'listed.canonicalId')
    .where(sql`line.live = 1 and result.imported = 0`);

export const asFigures = (lines) =>
  lines
    .select(['listed.canonicalId as playerId', sql`0`.as('tournaments'), sql`0`.as('imported')])
    .select([...columnsOf('line', SCORING_STATS), 'line.played as gamesPlayed']);

export const liveGames = (db) =>
  db
    .selectFrom('games as live')
    .select('live.id')
    .where(sql`live.status = 'live'`);

export const liveLinesOfPlayer = (db, playerId) =>
  liveLines(db).where('line.playerId', 'in', aliasesOf(db, 'players', playerId));

export function liveLinesOfTeam(db, teamId) {
  const ids = aliasesOf(db, 'teams', teamId);
  // Joining an empty string hides the column's index, so only the games in progress are looked through.
  const plays = (side) => sql`${sql.ref(`live.team${side}Id`)} || '' in ${ids}`;
  return liveLines(db)
    .where('line.gameId', 'in', liveGames(db).where(sql`(${plays('A')} or ${plays('B')})`))
    .where('line.teamId', 'in', ids);
}

/** Adds up figures by a column. A stat stays null when no row knows it. */
export const sumBy = (db, column, figures) =>
  db
    .selectFrom(figures.as('figures'))
    .select([column, ...sumsOf(SUMMED)])
    .groupBy(column);

/** The same in memory, with `imported` as a flag. */
export function addUpFigures(rows) {
  const figures = { goals: null, assists: null, blocks: null, gamesPlayed: null, imported: false };
  for (const row of rows) {
    for (const stat of PLAYER_STATS) figures[stat] = addKnown(figures[stat], row[stat]);
    figures.imported ||= Boolean(row.imported);
  }
  return figures;
}
