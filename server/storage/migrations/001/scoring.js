import { COUNT, createTable, ID, mayReference, partOf, references, TEXT, whereSet } from '../tables.js';

export async function createScoringTables(db) {
  await createTable(
    db,
    'games',
    {
      id: ID,
      tournamentId: references('tournaments'),
      divisionId: references('divisions'),
      poolId: mayReference('pools'),
      stage: 'text',
      label: 'text',
      teamAId: mayReference('teams'),
      teamBId: mayReference('teams'),
      sourceA: 'text',
      sourceB: 'text',
      field: 'text',
      startTime: 'text',
      day: 'text',
      time: 'text',
      pointCap: 'integer not null default 15',
      halfAt: 'integer not null default 8',
      // The rest is derived from the game's events.
      status: "text not null default 'scheduled'",
      scoreA: COUNT,
      scoreB: COUNT,
      outcome: 'text',
      winnerId: 'text',
      needsReview: COUNT,
      cancelled: COUNT,
      possession: 'text',
      ratio: 'text',
      lastSeq: COUNT,
      total: COUNT,
      finalAt: 'text',
    },
    {
      indexes: [
        ['tournamentId', 'day', 'time', 'field'],
        ['divisionId'],
        whereSet('poolId'),
        ['teamAId', 'divisionId'],
        ['teamBId', 'divisionId'],
        { on: ['tournamentId'], where: "status = 'live'" },
      ],
    },
  );
  // Someone taken off a game keeps a row, so that what their phone still holds can be adopted.
  await createTable(
    db,
    'game_scorekeepers',
    { gameId: partOf('games'), userId: partOf('users'), active: COUNT, assignedAt: TEXT },
    { key: ['gameId', 'userId'], indexes: [['userId', 'active']] },
  );
  await createTable(
    db,
    'events',
    { gameId: references('games'), id: TEXT, authorId: 'text', body: TEXT },
    { key: ['gameId', 'id'] },
  );
  await createTable(
    db,
    'refused_events',
    { gameId: references('games'), id: TEXT, authorId: 'text', body: TEXT, code: TEXT, dismissed: COUNT },
    { key: ['gameId', 'id'] },
  );
  // A player's figures in one game. `live` ones are not in the history totals yet, so a goal writes little.
  await createTable(
    db,
    'game_lines',
    {
      gameId: partOf('games'),
      teamId: TEXT,
      playerId: TEXT,
      live: COUNT,
      played: COUNT,
      goals: COUNT,
      assists: COUNT,
      blocks: COUNT,
      assistsTo: TEXT,
    },
    { key: ['gameId', 'teamId', 'playerId'], indexes: [{ on: ['playerId'], where: 'live = 1' }] },
  );
}
