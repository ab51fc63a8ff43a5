import { choicesOf } from '../doubts.js';
import { positionOf } from '../layout/identify.js';
import { isKnockoutKey, placeAtStake, roundKeyOf } from '../values/rounds.js';
import { isDitto } from '../values/words.js';

/** Every row has one of these, so a blank can hardly mean "none". */
const ALWAYS_THERE = ['tournament', 'season', 'edition', 'division', 'level', 'ageGroup'];
const SOMETIMES_THERE = ['date', 'pool', 'round', 'game'];

function isWrittenOnce(table, field, doubts) {
  const { sheet, columns, blocks, kind, key, headers } = table;
  const cellAt = (index) => sheet.rows[index]?.[columns[field]] ?? '';
  const blanks = [];
  let [written, repeats] = [0, false];
  for (const { rows } of blocks) {
    let hasAbove = false;
    rows.forEach((index, position) => {
      const cell = cellAt(index);
      if (!cell && hasAbove) blanks.push(index);
      hasAbove ||= Boolean(cell);
      written += Number(Boolean(cell));
      repeats ||= Boolean(cell) && cell === cellAt(rows[position - 1]);
    });
  }
  if (blanks.length === 0) return false;
  // Among games, a blank pool is often that of a playoff.
  if (!repeats) return field !== 'pool' || kind !== 'games' || blanks.length >= written;
  if (SOMETIMES_THERE.includes(field)) return false;
  const chosen = doubts.decide({
    key: `blanks:${key}:${field}`,
    kind: 'blanks',
    name: headers[columns[field]],
    at: blanks.map((index) => positionOf(table, index)),
    choices: choicesOf('above', 'empty'),
    usual: 'above',
  });
  return chosen === 'above';
}

/**
 * Gives `filled(cells, above)`: a row with what its ditto marks stand for, and with the values that a merged
 * cell, or one typed once for the rows under it, left blank.
 */
export function fillerFor(table, doubts) {
  const { kind, columns } = table;
  const ofRosters = kind === 'rosters' ? ['team', 'opponent'] : [];
  // Beside an opponent, a blank round is that of a pool game.
  const fields = [...ALWAYS_THERE, ...SOMETIMES_THERE, ...ofRosters].filter(
    (field) => field !== 'game' || !('opponent' in columns),
  );
  const carried = new Set(
    fields.filter((field) => field in columns && isWrittenOnce(table, field, doubts)).map((f) => columns[f]),
  );
  const used = Object.values(columns);
  // A final is one game, and a pool ends where the playoffs start, as they do where the next pool starts.
  const endsAbove = (column, cells, above) =>
    column === columns.round
      ? Boolean(placeAtStake(above?.[column] ?? '')) || (isPlayoff(above) && Boolean(cells[columns.pool]))
      : column === columns.pool && isPlayoff(cells);
  const isPlayoff = (cells) =>
    Boolean(cells?.[columns.round]) && isKnockoutKey(roundKeyOf(cells[columns.round]));
  return (cells, above) => {
    let filled = cells;
    for (const column of used) {
      if (cells[column] ? !isDitto(cells[column]) : !carried.has(column)) continue;
      if (!cells[column] && endsAbove(column, cells, above)) continue;
      if (filled === cells) filled = [...cells];
      filled[column] = above?.[column] ?? '';
    }
    return filled;
  };
}
