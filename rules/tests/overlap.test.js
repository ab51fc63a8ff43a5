import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeLogs } from '../src/order.js';
import { settleOverlap } from '../src/overlap.js';
import { replay } from '../src/replay.js';
import { followedBy, GAME, goals, pull, recorded } from './logs.js';

const start = recorded([pull()]);
const forked = (one, two) => mergeLogs(followedBy(start, one, 'one'), followedBy(start, two, 'two'));
const summary = (log) => {
  const { needsReview, scoreA, scoreB } = replay(log, GAME);
  return [needsReview, scoreA, scoreB];
};
const continued = (log, steps, deviceId) => [
  ...log,
  ...recorded(steps, { deviceId, after: replay(log, GAME).nextSeq - 1 }),
];
function settled(log, keptDeviceId) {
  const events = settleOverlap(replay(log, GAME).overlap, log, keptDeviceId);
  return continued(
    log,
    events.map((event) => [event.type, event]),
    'one',
  );
}

test('two phones that record the same three goals need review, and one choice leaves 3–0', () => {
  const log = forked(goals('A', 3), goals('A', 3));
  assert.deepEqual(summary(log), [true, 6, 0]);
  assert.deepEqual(summary(settled(log, 'two')), [false, 3, 0]);
  assert.deepEqual(summary(settled(log)), [false, 6, 0]);
});

test('a phone that takes over where another stopped needs no review', () => {
  assert.deepEqual(summary(followedBy(followedBy(start, goals('A', 2), 'one'), goals('B', 1), 'two')), [
    false,
    2,
    1,
  ]);
});

test('goals recorded twice do not end the game, and an ended game does not count until reviewed', () => {
  const log = forked(goals('A', 8), goals('A', 8));
  assert.equal(replay(log, GAME).status, 'live');
  const { status, outcome, closed } = replay(continued(log, [['end']], 'one'), GAME);
  assert.deepEqual([status, outcome, closed], ['final', null, false]);
});

test('an overlap is found even when the colliding event was undone', () => {
  const mistake = followedBy(start, goals('B', 1), 'one');
  const one = followedBy(mistake, [['undo', { targetEventId: mistake[1].id }], ...goals('A', 1)], 'one');
  assert.deepEqual(summary(mergeLogs(one, followedBy(start, goals('A', 1), 'two'))), [true, 2, 0]);
});

test('play recorded after the overlap was seen survives either choice', () => {
  const log = continued(
    continued(forked(goals('A', 3), goals('A', 2)), goals('B', 1), 'one'),
    goals('B', 1),
    'one',
  );
  assert.deepEqual(summary(settled(log, 'two')), [false, 2, 2]);
  assert.deepEqual(summary(settled(log, 'one')), [false, 3, 2]);
});

test('a third phone’s late events open the review again', () => {
  const log = settled(forked(goals('A', 2), goals('A', 2)), 'one');
  const withThird = mergeLogs(log, followedBy(start, goals('A', 2), 'three'));
  assert.deepEqual(summary(withThird), [true, 4, 0]);
  assert.deepEqual(summary(settled(withThird, 'one')), [false, 2, 0]);
});

test('keeping one phone always gives the game as that phone saw it', () => {
  const step = fc.tuple(fc.constantFrom('goal', 'turnover', 'block'), fc.constantFrom('A', 'B'));
  const branch = fc.array(
    step.map(([type, teamId]) => [type, { teamId }]),
    { minLength: 1, maxLength: 12 },
  );
  const onField = ({ scoreA, scoreB, possession, ratio, needsReview }) => [
    scoreA,
    scoreB,
    possession,
    ratio,
    needsReview,
  ];
  const property = fc.property(branch, branch, (one, two) => {
    const alone = replay(followedBy(start, two, 'two'), GAME);
    assert.deepEqual(onField(replay(settled(forked(one, two), 'two'), GAME)), onField(alone));
  });
  fc.assert(property, { seed: 11, numRuns: 200 });
});
