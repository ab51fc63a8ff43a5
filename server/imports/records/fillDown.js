import { choicesOf } from '../doubts.js';
import { positionOf } from '../layout/identify.js';
import { isDitto } from '../values/words.js';

/** Every row has one of these, so a blank can hardly mean "none". */
const ALWAYS_THERE = ['tournament', 'season', 'edition', 'division', 'level', 'ageGroup'];
const SOMETIMES_THERE = ['date', 'pool', 'round'];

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
  const fields = [
    ...ALWAYS_THERE,
    ...SOMETIMES_THERE,
    ...(kind === 'rosters' ? ['team', 'opponent', 'game'] : []),
  ];
  const carried = new Set(
    fields.filter((field) => field in columns && isWrittenOnce(table, field, doubts)).map((f) => columns[f]),
  );
  const used = Object.values(columns);
  return (cells, above) => {
    let filled = cells;
    for (const column of used) {
      if (cells[column] ? !isDitto(cells[column]) : !carried.has(column)) continue;
      if (filled === cells) filled = [...cells];
      filled[column] = above?.[column] ?? '';
    }
    return filled;
  };
}
