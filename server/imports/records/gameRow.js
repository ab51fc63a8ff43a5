import { choicesOf } from '../doubts.js';
import { givesWinnersPoints, namesTheWinner } from '../layout/vocabulary.js';
import { rowKey, Skip } from '../skips.js';
import { scoreInDate } from '../values/dates.js';
import {
  describeGame,
  readSide,
  resultOf,
  splitScore,
  turnedRound,
  winnerBy,
  winnerOf,
} from '../values/results.js';
import { readTeamName } from '../values/teamNames.js';
import { isNotPlayed, lookup, verdictOf, verdictsAmong } from '../values/words.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const LONGEST_FIELD_NAME = 60;
const sideNamed = lookup({
  A: 'a, 1, home, team a, team 1, local, heim',
  B: 'b, 2, away, team b, team 2, visitante, gast',
});

/** How a table of games is read, which its rows can tell only together. `cellsOf(field)` gives a column. */
export function gameConventions(table, cellsOf, positionsWhere, doubts) {
  const { key, headers, columns } = table;
  const readVerdict = verdictsAmong(['outcome', 'score', 'scoreA', 'scoreB'].flatMap(cellsOf));
  const isDate = (cell) => !splitScore(cell) && scoreInDate(cell);
  const dates = cellsOf('score').filter(isDate);
  const dateOrder =
    dates.length > 0 &&
    doubts.decide({
      key: `scoreDates:${key}`,
      kind: 'scoreDates',
      name: dates[0],
      at: positionsWhere('score', isDate),
      choices: [
        { value: 'dayFirst', name: `${isDate(dates[0]).day}–${isDate(dates[0]).month}` },
        { value: 'monthFirst', name: `${isDate(dates[0]).month}–${isDate(dates[0]).day}` },
        { value: 'skip' },
      ],
      usual: null,
    });

  function readScore(cell) {
    const { day, month } = isDate(cell) || {};
    if (!day)
      return (
        splitScore(cell, readVerdict) ??
        (readVerdict(cell) && { a: null, b: null, verdict: readVerdict(cell) })
      );
    return { dayFirst: { a: day, b: month }, monthFirst: { a: month, b: day } }[dateOrder];
  }
  const listsWinnerFirst = namesTheWinner(headers[columns.teamA]);
  const scores = cellsOf('score').map(readScore);
  const isHighFirst = scores.length > 0 && !scores.some((score) => score?.a < score?.b);
  return {
    readVerdict,
    readScore,
    readSide: (cell) => readSide(cell, readVerdict),
    listsWinnerFirst,
    givesWinnersPointsFirst: listsWinnerFirst || isHighFirst || givesWinnersPoints(headers[columns.scoreA]),
  };
}

/** The side that the row says won, apart from its score. */
function statedWinner(row, teams, verdict) {
  const written = row.text('winner') || row.text('loser');
  if (row.table.games.listsWinnerFirst) return 'A';
  if (!written || verdictOf(written) === 'draw') return winnerBy(verdict, 'A');
  const key = nameKey(readTeamName(written).name);
  const side = ['A', 'B'].find((_, index) => nameKey(teams[index]) === key) ?? sideNamed(written);
  if (!side) row.table.warnings.add(row.position, 'bad_value', written);
  return side ? winnerBy(row.text('winner') ? 'win' : 'loss', side) : winnerBy(verdict, 'A');
}

function sidesOf(row) {
  const { remembered, games } = row.table;
  const [a, b, both] = [row.text('scoreA'), row.text('scoreB'), row.text('score')];
  if (both && !a && !b && !isNotPlayed(both)) return remembered(games.readScore)(both) || {};
  return { a: remembered(games.readSide)(a), b: remembered(games.readSide)(b) };
}

/** A score that the row's own winner contradicts is turned round only where the table's habit explains it. */
function agreedResult(row, record, winner, isInOneCell) {
  const { result } = record;
  if (!winner || !('scoreA' in result) || [winner, undefined].includes(winnerOf(result))) return result;
  if (isInOneCell || row.table.games.givesWinnersPointsFirst) return turnedRound(result);
  const chosen = row.table.doubts.decide({
    key: `verdict:${rowKey(row.position)}`,
    kind: 'verdict',
    name: describeGame(record),
    detail: record[`team${winner}`],
    at: [row.position],
    choices: choicesOf('score', 'winner', 'skip'),
    usual: 'skip',
  });
  if (chosen === 'skip') throw new Skip('disputed');
  return chosen === 'score' ? result : turnedRound(result);
}

export function game(row) {
  const [teamA, teamB] = [row.team('teamA'), row.team('teamB')];
  const sides = sidesOf(row);
  const verdict = sides.verdict ?? row.optional('outcome', row.table.games.readVerdict);
  const winner = statedWinner(row, [teamA, teamB], verdict);
  const result = resultOf({ a: sides.a, b: sides.b, verdict, winner });
  if (!result)
    throw new Skip('bad_score', row.text('score') || `${row.text('scoreA')}–${row.text('scoreB')}`);
  if (result.unplayed) throw new Skip('unplayed');
  const field = row.label('field').slice(0, LONGEST_FIELD_NAME);
  const record = { type: 'game', teamA, teamB, result, pool: row.pool(), round: row.round(), field };
  record.result = agreedResult(row, record, winner, Boolean(sides.verdict));
  return record;
}
