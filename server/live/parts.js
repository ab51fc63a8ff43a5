import { tableOf } from '../storage/statements.js';
import { touchedKinds, writtenBy } from '../storage/touched.js';

const TABLES = ['standings', 'bracket', 'placings'];

/** The parts of a tournament that show a table's rows. A table that is not listed may show anywhere. */
const PARTS_BY_TABLE = {
  audit: [],
  events: [],
  refused_events: [],
  users: [],
  awards: ['awards'],
  bracket_slots: ['schedule', ...TABLES],
  game_scorekeepers: ['schedule'],
  games: ['schedule', ...TABLES],
  players: ['rosters', 'stats', 'awards'],
  pool_teams: ['detail', ...TABLES],
  pools: ['detail', 'schedule', ...TABLES],
  roster_entries: ['detail', 'rosters', 'stats', 'awards'],
  spirit_scores: ['spirit', 'stats'],
  tournament_organizers: ['detail'],
};

const PARTS_BY_KIND = { division: [...TABLES, 'spirit'], entry: ['stats'], log: ['stats'] };

// A `game` message carries the first of these, and no schedule shows the rest.
const GAME_COLUMNS_OF_PLAY = new Set(
  [
    ...['status', 'scoreA', 'scoreB', 'needsReview', 'outcome', 'winnerId', 'cancelled'],
    ...['possession', 'ratio', 'pointCap', 'halfAt', 'lastSeq', 'total', 'finalAt'],
  ].map((column) => `games.${column}`),
);
const movesSchedule = (change) => tableOf(change) === 'games' && !GAME_COLUMNS_OF_PLAY.has(change);

/** The parts that a write may have changed, or nothing if that could be any. */
export function changedParts(tx) {
  const { stated, derived } = writtenBy(tx);
  const byTable = [...stated].map((change) => PARTS_BY_TABLE[tableOf(change)]);
  if (stated.size === 0 || byTable.includes(undefined)) return undefined;
  const byKind = touchedKinds(tx).flatMap((kind) => PARTS_BY_KIND[kind] ?? []);
  const bySeeding = [...derived].some(movesSchedule) ? ['schedule'] : [];
  return [...new Set(['dashboard', ...byTable.flat(), ...byKind, ...bySeeding])].sort();
}
