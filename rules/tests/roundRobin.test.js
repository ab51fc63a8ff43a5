import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundRobinRounds } from '../src/roundRobin.js';
import { layOutRounds } from '../src/timetable.js';
import { numberedTeams } from './support/results.js';

const distinct = (values) => new Set(values).size;

test('every pair meets once, and no team or field is due twice at one time', () => {
  const holds = (teamCount, fieldCount) => {
    const games = layOutRounds(roundRobinRounds(numberedTeams(teamCount)), {
      startTime: '2026-06-06T09:00:00Z',
      fields: Array.from({ length: fieldCount }, (_, index) => `Field ${index}`),
      roundMinutes: 90,
    });
    assert.equal(games.length, (teamCount * (teamCount - 1)) / 2);
    assert.equal(distinct(games.map((game) => [game.teamAId, game.teamBId].sort().join())), games.length);
    const bookings = games.flatMap((game) =>
      [game.teamAId, game.teamBId, game.field].map((booked) => `${game.startTime} ${booked}`),
    );
    assert.equal(distinct(bookings), bookings.length);
  };
  fc.assert(fc.property(fc.integer({ min: 1, max: 32 }), fc.integer({ min: 1, max: 8 }), holds), { seed: 5 });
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
