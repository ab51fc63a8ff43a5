import { rowIndexesOf } from '../layout/identify.js';
import { MAX_NAMES } from '../limits.js';
import { tooManyNames } from '../refusals.js';

/** For each thing that a file names, the sets of fields that together name one. */
const NAMED_BY = {
  players: [['firstName', 'lastName', 'player']],
  teams: ['team', 'teamA', 'teamB', 'gold', 'silver', 'bronze'].map((field) => [field]),
  tournaments: [['tournament', 'season', 'edition']],
};

/** Counted on the cells, so that a file with too many is refused before the slow steps. */
export function assertFewEnoughNames(tables) {
  for (const [what, fieldSets] of Object.entries(NAMED_BY)) {
    const names = new Set();
    for (const table of tables) {
      for (const fields of fieldSets) {
        const columns = fields.map((field) => table.columns[field]).filter((column) => column >= 0);
        for (const index of columns.length > 0 ? rowIndexesOf(table) : []) {
          names.add(columns.reduce((name, column) => name + table.sheet.rows[index][column], ''));
          if (names.size > MAX_NAMES[what]) throw tooManyNames(what, MAX_NAMES[what]);
        }
      }
    }
  }
}
