import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeLogs } from '../src/order.js';
import { replay } from '../src/replay.js';
import { followedBy, GAME, goals, idsOf, pull, recorded } from './logs.js';

// These logs are as any program may send them, with no `seen`. The console's are in proposal.test.js.
const start = recorded([pull()]);
const forked = (one, two, from = start) =>
  mergeLogs(followedBy(from, one, 'one'), followedBy(from, two, 'two'));
const summary = (log) => {
  const { needsReview, scoreA, scoreB } = replay(log, GAME);
  return [needsReview, scoreA, scoreB];
};
const of = (log, deviceId, afterSeq = 1) =>
  log.filter((event) => event.deviceId === deviceId && event.seq > afterSeq);
const review = (log, kept) => [
  'review',
  { through: replay(log, GAME).overlap.through, keep: kept && idsOf(kept) },
];
const settled = (log, kept, deviceId) => followedBy(log, [review(log, kept)], deviceId);

test('two phones that record the same three goals need review, and one choice leaves 3–0', () => {
  const log = forked(goals('A', 3), goals('A', 3));
  assert.deepEqual(summary(log), [true, 6, 0]);
  assert.deepEqual(summary(settled(log, of(log, 'two'))), [false, 3, 0]);
  assert.deepEqual(summary(settled(log)), [false, 6, 0]);
  assert.deepEqual(summary(settled(log, [])), [false, 0, 0]);
});

test('kept events are played in the order that the review gives', () => {
  const log = forked(goals('A', 3), goals('B', 1));
  const { points, possession } = replay(settled(log, [...of(log, 'one'), ...of(log, 'two')]), GAME);
  assert.deepEqual([points.map(({ teamId }) => teamId).join(''), possession], ['AAAB', 'A']);
});

test('a phone that takes over where another stopped needs no review', () => {
  const log = followedBy(followedBy(start, goals('A', 2), 'one'), goals('B', 1), 'two');
  assert.deepEqual(summary(log), [false, 2, 1]);
});

test('goals recorded twice do not end the game, and an ended game does not count until reviewed', () => {
  const log = forked(goals('A', 8), goals('A', 8));
  assert.equal(replay(log, GAME).status, 'live');
  const { status, outcome, closed } = replay(followedBy(log, [['end']], 'one'), GAME);
  assert.deepEqual([status, outcome, closed], ['final', null, false]);
});

test('an overlap is found even when the colliding event was undone', () => {
  const mistake = followedBy(start, goals('B', 1), 'one');
  const one = followedBy(mistake, [['undo', { targetEventId: mistake[1].id }], ...goals('A', 1)], 'one');
  assert.deepEqual(summary(mergeLogs(one, followedBy(start, goals('A', 1), 'two'))), [true, 2, 0]);
});

test('a dead phone’s undo changes no score until a review keeps it', () => {
  const twoOne = followedBy(start, [...goals('B', 1), ...goals('A', 2)]);
  const undo = ['undo', { targetEventId: twoOne.at(-1).id }];
  const log = forked([undo], [...goals('B', 1), ...goals('A', 1)], twoOne);
  assert.deepEqual(summary(log), [true, 3, 2]);
  assert.deepEqual(summary(settled(log, of(log, 'two'))), [false, 3, 2]);
  assert.deepEqual(summary(settled(log, [...of(log, 'one', 4), ...of(log, 'two')])), [false, 2, 2]);
  assert.deepEqual(summary(forked([undo], [undo, ...goals('B', 1)], twoOne)), [false, 1, 2]);
});

test('of two reviews of one stretch, the later stands alone', () => {
  const log = forked(goals('A', 3), goals('B', 2));
  const [kind, fields] = review(log, of(log, 'two'));
  const later = followedBy(log, [[kind, { ...fields, createdAt: '2026-06-01T11:00:00Z' }]], 'two');
  const both = mergeLogs(settled(log, of(log, 'one'), 'one'), later);
  assert.deepEqual(summary(both), [false, 0, 2]);
  assert.deepEqual(summary(followedBy(both, goals('A', 1), 'two')), [false, 1, 2]);
  assert.deepEqual(summary(followedBy(both, [['undo', { targetEventId: later.at(-1).id }]])), [false, 3, 0]);
});

test('a review of a second stretch leaves the first one’s outcome alone', () => {
  const first = forked(goals('A', 2), goals('A', 2));
  const before = settled(first, of(first, 'one'));
  const log = forked(goals('B', 3), goals('B', 3), before);
  assert.deepEqual(summary(log), [true, 2, 6]);
  assert.deepEqual(summary(settled(log, of(log, 'two', before.at(-1).seq))), [false, 2, 3]);
});

test('events that arrive after the review open it again', () => {
  const first = forked(goals('A', 2), goals('A', 2));
  const log = settled(first, of(first, 'one'));
  const withThird = mergeLogs(log, followedBy(start, goals('A', 2), 'three'));
  assert.deepEqual(summary(withThird), [true, 4, 0]);
  assert.deepEqual(summary(settled(withThird, of(first, 'one'))), [false, 2, 0]);
  assert.equal(summary(mergeLogs(log, followedBy(first, goals('B', 1), 'two')))[0], true);
});

test('an overlap that was settled by undoing one phone’s events stays settled', () => {
  const log = forked(goals('A', 3), goals('A', 3));
  const undos = of(log, 'two').map(({ id }) => ['undo', { targetEventId: id }]);
  assert.deepEqual(summary(followedBy(log, undos, 'one')), [false, 3, 0]);
  assert.deepEqual(summary(followedBy(log, [...undos, review(log)], 'two')), [false, 3, 0]);
});

test('a bracket game that a review leaves level stays open, and its next goal does not end it', () => {
  const bracket = { ...GAME, stage: 'bracket' };
  const both = forked([...goals('A', 1), ...goals('B', 1)], goals('A', 1));
  const log = followedBy(both, [['end']], 'one');
  const level = settled(log, of(log, 'one'));
  assert.deepEqual([replay(level, bracket).status, replay(level, GAME).status], ['live', 'final']);
  assert.equal(replay(followedBy(level, goals('A', 1)), bracket).status, 'live');
  assert.equal(replay(followedBy(level, [...goals('A', 1), ['end']]), bracket).winnerId, 'A');
});

test('keeping one phone always gives the game as that phone saw it', () => {
  const step = fc.tuple(fc.constantFrom('goal', 'turnover', 'block'), fc.constantFrom('A', 'B'));
  const branch = fc.array(
    step.map(([type, teamId]) => [type, { teamId }]),
    { minLength: 1, maxLength: 12 },
  );
  const onField = (log) => [...summary(log), replay(log, GAME).possession, replay(log, GAME).ratio];
  const property = fc.property(branch, branch, (one, two) => {
    const log = forked(one, two);
    assert.deepEqual(onField(settled(log, of(log, 'two'))), onField(followedBy(start, two, 'two')));
  });
  fc.assert(property, { seed: 11, numRuns: 200 });
});
