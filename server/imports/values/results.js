import { readCount } from './numbers.js';
import { isBlank, isNotPlayed, isVerdictLetter, verdictOf } from './words.js';

const MAX_SCORE = 999;
const SIDES =
  /^(?:([a-z]+),? )?\(?([\p{L}\d]+) ?(?:[-–—−:/]| (?:to|a|à|zu) ) ?([\p{L}\d]+)\)?(?:,? \(?([a-z./]+)\)?)?[.*†]?$/iu;
const UNPLAYED = { unplayed: true };
const OTHER_SIDE = { A: 'B', B: 'A' };

/** One side's cell: points, a verdict such as `win`, null when empty, or undefined when unreadable. */
export function readSide(text, readVerdict = verdictOf) {
  if (isBlank(text)) return null;
  const points = readCount(text);
  if (points !== undefined) return points <= MAX_SCORE ? points : undefined;
  return readVerdict(text) ?? (isNotPlayed(text) ? null : undefined);
}

/** Both sides in one cell: `15-12`, `15:12`, `W-F` or `L 12-15`. */
export function splitScore(text, readVerdict = verdictOf) {
  const match = SIDES.exec(text);
  if (!match) return undefined;
  const [a, b] = [readSide(match[2], readVerdict), readSide(match[3], readVerdict)];
  if (a === undefined || b === undefined) return undefined;
  return { a, b, verdict: readVerdict(match[1] ?? match[4] ?? '') };
}

export const holdsVerdict = (text) => Boolean(verdictOf(text)) || isVerdictLetter(text);

/** The side that a verdict about `side` makes the winner. */
export const winnerBy = (verdict, side) => ({ win: side, loss: OTHER_SIDE[side] })[verdict];

/**
 * `{scoreA, scoreB}`, `{winner}`, `{forfeit}` (`A`, `B` or `both`), `{unplayed}`, or undefined when unreadable.
 * `winner` is the side that the row names apart from the score, and `verdict` what it says of side A.
 */
export function resultOf({ a, b, verdict, winner = winnerBy(verdict, 'A') }) {
  if (a === undefined || b === undefined) return undefined;
  if (a === 'forfeit') return { forfeit: b === 'forfeit' ? 'both' : 'A' };
  if (b === 'forfeit') return { forfeit: 'B' };
  if (!a && !b) {
    if (verdict === 'forfeit') return { forfeit: OTHER_SIDE[winner] ?? 'A' };
    return winner ? { winner } : UNPLAYED;
  }
  if (typeof a === 'number' && typeof b === 'number') return { scoreA: a, scoreB: b };
  const winners = new Set([winnerBy(a, 'A'), winnerBy(b, 'B'), winner].filter(Boolean));
  return winners.size === 1 ? { winner: [...winners][0] } : undefined;
}

/** `A` or `B`, or undefined for a draw or a double forfeit. */
export function winnerOf({ scoreA, scoreB, winner, forfeit }) {
  if (scoreA === scoreB) return winner ?? OTHER_SIDE[forfeit];
  return scoreA > scoreB ? 'A' : 'B';
}

export const turnedRound = ({ scoreA, scoreB }) => ({ scoreA: scoreB, scoreB: scoreA });

export const describeGame = ({ teamA, teamB, result }) =>
  'scoreA' in result
    ? `${teamA} ${result.scoreA}–${result.scoreB} ${teamB}`
    : `${teamA} ${{ A: 'W–L', B: 'L–W' }[winnerOf(result)] ?? 'L–L'} ${teamB}`;
