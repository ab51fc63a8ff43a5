import { readCount } from './numbers.js';
import { isBlank, isNotPlayed, verdictOf } from './words.js';

const MAX_SCORE = 999;
const SIDES = /^(?:([a-z]+),? )?\(?([\p{L}\d]+) ?[-–—:/] ?([\p{L}\d]+)\)?(?:,? \(?([a-z]+)\)?)?$/iu;
const UNPLAYED = { unplayed: true };

/** One side's cell: points, `win`, `loss`, `forfeit`, null when empty, or undefined when unreadable. */
export function readSide(text) {
  if (isBlank(text)) return null;
  const points = readCount(text);
  if (points !== undefined) return points <= MAX_SCORE ? points : undefined;
  return verdictOf(text) ?? (isNotPlayed(text) ? null : undefined);
}

/** Both sides in one cell: `15-12`, `15:12`, `W-F` or `L 12-15`. */
export function splitScore(text) {
  const match = SIDES.exec(text);
  if (!match) return undefined;
  const [a, b] = [readSide(match[2]), readSide(match[3])];
  if (a === undefined || b === undefined) return undefined;
  return { a, b, verdict: verdictOf(match[1] ?? match[4] ?? '') };
}

function resultWithoutScore(a, b) {
  if (a === 'win' && b !== 'win') return { winner: 'A' };
  if (b === 'win' && a !== 'win') return { winner: 'B' };
  if (a === 'loss' && b === null) return { winner: 'B' };
  if (b === 'loss' && a === null) return { winner: 'A' };
  return undefined;
}

/**
 * `{scoreA, scoreB}`, `{winner}`, `{forfeit}` (`A`, `B` or `both`), `{unplayed}`, or undefined when unreadable.
 * `verdict` is what the row says of side A apart from the score.
 */
export function resultOf({ a, b, verdict }) {
  if (a === undefined || b === undefined) return undefined;
  if (a === 'forfeit') return { forfeit: b === 'forfeit' ? 'both' : 'A' };
  if (b === 'forfeit') return { forfeit: 'B' };
  if (!a && !b) {
    if (verdict === 'forfeit') return { forfeit: 'A' };
    return verdict ? resultWithoutScore(verdict, null) : UNPLAYED;
  }
  if (typeof a !== 'number' || typeof b !== 'number') return resultWithoutScore(a, b);
  // Many lists put the winner's points first, whichever side won.
  const isReversed = (verdict === 'loss' && a > b) || (verdict === 'win' && a < b);
  return isReversed ? { scoreA: b, scoreB: a } : { scoreA: a, scoreB: b };
}
