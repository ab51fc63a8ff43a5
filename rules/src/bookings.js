import { hasStarted, isFromSlot, slotKey, teamsSeatedIn } from './bracket.js';
import { foldName } from './names.js';

export const MINUTE_MS = 60_000;
export const LONGEST_GAME_MINUTES = 180;
const USUAL_ROUND_MINUTES = 90;
const ASSUMED_MINUTES = 60;

/** Rounds that are hours or days apart do not hold a field all that time. */
export const minutesOfRound = (roundMinutes) =>
  roundMinutes <= LONGEST_GAME_MINUTES ? roundMinutes : USUAL_ROUND_MINUTES;

/** How long a game with no stated length is taken to last: as long as the shortest that has one. */
export function usualMinutes(games) {
  const shortest = games.reduce((least, { minutes }) => Math.min(least, minutes ?? Infinity), Infinity);
  return shortest === Infinity ? ASSUMED_MINUTES : shortest;
}

/** For each bracket game, the ids of all the games that lead to it. `slots` are one division's, resolved. */
export function feedersOf(slots, games) {
  const poolGames = games.filter(({ poolId }) => poolId);
  const through = new Map();
  const leadingTo = (source, slot) => {
    if (isFromSlot(source)) return through.get(slotKey(source)) ?? [];
    if (source.kind === 'bye') return [];
    const { poolId, teamId } = source;
    const isOwn = (game) => (poolId ? game.poolId === poolId : [game.teamAId, game.teamBId].includes(teamId));
    const earlier = slots.filter(
      (other) => other.round < slot.round && teamsSeatedIn(other).includes(teamId),
    );
    return [...poolGames.filter(isOwn).map(({ id }) => id), ...earlier.map(({ gameId }) => gameId)];
  };

  const feeders = new Map();
  for (const slot of slots) {
    const ids = [...new Set([...leadingTo(slot.sourceA, slot), ...leadingTo(slot.sourceB, slot)])];
    through.set(slotKey(slot), [...ids, slot.gameId]);
    if (slot.gameId) feeders.set(slot.gameId, ids);
  }
  return feeders;
}

/** What a game asks of the timetable. `start` and `end` are milliseconds, or null with no time set. */
export function bookingOf(
  game,
  assumedMinutes,
  { teamIds = [game.teamAId, game.teamBId], afterIds = [] } = {},
) {
  const start = game.startTime ? Date.parse(game.startTime) : null;
  const length = (game.minutes ?? assumedMinutes) * MINUTE_MS;
  return {
    id: game.id,
    start,
    end: start === null ? null : start + length,
    length,
    field: game.field || undefined,
    teamIds: teamIds.filter(Boolean),
    afterIds,
    started: hasStarted(game),
    over: game.status === 'final',
  };
}

/** A cancelled or forfeited game gives its slot back. */
export const holdsSlot = (game) => !game.cancelled && game.outcome !== 'forfeit';

/** What only one game can have at a time, as `{kind, key}`. */
export const needsOf = ({ field, teamIds }) => [
  ...(field === undefined ? [] : [{ kind: 'field', key: `field ${foldName(field ?? '')}` }]),
  ...teamIds.map((teamId) => ({ kind: 'team', key: teamId })),
];

export const overlap = (a, b) => a.start < b.end && b.start < a.end;

/** Each unfinished booking with one that it overlaps. They come by start, and all have the same need. */
function overlapsAmong(bookings) {
  const pairs = [];
  let latest = null;
  for (const [index, booking] of bookings.entries()) {
    const other = [latest, bookings[index + 1]].find((near) => near && overlap(near, booking));
    if (other && !booking.over) pairs.push(other === latest ? [other, booking] : [booking, other]);
    if (!latest || booking.end > latest.end) latest = booking;
  }
  return pairs;
}

/**
 * Clashes that an organizer can still mend, earliest first, as `{kind, gameId, otherGameId}`. The kind is
 * `field` or `team` for games that overlap, and `order` for one that starts before a game that feeds it ends.
 */
export function findClashes(bookings) {
  const timed = bookings.filter(({ start }) => start !== null).sort((a, b) => a.start - b.start);
  const clashes = new Map();
  function note(kind, earlier, later) {
    const key = [earlier.id, later.id].sort().join();
    // The game to move comes first.
    const [game, other] = later.started && !earlier.started ? [earlier, later] : [later, earlier];
    if (!clashes.has(key)) clashes.set(key, [game.start, { kind, gameId: game.id, otherGameId: other.id }]);
  }

  const sharing = new Map();
  for (const booking of timed) {
    for (const { kind, key } of needsOf(booking)) {
      if (!sharing.has(key)) sharing.set(key, { kind, users: [] });
      sharing.get(key).users.push(booking);
    }
  }
  for (const { kind, users } of sharing.values()) {
    for (const pair of overlapsAmong(users)) note(kind, ...pair);
  }

  const unfinished = new Map(timed.filter(({ over }) => !over).map((booking) => [booking.id, booking]));
  for (const booking of timed.filter(({ started }) => !started)) {
    const lateId = booking.afterIds.findLast((id) => unfinished.get(id)?.end > booking.start);
    if (lateId) note('order', unfinished.get(lateId), booking);
  }
  return [...clashes.values()].sort(([a], [b]) => a - b).map(([, clash]) => clash);
}
