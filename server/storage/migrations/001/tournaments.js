import { COUNT, createTable, ID, mayReference, partOf, references, TEXT, whereSet } from '../tables.js';

const USER_UNTIL_DELETED = `${mayReference('users')} on delete set null`;

async function createLastingTables(db) {
  // `canonicalId` is a row's own id until it is merged into another. Records keep the id they were made with.
  await createTable(
    db,
    'teams',
    {
      id: ID,
      canonicalId: TEXT,
      name: TEXT,
      sortName: TEXT,
      country: TEXT,
      logoUrl: 'text',
      gender: 'text',
      ownerId: USER_UNTIL_DELETED,
      organizationId: mayReference('organizations'),
      clubId: mayReference('organizations'),
    },
    {
      indexes: [
        ['canonicalId'],
        ['sortName'],
        ['country', 'sortName'],
        whereSet('ownerId', 'sortName'),
        whereSet('organizationId', 'sortName'),
        whereSet('clubId', 'sortName'),
      ],
    },
  );
  // `name` and `sortName` are public, and only initials when hidden; `fullName` is private.
  await createTable(
    db,
    'players',
    {
      id: ID,
      canonicalId: TEXT,
      name: TEXT,
      sortName: TEXT,
      fullName: TEXT,
      hidden: COUNT,
      gender: 'text',
      email: 'text',
      userId: USER_UNTIL_DELETED,
      registrarId: USER_UNTIL_DELETED,
      organizationId: mayReference('organizations'),
    },
    {
      indexes: [
        ['canonicalId'],
        ['sortName'],
        { ...whereSet('email'), unique: true },
        { ...whereSet('userId'), unique: true },
        whereSet('registrarId', 'sortName'),
        whereSet('organizationId', 'sortName'),
      ],
    },
  );
}

async function createEventTables(db) {
  await createTable(
    db,
    'tournaments',
    {
      id: ID,
      name: TEXT,
      country: TEXT,
      startDate: TEXT,
      endDate: TEXT,
      status: TEXT,
      timeZone: TEXT,
      season: TEXT,
      organizationId: mayReference('organizations'),
      seriesId: mayReference('series'),
    },
    {
      indexes: [
        ['endDate', 'id'],
        ['country', 'endDate', 'id'],
        whereSet('organizationId', 'season', 'startDate'),
        whereSet('seriesId', 'startDate'),
      ],
    },
  );
  await createTable(
    db,
    'tournament_organizers',
    { tournamentId: partOf('tournaments'), userId: partOf('users') },
    { key: ['tournamentId', 'userId'], indexes: [['userId']] },
  );
  await createTable(
    db,
    'divisions',
    {
      id: ID,
      tournamentId: references('tournaments'),
      name: TEXT,
      type: TEXT,
      pointCap: 'integer not null default 15',
      halfAt: 'integer not null default 8',
      tiebreak: "text not null default 'default'",
    },
    { indexes: [['tournamentId']] },
  );
  await createTable(
    db,
    'pools',
    { id: ID, divisionId: references('divisions'), name: TEXT },
    { indexes: [['divisionId']] },
  );
}

async function createEntryTables(db) {
  // A team as it was in one division. `place` and `publishedSpirit` are stated; `proposedPlace` is derived.
  await createTable(
    db,
    'entries',
    {
      id: ID,
      tournamentId: references('tournaments'),
      divisionId: references('divisions'),
      teamId: references('teams'),
      name: TEXT,
      logoUrl: 'text',
      clubId: mayReference('organizations'),
      place: 'integer',
      proposedPlace: 'integer',
      publishedSpirit: 'double precision',
    },
    {
      indexes: [
        { on: ['divisionId', 'teamId'], unique: true },
        ['tournamentId', 'teamId'],
        ['teamId'],
        whereSet('clubId'),
      ],
    },
  );
  // Imported totals are null where unknown; `divisionId` says where they were earned.
  await createTable(
    db,
    'roster_entries',
    {
      id: ID,
      tournamentId: references('tournaments'),
      teamId: references('teams'),
      playerId: references('players'),
      number: 'integer',
      captain: COUNT,
      disowned: COUNT,
      divisionId: 'text',
      importedGoals: 'integer',
      importedAssists: 'integer',
      importedBlocks: 'integer',
      importedGames: 'integer',
    },
    { indexes: [{ on: ['tournamentId', 'teamId', 'playerId'], unique: true }, ['playerId'], ['teamId']] },
  );
}

export async function createTournamentTables(db) {
  await createLastingTables(db);
  await createEventTables(db);
  await createEntryTables(db);
  // People appear here by id alone, so erasing an account leaves no name behind.
  await createTable(
    db,
    'audit',
    {
      id: ID,
      at: TEXT,
      userId: 'text',
      organizationId: 'text',
      tournamentId: 'text',
      action: TEXT,
      subjectType: TEXT,
      subjectId: TEXT,
      details: TEXT,
    },
    { indexes: [whereSet('organizationId', 'at'), whereSet('tournamentId', 'at'), ['subjectId', 'at']] },
  );
}
