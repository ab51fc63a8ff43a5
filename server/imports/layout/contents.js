import { meanBy } from 'es-toolkit';
import { readMoment, scoreInDate, yearInName } from '../values/dates.js';
import { divisionTypeOf, isOnlyADivision, isSeniorClub, teamClassOf } from '../values/divisions.js';
import { readCount, readDecimal, readPlace } from '../values/numbers.js';
import { holdsVerdict, readSide, splitScore } from '../values/results.js';
import { namesARound, placeAtStake } from '../values/rounds.js';
import { formerNameIn, isSlug } from '../values/teamNames.js';
import { namesAnEdition, readHeading } from './headings.js';
import { namesAFinalPlace } from './vocabulary.js';
import { SPIRIT_CATEGORIES } from '@ultimate-tracker/rules/spirit';

export const TEAM_FIELDS = ['team', 'teamA', 'teamB'];

export const mostly = (test) => (cells) => cells.filter(test).length * 2 >= cells.length;
const filledAnd = (test) => (cells) => cells.length > 0 && test(cells);
export const eitherOrder = (cell) => readMoment(cell, 'dmy') ?? readMoment(cell, 'mdy');
const holdsNames = mostly((cell) => readDecimal(cell) === undefined);
const holdsDays = mostly((cell) => eitherOrder(cell)?.date ?? eitherOrder(cell)?.monthDay);
const holdsSides = mostly((cell) => readSide(cell) !== undefined || holdsVerdict(cell));
const holdsCounts = mostly((cell) => readCount(cell) !== undefined);
const holdsDivisions = filledAnd((cells) => cells.every(isOnlyADivision));
const each = (fields, test) => Object.fromEntries(fields.map((field) => [field, test]));

/** What a column's cells must look like, where its header alone could mislead. */
export const CONTENT_TESTS = {
  ...each(['teamA', 'teamB', 'player', 'gold', 'silver', 'bronze', 'sharedBronze', 'fourth'], holdsNames),
  ...each(['goals', 'assists', 'blocks', 'played', 'wins'], holdsCounts),
  ...each(['scoreA', 'scoreB'], holdsSides),
  score: filledAnd(mostly((cell) => splitScore(cell) ?? scoreInDate(cell))),
  outcome: filledAnd(mostly(holdsVerdict)),
  place: mostly(readPlace),
  tournament: (cells) => !holdsDivisions(cells),
  season: mostly((cell) => eitherOrder(cell)?.date ?? yearInName(cell)),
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

export const VAGUE_TESTS = {
  place: looksLikeRanking,
  spirit: (cells, columns) => SPIRIT_CATEGORIES.some((category) => category in columns),
  formerly: (cells) => cells.some(formerNameIn),
};

const isLevel = (cell) =>
  isSeniorClub(cell) ||
  (isOnlyADivision(cell) && ['college', 'school'].includes(teamClassOf(cell)) && !divisionTypeOf(cell));
const varies = (cells) => new Set(cells).size > 1;

/** Cells that say what their column is, whatever its header. */
export const TELLING_CELLS = {
  level: (cells) => varies(cells) && cells.every(isLevel),
  division: holdsDivisions,
  ageGroup: (cells) =>
    cells.every((cell) => isOnlyADivision(cell) || isSeniorClub(cell)) && cells.some(teamClassOf),
  edition: (cells) => varies(cells) && cells.every(namesAnEdition),
  round: (cells) =>
    cells.some((cell) => /\p{L}{3}/u.test(cell) && placeAtStake(cell)) &&
    mostly((cell) => namesARound(cell) || readHeading(cell).pool || readCount(cell))(cells),
};

/** "Day" may hold "Saturday", but a "Date" that cannot be read is still the date, and is reported row by row. */
export const isUsableDate = (key, cells) => cells.length > 0 && (/dat|fecha/.test(key) || holdsDays(cells));

export const countsRows = (cells) =>
  cells.length > 1 && cells.every((cell, index) => readCount(cell) === readCount(cells[0]) + index);

/** How well a column suits a field, among several whose headers would do. */
export const MERITS = {
  ...each(TEAM_FIELDS, (cells) => meanBy(cells, (cell) => Number(!isSlug(cell))) > 0.5),
  ...each(['score', 'scoreA'], (cells, key) => (countsRows(cells) ? 0 : /final|endstand/.test(key) ? 2 : 1)),
  place: (cells, key) => namesAFinalPlace(key),
};
