import { meanBy } from 'es-toolkit';
import { readMoment, scoreInDate } from '../values/dates.js';
import { isOnlyADivision } from '../values/divisions.js';
import { keysOf } from '../values/names.js';
import { readCount, readDecimal, readPlace } from '../values/numbers.js';
import { holdsVerdict, readSide, splitScore } from '../values/results.js';
import { formerNameIn, isSlug } from '../values/teamNames.js';
import { isBlank, isDitto } from '../values/words.js';
import {
  givesWinnersPoints,
  HEADER_KEYS,
  headerKey,
  namesAFinalPlace,
  namesATeam,
  namesTheOpponent,
  namesTheWinner,
  RIVAL_HEADER_KEYS,
  VAGUE_HEADER_KEYS,
} from './vocabulary.js';
import { FIELDS_BY_KIND } from '@ultimate-tracker/rules/imports';
import { nameKey } from '@ultimate-tracker/rules/names';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

const HEIGHT_KEYS = keysOf('height, ht');
const TEAM_FIELDS = ['team', 'teamA', 'teamB'];

const mostly = (test) => (cells) => cells.filter(test).length * 2 >= cells.length;
const filledAnd = (test) => (cells) => cells.length > 0 && test(cells);
const eitherOrder = (cell) => readMoment(cell, 'dmy') ?? readMoment(cell, 'mdy');
const holdsNames = mostly((cell) => readDecimal(cell) === undefined);
const holdsDays = mostly((cell) => eitherOrder(cell)?.date ?? eitherOrder(cell)?.monthDay);
const holdsSides = mostly((cell) => readSide(cell) !== undefined || holdsVerdict(cell));
const holdsCounts = mostly((cell) => readCount(cell) !== undefined);
const holdsDivisions = filledAnd((cells) => cells.every(isOnlyADivision));
const each = (fields, test) => Object.fromEntries(fields.map((field) => [field, test]));

/** What a column's cells must look like, where its header alone could mislead. */
const CONTENT_TESTS = {
  ...each(['teamA', 'teamB', 'player', 'gold', 'silver', 'bronze', 'sharedBronze', 'fourth'], holdsNames),
  ...each(['goals', 'assists', 'blocks', 'played', 'wins'], holdsCounts),
  ...each(['scoreA', 'scoreB'], holdsSides),
  score: filledAnd(mostly((cell) => splitScore(cell) ?? scoreInDate(cell))),
  outcome: filledAnd(mostly(holdsVerdict)),
  place: mostly(readPlace),
  tournament: (cells) => !holdsDivisions(cells),
  season: mostly((cell) => eitherOrder(cell)?.date),
  edition: filledAnd(mostly((cell) => /\p{L}{3}/u.test(cell) && !/^[IVXL]+$/.test(cell))),
  time: mostly(eitherOrder),
};

/** Places start at 1, and the top places are at least as common as the last. */
export function looksLikeRanking(cells) {
  const places = cells.map(readPlace);
  if (!places.every(Boolean)) return false;
  const last = Math.max(...places);
  const countOf = (place) => places.filter((other) => other === place).length;
  return last <= places.length && countOf(1) >= 1 && countOf(1) * 2 >= countOf(last);
}

const VAGUE_TESTS = {
  place: looksLikeRanking,
  spirit: (cells, columns) => SPIRIT_CATEGORIES.some((category) => category in columns),
  division: holdsDivisions,
  ageGroup: holdsDivisions,
  formerly: (cells) => cells.some(formerNameIn),
};

/** "Day" may hold "Saturday", but a "Date" that cannot be read is still the date, and is reported row by row. */
const isUsableDate = (key, cells) => cells.length > 0 && (/dat|fecha/.test(key) || holdsDays(cells));

export const countsRows = (cells) =>
  cells.length > 1 && cells.every((cell, index) => readCount(cell) === readCount(cells[0]) + index);

/** How well a column suits a field, among several whose headers would do. */
const MERITS = {
  ...each(TEAM_FIELDS, (cells) => meanBy(cells, (cell) => Number(!isSlug(cell))) > 0.5),
  ...each(['score', 'scoreA'], (cells, key) => (countsRows(cells) ? 0 : /final|endstand/.test(key) ? 2 : 1)),
  place: (cells, key) => namesAFinalPlace(key),
};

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
