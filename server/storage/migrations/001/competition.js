import { COUNT, createTable, ID, mayReference, partOf, references, TEXT, whereSet } from '../tables.js';

export async function createCompetitionTables(db) {
  await createTable(
    db,
    'pool_teams',
    {
      poolId: partOf('pools'),
      teamId: references('teams'),
      position: COUNT,
      publishedRank: 'integer',
      publishedGames: 'integer',
      publishedWins: 'integer',
      publishedLosses: 'integer',
      publishedPointsFor: 'integer',
      publishedPointsAgainst: 'integer',
    },
    { key: ['poolId', 'teamId'], indexes: [['teamId']] },
  );
  await createTable(
    db,
    'bracket_slots',
    {
      id: ID,
      divisionId: references('divisions'),
      round: COUNT,
      position: COUNT,
      gameId: mayReference('games'),
      // Where each side comes from, as JSON.
      sourceA: TEXT,
      sourceB: TEXT,
      // The best place at stake, and the best that is left to the loser.
      place: COUNT,
      loserPlace: COUNT,
    },
    { indexes: [['divisionId'], whereSet('gameId')] },
  );
  await createTable(
    db,
    'spirit_scores',
    {
      id: ID,
      gameId: references('games'),
      fromTeamId: TEXT,
      toTeamId: TEXT,
      rules: 'integer',
      fouls: 'integer',
      fairness: 'integer',
      attitude: 'integer',
      communication: 'integer',
      total: COUNT,
      comment: "text not null default ''",
      byCaptain: COUNT,
      authorId: 'text',
      submittedAt: TEXT,
    },
    { indexes: [{ on: ['gameId', 'fromTeamId'], unique: true }, whereSet('authorId')] },
  );
  await createTable(
    db,
    'awards',
    {
      id: ID,
      tournamentId: references('tournaments'),
      playerId: references('players'),
      title: TEXT,
      medal: TEXT,
    },
    { indexes: [['tournamentId'], ['playerId']] },
  );
  await createTable(db, 'media', { id: ID, type: TEXT, bytes: 'blob not null' });
}
