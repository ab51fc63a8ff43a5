import { isCorrection } from './events.js';
import { findOverlap } from './overlap.js';
import { opponentOf, playThrough } from './play.js';
import { ratioOfPoint } from './ratio.js';

const VERDICT_TYPES = new Set(['result', 'forfeit', 'cancel']);

/** The events that count: those not undone, with each goal credited as last amended. */
export function standingEvents(log) {
  const voidedIds = new Set();
  for (const event of log) if (event.type === 'undo') voidedIds.add(event.targetEventId);
  const standing = log.filter((event) => event.type !== 'undo' && !voidedIds.has(event.id));

  const amendments = new Map();
  for (const event of standing) if (event.type === 'amend') amendments.set(event.targetEventId, event);
  if (amendments.size === 0) return standing;
  return standing.map((event) => {
    const amendment = amendments.get(event.id);
    return amendment ? { ...event, scorerId: amendment.scorerId, assistId: amendment.assistId } : event;
  });
}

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

/**
 * Derives everything about a game from its ordered log.
 * `game` is `{teamAId, teamBId, divisionType, pointCap, halfAt}`.
 * `outcome` stays null until the game counts towards standings and history.
 */
export function replay(log, game) {
  const standing = standingEvents(log);
  const play = playThrough(standing, game);
  const verdict = standing.findLast((event) => VERDICT_TYPES.has(event.type));
  const overlap = findOverlap(log, standing);
  const needsReview = overlap !== null && !verdict;

  const topScore = Math.max(play.scoreA, play.scoreB);
  // Goals recorded twice must not end a game.
  const capReached = topScore >= play.pointCap && !needsReview;
  const ended = standing.some((event) => event.type === 'end');
  const final = Boolean(verdict) || ended || capReached;
  const result = verdict ? resultOfVerdict(verdict, game) : resultOfScore(play, game);
  const counts = final && !needsReview;
  const lastSeq = log.at(-1)?.seq ?? 0;

  return Object.assign(play, {
    status: final ? 'final' : standing.length > 0 ? 'live' : 'scheduled',
    scoreA: result.scoreA,
    scoreB: result.scoreB,
    outcome: counts ? result.outcome : null,
    winnerId: counts ? result.winnerId : null,
    cancelled: verdict?.type === 'cancel',
    pointNumber: play.points.length + 1,
    ratio: ratioOfPoint(play.firstRatio, play.points.length + 1),
    halfDue: !final && play.halfAfterPoint === null && topScore >= play.halfAt,
    capReached,
    ended,
    closed: counts,
    needsReview,
    overlap,
    standing,
    undoable: standing.findLast((event) => !isCorrection(event)) ?? null,
    lastSeq,
    // Skipping a number ends this device's branch, so play recorded during a review is not up for review.
    nextSeq: lastSeq + (overlap?.through.some(({ seq }) => seq === lastSeq) ? 2 : 1),
  });
}
