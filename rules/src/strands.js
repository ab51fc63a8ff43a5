import { align, weave } from './align.js';

const SAME_MOMENT_MS = 20_000;
const NEAR_MS = 45_000;
const LONGER_THAN_A_GAME_MS = 3 * 3_600_000;
const MAX_CLOCK_GUESSES = 24;
/**
 * How much each sign speaks for two goals being one.
 * A wrong clock is rare, so it takes two points to show one,
 * or a single point if the two phones' times could not be of one game.
 */
const EVIDENCE = {
  sameName: 3,
  otherName: -2.5,
  sameMoment: 4,
  apart: -7,
  noClock: 1,
  wrongClock: -15,
  impossibleClock: -8,
};

/**
 * Sorts standing events into strands: accounts of the game that do not contradict themselves. A strand is
 * usually one phone's, and goes on with another's after a handover. Each item is `{event, at}`.
 */
export function strandsOf(events, { apart }) {
  const strands = [];
  for (const event of events) {
    const lastOf = (strand) => strand.findLast((other) => !other.beforeEventId) ?? strand.at(-1);
    const strand =
      strands.find((one) => lastOf(one).deviceId === event.deviceId) ??
      strands.find((one) => !one.some((other) => apart(other, event)));
    if (strand) strand.push(event);
    else strands.push([event]);
  }
  return strands.map((strand, number) => {
    const items = strand.map((event) => ({ event, strand: number, at: Date.parse(event.createdAt) }));
    // An event that was put in later was played no later than the one after it.
    for (let index = items.length - 2; index >= 0; index--) {
      if (items[index].event.beforeEventId)
        items[index].at = Math.min(items[index].at, items[index + 1].at - 1);
    }
    return items;
  });
}

export const isGoal = ({ event }) => event.type === 'goal';

/** Goals that come faster than play allows were copied from paper, so their times say nothing. */
export function keepsTime(strands) {
  const gaps = strands
    .map((strand) => strand.filter((item) => isGoal(item) && !item.event.beforeEventId))
    .flatMap((goals) => goals.slice(1).map((goal, index) => goal.at - goals[index].at));
  return gaps.filter((gap) => gap < SAME_MOMENT_MS).length <= gaps.length / 2;
}

const nameEvidence = (a, b) =>
  ['scorerId', 'assistId']
    .filter((role) => a[role] && b[role])
    .reduce((sum, role) => sum + (a[role] === b[role] ? EVIDENCE.sameName : EVIDENCE.otherName), 0);

function timeEvidence(distance) {
  if (distance > NEAR_MS) return EVIDENCE.apart;
  // The nearer of two candidates wins.
  return (distance <= SAME_MOMENT_MS ? EVIDENCE.sameMoment : EVIDENCE.noClock) - distance / NEAR_MS / 2;
}

/** Whether a goal comes too soon after another of its team to be a point of its own. */
export const repeatsGoal = (goal, earlier) =>
  goal.event.teamId === earlier.event.teamId &&
  !goal.event.beforeEventId &&
  !earlier.event.beforeEventId &&
  nameEvidence(goal.event, earlier.event) >= 0 &&
  Math.abs(goal.at - earlier.at) < SAME_MOMENT_MS;

/** Finds which of a strand's goals are in `rows` already, and by how much its clock is ahead of theirs. */
function matchGoals(rows, goals, { apart, timed }) {
  const canMatch = (row, goal) =>
    row.every(({ event }) => event.teamId === goal.event.teamId && apart(event, goal.event));
  const likeness = (offset) => (row, goal) => {
    if (!canMatch(row, goal)) return -1;
    const hasTime = timed && !row[0].event.beforeEventId && !goal.event.beforeEventId;
    const time = hasTime ? timeEvidence(Math.abs(goal.at - offset - row[0].at)) : EVIDENCE.noClock;
    return time + nameEvidence(row[0].event, goal.event);
  };
  const guesses = rows.flatMap((row) =>
    goals
      .filter((goal) => timed && canMatch(row, goal) && nameEvidence(row[0].event, goal.event) > 0)
      .map((goal) => goal.at - row[0].at),
  );
  return [0, ...guesses.slice(0, MAX_CLOCK_GUESSES)]
    .map((offset) => {
      const { total, pairs } = align(rows, goals, likeness(offset));
      const doubt = Math.abs(offset) > LONGER_THAN_A_GAME_MS ? EVIDENCE.impossibleClock : EVIDENCE.wrongClock;
      return { offset, pairs, total: total + (offset === 0 ? 0 : doubt) };
    })
    .reduce((best, guess) => (guess.total > best.total ? guess : best));
}

/**
 * Lays strands side by side as the points that they most likely describe, in the order played. A point is
 * the items of every strand that belong to it. The last is what follows the last goal, and may be empty.
 */
export function pointsOfStrands(strands, { saw, apart }) {
  const timed = keepsTime(strands);
  function isBefore(a, b) {
    const inOrder = !a.event.beforeEventId && !b.event.beforeEventId;
    if (inOrder && (saw(b.event, a.event) || saw(a.event, b.event))) return saw(b.event, a.event);
    return a.at < b.at;
  }

  let rows = [];
  for (const strand of strands) {
    const goals = strand.filter(isGoal);
    const { offset, pairs } = matchGoals(rows, goals, { apart, timed });
    for (const item of strand) item.at -= offset;
    rows = weave(
      rows,
      goals.map((goal) => [goal]),
      pairs,
      {
        join: (row, [goal]) => [...row, goal],
        isBefore: ([goal], row) => isBefore(goal, row[0]),
      },
    );
  }

  const points = [...rows.map(() => []), []];
  for (const strand of strands) {
    let index = 0;
    for (const item of strand) {
      const isOwn = (row) => row.some((goal) => goal.strand === item.strand);
      const isPast = (row) => !isOwn(row) && (isGoal(item) || row.some((goal) => isBefore(goal, item)));
      while (index < rows.length && isPast(rows[index])) index++;
      points[index].push(item);
      if (isGoal(item)) index++;
    }
  }
  return points;
}
