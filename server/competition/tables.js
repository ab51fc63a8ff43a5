import { canSee } from '../access/rights.js';
import { notFound } from '../http/errors.js';
import { prepared, preparedRow } from '../storage/queries.js';
import { withdrawnAmong } from './divisions.js';
import { foldName } from '@ultimate-tracker/rules/names';
import { computeStandings, isPoolComplete } from '@ultimate-tracker/rules/standings';

const PUBLISHED_FIGURES = {
  played: 'publishedGames',
  wins: 'publishedWins',
  losses: 'publishedLosses',
  pointsFor: 'publishedPointsFor',
  pointsAgainst: 'publishedPointsAgainst',
};

const selectPools = (db) =>
  db
    .selectFrom('pools')
    .innerJoin('divisions', 'divisions.id', 'pools.divisionId')
    .select(['pools.id', 'pools.name', 'pools.divisionId', 'tiebreak']);

const findPools = prepared((db, $) =>
  selectPools(db).where('divisionId', '=', $.divisionId).orderBy('pools.name').orderBy('pools.id'),
);

const findPool = preparedRow((db, $) =>
  selectPools(db)
    .innerJoin('tournaments', 'tournaments.id', 'divisions.tournamentId')
    .select(['tournamentId', 'status', 'organizationId'])
    .where('pools.id', '=', $.id),
);

const findMembers = prepared((db, $) =>
  db
    .selectFrom('pool_teams')
    .innerJoin('entries', 'entries.teamId', 'pool_teams.teamId')
    .select(['entries.teamId', 'name', 'logoUrl', 'publishedRank', ...Object.values(PUBLISHED_FIGURES)])
    .select(['settledTie', 'pool_teams.withdrawn'])
    .where('poolId', '=', $.id)
    .where('divisionId', '=', $.divisionId),
);

const ALIKE = ['teamAId', 'teamBId', 'outcome', 'winnerId', 'cancelled'];

const findGames = prepared((db, $) =>
  db
    .selectFrom('games')
    .select(ALIKE)
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.sum('scoreA').as('scoreA'),
      fn.sum('scoreB').as('scoreB'),
    ])
    .where('poolId', '=', $.id)
    .groupBy(ALIKE),
);

/** Teams that nothing else separates are listed from A to Z. */
export function sortByName(teams) {
  const keys = new Map(teams.map((team) => [team, `${foldName(team.name)} ${team.teamId}`]));
  return teams.sort((a, b) => (keys.get(a) < keys.get(b) ? -1 : 1));
}

/** An imported table keeps its own figures, since its games may be missing or disagree with it. */
function withMember(row, member) {
  for (const [figure, column] of Object.entries(PUBLISHED_FIGURES))
    row[figure] = member[column] ?? row[figure];
  if (member.publishedWins !== null && member.publishedLosses !== null) {
    row.played = member.publishedGames ?? row.wins + row.losses + row.draws;
    row.draws = Math.max(0, row.played - row.wins - row.losses);
  }
  return Object.assign(row, {
    idle: row.idle && !(member.publishedGames || member.publishedWins || member.publishedLosses),
    name: member.name,
    logoUrl: member.logoUrl,
    differential: row.pointsFor - row.pointsAgainst,
  });
}

/** What `computeStandings` takes for a pool, beside its `members` by id. */
export async function poolResults(db, pool) {
  const members = sortByName(await findMembers(db, pool));
  const byTeam = (column, read = (value) => value) =>
    new Map(
      members.filter((member) => member[column]).map((member) => [member.teamId, read(member[column])]),
    );
  return {
    members: new Map(members.map((member) => [member.teamId, member])),
    teamIds: members.map(({ teamId }) => teamId),
    games: await findGames(db, pool),
    tiebreak: pool.tiebreak,
    withdrawnIds: withdrawnAmong(members),
    publishedRanks: byTeam('publishedRank'),
    settledTies: byTeam('settledTie', JSON.parse),
  };
}

async function tableOf(db, pool) {
  const results = await poolResults(db, pool);
  const rows = computeStandings(results);
  const staying = rows.filter(({ withdrawn }) => !withdrawn);
  const isOver =
    staying.every(({ published }) => published) ||
    isPoolComplete(
      staying.map(({ teamId }) => teamId),
      results.games,
    );
  return {
    ...pool,
    complete: rows.length > 0 && (isOver || (rows.length > 1 && staying.length === 1)),
    rows: rows.map((row) => withMember(row, results.members.get(row.teamId))),
  };
}

export async function divisionTables(db, divisionId) {
  const tables = [];
  for (const pool of await findPools(db, { divisionId })) tables.push(await tableOf(db, pool));
  return tables;
}

export async function poolStandings(db, actor, id) {
  const { tournamentId, status, organizationId, ...pool } = (await findPool(db, { id })) ?? {};
  if (!tournamentId || !(await canSee(db, actor, { id: tournamentId, status, organizationId }))) {
    throw notFound('pool');
  }
  return tableOf(db, pool);
}
