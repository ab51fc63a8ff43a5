import { isAboutPlayer, isCorrection, ORGANIZER } from './events.js';

const isOrganizers = (event) => isCorrection(event) && event.deviceId === ORGANIZER;

/** Whether a review can keep or drop this event. */
export const isReviewable = (event) =>
  event.type !== 'review' && !isAboutPlayer(event) && !isOrganizers(event);

/** Makes `isReviewed(event)`: whether one of these reviews reaches as far as the event. */
export function reachOf(reviews) {
  const lastSeqs = new Map();
  for (const { deviceId, seq } of reviews.flatMap((review) => review.through ?? [])) {
    lastSeqs.set(deviceId, Math.max(seq, lastSeqs.get(deviceId) ?? 0));
  }
  return (event) => event.seq <= (lastSeqs.get(event.deviceId) ?? 0);
}

/** Makes `isSettled(a, b)`: whether some review had both events before it, and so has ruled between them. */
export function settledBy(reviews) {
  const isReached = reachOf(reviews);
  const stretches = reviews.map((review) => {
    const reaches = reachOf([review]);
    return (event) => reaches(event) && event.seq >= (review.fromSeq ?? 0);
  });
  // With no `seen`, reviews name only the devices that collided, and are read together.
  return (a, b) =>
    isReached(a) && isReached(b) && (!(a.seen && b.seen) || stretches.some((holds) => holds(a) && holds(b)));
}

/** Each two neighbours in an ordered log that different devices gave the same number. */
export const collisionsIn = (events) =>
  events.flatMap((event, index) => {
    const previous = events[index - 1];
    return previous?.seq === event.seq && previous.deviceId !== event.deviceId ? [[previous, event]] : [];
  });

/** A review that gives no `fromSeq` starts at the first run of collisions that is new to it, or else at the last. */
function startOf(reached, earlierReviews) {
  const collisions = collisionsIn(reached);
  const wasReviewed = reachOf(earlierReviews);
  const [first] = collisions.find((pair) => !pair.every(wasReviewed)) ?? collisions.at(-1) ?? [];
  if (!first) return Infinity;
  const contested = new Set(collisions.map(([{ seq }]) => seq));
  let start = first.seq;
  while (contested.has(start - 1)) start -= 1;
  return start;
}

/**
 * The rulings of these standing reviews, as `{review, fromSeq, covered, keep}`, where `covered` holds the ids
 * that it keeps or drops. Of two reviews of one stretch, only the later rules.
 */
export function rulingsOf(reviews, log) {
  const reviewable = log.filter(isReviewable);
  let rulings = [];
  for (const [index, review] of reviews.entries()) {
    const reached = reviewable.filter(reachOf([review]));
    const fromSeq = review.fromSeq ?? startOf(reached, reviews.slice(0, index));
    const kept = new Set(review.keep);
    const stretch = reached.filter((event) => event.seq >= fromSeq || kept.has(event.id));
    const covered = new Set(stretch.map((event) => event.id));
    rulings = rulings.filter((earlier) => !stretch.some((event) => earlier.covered.has(event.id)));
    const keep = [...kept].filter((id) => covered.has(id));
    rulings.push({ review, fromSeq: stretch[0]?.seq, covered: review.keep ? covered : new Set(), keep });
  }
  return rulings;
}

export function idsDroppedBy(rulings) {
  const dropped = new Set(rulings.flatMap(({ covered }) => [...covered]));
  for (const { keep } of rulings) for (const id of keep) dropped.delete(id);
  return dropped;
}

/** The whole log, with each ruled stretch in its review's order and what it dropped after that. */
export function inRuledOrder(log, rulings) {
  const byId = new Map(log.map((event) => [event.id, event]));
  return rulings.reduce((events, { covered, keep }) => {
    const start = events.findIndex((event) => covered.has(event.id));
    if (start < 0) return events;
    const stretch = [...new Set([...keep, ...covered])].map((id) => byId.get(id));
    const rest = events.slice(start).filter((event) => !covered.has(event.id));
    return [...events.slice(0, start), ...stretch, ...rest];
  }, log);
}

/** The events of an overlap's stretch, by id. */
export function stretchOf(log, overlap) {
  const isReached = reachOf([overlap]);
  const stretch = log.filter(
    (event) => isReviewable(event) && isReached(event) && event.seq >= overlap.fromSeq,
  );
  return new Map(stretch.map((event) => [event.id, event]));
}
