import { sql } from 'kysely';
import { addColumn, COUNT, createTable, partOf, TEXT } from '../tables.js';

const SCORING_STATS = ['goals', 'assists', 'blocks'];
const PLAYER_STATS = [...SCORING_STATS, 'gamesPlayed'];
const POINT_STATS = ['offencePoints', 'defencePoints', 'holds', 'breaks'];

const columns = (definition, names) => names.map((name) => [name, definition]);
const counts = (...names) => columns(COUNT, names);
const mayBeUnknown = (...names) => columns('integer', names);

const PLAYER_SUMS = counts('entries', ...POINT_STATS, 'pointsKnown');
const ADDED = {
  team_results: [
    ...counts('played', 'confirmed'),
    ...mayBeUnknown('leagueRank', ...SCORING_STATS, ...POINT_STATS),
  ],
  team_games: [],
  player_results: [...counts('played', 'rated', 'sideUnknown'), ...mayBeUnknown(...POINT_STATS)],
  team_totals: counts('entries', 'provisional'),
  leader_totals: PLAYER_SUMS,
  squad_totals: PLAYER_SUMS,
  winning_runs: [],
};

/** All of these tables are derived. They are emptied here, and the rebuild that follows fills them. */
export async function upgradeHistory(db) {
  await db.schema.dropTable('game_lines').execute();
  await createTable(
    db,
    'game_lines',
    {
      gameId: partOf('games'),
      teamId: TEXT,
      playerId: TEXT,
      ...Object.fromEntries(counts('live', 'played', 'imported')),
      ...Object.fromEntries(mayBeUnknown(...SCORING_STATS, ...POINT_STATS)),
      assistsTo: TEXT,
    },
    { key: ['gameId', 'teamId', 'playerId'], indexes: [{ on: ['playerId'], where: 'live = 1' }] },
  );

  for (const [table, added] of Object.entries(ADDED)) {
    await db.deleteFrom(table).execute();
    for (const [column, definition] of added) {
      await addColumn(db, table, column, definition);
    }
  }
  for (const [offset, stat] of POINT_STATS.entries()) {
    await db.schema
      .createIndex(`leader_totals_index_${PLAYER_STATS.length + offset}`)
      .on('leader_totals')
      .columns(['scope', stat])
      .where(sql.raw(`"${stat}" > 0`))
      .execute();
  }
}
