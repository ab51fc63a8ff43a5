import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amendmentOf } from '../src/mends.js';
import { mergeLogs } from '../src/order.js';
import { moveEarlier, proposeReview, toggleVersion } from '../src/proposal.js';
import { replay } from '../src/replay.js';
import { reviewOf } from '../src/settle.js';
import { act, GAME } from './logs.js';

const POINT_SECONDS = 120;
const stateOf = (log) => replay(log, GAME);
const start = act([], [{ type: 'pullStart', teamId: 'B', ratio: 'W4' }]);

/** A phone records these points of a game whose odd points are A's. Each has a scorer of its own. */
const score = (log, deviceId, numbers, skew = 0) =>
  numbers.reduce((sofar, number) => {
    const goal = {
      type: 'goal',
      teamId: number % 2 ? 'A' : 'B',
      scorerId: `${number}`,
      assistId: `by ${number}`,
    };
    return act(sofar, [goal], { deviceId, second: number * POINT_SECONDS + skew });
  }, log);

function accepted(log, { change = (rows) => rows, ...by } = {}) {
  const state = stateOf(log);
  assert.equal(state.needsReview, true);
  return act(log, [reviewOf(log, state, change(proposeReview(log, state)))], by);
}
const pointsOf = (log) =>
  stateOf(log).needsReview
    ? 'flagged'
    : stateOf(log)
        .points.map(({ scorerId }) => scorerId)
        .join(' ');
const three = score(start, 'one', [1, 2, 3]);

test('points that both phones have count once, and the rest follow in the order played', () => {
  const outcome = (one, two, skew) =>
    pointsOf(accepted(mergeLogs(score(three, 'one', one), score(three, 'two', two, skew))));
  assert.equal(outcome([4, 5], [5, 6, 7], 4), '1 2 3 4 5 6 7');
  assert.equal(outcome([4, 5, 6], [7]), '1 2 3 4 5 6 7');
  assert.equal(outcome([4, 7], [5, 6]), '1 2 3 4 5 6 7');
  assert.equal(outcome([4, 5, 6], [5, 6, 7], -3600), '1 2 3 4 5 6 7');
  assert.equal(outcome([4, 5], [5, 6], -86_400), '1 2 3 4 5 6');
});

test('any point can be unticked, counted from both phones, or moved', () => {
  const log = mergeLogs(score(three, 'one', [4, 5]), score(three, 'two', [5, 6]));
  const after = (change) => pointsOf(accepted(log, { change }));
  assert.equal(
    after((rows) => toggleVersion(rows, rows[0], rows[0].versions[0])),
    '1 2 3 5 6',
  );
  assert.equal(
    after((rows) => toggleVersion(rows, rows[1], rows[1].versions[1])),
    '1 2 3 4 5 5 6',
  );
  assert.equal(
    after((rows) => moveEarlier(rows, rows[2])),
    '1 2 3 4 6 5',
  );
});

test('a lone undo on a phone that died is proposed as a slip, and one that it played on from is not', () => {
  const undone = act(three, [{ type: 'undo', targetEventId: three.at(-1).id }], { second: 370 });
  const other = score(three, 'two', [4, 5]);
  assert.equal(pointsOf(accepted(mergeLogs(undone, other))), '1 2 3 4 5');
  assert.equal(pointsOf(accepted(mergeLogs(score(undone, 'one', [4]), other))), '1 2 4 5');
});

test('a point begun on one phone and finished on another keeps what both saw of it', () => {
  const line = { type: 'line', teamId: 'B', playerIds: ['bo'] };
  const block = { type: 'block', teamId: 'B', playerIds: ['bo'] };
  const begun = act(act(three, [line], { second: 400 }), [block], { second: 430 });
  const finished = score(act(three, [block], { deviceId: 'two', second: 432 }), 'two', [4]);
  const { events } = stateOf(accepted(mergeLogs(begun, finished))).points[3];
  assert.deepEqual(
    events.map(({ type }) => type),
    ['line', 'block'],
  );
});

test('a line changed on a phone that was points behind does not rewrite the old point', () => {
  const lined = act(three, [{ type: 'line', teamId: 'A', playerIds: ['ana'] }], { second: 400 });
  const behind = score(
    act(lined, [amendmentOf(lined.at(-1), { playerIds: ['bea'] })], { second: 650 }),
    'one',
    [6],
  );
  assert.deepEqual(stateOf(accepted(mergeLogs(behind, score(lined, 'two', [4, 5])))).points[3].players, {
    A: ['ana'],
  });
});

test('a mend of a name on one phone while the other plays on needs no review', () => {
  const mended = act(three, [amendmentOf(three[1], { scorerId: 'new' })]);
  assert.equal(pointsOf(mergeLogs(mended, score(three, 'two', [4]))), 'new 2 3 4');
});

test('a correction that takes the number of an offline goal does not hide its double', () => {
  const corrected = act(three, [{ type: 'timeout', teamId: 'A', reason: 'Missed', seen: undefined }], {
    deviceId: 'organizer',
  });
  const log = mergeLogs(score(corrected, 'one', [4]), score(three, 'two', [4]));
  assert.equal(pointsOf(accepted(log)), '1 2 3 4');
});

test('a review that a later one replaced no longer vouches for what only it had seen', () => {
  const [one, two, third] = ['one', 'two', 'three'].map((deviceId) => score(three, deviceId, [4]));
  const first = accepted(mergeLogs(one, two), { deviceId: 'two', second: 500 });
  const second = accepted(mergeLogs(one, third), { deviceId: 'three', second: 510 });
  assert.equal(pointsOf(mergeLogs(first, second)), 'flagged');
  assert.equal(pointsOf(accepted(mergeLogs(first, second))), '1 2 3 4');
});

test('play that goes on while another phone reviews is kept, with no second review', () => {
  const both = mergeLogs(score(three, 'one', [4]), score(three, 'two', [4]));
  assert.equal(pointsOf(mergeLogs(accepted(both), score(both, 'two', [5]))), '1 2 3 4 5');
});
