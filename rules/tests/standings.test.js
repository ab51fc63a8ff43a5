import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundRobinRounds } from '../src/roundRobin.js';
import { computeStandings, isPoolComplete } from '../src/standings.js';
import { forfeited, numberedTeams, played, unplayed } from './support/results.js';

const teamsOf = (games) => [...new Set(games.flatMap((game) => [game.teamAId, game.teamBId]))].sort();
const table = (games, options) => computeStandings({ teamIds: teamsOf(games), games, ...options });
const summary = (rows) => rows.map((row) => `${row.rank} ${row.teamId} ${row.decidedBy ?? '-'}`);

const circle = [played('A', 15, 13, 'B'), played('B', 15, 10, 'C'), played('C', 15, 14, 'A')];
const circleOverD = [...circle, played('A', 15, 2, 'D'), played('B', 15, 13, 'D'), played('C', 15, 12, 'D')];
const evenCircle = [played('A', 15, 10, 'B'), played('B', 15, 10, 'C'), played('C', 15, 10, 'A')];

test('a three-way tie falls to overall differential by default, and to the tied games under wfdf', () => {
  assert.deepEqual(summary(table(circleOverD)), [
    '1 A differential',
    '2 B differential',
    '3 C differential',
    '4 D -',
  ]);
  assert.deepEqual(summary(table(circleOverD, { tiebreak: 'wfdf' })), [
    '1 B tiedDifferential',
    '2 A tiedDifferential',
    '3 C tiedDifferential',
    '4 D -',
  ]);
});

test('a smaller tie starts again from the games between its teams', () => {
  const games = [...evenCircle, played('A', 15, 0, 'D'), played('B', 10, 5, 'D'), played('C', 15, 10, 'D')];
  assert.deepEqual(summary(table(games)), ['1 A differential', '2 B headToHead', '3 C headToHead', '4 D -']);
});

test('by default, games between tied teams count only once all of them have met', () => {
  const games = [played('A', 15, 14, 'B'), played('B', 15, 5, 'D'), played('C', 15, 10, 'D')];
  assert.deepEqual(
    table(games).map((row) => row.teamId),
    ['B', 'C', 'A', 'D'],
  );
});

test('points scored is the last computed step by default', () => {
  const games = [played('A', 12, 10, 'C'), played('B', 15, 13, 'C')];
  assert.deepEqual(summary(table(games)), ['1 B pointsFor', '2 A pointsFor', '3 C -']);
});

test('wfdf goes on to forfeits, common opponents and points per game', () => {
  const firstRow = (games) => summary(table(games, { tiebreak: 'wfdf' }))[0];
  const drawn = played('A', 9, 9, 'B');
  assert.equal(firstRow([drawn, played('A', 15, 9, 'C'), played('B', 15, 8, 'C')]), '1 B commonDifferential');
  assert.equal(
    firstRow([drawn, played('A', 12, 9, 'C'), played('B', 15, 12, 'C')]),
    '1 B commonPointsPerGame',
  );
  assert.equal(
    firstRow([played('A', 9, 7, 'B'), played('B', 15, 13, 'C'), played('C', 12, 10, 'A')]),
    '1 C tiedPointsPerGame',
  );
  const withForfeit = [forfeited('A', 'B', 'B'), played('A', 15, 0, 'C'), played('C', 15, 14, 'B')];
  assert.equal(summary(table(withForfeit, { tiebreak: 'wfdf' })).at(-1), '3 A forfeits');
});

test('a draw gives no win, a forfeit no points, and a double forfeit two losses', () => {
  const rows = table([played('A', 9, 9, 'B'), forfeited('A', 'C', 'A'), forfeited('B', 'C')]);
  assert.deepEqual(
    rows.map((row) => [row.teamId, row.wins, row.draws, row.losses, row.pointsFor]),
    [
      ['A', 1, 1, 0, 9],
      ['B', 0, 1, 1, 9],
      ['C', 0, 0, 2, 0],
    ],
  );
});

test('a game with no outcome counts for nobody, and holds the pool open unless it is cancelled', () => {
  const inReview = { ...played('A', 15, 3, 'B'), outcome: null, winnerId: null };
  assert.deepEqual(
    table([inReview]).map((row) => row.played),
    [0, 0],
  );
  assert.equal(isPoolComplete(['A', 'B'], [inReview]), false);
  assert.equal(isPoolComplete(['A', 'B'], [{ ...unplayed('A', 'B'), cancelled: true }]), true);
  assert.equal(isPoolComplete(['A', 'B', 'C'], [played('A', 15, 3, 'B')]), false);
});

test('teams that nothing separates share a rank until the organizer settles it', () => {
  assert.deepEqual(
    table(evenCircle).map((row) => [row.rank, row.shared]),
    Array(3).fill([1, true]),
  );
  const settled = table(evenCircle, {
    publishedRanks: new Map([
      ['C', 1],
      ['A', 2],
    ]),
  });
  assert.deepEqual(summary(settled), ['1 C organizer', '2 A organizer', '3 B organizer']);
});

test('a published rank wins over the results, and the others close up around it', () => {
  const rows = table(circleOverD, { publishedRanks: new Map([['A', 4]]) });
  assert.deepEqual(
    rows.map((row) => `${row.rank} ${row.teamId}`),
    ['1 B', '2 C', '3 D', '4 A'],
  );
});

const anyPool = fc.integer({ min: 2, max: 7 }).chain((size) => {
  const score = fc.integer({ min: 0, max: 3 });
  const gameOf = ({ teamAId, teamBId }) =>
    fc.oneof(
      { weight: 8, arbitrary: fc.tuple(score, score).map(([a, b]) => played(teamAId, a, b, teamBId)) },
      fc.constantFrom(
        forfeited(teamAId, teamBId, teamAId),
        forfeited(teamAId, teamBId),
        unplayed(teamAId, teamBId),
      ),
    );
  return fc.record({
    teamIds: fc.shuffledSubarray(numberedTeams(size), { minLength: size }),
    games: fc.tuple(...roundRobinRounds(numberedTeams(size)).flat().map(gameOf)),
    tiebreak: fc.constantFrom('default', 'wfdf'),
  });
});

test('any table follows wins, numbers its ranks without gaps and ignores the order of its input', () => {
  const ranksOf = (rows) => Object.fromEntries(rows.map((row) => [row.teamId, row.rank]));
  const holds = (pool) => {
    const rows = computeStandings(pool);
    assert.equal(rows.length, pool.teamIds.length);
    assert.equal(
      rows.reduce((total, row) => total + row.differential, 0),
      0,
    );
    rows.forEach((row, index) => {
      assert.equal(row.rank, 1 + rows.filter((other) => other.rank < row.rank).length);
      assert.ok(index === 0 || rows[index - 1].wins >= row.wins);
    });
    const reordered = { ...pool, teamIds: pool.teamIds.toSorted(), games: pool.games.toReversed() };
    assert.deepEqual(ranksOf(computeStandings(reordered)), ranksOf(rows));
  };
  fc.assert(fc.property(anyPool, holds), { seed: 16, numRuns: 500 });
});

const publishedPools = new URL('../../../shared/data/pools-2019.json', import.meta.url);
const skip = !existsSync(publishedPools) && 'the outside data folder is absent';

test("wfdf reproduces all 47 of the German federation's 2019 pools, and the default 44", { skip }, () => {
  const pools = JSON.parse(readFileSync(publishedPools, 'utf8'));
  const reproduced = (tiebreak) =>
    pools.filter(({ games, published }) => {
      const rows = table(
        games.map((game) => played(...game)),
        { tiebreak },
      );
      // One pool ends in a dead heat, which the federation also lists by name.
      return rows.every((row, index) => row.teamId === published[index]);
    }).length;
  assert.deepEqual([pools.length, reproduced('wfdf'), reproduced('default')], [47, 47, 44]);
});
