import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundRobinRounds } from '../src/roundRobin.js';
import { numberedTeams } from './support/results.js';

const distinct = (values) => new Set(values).size;

test('every pair meets once a leg, and no team plays twice in a round', () => {
  const holds = (teamCount, legs) => {
    const rounds = roundRobinRounds(numberedTeams(teamCount), [], legs);
    const pairings = (teamCount * (teamCount - 1)) / 2;
    assert.equal(rounds.flat().length, pairings * legs);
    assert.equal(distinct(rounds.flat().map((game) => [game.teamAId, game.teamBId].join())), pairings * legs);
    assert.equal(distinct(rounds.flat().map((game) => [game.teamAId, game.teamBId].sort().join())), pairings);
    for (const round of rounds) assert.equal(distinct(round.flatMap(Object.values)), round.length * 2);
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 32 }), fc.integer({ min: 1, max: 2 }), holds), { seed: 5 });
});

test('the first two teams meet in the last round', () => {
  assert.deepEqual(roundRobinRounds(numberedTeams(6)).at(-1)[0], { teamAId: 'T1', teamBId: 'T2' });
});

test('pairings that are already scheduled are left out, whichever side each team is on', () => {
  const existing = [
    { teamAId: 'T2', teamBId: 'T1' },
    { teamAId: 'T1', teamBId: 'T3' },
  ];
  assert.deepEqual(roundRobinRounds(numberedTeams(3), existing), [[{ teamAId: 'T2', teamBId: 'T3' }]]);
});
