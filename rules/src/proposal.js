import { playersNamedBy } from './events.js';
import { stretchOf } from './reviews.js';
import { isGoal, keepsTime, pointsOfStrands, repeatsGoal, strandsOf } from './strands.js';

/** A point as each strand has it. The version that names the most players is chosen. */
function pointRow(items) {
  const versions = [...new Set(items.map((item) => item.strand))].map((strand) => {
    const own = items.filter((item) => item.strand === strand);
    return { strand, deviceId: own.at(-1).event.deviceId, items: own, goal: own.find(isGoal)?.event };
  });
  const worth = ({ goal, items: own }) => (goal ? 1000 * (1 + playersNamedBy(goal).length) : 0) + own.length;
  const best = versions.reduce((a, b) => (worth(b) > worth(a) ? b : a));
  return { id: (best.goal ?? items[0].event).id, versions, chosen: best.strand };
}

/** A goal that was tapped twice is shown, and left unticked. */
function pointRows(points, timed) {
  const filled = points.filter((items) => items.length > 0);
  return filled.map((items, index) => {
    const [goal, earlier] = [items, filled[index - 1]].map((point) => point?.find(isGoal));
    const isDouble = timed && goal && earlier && repeatsGoal(goal, earlier);
    return { ...pointRow(items), ...(isDouble && { chosen: null }) };
  });
}

/** An undo, an `end` or an event put in earlier: kept or dropped whole, wherever it was recorded. */
function changeRow(events, kept) {
  const [{ id, deviceId }] = events;
  const version = { strand: 0, deviceId, items: events.map((event) => ({ event })) };
  return { id, isChange: true, versions: [version], chosen: kept ? 0 : null };
}

/** A lone Undo by a phone that then fell silent is more likely a slip than the other phone's play is wrong. */
function undoRows(log, play, { heldIds, apart }) {
  const held = log.filter((event) => heldIds.includes(event.id));
  const actionOf = (undo) => undo.actionId ?? undo.id;
  const isBlind = (event) => play.some((other) => apart(event, other));
  const wentOn = ({ deviceId, seq }) =>
    play.some((event) => event.deviceId === deviceId && event.seq > seq && isBlind(event));
  return [...new Set(held.map(actionOf))]
    .map((action) => held.filter((undo) => actionOf(undo) === action))
    .map((undos) => changeRow(undos, undos[0].mend || wentOn(undos[0])));
}

/**
 * A phone that was put down in mid-point and picked up points later changes what it takes for the line in play.
 * That is no word on the old point, which another phone had finished by then.
 */
function staleLineChanges({ standing, overlap: { saw, apart } }, stretch) {
  const goals = standing.filter((event) => event.type === 'goal');
  return standing.filter((change) => {
    const line =
      change.type === 'amend' &&
      stretch.has(change.id) &&
      standing.find(({ id }) => id === change.targetEventId);
    if (line?.type !== 'line' || goals.some((goal) => saw(change, goal) && saw(goal, line))) return false;
    const isBetween = ({ createdAt }) =>
      Date.parse(line.createdAt) < Date.parse(createdAt) &&
      Date.parse(createdAt) < Date.parse(change.createdAt);
    return goals.some((goal) => apart(change, goal) && isBetween(goal));
  });
}

/** Whether an event was put in before the stretch began, itself or through those that it was put before. */
function isPutEarlier(event, stretch) {
  const passed = new Set();
  let placed = event;
  while (stretch.has(placed.beforeEventId) && !passed.has(placed)) {
    passed.add(placed);
    placed = stretch.get(placed.beforeEventId);
  }
  return Boolean(placed.beforeEventId) && !stretch.has(placed.beforeEventId);
}

/**
 * The likeliest outcome of a game's overlap, as rows in the order played. Each is `{id, versions, chosen}`:
 * what each strand recorded of it, and the strand that counts, or null for none.
 */
export function proposeReview(log, state) {
  const { overlap } = state;
  const stretch = stretchOf(log, overlap);
  const events = state.standing.filter((event) => stretch.has(event.id) && event.type !== 'amend');
  const putEarlier = events.filter((event) => isPutEarlier(event, stretch));
  const play = events.filter((event) => !putEarlier.includes(event));

  const strands = strandsOf(play, overlap);
  const points = pointsOfStrands(strands, overlap);
  const isEnd = ({ event }) => event.type === 'end';
  const endRows = points.flatMap((items) =>
    items.filter(isEnd).map(({ event }) => changeRow([event], items === points.at(-1))),
  );
  const repeats = (a, b) =>
    overlap.apart(a, b) && ['type', 'teamId', 'beforeEventId'].every((field) => a[field] === b[field]);
  return [
    ...undoRows(log, play, overlap),
    ...staleLineChanges(state, stretch).map((change) => changeRow([change], false)),
    ...putEarlier.map((event, index) =>
      changeRow([event], !putEarlier.slice(0, index).some((other) => repeats(other, event))),
    ),
    ...pointRows(
      points.map((items) => items.filter((item) => !isEnd(item))),
      keepsTime(strands),
    ),
    ...endRows,
  ];
}

/** Ticks or unticks one version of a row. Two ticked goals are two points, so they get a row each. */
export function toggleVersion(rows, row, version) {
  const current = row.versions.find(({ strand }) => strand === row.chosen);
  const alone = { id: version.goal?.id, versions: [version], chosen: version.strand };
  const rest = { ...row, id: current?.goal?.id, versions: row.versions.filter((one) => one !== version) };
  const changed =
    current?.goal && current !== version
      ? [rest, alone]
      : [{ ...row, chosen: current === version ? null : version.strand }];
  return rows.flatMap((one) => (one === row ? changed : one));
}

export function moveEarlier(rows, row) {
  const index = rows.indexOf(row);
  return [...rows.slice(0, index - 1), row, rows[index - 1], ...rows.slice(index + 1)];
}
