import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  correct,
  dashboardOf,
  enterResult,
  enterResults,
  pairing,
  placesOf,
  playOut,
  serverWithOrganizer,
  setUpEntrants,
  setUpPool,
  slotsOf,
} from './support.js';

const { server, organizer, fan } = await serverWithOrganizer();

const DAY_MS = 86_400_000;
const FIFTHS = ['5 E', '5 F', '5 G', '5 H'];
const isQuarterFinal = ({ sourceA }) => !/^(Winner|Loser)/.test(sourceA);
const isProvisional = async ({ id }) => /provisional/i.test(await fan.get(`/tournaments/${id}/report.csv`));

async function setUpEight(isPlayed) {
  const made = await setUpEntrants(organizer, [...'ABCDEFGH']);
  await organizer.post(`/tournaments/${made.tournament.id}/bracket/seed`, { placement: 'third' });
  await playOut(organizer, made.tournament, isPlayed);
  return { ...made, slots: await slotsOf(fan, made.tournament) };
}

/** A has won the final when its quarter-final is given to H. */
async function setUpOverturned() {
  const { tournament, slots } = await setUpEight();
  await enterResult(organizer, slots[0].game, 10, 15);
  const flagged = async () => (await slotsOf(fan, tournament)).filter((slot) => slot.flagged);
  const resolve = (slot, action) => organizer.post(`/admin/bracket-slots/${slot.id}/resolve`, { action });
  return { tournament, flagged, resolve };
}

test('an overturned quarter-final flags all that follows, and replays end in a ranking', async () => {
  const { tournament, flagged, resolve } = await setUpOverturned();
  assert.deepEqual(
    (await flagged()).map(({ round, position }) => `R${round}-${position}`),
    ['R2-1', 'R3-1', 'R3-2'],
  );
  assert.deepEqual(await placesOf(fan, tournament), ['5 E', '5 F', '5 G']);
  assert.equal(await isProvisional(tournament), true);

  for (const slot of await flagged()) await resolve(slot, 'replay');
  await playOut(organizer, tournament);
  assert.deepEqual(await placesOf(fan, tournament), ['1 B', '2 D', '3 C', '4 H', '5 A', '5 E', '5 F', '5 G']);
  assert.equal(await isProvisional(tournament), false);
});

test('keeping the final keeps the semi-final under it', async () => {
  const { tournament, flagged, resolve } = await setUpOverturned();
  await resolve((await flagged())[1], 'keep');
  assert.deepEqual(await flagged(), []);
  assert.deepEqual(await placesOf(fan, tournament), ['1 A', '2 B', '3 C', '4 D', '5 H', '6 E', '6 F', '6 G']);
});

test('a result that is only voided flags what was played after it', async () => {
  const { tournament, slots } = await setUpEight();
  const { events } = await fan.get(`/games/${slots[4].gameId}/events`);
  await correct(organizer, slots[4].game, { type: 'undo', targetEventId: events[0].id });
  assert.equal((await dashboardOf(organizer, tournament)).flaggedSlots.length, 2);
  assert.deepEqual(await placesOf(fan, tournament), FIFTHS);
});

const WAYS_TO_ONE_FINAL = {
  'seeding again': ({ tournament, division, ids }) =>
    organizer.post(`/tournaments/${tournament.id}/bracket/seed`, {
      divisionId: division.id,
      teamIds: [ids.A, ids.B],
      replace: true,
    }),
  'naming the finalists': ({ ids, slots }) =>
    organizer.patch(`/admin/games/${slots[6].gameId}`, { teamAId: ids.A, teamBId: ids.B }),
  'adding a game for first place': ({ division, ids }) =>
    organizer.post('/admin/bracket-slots', {
      divisionId: division.id,
      place: 1,
      sourceA: { kind: 'team', teamId: ids.A },
      sourceB: { kind: 'team', teamId: ids.B },
    }),
};

for (const [way, arrange] of Object.entries(WAYS_TO_ONE_FINAL)) {
  for (const cancels of [false, true]) {
    test(`rain leaves one final, by ${way}${cancels ? ' with the semi-finals cancelled' : ''}: winners rank above the beaten`, async () => {
      const made = await setUpEight(isQuarterFinal);
      for (const { game } of cancels ? made.slots.slice(4, 6) : [])
        await correct(organizer, game, { type: 'cancel' });
      await arrange(made);
      await playOut(organizer, made.tournament, ({ teamA, teamB }) => teamA.name + teamB.name === 'AB');
      assert.deepEqual(await placesOf(fan, made.tournament), ['1 A', '2 B', '3 C', '3 D', ...FIFTHS]);
    });
  }
}

test('a final that was seeded again still follows from the quarter-finals', async () => {
  const made = await setUpEight(isQuarterFinal);
  await WAYS_TO_ONE_FINAL['seeding again'](made);
  await playOut(organizer, made.tournament);
  await enterResult(organizer, made.slots[0].game, 10, 15);
  assert.equal((await slotsOf(fan, made.tournament)).at(-1).flagged, true);
  assert.deepEqual(await placesOf(fan, made.tournament), ['3 C', '3 D', '5 E', '5 F', '5 G']);
});

test('a cancelled final gives no title, and waits for the organizer', async () => {
  const { tournament, division, ids, slots } = await setUpEight();
  await correct(organizer, slots[6].game, { type: 'cancel' });
  assert.deepEqual(await placesOf(fan, tournament), ['3 C', '4 D', ...FIFTHS]);
  assert.equal((await dashboardOf(organizer, tournament)).stalledSlots.length, 1);
  const places = [ids.A, ids.B].map((teamId) => ({ teamId, place: 1 }));
  await organizer.put(`/admin/divisions/${division.id}/placings`, { places });
  assert.equal(await isProvisional(tournament), false);
});

test('a team that is due on both sides of a game is listed, and wins nothing by it', async () => {
  const { tournament, ids, slots } = await setUpEight(isQuarterFinal);
  await organizer.patch(`/admin/games/${slots[6].gameId}`, { teamAId: ids.B });
  await playOut(organizer, tournament);
  const { stalledSlots } = await dashboardOf(organizer, tournament);
  assert.deepEqual(
    stalledSlots.map(({ slotId }) => slotId),
    [slots[6].id],
  );
  assert.ok(!(await placesOf(fan, tournament)).includes('1 B'));
});

test('ranks that settle a tie go with it, and ranks that overrule the results stay', async () => {
  const { division, ids } = await setUpEntrants(organizer, [...'ABCD']);
  const pool = await setUpPool(organizer, division, 'Pool', Object.values(ids));
  const enter = (...results) => enterResults(organizer, pool.games, results);
  const order = async () =>
    (await fan.get(`/pools/${pool.id}/standings`)).rows.map(({ name }) => name).join('');
  const type = (names) =>
    organizer.put(`/admin/pools/${pool.id}/ranks`, {
      ranks: [...names].map((name, at) => ({ teamId: ids[name], rank: at + 1 })),
    });
  await enter(...['AB', 'BC', 'CA', 'AD', 'BD', 'CD'].map(([winner, loser]) => [winner, 15, 10, loser]));
  await type('CBAD');
  assert.equal(await order(), 'CBAD');
  await enter(['A', 15, 10, 'C'], ['D', 15, 10, 'C']);
  assert.equal(await order(), 'ABDC');

  await type('D');
  await enter(['B', 15, 10, 'A']);
  assert.equal(await order(), 'DBAC');
});

test('a settled tie seats nobody once a late team has reopened its pool', async () => {
  const { tournament, division, ids } = await setUpEntrants(organizer, [...'ABC']);
  const pool = await setUpPool(organizer, division, 'Pool', Object.values(ids));
  await enterResults(
    organizer,
    pool.games,
    ['AB', 'BC', 'CA'].map(([winner, loser]) => [winner, 15, 10, loser]),
  );
  const ranks = Object.values(ids).map((teamId, at) => ({ teamId, rank: at + 1 }));
  await organizer.put(`/admin/pools/${pool.id}/ranks`, { ranks });
  await organizer.post(`/tournaments/${tournament.id}/bracket/seed`, { advancePerPool: 2 });
  const late = { name: 'D', startTime: '2026-06-06T09:00', fields: ['1'] };
  const { slots } = await organizer.post(`/admin/pools/${pool.id}/late-team`, late);
  assert.deepEqual(slots.map(pairing), ['Pool #1 v Pool #2']);
});

test('a one-pool league has its champion once its last day has passed, with nobody pressing anything', async () => {
  const { tournament, division, ids } = await setUpEntrants(organizer, [...'ABC']);
  await setUpPool(organizer, division, 'League', Object.values(ids));
  await playOut(organizer, tournament);
  assert.deepEqual(await placesOf(fan, tournament), []);
  server.advanceClock(2 * DAY_MS);
  assert.deepEqual(await placesOf(fan, tournament), ['1 A', '2 B', '3 C']);
  await organizer.patch(`/admin/tournaments/${tournament.id}`, { endDate: '2999-01-01' });
  assert.deepEqual(await placesOf(fan, tournament), []);
});
