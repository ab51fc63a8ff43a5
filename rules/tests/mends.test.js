import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addedPlayers, unrosteredIds } from '../src/addedPlayers.js';
import { amendmentOf, halfMend, lineMend, removalOf, startOfPoint } from '../src/mends.js';
import { replay } from '../src/replay.js';
import { playerLines } from '../src/stats.js';
import { redoable, undoable, voidingsOf } from '../src/takeBack.js';
import { act, GAME, goals, pull, recorded } from './logs.js';

const stateOf = (log) => replay(log, GAME);
const undo = (log) => act(log, voidingsOf(undoable(stateOf(log))));
const putBack = (log) => act(log, voidingsOf(redoable(log, stateOf(log), 'one')));
const setLine = (log, players) => act(log, lineMend(stateOf(log).pointEvents, 'A', players).drafts);
const played = (log) =>
  playerLines(stateOf(log))
    .flatMap((line) => (line.played ? line.playerId : []))
    .sort();
const line = (...playerIds) => ['line', { teamId: 'A', playerIds }];
const sub = (...playerIds) => ['sub', { teamId: 'A', playerIds }];

test('at 9–7 a missed goal goes in as point 4: 9–8, the same team has the disc, and the ratio is point 18’s', () => {
  const log = recorded([pull(), ...goals('B', 7), ...goals('A', 9)]);
  const mended = stateOf(
    act(log, [{ type: 'goal', teamId: 'B', beforeEventId: startOfPoint(stateOf(log), 4) }]),
  );
  assert.deepEqual([mended.scoreA, mended.scoreB, mended.possession, mended.ratio], [9, 8, 'B', 'M4']);
  assert.equal(mended.points[3].goal.seq, log.length + 1);
});

test('an event keeps its place when the one that it was put before is removed', () => {
  const log = recorded([pull(), ...goals('A', 2)]);
  const placed = act(log, [{ type: 'goal', teamId: 'B', beforeEventId: log[1].id }]);
  const { points } = stateOf(act(placed, [removalOf(log[1])]));
  assert.deepEqual(
    points.map(({ teamId }) => teamId),
    ['B', 'A'],
  );
});

test('changing the first pull, the first ratio or half time derives the rest again', () => {
  const log = recorded([pull('A', 'W4'), ...goals('A', 2), ['half']]);
  const changed = act(log, [amendmentOf(log[0], { teamId: 'B', ratio: 'M4' })]);
  const starts = (state) => state.points.map(({ offenceId, ratio }) => offenceId + ratio);
  assert.deepEqual([starts(stateOf(changed)), stateOf(changed).possession], [['AM4', 'BW4'], 'B']);
  assert.deepEqual(starts(stateOf(act(log, halfMend(stateOf(log), 2)))), ['BW4', 'AM4']);
});

test('after a substitution, a change of line keeps the game of all who played', () => {
  const log = recorded([pull(), line('ana', 'bea'), sub('ana', 'cleo')]);
  assert.deepEqual(played(setLine(log, ['cleo', 'dana'])), ['ana', 'cleo', 'dana']);
  assert.deepEqual(played(setLine(log, ['bea', 'dana'])), ['ana', 'bea', 'dana']);
  assert.deepEqual(played(setLine(log, ['ana', 'bea'])), ['ana', 'bea', 'cleo']);
});

test('a change of line always leaves the line that was picked, and Undo the one before', () => {
  const squad = ['p1', 'p2', 'p3', 'p4', 'p5'];
  const some = fc.shuffledSubarray(squad, { minLength: 1 });
  const subs = fc.array(fc.shuffledSubarray(squad, { minLength: 2, maxLength: 2 }), { maxLength: 3 });
  const onField = (log) => stateOf(log).lines.A.toSorted();
  const property = fc.property(some, subs, some, (first, swaps, wanted) => {
    const log = recorded([pull(), line(...first), ...swaps.map((pair) => sub(...pair))]);
    assert.deepEqual(onField(setLine(log, wanted)), wanted.toSorted());
    assert.deepEqual(onField(undo(setLine(log, wanted))), onField(log));
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test('a change of line names the plays of whoever it takes off', () => {
  const log = recorded([pull(), line('ana', 'bea'), ['block', { teamId: 'A', playerIds: ['ana'] }]]);
  const orphansOf = (players) =>
    lineMend(stateOf(log).pointEvents, 'A', players).orphans.map(({ role }) => role);
  assert.deepEqual([orphansOf(['cleo', 'bea']), orphansOf(['ana', 'cleo'])], [['blocker'], []]);
});

test('an unknown thrower after the scorer’s own block is an ordinary goal', () => {
  const after = (fields) =>
    stateOf(
      recorded([
        ['block', { teamId: 'A', playerIds: ['ana'] }],
        ['goal', { teamId: 'A', scorerId: 'ana', ...fields }],
      ]),
    );
  assert.deepEqual(
    [after({}).points[0].callahan, after({ assistUnknown: true }).points[0].callahan],
    [true, false],
  );
});

test('Undo walks back one action at a time, mends included, and Put back walks forward again', () => {
  const actions = {
    goal: () => [{ type: 'goal', teamId: 'A' }],
    callahan: () => [
      { type: 'block', teamId: 'B', playerIds: ['bo'] },
      { type: 'goal', teamId: 'B', scorerId: 'bo' },
    ],
    missed: (state) => [{ type: 'goal', teamId: 'B', beforeEventId: startOfPoint(state, 1) }],
    remove: ({ points }) => (points[0] ? [removalOf(points[0].goal)] : actions.goal()),
    amend: ({ points }) => (points[0] ? [amendmentOf(points[0].goal, { scorerId: 'cy' })] : actions.goal()),
  };
  const shown = (log) => stateOf(log).standing;
  const taps = fc.array(fc.constantFrom(...Object.values(actions)), { minLength: 1, maxLength: 8 });
  const property = fc.property(taps, (made) => {
    const stages = [recorded([pull()])];
    for (const action of made) stages.push(act(stages.at(-1), action(stateOf(stages.at(-1)))));
    let log = stages.at(-1);
    for (let round = 0; round < 2; round++) {
      for (const stage of stages.toReversed().slice(1))
        assert.deepEqual(shown((log = undo(log))), shown(stage));
      for (const stage of stages.slice(1)) assert.deepEqual(shown((log = putBack(log))), shown(stage));
    }
    assert.deepEqual(redoable(log, stateOf(log), 'one'), []);
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
});

test('a cap moves the end of the game, and undoing it moves it back', () => {
  const log = act(recorded([pull(), ...goals('A', 15)]), [{ type: 'cap', pointCap: 16 }]);
  assert.deepEqual([stateOf(log).status, stateOf(log).playTo, stateOf(log).pointCap], ['live', 16, 15]);
  assert.equal(stateOf(undo(log)).status, 'final');
});

test('an added player does not start the game, and her figures go to the profile that she is linked to', () => {
  const added = recorded([['player', { teamId: 'A', playerId: 'late', number: 0 }]]);
  assert.equal(stateOf(added).status, 'scheduled');
  const log = act(added, [{ type: 'goal', teamId: 'A', scorerId: 'late' }]);
  const team = { id: 'A', roster: [{ playerId: 'zoe' }] };
  assert.deepEqual(unrosteredIds(stateOf(log), team), ['late']);

  const linked = stateOf(
    act(log, [{ type: 'link', teamId: 'A', listedId: 'late', playerId: 'zoe', reason: 'Late' }]),
  );
  assert.deepEqual(
    [linked.points[0].scorerId, addedPlayers(linked, 'A'), unrosteredIds(linked, team)],
    ['zoe', [], []],
  );
});
