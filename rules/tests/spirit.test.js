import assert from 'node:assert/strict';
import { test } from 'node:test';
import { averageSpirit, rankSpirit, spiritTotal, spiritWindow } from '../src/spirit.js';
import { spiritSheetSchema } from '../src/spiritInput.js';
import { forfeited, played, unplayed } from './support/results.js';

const sheet = { fromTeamId: 'A', rules: 2, fouls: 2, fairness: 3, attitude: 2, communication: 2 };
const totalling = (total) => ({ ...sheet, total });

test('a sheet takes whole marks from 0 to 4 in all five categories', () => {
  assert.equal(spiritTotal(spiritSheetSchema.parse(sheet)), 11);
  for (const rules of [-1, 5, 2.5, '2', undefined]) {
    assert.equal(spiritSheetSchema.safeParse({ ...sheet, rules }).success, false);
  }
});

test('the window is open for 24 hours from the final, for a game that was played', () => {
  const finalAt = '2026-06-06T10:00:00.000Z';
  const closesAt = '2026-06-07T10:00:00.000Z';
  const game = { ...played('A', 15, 9, 'B'), finalAt };
  assert.deepEqual(spiritWindow(game, Date.parse(closesAt) - 1), { open: true, closesAt });
  assert.deepEqual(spiritWindow(game, Date.parse(closesAt)), { open: false, closesAt });
  for (const other of [unplayed('A', 'B'), { ...forfeited('A', 'B', 'A'), finalAt }]) {
    assert.deepEqual(spiritWindow(other, Date.parse(finalAt)), { open: false, closesAt: null });
  }
});

test('73 over 7 sheets beats 83 over 8, equal averages share, and no sheet is not a zero', () => {
  const received = {
    unrated: [],
    eight: [10, 10, 10, 10, 10, 11, 11, 11],
    seven: [10, 10, 10, 10, 11, 11, 11],
    once: [10],
    twice: [9, 11],
  };
  const rows = Object.entries(received).map(([teamId, totals]) => ({
    teamId,
    ...averageSpirit(totals.map(totalling)),
  }));
  assert.deepEqual(
    rankSpirit(rows).map(({ teamId, rank, average }) => [teamId, rank, average]),
    [
      ['seven', 1, 73 / 7],
      ['eight', 2, 83 / 8],
      ['once', 3, 10],
      ['twice', 3, 10],
      ['unrated', null, null],
    ],
  );
});

test('one category has ranks of its own', () => {
  const rows = [
    { teamId: 'best overall', average: 12, fouls: 2 },
    { teamId: 'imported', average: 11, fouls: null },
    { teamId: 'cleanest', average: 10, fouls: 3 },
  ];
  assert.deepEqual(
    rankSpirit(rows, 'fouls').map(({ teamId, rank }) => [teamId, rank]),
    [
      ['cleanest', 1],
      ['best overall', 2],
      ['imported', null],
    ],
  );
});
