import { lineAfterSub } from './lines.js';
import { AMENDABLE } from './standing.js';

const OPENS_A_HALF = new Set(['pullStart', 'half']);

/** The draft that changes some fields of a standing event and leaves its others as they are. */
export const amendmentOf = (event, changes) => ({
  type: 'amend',
  targetEventId: event.id,
  ...Object.fromEntries(AMENDABLE[event.type].map((field) => [field, event[field]])),
  ...changes,
});

export const removalOf = (event) => ({ type: 'undo', targetEventId: event.id, mend: true });

/** A point's events with its goal last. The point in play has the number after the last finished one. */
export function eventsOfPoint(state, number) {
  const point = state.points[number - 1];
  return point ? [...point.events, point.goal] : state.pointEvents;
}

/** The event that a missed point goes before, so that it becomes point `number` and stays in that half. */
export function startOfPoint(state, number) {
  const events = eventsOfPoint(state, number);
  return events[events.findLastIndex((event) => OPENS_A_HALF.has(event.type)) + 1]?.id;
}

/** The drafts that start the second half with point `number`, wherever it was recorded before. */
export function halfMend(state, number) {
  const recorded = state.standing.filter((event) => event.type === 'half');
  const first = eventsOfPoint(state, number).find((event) => !OPENS_A_HALF.has(event.type));
  return [...recorded.map(removalOf), { type: 'half', beforeEventId: first?.id }];
}

const ofTeam = (events, teamId, type) =>
  events.filter((event) => event.teamId === teamId && event.type === type);

/** A team's line once these events of a point have happened, or undefined if it has none. */
export function lineAfter(events, teamId) {
  return events.reduce((line, event) => {
    if (event.teamId !== teamId) return line;
    if (event.type === 'line') return event.playerIds;
    return line && event.type === 'sub' ? lineAfterSub(line, event.playerIds) : line;
  }, undefined);
}

const isSameSet = (a, b) => a.length === b.length && a.every((id) => b.includes(id));

/** Changes the line and substitutions that were recorded, so that they end with `wanted` on the field. */
function correctedLine(events, line, wanted) {
  const current = lineAfter(events, line.teamId);
  const added = wanted.filter((id) => !current.includes(id));
  const isMistaken = (id) => current.includes(id) && !wanted.includes(id);
  const subs = ofTeam(events.slice(events.indexOf(line)), line.teamId, 'sub').map((sub) =>
    isMistaken(sub.playerIds[1]) && added.length > 0
      ? { ...sub, playerIds: [sub.playerIds[0], added.shift()], changed: true }
      : sub,
  );
  const starters = { ...line, playerIds: [...line.playerIds.filter((id) => !isMistaken(id)), ...added] };
  const ending = lineAfter([starters, ...subs], line.teamId);
  const repeats = ({ playerIds }) => new Set(playerIds).size < playerIds.length;
  if (!isSameSet(ending, wanted) || [starters, ...subs].some(repeats)) return null;
  return [starters, ...subs.filter((sub) => sub.changed)];
}

function creditsOf(event) {
  if (event.type === 'block') return [{ event, role: 'blocker', playerId: event.playerIds[0] }];
  if (event.type !== 'goal') return [];
  return [
    { event, role: 'scorer', playerId: event.scorerId },
    { event, role: 'thrower', playerId: event.assistId },
  ];
}

/**
 * Makes `wanted` the team's line at the end of a point's `events`. Whoever was listed by mistake has not played,
 * and whoever went off still has. Gives the `drafts`, everyone who then `played`, and the `orphans`:
 * credits, as `{event, role, playerId}`, that belong to someone who did not.
 */
export function lineMend(events, teamId, wanted) {
  const line = ofTeam(events, teamId, 'line').at(-1);
  const corrected = line && correctedLine(events, line, wanted);
  // A line that nobody recorded was there from the start. One that substitutions cannot explain is new.
  const place = line
    ? events.find((event) => event.type === 'goal')
    : events.find((event) => !OPENS_A_HALF.has(event.type) && event.type !== 'line');
  const added = { type: 'line', teamId, playerIds: wanted, beforeEventId: place?.id };
  const drafts = corrected ? corrected.map((event) => amendmentOf(event)) : [added];

  const after = events.map((event) => corrected?.find(({ id }) => id === event.id) ?? event);
  const listed = [...ofTeam(after, teamId, 'line'), ...ofTeam(after, teamId, 'sub')];
  const played = [...new Set([...wanted, ...listed.flatMap((event) => event.playerIds)])];
  const orphans = events
    .filter((event) => event.teamId === teamId)
    .flatMap(creditsOf)
    .filter(({ playerId }) => playerId && !played.includes(playerId));
  return { drafts, played, orphans };
}

/** The fields of an event once `playerId` has this role in it. Null is "not sure". */
export function withCredit(event, role, playerId) {
  if (role === 'blocker') return { ...event, playerIds: playerId ? [playerId] : [] };
  if (role === 'thrower') return { ...event, assistId: playerId, assistUnknown: !playerId };
  // Naming the thrower as the scorer means that the two were mixed up.
  const swapped = playerId && playerId === event.assistId;
  return { ...event, scorerId: playerId, assistId: swapped ? event.scorerId : event.assistId };
}
