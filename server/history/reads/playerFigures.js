import { sql } from 'kysely';
import { aliasesOf, columnsOf, sumsOf } from '../../storage/sql.js';
import { knownColumnOf } from '../projection/tables.js';
import { tournamentCount } from './finishes.js';
import { PLAYER_FIGURES, sumKnown } from '@ultimate-tracker/rules/figures';

// Each builder here selects `playerId` and these, in this order, so that they can be unioned.
const SUMMED = ['tournaments', 'imported', ...PLAYER_FIGURES];

export const fromTotals = (db, table, scope) =>
  db
    .selectFrom(table)
    .select(['playerId', 'tournaments', 'imported'])
    .select(
      PLAYER_FIGURES.map((figure) =>
        sql`case when ${sql.ref(knownColumnOf(figure))} > 0 then ${sql.ref(figure)} end`.as(figure),
      ),
    )
    .where('scope', '=', scope);

/** Each player's sums over a query that joins `player_results as result` to `team_results`. */
export const sumResults = (results) =>
  results
    .select(['result.playerId', tournamentCount])
    .select(sumsOf(columnsOf('result', ['imported', ...PLAYER_FIGURES])))
    .groupBy('result.playerId');

/** The same over the entries that a query of `team_results` finds. */
export const fromResults = (entries) =>
  sumResults(
    entries.crossJoin('player_results as result').whereRef('result.entryId', '=', 'team_results.entryId'),
  );

/** Cross joins fix the order in SQLite: from the few lines outwards, never from a team's whole past. */
export const linesWithEntries = (db) =>
  db
    .selectFrom('game_lines as line')
    .crossJoin('games')
    .crossJoin('entries')
    .whereRef('games.id', '=', 'line.gameId')
    .whereRef('entries.divisionId', '=', 'games.divisionId')
    .whereRef('entries.teamId', '=', 'line.teamId');

export const linesWithPlayers = (db) =>
  linesWithEntries(db).crossJoin('players as listed').whereRef('listed.id', '=', 'line.playerId');

/**
 * Lines of games in progress, which no rollup holds yet. Each needs the player's `result` in that entry,
 * which a draft, a stranger and a disowned listing lack, and none is added to imported totals.
 */
export const liveLines = (db) =>
  linesWithPlayers(db)
    .crossJoin('player_results as result')
    .whereRef('result.entryId', '=', 'entries.id')
    .whereRef('result.playerId', '=', 'listed.canonicalId')
    .where(sql`line.live = 1 and result.imported = 0`);

const playedForSideA = sql`exists (
  select 1 from game_lines as twin
  where twin."gameId" = games.id and twin."teamId" = games."teamAId" and twin."playerId" = line."playerId"
    and twin.played = 1)`;
// Being named with no line says nothing of games played, and playing for both sides is one game.
const gamesInLine = sql`case when line."teamId" = games."teamBId" and ${playedForSideA} then 0
  else nullif(line.played, 0) end`;

export const asFigures = (lines) =>
  lines
    .select(['listed.canonicalId as playerId', sql`0`.as('tournaments'), 'line.imported'])
    .select(
      PLAYER_FIGURES.map((figure) => (figure === 'gamesPlayed' ? gamesInLine.as(figure) : `line.${figure}`)),
    );

export const liveGames = (db) =>
  db
    .selectFrom('games as live')
    .select('live.id')
    .where(sql`live.status = 'live'`);

export const liveLinesOfPlayer = (db, playerId) =>
  liveLines(db).where('line.playerId', 'in', aliasesOf(db, 'players', playerId));

/** Narrows lines to a team's own, in the games that it has in progress. */
export const inPlayFor = (db, teamId) => (lines) => {
  const ids = aliasesOf(db, 'teams', teamId);
  // Joining an empty string hides the column's index, so only the games in progress are looked through.
  const plays = (side) => sql`${sql.ref(`live.team${side}Id`)} || '' in ${ids}`;
  return lines
    .where('line.gameId', 'in', liveGames(db).where(sql`(${plays('A')} or ${plays('B')})`))
    .where('line.teamId', 'in', ids)
    .where('entries.confirmed', '=', 1);
};

export const liveLinesOfTeam = (db, teamId) => liveLines(db).$call(inPlayFor(db, teamId));

/** Adds up figures by player. A figure stays null when no row knows it. */
export const sumByPlayer = (db, figures) =>
  db
    .selectFrom(figures.as('figures'))
    .select(['playerId', ...sumsOf(SUMMED)])
    .groupBy('playerId');

/** The same in memory, with `imported` as a flag. */
export const addUpFigures = (rows) =>
  Object.assign(sumKnown(rows, PLAYER_FIGURES), { imported: rows.some(({ imported }) => imported) });
