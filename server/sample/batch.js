import { insertMany } from '../storage/queries.js';
import { touchAll } from '../storage/touched.js';

// Each comes after the tables that it refers to.
const TABLES = [
  'users',
  'organizations',
  'organization_admins',
  'affiliations',
  'series',
  'teams',
  'players',
  'tournaments',
  'tournament_organizers',
  'divisions',
  'entries',
  'roster_entries',
  'pools',
  'pool_teams',
  'games',
  'game_scorekeepers',
  'events',
  'game_lines',
  'bracket_slots',
  'spirit_scores',
  'awards',
];

/** Collects rows in any order. `save` writes them, and the history totals that follow, in one transaction. */
export function createBatch(store) {
  const pending = new Map(TABLES.map((table) => [table, []]));
  return {
    add(table, row) {
      pending.get(table).push(row);
      return row;
    },
    addAll: (table, rows) => pending.get(table).push(...rows),
    save: () =>
      store.write(async (tx) => {
        const entryIds = pending.get('entries').map(({ id }) => id);
        for (const [table, rows] of pending) await insertMany(tx, table, rows.splice(0));
        touchAll(tx, 'entry', entryIds);
      }),
  };
}
