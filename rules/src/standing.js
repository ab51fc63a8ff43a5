import { isVoiding } from './events.js';
import { findOverlap } from './overlap.js';
import { idsDroppedBy, inRuledOrder, rulingsOf } from './reviews.js';

/** The fields that an `amend` replaces, by the type of its target. */
export const AMENDABLE = {
  goal: ['scorerId', 'assistId', 'assistUnknown'],
  line: ['playerIds'],
  block: ['playerIds'],
  sub: ['playerIds'],
  pullStart: ['teamId', 'ratio'],
};

export const amended = (event, amendment) => ({
  ...event,
  ...Object.fromEntries((AMENDABLE[event.type] ?? []).map((field) => [field, amendment[field]])),
});

/** Latest first, since a redo takes the force out of an earlier undo. */
function withoutVoided(log, droppedIds = []) {
  const out = new Set(droppedIds);
  for (let index = log.length - 1; index >= 0; index--) {
    if (isVoiding(log[index]) && !out.has(log[index].id)) out.add(log[index].targetEventId);
  }
  return out.size === 0 ? log : log.filter((event) => !out.has(event.id));
}

/** Moves each event that names a `beforeEventId` to just before that one, unless a review ordered them both. */
function inPlayedOrder(events, rulings) {
  const ids = new Set(events.map((event) => event.id));
  const isMoved = ({ id, beforeEventId }) =>
    ids.has(beforeEventId) && !rulings.some(({ covered }) => covered.has(id) && covered.has(beforeEventId));
  const placedBefore = new Map();
  const waiting = [];
  for (const event of events) {
    if (!isMoved(event)) waiting.push(event);
    else if (placedBefore.has(event.beforeEventId)) placedBefore.get(event.beforeEventId).push(event);
    else placedBefore.set(event.beforeEventId, [event]);
  }
  const latestFirst = [];
  while (waiting.length > 0) {
    latestFirst.push(waiting.pop());
    waiting.push(...(placedBefore.get(latestFirst.at(-1).id) ?? []));
  }
  // Events that name each other in a circle still count.
  return [...new Set([...latestFirst.reverse(), ...events])];
}

function withAmendments(events, inForce) {
  const amendments = new Map();
  for (const event of inForce) if (event.type === 'amend') amendments.set(event.targetEventId, event);
  if (amendments.size === 0) return events;
  return events.map((event) => (amendments.has(event.id) ? amended(event, amendments.get(event.id)) : event));
}

function withLinks(events) {
  const links = events.filter((event) => event.type === 'link');
  if (links.length === 0) return events;
  const linked = new Map(links.map(({ teamId, listedId, playerId }) => [`${teamId} ${listedId}`, playerId]));
  return events.map((event) => {
    const resolve = (playerId) => linked.get(`${event.teamId} ${playerId}`) ?? playerId;
    const [scorerId, assistId] = [event.scorerId, event.assistId].map(resolve);
    const playerIds = event.playerIds?.map(resolve);
    return {
      ...event,
      scorerId,
      assistId: assistId === scorerId ? null : assistId,
      playerIds: event.type === 'line' ? [...new Set(playerIds)] : playerIds,
    };
  });
}

/**
 * Reads an ordered log as its undos, mends and reviews leave it.
 *
 * `standing`  The events that count, in the order played, with their players as last amended or linked.
 * `inForce`   The log without what is voided or dropped, undos included, in the log's order.
 * `overlap`   What waits for a review, or null.
 */
export function readLog(log) {
  const unvoided = withoutVoided(log);
  const reviews = unvoided.filter((event) => event.type === 'review');
  const rulings = reviews.length > 0 ? rulingsOf(reviews, log) : [];
  const droppedIds = [...idsDroppedBy(rulings)];
  const ruled = droppedIds.length > 0 ? withoutVoided(log, droppedIds) : unvoided;
  const overlap = findOverlap(log, ruled, rulings);
  const inForce = overlap ? withoutVoided(log, [...droppedIds, ...overlap.heldIds]) : ruled;

  let played = inForce;
  if (rulings.length > 0 || log.some((event) => event.beforeEventId)) {
    // A voided event keeps its place, as others may have been put before it.
    const counts = new Set(inForce);
    played = inPlayedOrder(inRuledOrder(log, rulings), rulings).filter((event) => counts.has(event));
  }
  const counted = played.filter((event) => !isVoiding(event));
  return { standing: withLinks(withAmendments(counted, inForce)), inForce, overlap };
}
