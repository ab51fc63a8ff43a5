import { isOnlyADivision } from '../values/divisions.js';
import { readPlace } from '../values/numbers.js';
import { readSide, splitScore } from '../values/results.js';
import { meansPool, namesARound } from '../values/rounds.js';
import { isBlank } from '../values/words.js';
import { countsRows, eitherOrder, looksLikeRanking } from './contents.js';

/** The first of these that most of a column's cells fit is what it holds. */
const SHAPES = {
  season: (cell) => eitherOrder(cell)?.date?.length === 4,
  date: (cell) => eitherOrder(cell)?.date,
  division: isOnlyADivision,
  pool: (cell) => meansPool(cell.split(' ')[0]),
  round: namesARound,
  time: (cell) => /^\d\d:[0-5][05]/.test(cell) && cell.slice(3, 5) % 15 === 0,
  score: splitScore,
  number: (cell) => readSide(cell) !== undefined || readPlace(cell),
  name: (cell) => /\p{L}{2}/u.test(cell),
};

/** `{kind, columns}` for rows with no header, if their cells can only be games or placings. */
export function guessFromCells(span, sample) {
  const found = Object.fromEntries(Object.keys(SHAPES).map((shape) => [shape, []]));
  const cellsOf = (column) => sample.map((cells) => cells[column] ?? '').filter((cell) => !isBlank(cell));
  for (const column of span.filter((each) => cellsOf(each).length > 0)) {
    const cells = cellsOf(column);
    const fits = (shape) => cells.filter((cell) => SHAPES[shape](cell)).length * 2 > cells.length;
    found[Object.keys(SHAPES).find(fits)]?.push(column);
  }
  const { name: names, number, score, ...context } = found;
  if (Object.values(context).some((columns) => columns.length > 1)) return null;
  const known = Object.fromEntries(
    Object.entries(context).flatMap(([field, [at]]) => (at >= 0 ? [[field, at]] : [])),
  );

  if (names.length === 1 && number.length === 1 && looksLikeRanking(cellsOf(number[0]))) {
    return {
      kind: known.pool >= 0 ? 'tables' : 'placings',
      columns: { ...known, team: names[0], place: number[0] },
    };
  }
  const sides = number.length > 2 ? number.filter((column) => !countsRows(cellsOf(column))) : number;
  const scores =
    score.length === 1 ? { score: score[0] } : sides.length === 2 && { scoreA: sides[0], scoreB: sides[1] };
  return names.length === 2 && scores
    ? { kind: 'games', columns: { ...known, teamA: names[0], teamB: names[1], ...scores } }
    : null;
}
