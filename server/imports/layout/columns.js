import { keysOf } from '../values/names.js';
import { isBlank, isDitto } from '../values/words.js';
import {
  CONTENT_TESTS,
  isUsableDate,
  MERITS,
  mostly,
  TEAM_FIELDS,
  TELLING_CELLS,
  VAGUE_TESTS,
} from './contents.js';
import {
  givesWinnersPoints,
  HEADER_KEYS,
  headerKey,
  namesATeam,
  namesTheOpponent,
  namesTheWinner,
  RIVAL_HEADER_KEYS,
  VAGUE_HEADER_KEYS,
} from './vocabulary.js';
import { FIELDS_BY_KIND } from '@ultimate-tracker/rules/imports';
import { nameKey } from '@ultimate-tracker/rules/names';

const HEIGHT_KEYS = keysOf('height, ht');

function dropMisreadings(kind, columns, keys) {
  // On a roster that gives heights, "Year" is the player's year at school.
  const isSchoolYear = keys[columns.season] === 'year' && keys.some((key) => HEIGHT_KEYS.includes(key));
  if (kind === 'rosters' && isSchoolYear) delete columns.season;
  // Beside an award's title, "Winner" is the person who got it, not a champion team.
  if (kind === 'awards' && !('player' in columns) && keys.some(namesTheWinner)) {
    columns.player = keys.findIndex(namesTheWinner);
  }
  // A player's row has a game's score only beside its opponent.
  if (kind === 'rosters' && !['opponent', 'scoreA', 'scoreB'].every((field) => field in columns)) {
    delete columns.scoreA;
    delete columns.scoreB;
  }
  if (kind !== 'games') return;
  // "Score" twice is often one header over two cells.
  if ('scoreA' in columns && !('scoreB' in columns) && keys[columns.scoreA + 1] === '') {
    columns.scoreB = columns.scoreA + 1;
  }
  // The winner's points say nothing of which side they belong to, unless the row says who won.
  const namesWinner = namesTheWinner(keys[columns.teamA]) || 'winner' in columns;
  if (givesWinnersPoints(keys[columns.scoreA]) && !namesWinner) delete columns.scoreA;
  // Beside "Team" and "Opponent", "Home" only says where they played.
  const team = keys.findIndex(namesATeam);
  if (namesTheOpponent(keys[columns.teamB]) && team !== -1 && !namesATeam(keys[columns.teamA]))
    columns.teamA = team;
}

/** Reads a table's columns by their headers and by a `sample` of its rows. */
export class ColumnFinder {
  #cells = [];

  constructor(kind, headers, sample) {
    Object.assign(this, { kind, headers, sample, keys: headers.map(headerKey) });
  }

  cellsOf(column) {
    this.#cells[column] ??= this.sample
      .map((cells) => cells[column] ?? '')
      .filter((cell) => !isBlank(cell) && !isDitto(cell));
    return this.#cells[column];
  }

  fits(field, column) {
    const cells = this.cellsOf(column);
    return field === 'date'
      ? isUsableDate(this.keys[column], cells)
      : (CONTENT_TESTS[field]?.(cells) ?? true);
  }

  meritOf(field, column) {
    return Number(MERITS[field]?.(this.cellsOf(column), this.keys[column]) ?? true);
  }

  /** The columns not yet taken that have one of these headers, likeliest first. */
  free(wanted = [], columns) {
    const taken = Object.values(columns);
    return [...this.keys.keys()]
      .filter((column) => wanted.includes(this.keys[column]) && !taken.includes(column))
      .sort((a, b) => wanted.indexOf(this.keys[a]) - wanted.indexOf(this.keys[b]));
  }

  /** `forced` are the columns that are settled already. */
  claim(forced = {}) {
    const columns = { ...forced };
    const open = () => FIELDS_BY_KIND[this.kind].filter((field) => !(field in columns));
    for (const field of open()) {
      const column = this.free(HEADER_KEYS[field], columns).find((each) => this.fits(field, each));
      if (column !== undefined) columns[field] = column;
    }
    for (const field of open()) {
      const isBorneOut = (column) => VAGUE_TESTS[field](this.cellsOf(column), columns);
      const column = this.free(VAGUE_HEADER_KEYS[field], columns).find(isBorneOut);
      if (column !== undefined) columns[field] = column;
    }
    // A person's own columns, such as their gender, can look like these too.
    const isOfPeople = 'player' in columns || 'lastName' in columns;
    const headers = isOfPeople ? HEADER_KEYS.tournament : this.keys.filter(Boolean);
    for (const field of Object.keys(TELLING_CELLS).filter((each) => open().includes(each))) {
      const column = this.free(headers, columns).find((at) =>
        TELLING_CELLS[field]([...new Set(this.cellsOf(at))]),
      );
      if (column !== undefined) columns[field] = column;
    }
    dropMisreadings(this.kind, columns, this.keys);
    return columns;
  }

  /** Codes stand for names when another column changes exactly when they do. */
  #spellsOut(codes, column) {
    const distinct = (pick) => new Set(this.sample.map(pick)).size;
    const pairs = distinct((cells) => `${cells[codes]}\n${cells[column]}`);
    const startsAlike = mostly((cells) =>
      nameKey(cells[column] ?? '').includes(nameKey(cells[codes] ?? '').slice(0, 3)),
    );
    return (
      pairs === distinct((cells) => cells[codes]) &&
      pairs === distinct((cells) => cells[column]) &&
      startsAlike(this.sample)
    );
  }

  /** The unused columns that could fill a field as well as the chosen one, and would give another history. */
  rivalsOf(field, columns) {
    const chosen = columns[field];
    const hasCodes = TEAM_FIELDS.includes(field) && !this.meritOf(field, chosen);
    const named = this.free(RIVAL_HEADER_KEYS[field], columns);
    const unnamed = hasCodes ? this.free(this.keys.filter(Boolean), columns) : [];
    const differs = (column) =>
      this.sample.some((cells) => nameKey(cells[column] ?? '') !== nameKey(cells[chosen] ?? ''));
    const isFuller = (column) => hasCodes && this.meritOf(field, column);
    return [
      ...new Set([
        ...named,
        ...unnamed.filter((column) => isFuller(column) && this.#spellsOut(chosen, column)),
      ]),
    ]
      .filter((column) => this.cellsOf(column).length > 0 && this.fits(field, column))
      .filter((column) => differs(column) || isFuller(column));
  }
}

/** Which column holds each field, if the table is of this kind. `sample` is rows from below the header. */
export const findColumns = (kind, headers, sample) => new ColumnFinder(kind, headers, sample).claim();
