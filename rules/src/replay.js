import { isAboutPlayer, isCorrection } from './events.js';
import { opponentOf, playThrough } from './play.js';
import { ratioOfPoint } from './ratio.js';
import { readLog } from './standing.js';

const VERDICT_TYPES = new Set(['result', 'forfeit', 'cancel']);

function resultOfScore({ scoreA, scoreB }, game) {
  const leaderId = scoreA > scoreB ? game.teamAId : game.teamBId;
  return { outcome: 'played', scoreA, scoreB, winnerId: scoreA === scoreB ? null : leaderId };
}

/** An organizer's verdict replaces the score that the goals add up to. */
function resultOfVerdict(verdict, game) {
  const scoreless = (outcome, winnerId) => ({ outcome, scoreA: 0, scoreB: 0, winnerId });
  if (verdict.type === 'cancel') return scoreless(null, null);
  if (verdict.type === 'forfeit') {
    return scoreless('forfeit', verdict.teamId ? opponentOf(game, verdict.teamId) : null);
  }
  return verdict.scoreA == null ? scoreless('unscored', verdict.teamId) : resultOfScore(verdict, game);
}

/** A bracket game that was level at its `end` played on, so that `end` is spent once a phone adds a goal. */
function hasEnded(standing, game) {
  let ended = false;
  let levelAtEnd = false;
  let lead = 0;
  for (const event of standing) {
    if (event.type === 'end') [ended, levelAtEnd] = [true, lead === 0];
    if (event.type !== 'goal') continue;
    lead += event.teamId === game.teamAId ? 1 : -1;
    if (levelAtEnd && game.stage === 'bracket' && !isCorrection(event)) ended = false;
  }
  return ended;
}

/**
 * Derives everything about a game from its ordered log. `game` has at least the fields of `formatOf`.
 * `outcome` stays null until the game counts towards standings and history.
 */
export function replay(log, game) {
  const { standing, inForce, overlap } = readLog(log);
  const play = playThrough(standing, game);
  const verdict = standing.findLast((event) => VERDICT_TYPES.has(event.type));
  const needsReview = overlap !== null && !verdict;

  const topScore = Math.max(play.scoreA, play.scoreB);
  // Goals recorded twice must not end a game.
  const atCap = topScore >= play.playTo && !needsReview;
  const stopped = hasEnded(standing, game);
  const level = game.stage === 'bracket' && play.scoreA === play.scoreB;
  const undecided = (atCap || stopped) && level && !verdict && !needsReview;
  const final = Boolean(verdict) || ((atCap || stopped) && !undecided);
  const result = verdict ? resultOfVerdict(verdict, game) : resultOfScore(play, game);
  const counts = final && !needsReview;
  const started = standing.some((event) => !isAboutPlayer(event));
  const lastSeq = log.at(-1)?.seq ?? 0;

  return Object.assign(play, {
    teamIds: [game.teamAId, game.teamBId],
    status: final ? 'final' : started ? 'live' : 'scheduled',
    scoreA: result.scoreA,
    scoreB: result.scoreB,
    outcome: counts ? result.outcome : null,
    winnerId: counts ? result.winnerId : null,
    cancelled: verdict?.type === 'cancel',
    boxScore: standing.findLast((event) => event.type === 'boxScore') ?? null,
    pointNumber: play.points.length + 1,
    ratio: ratioOfPoint(play.firstRatio, play.points.length + 1),
    halfDue: !final && play.halfAfterPoint === null && topScore >= play.halfAt,
    capReached: atCap && !undecided,
    undecided,
    closed: counts,
    needsReview,
    overlap,
    standing,
    inForce,
    lastSeq,
    nextSeq: lastSeq + 1,
  });
}
