import { sql } from 'kysely';
import { touchEntries } from '../../tournaments/touches.js';

/** True when a row of `table` has these columns equal to the named ones of the row being removed. */
function usedBy(table, links, andAlso = sql`true`) {
  const equalities = Object.entries(links).map(
    ([theirs, ours]) => sql`${sql.ref(`other.${theirs}`)} = ${sql.ref(ours)}`,
  );
  return sql`exists (select 1 from ${sql.table(table)} as other where ${sql.join([...equalities, andAlso], sql` and `)})`;
}

const playsIn = (teamColumn, links, andAlso) =>
  ['teamAId', 'teamBId'].map((side) => usedBy('games', { [side]: teamColumn, ...links }, andAlso));

const isMerged = (table) => [
  sql`${sql.ref(`${table}.canonicalId`)} != ${sql.ref(`${table}.id`)}`,
  usedBy(table, { canonicalId: `${table}.id` }, sql`other.id != ${sql.ref(`${table}.id`)}`),
];

const hasLine = sql`exists (select 1 from game_lines where "gameId" = other.id
  and game_lines."teamId" = roster_entries."teamId" and game_lines."playerId" = roster_entries."playerId")`;

/** Why an imported row must stay: something made since, in the app or by another import, relies on it. */
const REASONS_TO_KEEP = {
  games: ['spirit_scores', 'bracket_slots', 'refused_events'].map((table) =>
    usedBy(table, { gameId: 'games.id' }),
  ),
  roster_entries: [
    usedBy('awards', { playerId: 'roster_entries.playerId', tournamentId: 'roster_entries.tournamentId' }),
    ...playsIn('roster_entries.teamId', { tournamentId: 'roster_entries.tournamentId' }, hasLine),
  ],
  pool_teams: playsIn('pool_teams.teamId', { poolId: 'pool_teams.poolId' }),
  entries: [
    ...playsIn('entries.teamId', { divisionId: 'entries.divisionId' }),
    usedBy(
      'pools',
      { divisionId: 'entries.divisionId' },
      sql`exists (select 1 from pool_teams where "poolId" = other.id and pool_teams."teamId" = entries."teamId")`,
    ),
    usedBy(
      'roster_entries',
      { tournamentId: 'entries.tournamentId', teamId: 'entries.teamId' },
      sql`coalesce(other."divisionId", entries."divisionId") = entries."divisionId"`,
    ),
  ],
  pools: [
    ...['games', 'pool_teams'].map((table) => usedBy(table, { poolId: 'pools.id' })),
    usedBy('bracket_slots', { divisionId: 'pools.divisionId' }),
  ],
  divisions: ['entries', 'games', 'pools', 'bracket_slots'].map((table) =>
    usedBy(table, { divisionId: 'divisions.id' }),
  ),
  tournaments: ['divisions', 'awards', 'roster_entries'].map((table) =>
    usedBy(table, { tournamentId: 'tournaments.id' }),
  ),
  players: [
    sql`players."userId" is not null`,
    ...['roster_entries', 'awards'].map((table) => usedBy(table, { playerId: 'players.id' })),
    ...isMerged('players'),
  ],
  teams: [
    ...['entries', 'roster_entries', 'pool_teams'].map((table) => usedBy(table, { teamId: 'teams.id' })),
    ...playsIn('teams.id', {}),
    ...isMerged('teams'),
  ],
  organizations: [
    ...['teams', 'entries'].map((table) => usedBy(table, { clubId: 'organizations.id' })),
    ...['organization_admins', 'tournaments', 'teams', 'players'].map((table) =>
      usedBy(table, { organizationId: 'organizations.id' }),
    ),
  ],
  series: [sql`(select count(*) from tournaments where "seriesId" = series.id) > 1`],
};

const mustStay = (table) => sql`(${sql.join(REASONS_TO_KEEP[table] ?? [sql`false`], sql` or `)})`;

/** A series of one edition is no series. */
async function leaveSeries(tx, seriesIds) {
  const leaving = tx.updateTable('tournaments').set({ seriesId: null }).where('seriesId', 'in', seriesIds);
  for (const { id } of await leaving.returning('id').execute()) {
    await touchEntries(tx, { tournamentId: id });
  }
}

async function removePoolMembers(tx, keys) {
  const pairs = sql.join(
    keys.map(([poolId, teamId]) => sql`("poolId" = ${poolId} and "teamId" = ${teamId})`),
    sql` or `,
  );
  await tx
    .deleteFrom('pool_teams')
    .where(sql`(${pairs})`)
    .where(sql`not ${mustStay('pool_teams')}`)
    .execute();
  return [];
}

/** Deletes the rows with these keys that nothing relies on, and gives the ids of those that stay. */
export async function removeUnused(tx, { table, keys, events = 1 }) {
  if (table === 'pool_teams') return removePoolMembers(tx, keys);
  // A game with more events than it was imported with has been corrected.
  const stays = table === 'games' ? sql`(games.total > ${events} or ${mustStay(table)})` : mustStay(table);
  const rows = await tx
    .selectFrom(table)
    .select(['id', stays.as('stays')])
    .where('id', 'in', keys)
    .execute();
  const unused = rows.filter(({ stays }) => !stays).map(({ id }) => id);
  if (unused.length > 0) {
    if (table === 'games') await tx.deleteFrom('events').where('gameId', 'in', unused).execute();
    if (table === 'series') await leaveSeries(tx, unused);
    await tx.deleteFrom(table).where('id', 'in', unused).execute();
  }
  return rows.filter(({ stays }) => stays).map(({ id }) => id);
}
