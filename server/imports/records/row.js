import { rowKey, Skip } from '../skips.js';
import { nameProblemOf, readTeamName } from '../values/teamNames.js';
import { isBlank } from '../values/words.js';

const LONGEST_NAME = 120;

/**
 * Reads the cells of one row by field. `table.remembered` keeps what each distinct cell was read as, and
 * `defaults` is what the row's headings and the admin say.
 */
export class Row {
  /** `{field: as written}` for team names that had a note taken off. */
  noted = null;
  /** `[former name, later name]` for each renaming that the row tells of. */
  renames = null;

  constructor(table, { defaults, events }, cells, position) {
    this.table = table;
    this.defaults = defaults;
    this.events = events;
    this.cells = cells;
    this.position = position;
  }

  has(field) {
    return field in this.table.columns;
  }

  text(field) {
    const column = this.table.columns[field];
    const cell = column === undefined ? '' : (this.cells[column] ?? '');
    return cell && isBlank(cell) ? '' : cell;
  }

  label(field) {
    return checkedName(this.text(field));
  }

  pool() {
    return this.label('pool') || (this.defaults.pool ?? '');
  }

  round() {
    return this.label('round') || (this.defaults.round ?? '');
  }

  /** A value that the row can do without: null when blank, and also, with a warning, when unreadable. */
  optional(field, read) {
    const text = this.text(field);
    const value = text ? this.table.remembered(read)(text) : null;
    if (value === undefined) this.table.warnings.add(this.position, 'bad_value', text);
    return value ?? null;
  }

  /** A value without which the row is skipped. */
  required(field, read, { missing, unreadable }) {
    const text = this.text(field);
    if (!text) throw new Skip(missing);
    const value = this.table.remembered(read)(text);
    if (value === undefined) throw new Skip(unreadable, text);
    return value;
  }

  /** Why this text names nobody, unless the admin has kept the row as it is. */
  problemWith(name) {
    const problem = this.table.remembered(nameProblemOf)(name);
    return problem === 'placeholder' && this.table.kept.has(rowKey(this.position)) ? null : problem;
  }

  assertNames(name) {
    const problem = this.problemWith(name);
    if (problem === 'placeholder') throw new Skip(problem, name, { keep: rowKey(this.position) });
    if (problem) throw new Skip(problem);
  }

  rename(former, later) {
    (this.renames ??= []).push([former, later]);
  }

  team(field, fallback = '') {
    const written = this.label(field) || fallback;
    if (!written) throw new Skip('no_team');
    this.assertNames(written);
    const { name, former, later } = this.table.remembered(readTeamName)(written);
    if (former) this.rename(former, name);
    else if (later) this.rename(name, later);
    else if (name !== written) (this.noted ??= {})[field] = written;
    return name;
  }
}

export function checkedName(name) {
  if (name.length > LONGEST_NAME) throw new Skip('name_too_long', name);
  return name;
}
