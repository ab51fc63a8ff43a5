import { sql } from 'kysely';
import { divisionTables } from '../../competition/tables.js';
import { prepared, preparedVariants } from '../../storage/queries.js';
import { isOver, isPublished, listIn } from '../../storage/sql.js';
import { selectGameCards, toGameCard } from '../../tournaments/gameCards.js';
import { readPage, windowed } from './paging.js';

const MOST_TOURNAMENTS = 50;

const hasGame = (condition) =>
  sql`exists (select 1 from games where games."tournamentId" = tournaments.id and ${condition})`;

const findScheduled = preparedVariants((db, $, { bySeason }) =>
  db
    .selectFrom('tournaments')
    .select(['id', isOver.as('isOver'), hasGame(sql`games.status != 'scheduled'`).as('hasBegun')])
    .where('organizationId', '=', $.id)
    .$if(bySeason, (query) => query.where('season', '=', $.season))
    .where(isPublished)
    .where(hasGame(sql`games.cancelled = 0`))
    .orderBy('startDate', 'desc')
    .orderBy('id', 'desc')
    .limit(MOST_TOURNAMENTS),
);

const scheduledIn = (db, { id }, { season }) =>
  findScheduled({ bySeason: Boolean(season) })(db, { id, season });
const idsOf = (tournaments) => JSON.stringify(tournaments.map(({ id }) => id));

/** A season's tournaments. With no season: those under way, else the last one played, else the next. */
async function currentIn(db, organization, query) {
  const tournaments = await scheduledIn(db, organization, query);
  if (query.season) return idsOf(tournaments);
  const begun = tournaments.filter(({ hasBegun }) => hasBegun);
  const running = begun.filter(({ isOver }) => !isOver);
  return idsOf([running, begun.slice(0, 1), tournaments.slice(-1)].find(({ length }) => length > 0) ?? []);
}

const findPools = preparedVariants((db, $, { byDivision }) =>
  db
    .selectFrom('tournaments')
    .innerJoin('divisions', 'divisions.tournamentId', 'tournaments.id')
    .innerJoin('pools', 'pools.divisionId', 'divisions.id')
    .select(['pools.id', 'pools.name', 'pools.divisionId', 'divisions.name as divisionName'])
    .select(['tournaments.id as tournamentId', 'tournaments.name as tournamentName', 'season', 'startDate'])
    .where('tournaments.id', 'in', listIn(db, $.ids))
    .$if(byDivision, (query) => query.where('divisions.id', '=', $.divisionId))
    .orderBy('startDate', 'desc')
    .orderBy('tournaments.id')
    .orderBy('divisions.name')
    .orderBy('pools.name')
    .orderBy('pools.id')
    .$call(windowed($)),
);

/** The pools of these tournaments, each with the `rows` of its table. */
async function poolTables(db, ids, { divisionId, ...window }) {
  const find = findPools({ byDivision: Boolean(divisionId) });
  const page = await readPage('pools', find, db, { ids, divisionId }, window);
  const tables = [];
  for (const id of new Set(page.pools.map((pool) => pool.divisionId))) {
    tables.push(...(await divisionTables(db, id)));
  }
  for (const pool of page.pools) pool.rows = tables.find(({ id }) => id === pool.id).rows;
  return page;
}

export const leagueStandings = async (db, organization, query) =>
  poolTables(db, await currentIn(db, organization, query), query);

export const tournamentPools = (db, tournament, query) => poolTables(db, idsOf([tournament]), query);

function gameList(condition, direction) {
  const find = prepared((db, $) => {
    const inOrder = (query) =>
      ['day', 'time', 'field', 'id'].reduce(
        (sorted, column) => sorted.orderBy(`games.${column}`, (order) => order[direction]().nullsLast()),
        query,
      );
    const page = db
      .selectFrom('games')
      .select('games.id')
      .where('games.tournamentId', 'in', listIn(db, $.ids))
      .where(condition)
      .$call(inOrder)
      .$call(windowed($));
    return selectGameCards(db)
      .innerJoin('tournaments', 'tournaments.id', 'games.tournamentId')
      .select(['tournaments.name as tournamentName', 'tournaments.season'])
      .where('games.id', 'in', page)
      .$call(inOrder);
  });
  return async (db, ids, page) => {
    const { games, nextOffset } = await readPage('games', find, db, { ids }, page);
    return { games: games.map(toGameCard), nextOffset };
  };
}

const readFixtures = gameList(sql`games.status != 'final' and games.walkover = 0`, 'asc');
const readResults = gameList(sql`games.status = 'final' and games.cancelled = 0`, 'desc');

/** The games that are on or still to be played, soonest first. */
export async function leagueFixtures(db, organization, query) {
  const open = (await scheduledIn(db, organization, query)).filter(({ isOver }) => !isOver);
  return readFixtures(db, idsOf(open), query);
}

export const leagueResults = async (db, organization, query) =>
  readResults(db, await currentIn(db, organization, query), query);
