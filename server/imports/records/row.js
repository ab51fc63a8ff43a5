import { Skip } from '../skips.js';
import { isBlank, isBye, isTotal, isUndecided } from '../values/words.js';

const LONGEST_NAME = 120;

/** Reads the cells of one row by field. `sheet.remembered` keeps what each distinct cell was read as. */
export class Row {
  constructor(sheet, cells, number) {
    this.sheet = sheet;
    this.cells = cells;
    this.position = { sheet: sheet.index, row: number };
  }

  has(field) {
    return field in this.sheet.columns;
  }

  text(field) {
    const cell = this.cells[this.sheet.columns[field]] ?? '';
    return isBlank(cell) ? '' : cell;
  }

  label(field) {
    return checkedName(this.sheet.remembered(sharedCopy)(this.text(field)));
  }

  /** A value that the row can do without: null when blank, and also, with a warning, when unreadable. */
  optional(field, read) {
    const text = this.text(field);
    const value = text ? this.sheet.remembered(read)(text) : null;
    if (value === undefined) this.sheet.warnings.add(this.position, 'bad_value', text);
    return value ?? null;
  }

  /** A value without which the row is skipped. */
  required(field, read, { missing, unreadable }) {
    const text = this.text(field);
    if (!text) throw new Skip(missing);
    const value = this.sheet.remembered(read)(text);
    if (value === undefined) throw new Skip(unreadable, text);
    return value;
  }

  team(field, fallback = '') {
    const name = this.label(field) || fallback;
    const problem = this.sheet.remembered(teamProblem)(name);
    if (problem) throw new Skip(problem);
    return name;
  }
}

// Remembering this makes equal cells share one string.
const sharedCopy = (text) => text;

function teamProblem(name) {
  if (!name || isUndecided(name)) return 'no_team';
  if (isBye(name)) return 'bye';
  return isTotal(name) ? 'not_data' : null;
}

export function checkedName(name) {
  if (name.length > LONGEST_NAME) throw new Skip('name_too_long', name);
  return name;
}
