import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeSource, findBracketFault, hasStarted } from '../src/bracket.js';
import { PLACEMENTS } from '../src/bracketInput.js';
import { proposePlaces } from '../src/placings.js';
import { pendingMoves, resolveBracket } from '../src/resolveBracket.js';
import { planBracket, seedsFromPools } from '../src/seeding.js';
import { forfeited, numberedTeams, played, unplayed } from './support/results.js';

const withGames = (slots) =>
  slots.map((slot) => ({ ...slot, game: slot.sourceB.kind === 'bye' ? null : unplayed() }));
const bracketOf = (teamCount, placement) =>
  withGames(
    planBracket(
      numberedTeams(teamCount).map((teamId) => ({ kind: 'team', teamId })),
      { placement },
    ),
  );

function advance(slots, tables = []) {
  for (const { game, ...teams } of pendingMoves(resolveBracket(slots, tables))) Object.assign(game, teams);
  return resolveBracket(slots, tables);
}

const seedOf = (teamId) => Number(teamId.slice(1));
const favouriteWins = (game) => seedOf(game.teamAId) < seedOf(game.teamBId);
const decide = (game, aWins) => Object.assign(game, played(game.teamAId, aWins ? 15 : 9, 12, game.teamBId));

function playOut(slots, aWins = favouriteWins, tables = []) {
  const isReady = ({ game }) => game?.teamAId && game.teamBId && !hasStarted(game);
  for (let next; (next = advance(slots, tables).find(isReady));) decide(next.game, aWins(next.game));
}

const placesOf = (slots, { tables = [], ...rest } = {}) =>
  Object.fromEntries(proposePlaces({ slots: advance(slots, tables), tables, ...rest }));
const pairing = ({ game }) => `${game.teamAId} v ${game.teamBId}`;
const tableOf = (id, teamIds, complete = true) => ({
  id,
  complete,
  rows: teamIds.map((teamId, index) => ({ teamId, rank: index + 1 })),
});

test('brackets of 2 to 64 teams each play out to one champion, whoever wins', () => {
  for (let teamCount = 2; teamCount <= 64; teamCount += 1) {
    const holds = (placement, tosses) => {
      const slots = bracketOf(teamCount, placement);
      assert.equal(findBracketFault(slots), null);
      playOut(slots, () => tosses.next().value);
      assert.ok(slots.every(({ game }) => game === null || game.outcome === 'played'));

      const places = Object.values(placesOf(slots));
      assert.equal(places.length, teamCount);
      assert.equal(places.filter((place) => place === 1).length, 1);
      for (const place of places) assert.equal(place, 1 + places.filter((other) => other < place).length);
      if (placement === 'all') assert.equal(new Set(places).size, teamCount);
      if (placement === 'none') assert.equal(slots.filter(({ game }) => game).length, teamCount - 1);
    };
    const property = fc.property(fc.constantFrom(...PLACEMENTS), fc.infiniteStream(fc.boolean()), holds);
    fc.assert(property, { seed: teamCount, numRuns: teamCount <= 32 ? 8 : 1 });
  }
});

test('when every favourite wins, every team finishes at its seed', () => {
  for (let teamCount = 2; teamCount <= 32; teamCount += 1) {
    const slots = bracketOf(teamCount, 'all');
    playOut(slots);
    assert.deepEqual(
      placesOf(slots),
      Object.fromEntries(numberedTeams(teamCount).map((id) => [id, seedOf(id)])),
    );
  }
});

test('byes go to the top seeds, who wait in the second round', () => {
  const games = advance(bracketOf(6)).filter(({ game }) => game);
  assert.deepEqual(games.map(pairing), ['T4 v T5', 'T3 v T6', 'T1 v null', 'T2 v null', 'null v null']);
});

test('with no third-place game, or a cancelled one, there are two thirds and no fourth', () => {
  const shared = { T1: 1, T2: 2, T3: 3, T4: 3 };
  const without = bracketOf(4);
  playOut(without);
  assert.deepEqual(placesOf(without), shared);

  const cancelled = bracketOf(4, 'third');
  playOut(cancelled);
  Object.assign(cancelled.at(-1).game, { outcome: null, winnerId: null, cancelled: true });
  assert.deepEqual(placesOf(cancelled), shared);
});

test('a place is proposed only once it is decided', () => {
  const slots = bracketOf(8, 'third');
  for (const { game } of advance(slots).slice(0, 4)) decide(game, true);
  decide(advance(slots)[4].game, true);
  assert.deepEqual(placesOf(slots), { T5: 5, T6: 5, T7: 5, T8: 5 });
});

test('a corrected winner moves into an unstarted game and flags a started one', () => {
  const slots = bracketOf(4, 'third');
  const [semi, otherSemi, final, third] = advance(slots);
  decide(semi.game, true);
  decide(otherSemi.game, true);
  advance(slots);
  final.game.status = 'live';

  semi.game.scoreB = 14;
  assert.deepEqual(pendingMoves(resolveBracket(slots, [])), []);

  decide(semi.game, false);
  assert.deepEqual(
    advance(slots).map((slot) => slot.flagged),
    [false, false, true, false],
  );
  assert.deepEqual([final, third].map(pairing), ['T1 v T2', 'T3 v T1']);
});

test('after a double forfeit, the next opponent goes through, and neither team gets a place', () => {
  const slots = bracketOf(4);
  const [semi] = advance(slots);
  Object.assign(semi.game, forfeited('T1', 'T4'));
  playOut(slots);
  assert.deepEqual(placesOf(slots), { T2: 1, T3: 2 });
});

test('teams of one pool do not meet again in the first round', () => {
  for (let poolCount = 2; poolCount <= 8; poolCount += 1) {
    for (const advancePerPool of [1, 2, 3, 4]) {
      const pools = numberedTeams(poolCount).map((id) => ({ id, size: 4 }));
      const openers = planBracket(seedsFromPools(pools, advancePerPool)).filter(({ round }) => round === 1);
      const rematches = openers.filter(({ sourceA, sourceB }) => sourceA.poolId === sourceB.poolId);
      assert.deepEqual(rematches, [], `${advancePerPool} from each of ${poolCount} pools`);
    }
  }
});

test('a pool feeds the bracket once it is over, and teams left out follow by pool rank', () => {
  const slots = withGames(
    planBracket(
      seedsFromPools(
        [
          { id: 'A', size: 3 },
          { id: 'B', size: 3 },
        ],
        1,
      ),
    ),
  );
  const tables = [tableOf('A', ['T1', 'T3', 'T5']), tableOf('B', ['T2', 'T4', 'T6'], false)];
  assert.equal(pairing(advance(slots, tables)[0]), 'T1 v null');

  tables[1].complete = true;
  tables[1].rows[0].shared = true;
  assert.equal(pairing(advance(slots, tables)[0]), 'T1 v null');
  assert.deepEqual(placesOf(slots, { tables }), {});

  tables[1].rows[0].shared = false;
  playOut(slots, favouriteWins, tables);
  assert.deepEqual(placesOf(slots, { tables }), { T1: 1, T2: 2, T3: 3, T4: 3, T5: 5, T6: 5 });
});

test('a lone pool gives the places once the tournament is finished', () => {
  const tables = [tableOf('A', ['T2', 'T1'])];
  assert.deepEqual(placesOf([], { tables, endedWithPools: false }), {});
  assert.deepEqual(placesOf([], { tables, endedWithPools: true }), { T2: 1, T1: 2 });
});

test('proposals close up around a published place, so an override makes no second champion', () => {
  const slots = bracketOf(4, 'third');
  playOut(slots);
  const { T1, T2, T4 } = placesOf(slots, { published: new Map([['T3', 1]]) });
  assert.deepEqual([T1, T2, T4], [2, 3, 4]);
});

test('hand-edited sources must come from an earlier round and be used once', () => {
  const edited = (index, sourceA) =>
    bracketOf(4).map((slot, at) => (at === index ? { ...slot, sourceA } : slot));
  assert.equal(findBracketFault(edited(0, { kind: 'winner', round: 2, position: 1 })), 'invalid_source');
  assert.equal(findBracketFault(edited(2, { kind: 'loser', round: 1, position: 9 })), 'invalid_source');
  assert.equal(findBracketFault(edited(2, { kind: 'winner', round: 1, position: 2 })), 'source_taken');
});

test('sources read as an organizer would write them', () => {
  assert.equal(describeSource({ kind: 'pool', poolName: 'Pool A', rank: 1 }), 'Pool A #1');
  assert.equal(describeSource({ kind: 'loser', round: 1, position: 2 }), 'Loser R1-2');
});
