import { sql } from 'kysely';
import { isActive } from '../../organizations/affiliations.js';
import { selectFormerNames } from '../../tournaments/formerNames.js';

const PAGE_ROWS = 1000;

const page = (query, table, after) =>
  query.where(`${table}.id`, '>', after).orderBy(`${table}.id`).limit(PAGE_ROWS).execute();

const allOf = (table, column) => (db, keys, after) =>
  page(db.selectFrom(table).selectAll().where(column, 'in', keys), table, after);

const TEAM = ['id', 'name', 'gender', 'clubId', 'organizationId'].map(
  (column) => `team.${column} as team_${column}`,
);
const PLAYER = ['id', 'name', 'sortName', 'gender', 'email'].map(
  (column) => `player.${column} as player_${column}`,
);

/** Each row comes with the name that it was made under and the record that it has been merged into. */
const withTeam = (query) => query.innerJoin('teams as team', 'team.id', 'teams.canonicalId').select(TEAM);
const withPlayer = (query) =>
  query
    .innerJoin('players as player', 'player.id', 'players.canonicalId')
    .select([...PLAYER, 'players.fullName']);

const teamsBy = (column) => (db, keys, after) =>
  page(
    withTeam(db.selectFrom('teams')).select(['teams.id', 'teams.name']).where(`teams.${column}`, 'in', keys),
    'teams',
    after,
  );

const playersBy = (column) => (db, keys, after) =>
  page(
    withPlayer(db.selectFrom('players'))
      .select(['players.id', 'players.email'])
      .where(`players.${column}`, 'in', keys),
    'players',
    after,
  );

const ofPlayers = (table) => (db, keys, after) =>
  page(
    withPlayer(db.selectFrom(table).innerJoin('players', 'players.id', `${table}.playerId`))
      .selectAll(table)
      .where('tournamentId', 'in', keys),
    table,
    after,
  );

/** Whether a game has any play in its log, or is still to be played, rather than a result alone. */
const isScoredInApp = sql`case when outcome is null then 1 when total = 1 then 0 when exists (
  select 1 from events where "gameId" = games.id and body like '%"type":"goal"%') then 1 else 0 end`;

/** The reads that planning needs, each `(db, keys, afterId) => rows` and short enough not to hold up scoring. */
export const LOOKUPS = {
  series: allOf('series', 'organizationId'),
  tournaments: allOf('tournaments', 'organizationId'),
  aliases: allOf('import_aliases', 'organizationId'),
  divisions: allOf('divisions', 'tournamentId'),
  pools: allOf('pools', 'divisionId'),
  spiritSheets: allOf('spirit_scores', 'gameId'),
  organizationTeams: teamsBy('organizationId'),
  clubTeams: teamsBy('clubId'),
  teamsById: teamsBy('id'),
  playersById: playersBy('id'),
  organizations: allOf('organizations', 'id'),
  members: (db, keys) =>
    db
      .selectFrom('affiliations')
      .select('memberId')
      .where('federationId', 'in', keys)
      .where(isActive)
      .execute(),
  formerNames: (db, keys) => selectFormerNames(db).where('mark', 'in', keys).execute(),
  playerNames: (db, keys) =>
    db
      .selectFrom('players')
      .select(['sortName', 'organizationId'])
      .distinct()
      .where('sortName', 'in', keys)
      .execute(),
  events: (db, keys) =>
    db.selectFrom('events').select(['gameId', 'body']).where('gameId', 'in', keys).execute(),
  organizationPlayers: playersBy('organizationId'),
  playersByEmail: playersBy('email'),
  rosterEntries: ofPlayers('roster_entries'),
  awards: ofPlayers('awards'),
  entries: (db, keys, after) =>
    page(
      withTeam(db.selectFrom('entries').innerJoin('teams', 'teams.id', 'entries.teamId'))
        .selectAll('entries')
        .where('tournamentId', 'in', keys),
      'entries',
      after,
    ),
  poolTeams: (db, keys) => db.selectFrom('pool_teams').selectAll().where('poolId', 'in', keys).execute(),
  games: (db, keys, after) =>
    page(
      db
        .selectFrom('games')
        .select(['id', 'divisionId', 'poolId', 'stage', 'label', 'teamAId', 'teamBId', 'field', 'startTime'])
        .select(['day', 'time', 'scoreA', 'scoreB', 'outcome', 'winnerId', 'total'])
        .select(isScoredInApp.as('isScoredInApp'))
        .where('divisionId', 'in', keys),
      'games',
      after,
    ),
};

/** `load(name, keys)` gives every row of a lookup. `fetchPage(name, keys, afterId)` runs one. */
export const loaderThrough = (fetchPage) =>
  async function load(name, keys, keysAtOnce = 25) {
    const rows = [];
    for (let start = 0; start < keys.length; start += keysAtOnce) {
      let found;
      do {
        found = await fetchPage(name, keys.slice(start, start + keysAtOnce), found?.at(-1).id ?? '');
        for (const row of found) rows.push(row);
      } while (found.length === PAGE_ROWS && found.at(-1).id);
    }
    return rows;
  };
