import { sql } from 'kysely';
import { WHOLE_TEAM } from '../../scoring/projection.js';
import { preparedVariants } from '../../storage/queries.js';
import { aliasesOf, columnsOf, sumsOf } from '../../storage/sql.js';
import { selectGameCards, toGameCard } from '../../tournaments/gameCards.js';
import { latestFirst } from './finishes.js';
import { atStage, daysOf, hasYears, withinYears } from './narrowing.js';
import { readPage, windowed } from './paging.js';
import { openTeam } from './subjects.js';
import { resultsOfTeam } from './teamResults.js';
import { MATCH_RECORD, POINT_STATS } from '@ultimate-tracker/rules/figures';

const gamesOfTeam = (db, $, shape) =>
  resultsOfTeam(db, $)
    .innerJoin('team_games', 'team_games.entryId', 'team_results.entryId')
    .$call(withinYears($, shape, 'team_results'))
    .$call(atStage(shape.stage, 'team_games.gameId'))
    .$if(shape.byOpponent, (query) => query.where('opponentId', 'in', aliasesOf(db, 'teams', $.opponentId)));

const countOf = (result) => sql`count(case when result = ${sql.lit(result)} then 1 end)`;
const pointsOf = (column) => sql`coalesce(sum(${sql.ref(`team_games.${column}`)}), 0)`.as(column);

const findOpponents = preparedVariants((db, $, shape) => {
  const met = gamesOfTeam(db, $, shape)
    .select(['opponentId', sql`count(*)`.as('games'), pointsOf('pointsFor'), pointsOf('pointsAgainst')])
    .select([countOf('win').as('wins'), countOf('draw').as('draws'), countOf('loss').as('losses')])
    .groupBy('opponentId');
  return db
    .selectFrom(met.as('met'))
    .innerJoin('teams as listed', 'listed.id', 'met.opponentId')
    .innerJoin('teams', 'teams.id', 'listed.canonicalId')
    .select(['teams.id as teamId', 'teams.name', 'teams.logoUrl', ...sumsOf(MATCH_RECORD)])
    .groupBy('teams.id')
    .orderBy(sql`sum(games)`, 'desc')
    .orderBy('teams.sortName')
    .orderBy('teams.id')
    .$call(windowed($));
});

const findGames = preparedVariants((db, $, shape) => {
  const inOrder = (results, games) => (query) =>
    query.$call(latestFirst(results)).orderBy(`${games}.turn`, 'desc');
  const page = gamesOfTeam(db, $, shape)
    .select(['gameId', 'result', 'turn', 'tournamentName', 'startDate', 'team_results.entryId'])
    .$call(inOrder('team_results', 'team_games'))
    .$call(windowed($));
  return selectGameCards(db)
    .innerJoin(page.as('page'), 'page.gameId', 'games.id')
    .innerJoin('entries as own', 'own.id', 'page.entryId')
    .leftJoin('game_lines as line', (join) =>
      join
        .onRef('line.gameId', '=', 'games.id')
        .onRef('line.teamId', '=', 'own.teamId')
        .on('line.playerId', '=', WHOLE_TEAM),
    )
    .select(['page.result', 'page.tournamentName', 'page.startDate', ...columnsOf('line', POINT_STATS)])
    .$call(inOrder('page', 'page'));
});

async function readAgainst(key, find, db, { id }, query) {
  const opponent = query.opponentId && (await openTeam(db, query.opponentId));
  const shape = { byOpponent: Boolean(opponent), byYears: hasYears(query), stage: query.stage };
  return readPage(key, find(shape), db, { id, opponentId: opponent?.id, ...daysOf(query) }, query);
}

export const teamOpponents = (db, team, query) => readAgainst('rows', findOpponents, db, team, query);

export async function teamGames(db, team, query) {
  const { games, nextOffset } = await readAgainst('games', findGames, db, team, query);
  return { games: games.map(toGameCard), nextOffset };
}
