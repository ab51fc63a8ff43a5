import { sql } from 'kysely';
import { preparedVariants } from '../../storage/queries.js';
import { aliasesOf, sumsOf } from '../../storage/sql.js';
import { selectGameCards, toGameCard } from '../../tournaments/gameCards.js';
import { MATCH_RECORD } from '../figures.js';
import { latestFirst } from './finishes.js';
import { readPage, windowed } from './paging.js';
import { openTeam } from './subjects.js';
import { resultsOfTeam } from './team.js';

const gamesOfTeam = (db, $, { byOpponent }) =>
  resultsOfTeam(db, $)
    .innerJoin('team_games', 'team_games.entryId', 'team_results.entryId')
    .$if(byOpponent, (query) => query.where('opponentId', 'in', aliasesOf(db, 'teams', $.opponentId)));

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
    .select(['page.result', 'page.tournamentName', 'page.startDate'])
    .$call(inOrder('page', 'page'));
});

async function readAgainst(key, find, db, { id }, query) {
  const opponent = query.opponentId && (await openTeam(db, query.opponentId));
  return readPage(key, find({ byOpponent: Boolean(opponent) }), db, { id, opponentId: opponent?.id }, query);
}

export const teamOpponents = (db, team, query) => readAgainst('rows', findOpponents, db, team, query);

export async function teamGames(db, team, query) {
  const { games, nextOffset } = await readAgainst('games', findGames, db, team, query);
  return { games: games.map(toGameCard), nextOffset };
}

export const gameLines = ({ games }) =>
  games.map((game) => ({
    ...game,
    date: game.day ?? game.startDate,
    teamAName: game.teamA.name,
    teamBName: game.teamB.name,
    ...(game.outcome !== 'played' && { scoreA: null, scoreB: null }),
  }));
