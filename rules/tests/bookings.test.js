import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findClashes } from '../src/bookings.js';
import { openTimetable } from '../src/layOut.js';

const bookings = fc
  .array(
    fc.record({
      start: fc.integer({ min: 0, max: 40 }),
      length: fc.integer({ min: 1, max: 9 }),
      field: fc.constantFrom('North', 'north', 'South', undefined),
      teamIds: fc.subarray([...'ABCDEF'], { maxLength: 2 }),
      over: fc.boolean(),
    }),
    { maxLength: 12 },
  )
  .map((all) => all.map((game, id) => ({ ...game, id, end: game.start + game.length, afterIds: [] })));

function collide(a, b) {
  const sharesField = a.field !== undefined && a.field.toLowerCase() === b.field?.toLowerCase();
  const shares = sharesField || a.teamIds.some((teamId) => b.teamIds.includes(teamId));
  return a !== b && shares && Math.max(a.start, b.start) < Math.min(a.end, b.end);
}

test('every unfinished game that overlaps another is listed, and nothing else is', () => {
  const holds = (games) => {
    const pairs = findClashes(games).map(({ gameId, otherGameId }) => [games[gameId], games[otherGameId]]);
    for (const [a, b] of pairs) assert.ok(collide(a, b) && !(a.over && b.over));
    for (const game of games.filter((one) => !one.over && games.some((other) => collide(one, other)))) {
      assert.ok(pairs.flat().includes(game));
    }
  };
  fc.assert(fc.property(bookings, holds), { seed: 14, numRuns: 500 });
});

test('a placed game collides with nothing, and follows the game that feeds it', () => {
  const grid = { fields: ['North', 'South'], step: 5, startOf: (slot) => slot * 5 };
  const holds = (standing, wanted) => {
    const feeder = standing[0];
    const rounds = wanted.map((game) => [{ ...game, id: `new ${game.id}`, afterIds: [feeder?.id] }]);
    const placed = openTimetable(standing).placeRounds(rounds, grid);
    for (const game of placed) {
      assert.ok(![...standing, ...placed].some((other) => collide(game, other)));
      assert.ok(game.start >= (feeder?.end ?? 0));
    }
  };
  fc.assert(fc.property(bookings, bookings, holds), { seed: 14, numRuns: 300 });
});
