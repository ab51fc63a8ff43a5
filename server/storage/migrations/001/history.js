import { COUNT, createTable, ID, mayReference, partOf, TEXT } from '../tables.js';

const counts = (...columns) => Object.fromEntries(columns.map((column) => [column, COUNT]));
const MATCH_RECORD = counts('games', 'wins', 'draws', 'losses', 'pointsFor', 'pointsAgainst');
const PLAYER_STATS = ['goals', 'assists', 'blocks', 'gamesPlayed'];

const bestIn = (owner, measure) => ({
  on: [owner, measure],
  where: `"${owner}" is not null and "${measure}" > 0`,
});

// Projections follow from the records and have no foreign keys. Team and player ids are the canonical ones.
async function createEntryRollups(db) {
  await createTable(
    db,
    'team_results',
    {
      entryId: TEXT,
      teamId: TEXT,
      name: TEXT,
      logoUrl: 'text',
      clubId: 'text',
      organizationId: 'text',
      seriesId: 'text',
      season: TEXT,
      tournamentId: TEXT,
      tournamentName: TEXT,
      startDate: TEXT,
      divisionId: TEXT,
      divisionName: TEXT,
      division: TEXT,
      place: 'integer',
      ...MATCH_RECORD,
      spirit: 'double precision',
      ...counts('spiritSheets', 'openingRun', 'longestRun', 'closingRun'),
    },
    {
      key: ['entryId'],
      indexes: [
        ['teamId', 'startDate'],
        ['tournamentId', 'place'],
        { on: ['clubId', 'startDate', 'entryId', 'place'], where: '"clubId" is not null and place <= 3' },
      ],
    },
  );
  // `opponentId` is as recorded, so that a merge need not touch every opponent's rows.
  await createTable(
    db,
    'team_games',
    {
      entryId: TEXT,
      gameId: TEXT,
      turn: COUNT,
      opponentId: TEXT,
      result: TEXT,
      pointsFor: 'integer',
      pointsAgainst: 'integer',
      margin: COUNT,
      organizationId: 'text',
    },
    { key: ['entryId', 'gameId'], indexes: [bestIn('organizationId', 'margin')] },
  );
  await createTable(
    db,
    'player_results',
    {
      entryId: TEXT,
      playerId: TEXT,
      organizationId: 'text',
      clubId: 'text',
      startDate: TEXT,
      ...Object.fromEntries(PLAYER_STATS.map((stat) => [stat, 'integer'])),
      ...counts('imported', 'points', 'bestGamePoints', 'bestGameGoals'),
      bestGameId: 'text',
      partners: 'text',
    },
    {
      key: ['entryId', 'playerId'],
      indexes: [
        ['playerId', 'startDate', 'clubId'],
        bestIn('organizationId', 'points'),
        bestIn('organizationId', 'bestGamePoints'),
      ],
    },
  );
}

async function createTotals(db) {
  await createTable(
    db,
    'team_totals',
    {
      scope: TEXT,
      teamId: TEXT,
      ...counts('tournaments', 'gold', 'silver', 'bronze', 'points'),
      ...MATCH_RECORD,
    },
    {
      key: ['scope', 'teamId'],
      indexes: [{ on: ['scope', 'gold', 'silver', 'bronze'], where: 'gold + silver + bronze > 0' }],
    },
  );
  // `goalsKnown` counts the entries in which goals were recorded, which tells unknown from zero.
  const playerTotals = {
    scope: TEXT,
    playerId: TEXT,
    ...counts('tournaments', 'imported', ...PLAYER_STATS, ...PLAYER_STATS.map((stat) => `${stat}Known`)),
  };
  const key = ['scope', 'playerId'];
  const indexes = PLAYER_STATS.map((stat) => ({ on: ['scope', stat], where: `"${stat}" > 0` }));
  await createTable(db, 'leader_totals', playerTotals, { key, indexes });
  // A team or a club has few enough players to sort when asked.
  await createTable(db, 'squad_totals', playerTotals, { key });
  await createTable(
    db,
    'winning_runs',
    { teamId: TEXT, organizationId: TEXT, wins: COUNT, firstDate: TEXT, lastDate: TEXT },
    { key: ['teamId', 'organizationId'], indexes: [['organizationId', 'wins']] },
  );
}

async function createCurationTables(db) {
  // The edges behind `canonicalId`. Taking one away restores both sides, also out of a chain.
  await createTable(
    db,
    'merges',
    {
      id: ID,
      kind: TEXT,
      keptId: TEXT,
      mergedId: 'text not null unique',
      organizationId: `${mayReference('organizations')} on delete set null`,
      at: TEXT,
    },
    { indexes: [['keptId'], ['organizationId', 'at']] },
  );
  await createTable(
    db,
    'merge_requests',
    { id: ID, kind: TEXT, keepId: TEXT, mergeId: TEXT, offeredId: TEXT, userId: partOf('users') },
    { indexes: [{ on: ['keepId', 'mergeId'], unique: true }, ['mergeId'], ['userId']] },
  );
  await createTable(
    db,
    'dismissed_duplicates',
    { organizationId: partOf('organizations'), firstId: TEXT, secondId: TEXT },
    { key: ['organizationId', 'firstId', 'secondId'] },
  );
}

/** Seasons and editions are listed and counted from these alone, without reading a tournament's row. */
async function indexPublishedTournaments(db) {
  const indexes = {
    by_organization: ['organizationId', 'season', 'status'],
    by_edition: ['organizationId', 'startDate', 'id', 'status'],
    by_series: ['seriesId', 'status'],
    by_country: ['country', 'season', 'startDate', 'id', 'status'],
    by_season: ['season', 'startDate', 'id', 'status'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema.createIndex(`tournaments_${name}`).on('tournaments').columns(columns).execute();
  }
}

export async function createHistoryTables(db) {
  await createEntryRollups(db);
  await createTotals(db);
  await createCurationTables(db);
  await indexPublishedTournaments(db);
}
