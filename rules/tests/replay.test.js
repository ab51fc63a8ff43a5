import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareEvents, mergeLogs } from '../src/order.js';
import { replay } from '../src/replay.js';
import { playerLines } from '../src/stats.js';
import { undoable } from '../src/takeBack.js';
import { followedBy, GAME, goals, pull, recorded } from './logs.js';

const after = (steps, game = GAME) => replay(recorded(steps), game);
const paper = { reason: 'From the paper sheet' };

test('possession starts with the receivers, flips once on a block or turnover, and goes to the team scored on', () => {
  const steps = [
    pull('A'),
    ['turnover', { teamId: 'B' }],
    ['block', { teamId: 'B' }],
    ['turnover'],
    ...goals('A', 1),
  ];
  const holders = steps.map((_, index) => after(steps.slice(0, index + 1)).possession);
  assert.deepEqual(holders, ['B', 'A', 'B', 'A', 'B']);
});

test('the team without the disc may score', () => {
  const { scoreA, possession } = after([pull('A'), ...goals('A', 1)]);
  assert.deepEqual({ scoreA, possession }, { scoreA: 1, possession: 'B' });
});

test('half gives the disc to the team that pulled first, once', () => {
  const firstHalf = [pull('A'), ...goals('B', 5), ...goals('A', 8)];
  assert.deepEqual([after(firstHalf).halfDue, after(firstHalf).possession], [true, 'B']);
  const second = [...firstHalf, ['half']];
  assert.deepEqual([after(second).halfDue, after(second).possession], [false, 'A']);
  assert.equal(after([...second, ...goals('A', 1), ['half']]).possession, 'B');
});

test('the ratio runs A, B, B, A, A, B, through half time, and only in mixed', () => {
  const ratios = [0, 1, 2, 3, 4, 5].map((points) => after([pull(), ...goals('A', points), ['half']]).ratio);
  assert.deepEqual(ratios, ['W4', 'M4', 'M4', 'W4', 'W4', 'M4']);
  assert.equal(after([pull()], { ...GAME, divisionType: 'open' }).ratio, null);
});

test('a game is final at the cap that it started with, or when ended, and may be drawn', () => {
  assert.equal(after([pull(), ...goals('A', 14)]).status, 'live');
  assert.equal(after([pull(), ...goals('A', 15)]).winnerId, 'A');
  assert.equal(after([['pullStart', { teamId: 'A', pointCap: 11 }], ...goals('B', 11)]).status, 'final');
  const { outcome, winnerId } = after([pull(), ...goals('A', 3), ...goals('B', 3), ['end']]);
  assert.deepEqual({ outcome, winnerId }, { outcome: 'played', winnerId: null });
});

test('a Callahan is a block and a goal with no assist', () => {
  const state = after([
    pull(),
    ['block', { teamId: 'A', playerIds: ['ana'] }],
    ['goal', { teamId: 'A', scorerId: 'ana' }],
  ]);
  assert.equal(state.points[0].callahan, true);
  const [{ goals, assists, blocks }] = playerLines(state);
  assert.deepEqual([goals, assists, blocks], [1, 0, 1]);
});

test('a substitute joins the line and has played', () => {
  const state = after([
    ['line', { teamId: 'A', playerIds: ['ana', 'bea'] }],
    ['sub', { teamId: 'A', playerIds: ['ana', 'cleo'] }],
  ]);
  assert.deepEqual(state.lines.A, ['cleo', 'bea']);
  assert.deepEqual(
    playerLines(state).map(({ playerId, played }) => [playerId, played]),
    [
      ['ana', 1],
      ['bea', 1],
      ['cleo', 1],
    ],
  );
});

test('an amendment moves the credit for a goal, and voiding it moves it back', () => {
  const log = recorded([pull(), ['goal', { teamId: 'A', scorerId: 'ana', assistId: 'bea' }]]);
  const amended = followedBy(log, [['amend', { targetEventId: log[1].id, scorerId: 'cleo', ...paper }]]);
  assert.deepEqual(
    playerLines(replay(amended, GAME)).map(({ playerId }) => playerId),
    ['cleo'],
  );
  const restored = followedBy(amended, [['undo', { targetEventId: amended[2].id, ...paper }]]);
  assert.deepEqual(playerLines(replay(restored, GAME)), playerLines(replay(log, GAME)));
});

test('an organizer’s verdict decides the result', () => {
  const played = [pull(), ['goal', { teamId: 'A', scorerId: 'ana' }]];
  const summary = (verdict) => {
    const state = after([...played, verdict]);
    return [
      state.status,
      state.outcome,
      state.winnerId,
      state.scoreA,
      state.scoreB,
      playerLines(state).length,
    ];
  };
  assert.deepEqual(summary(['result', { scoreA: 9, scoreB: 13 }]), ['final', 'played', 'B', 9, 13, 1]);
  assert.deepEqual(summary(['result', { teamId: 'B' }]), ['final', 'unscored', 'B', 0, 0, 1]);
  assert.deepEqual(summary(['forfeit', { teamId: 'A' }]), ['final', 'forfeit', 'B', 0, 0, 0]);
  assert.deepEqual(summary(['forfeit']), ['final', 'forfeit', null, 0, 0, 0]);
  assert.deepEqual(summary(['cancel']), ['final', null, null, 0, 0, 0]);
});

test('order is by seq, then the instant of creation, then device, then id', () => {
  const event = (id, seq, createdAt, deviceId) => ({ id, seq, createdAt, deviceId });
  const ordered = [
    event('z', 1, '2026-06-01T23:00:00Z', 'z'),
    event('y', 2, '2026-06-01T11:00:00+02:00', 'z'),
    event('x', 2, '2026-06-01T10:00:00Z', 'a'),
    event('v', 2, '2026-06-01T10:00:00.000Z', 'b'),
    event('w', 2, '2026-06-01T10:00:00Z', 'b'),
  ];
  assert.deepEqual(ordered.toReversed().sort(compareEvents), ordered);
});

const team = fc.constantFrom('A', 'B');
const pair = fc.shuffledSubarray(['p1', 'p2', 'p3', 'p4'], { minLength: 2, maxLength: 2 });
const step = fc.oneof(
  fc.tuple(team, pair).map(([teamId, [scorerId, assistId]]) => ['goal', { teamId, scorerId, assistId }]),
  fc
    .tuple(fc.constantFrom('line', 'sub'), team, pair)
    .map(([type, teamId, playerIds]) => [type, { teamId, playerIds }]),
  fc
    .tuple(fc.constantFrom('turnover', 'block', 'timeout', 'half'), team)
    .map(([type, teamId]) => [type, { teamId }]),
);
const anyLog = fc.array(step, { maxLength: 80, size: 'max' }).map((steps) => recorded([pull(), ...steps]));
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 150 });
const onField = ({ lastSeq, nextSeq, inForce, ...state }) => state;

test('each undo, even when sent twice, takes the game back by exactly one event', () => {
  holds(anyLog, fc.nat(10), (log, depth) => {
    let undone = log;
    for (let kept = log.length - 1; kept >= Math.max(0, log.length - depth); kept--) {
      const undo = ['undo', { targetEventId: undoable(replay(undone, GAME))[0].id }];
      undone = followedBy(undone, [undo, undo]);
      assert.deepEqual(onField(replay(undone, GAME)), onField(replay(log.slice(0, kept), GAME)));
    }
  });
});

test('events that arrive shuffled and repeated give the same log', () => {
  const arrivals = anyLog.chain((log) =>
    fc.tuple(fc.constant(log), fc.shuffledSubarray(log, { minLength: log.length }), fc.subarray(log)),
  );
  holds(arrivals, ([log, shuffled, repeats]) => assert.deepEqual(mergeLogs(repeats, shuffled), log));
});

test('the players’ goals and assists add up to the score', () => {
  holds(anyLog, (log) => {
    const state = replay(log, GAME);
    const sum = (teamId, figure) =>
      playerLines(state).reduce((total, line) => total + (line.teamId === teamId ? line[figure] : 0), 0);
    assert.deepEqual([sum('A', 'goals'), sum('B', 'assists')], [state.scoreA, state.scoreB]);
  });
});
