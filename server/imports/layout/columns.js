import { readMoment } from '../values/dates.js';
import { keysOf } from '../values/names.js';
import { readCount, readDecimal, readPlace } from '../values/numbers.js';
import { readSide, splitScore } from '../values/results.js';
import { isBlank, verdictOf } from '../values/words.js';
import {
  HEADER_KEYS,
  givesWinnersPoints,
  headerKey,
  namesATeam,
  namesTheOpponent,
  namesTheWinner,
  VAGUE_HEADER_KEYS,
} from './vocabulary.js';
import { FIELDS_BY_KIND } from '@ultimate-tracker/rules/imports';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

const HEIGHT_KEYS = keysOf('height, ht');

const mostly = (test) => (cells) => cells.filter(test).length * 2 >= cells.length;
const eitherOrder = (cell) => readMoment(cell, 'dmy') ?? readMoment(cell, 'mdy');
const holdsNames = mostly((cell) => readDecimal(cell) === undefined);
const holdsDates = mostly((cell) => eitherOrder(cell)?.date);
const holdsDays = mostly((cell) => eitherOrder(cell)?.date ?? eitherOrder(cell)?.monthDay);
const holdsSides = mostly((cell) => readSide(cell) !== undefined);
const holdsCounts = mostly((cell) => readCount(cell) !== undefined);

/** What a column's cells must look like, where its header alone could mislead. */
const CONTENT_TESTS = {
  ...Object.fromEntries(
    ['teamA', 'teamB', 'player', 'gold', 'silver', 'bronze', 'sharedBronze'].map((f) => [f, holdsNames]),
  ),
  ...Object.fromEntries(['goals', 'assists', 'blocks', 'played', 'wins'].map((f) => [f, holdsCounts])),
  scoreA: holdsSides,
  scoreB: holdsSides,
  score: (cells) => cells.length > 0 && mostly(splitScore)(cells),
  outcome: (cells) => cells.length > 0 && mostly(verdictOf)(cells),
  place: mostly(readPlace),
  season: holdsDates,
  time: mostly(eitherOrder),
};

/** Places start at 1, and the top places are at least as common as the last. */
function looksLikeRanking(cells) {
  const places = cells.map(readPlace);
  if (!places.every(Boolean)) return false;
  const last = Math.max(...places);
  const countOf = (place) => places.filter((other) => other === place).length;
  return last <= places.length && countOf(1) >= 1 && countOf(1) * 2 >= countOf(last);
}

const VAGUE_TESTS = {
  place: looksLikeRanking,
  spirit: (cells, columns) => SPIRIT_CATEGORIES.some((category) => category in columns),
};

/** "Day" may hold "Saturday", but a "Date" that cannot be read is still the date, and is reported row by row. */
const isUsableDate = (key, cells) => cells.length > 0 && (/dat|fecha/.test(key) || holdsDays(cells));

function dropMisreadings(kind, columns, keys) {
  // On a roster that gives heights, "Year" is the player's year at school.
  const isSchoolYear = keys[columns.season] === 'year' && keys.some((key) => HEIGHT_KEYS.includes(key));
  if (kind === 'rosters' && isSchoolYear) delete columns.season;
  // Beside an award's title, "Winner" is the person who got it, not a champion team.
  if (kind === 'awards' && !('player' in columns) && keys.some(namesTheWinner)) {
    columns.player = keys.findIndex(namesTheWinner);
  }
  if (kind !== 'games') return;
  // "Score" twice is often one header over two cells.
  if ('scoreA' in columns && !('scoreB' in columns) && keys[columns.scoreA + 1] === '') {
    columns.scoreB = columns.scoreA + 1;
  }
  // The winner's points say nothing of which side they belong to, unless the winner is listed first.
  if (givesWinnersPoints(keys[columns.scoreA]) && !namesTheWinner(keys[columns.teamA])) delete columns.scoreA;
  // Beside "Team" and "Opponent", "Home" only says where they played.
  const team = keys.findIndex(namesATeam);
  if (namesTheOpponent(keys[columns.teamB]) && team !== -1) columns.teamA = team;
}

/** Which column holds each field, if the sheet is of this kind. `sample` is rows from below the header. */
export function findColumns(kind, headers, sample) {
  const keys = headers.map(headerKey);
  const cellsOf = (column) => sample.map((cells) => cells[column] ?? '').filter((cell) => !isBlank(cell));
  const columns = {};

  function claim(field, wanted = [], fits) {
    if (field in columns) return;
    const taken = Object.values(columns);
    const column = keys
      .map((_, index) => index)
      .filter((index) => wanted.includes(keys[index]) && !taken.includes(index))
      .sort((a, b) => wanted.indexOf(keys[a]) - wanted.indexOf(keys[b]))
      .find((index) => fits(cellsOf(index), index));
    if (column !== undefined) columns[field] = column;
  }

  for (const field of FIELDS_BY_KIND[kind]) {
    claim(field, HEADER_KEYS[field], (cells, column) =>
      field === 'date' ? isUsableDate(keys[column], cells) : (CONTENT_TESTS[field]?.(cells) ?? true),
    );
  }
  for (const field of FIELDS_BY_KIND[kind]) {
    claim(field, VAGUE_HEADER_KEYS[field], (cells) => VAGUE_TESTS[field](cells, columns));
  }
  dropMisreadings(kind, columns, keys);
  return columns;
}
