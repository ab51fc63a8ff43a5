import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  correct,
  dashboardOf,
  enterResult,
  scheduleOf,
  serverWithOrganizer,
  setUpEntrants,
  slotsOf,
} from './support.js';

const { server, organizer } = await serverWithOrganizer();

const WEEKEND = { startDate: '2099-06-06', endDate: '2099-06-07' };
const MORNING = { startTime: '2099-06-06T09:00', fields: ['1', '2'] };

/** Pools of the given letters, each scheduled from `timetable`. */
async function setUpPools(letters, { timetable = MORNING, ...fields } = {}) {
  const made = await setUpEntrants(organizer, [...letters.join('')], {
    tournament: { ...WEEKEND, ...fields },
  });
  const pools = [];
  for (const name of letters) {
    const teamIds = [...name].map((letter) => made.ids[letter]);
    pools.push(await organizer.post('/admin/pools', { divisionId: made.division.id, name, teamIds }));
    await organizer.post(`/admin/pools/${pools.at(-1).id}/round-robin`, timetable);
  }
  return { ...made, pools };
}

const seed = ({ id }, time) =>
  organizer.post(`/tournaments/${id}/bracket/seed`, {
    ...MORNING,
    startTime: `2099-06-06T${time}`,
    advancePerPool: 2,
  });
const addLate = (pool, input) =>
  organizer.post(`/admin/pools/${pool.id}/late-team`, { name: 'Late', ...MORNING, ...input });
const slotsTaken = async (tournament) =>
  (await scheduleOf(organizer, tournament)).map(({ day, time, field }) => `${day.slice(5)} ${time} ${field}`);

async function assertNoClash(tournament) {
  const games = await scheduleOf(organizer, tournament);
  const needs = games.flatMap((game) =>
    [game.field, game.teamAId, game.teamBId].filter(Boolean).map((need) => `${game.startTime} ${need}`),
  );
  assert.equal(new Set(needs).size, needs.length);
  assert.deepEqual((await dashboardOf(organizer, tournament)).clashes, []);
  const stages = games.map(({ stage }) => stage);
  assert.ok(!stages.includes('bracket') || stages.indexOf('bracket') > stages.lastIndexOf('pool'));
}

test('two pools, a late team and a bracket share two fields with no clash', async () => {
  const { tournament, pools } = await setUpPools(['ABCD', 'EFGH']);
  await addLate(pools[0]);
  await seed(tournament, '12:00');
  assert.equal((await slotsTaken(tournament)).length, 12 + 4 + 3);
  await assertNoClash(tournament);
});

test('a late team pushes back a bracket that is scheduled, and its preview changes nothing', async () => {
  const { tournament, pools } = await setUpPools(['AB', 'CD']);
  await seed(tournament, '10:30');
  const before = await scheduleOf(organizer, tournament);
  const preview = await addLate(pools[0], { preview: true });
  assert.deepEqual(
    preview.games.map(({ change, time }) => `${change} ${time}`),
    ['added 10:30', 'added 12:00', 'moved 13:30', 'moved 13:30', 'moved 15:00'],
  );
  assert.deepEqual(await scheduleOf(organizer, tournament), before);

  await addLate(pools[0], { basis: preview.basis });
  assert.equal((await addLate(pools[0])).gameCount, 0, 'sent twice, it adds nothing');
  await assertNoClash(tournament);
});

test('cancelled games stay cancelled when a pool is scheduled again', async () => {
  const { tournament, division, ids, pools } = await setUpPools(['ABCD']);
  for (const game of await scheduleOf(organizer, tournament)) {
    if ([game.teamAId, game.teamBId].includes(ids.D)) await correct(organizer, game, { type: 'cancel' });
  }
  const late = await organizer.post('/admin/teams', { name: 'E', country: 'CO', divisionId: division.id });
  await organizer.patch(`/admin/pools/${pools[0].id}`, { teamIds: [...Object.values(ids), late.id] });
  const { games } = await organizer.post(`/admin/pools/${pools[0].id}/round-robin`, MORNING);
  assert.deepEqual(
    games.map((game) => [game.teamAId, game.teamBId].includes(late.id)),
    [true, true, true, true],
  );
});

test('a clash made by hand is listed until it is mended', async () => {
  const { tournament, division, ids } = await setUpPools(['AB', 'CD']);
  await seed(tournament, '12:00');
  const kinds = async () => (await dashboardOf(organizer, tournament)).clashes.map(({ kind }) => kind);
  const game = await organizer.post('/admin/games', {
    divisionId: division.id,
    field: '1',
    startTime: '2099-06-06T10:00',
  });
  assert.deepEqual(await kinds(), ['field']);
  await organizer.patch(`/admin/games/${game.id}`, { field: '3', teamAId: ids.A });
  assert.deepEqual(await kinds(), ['team']);
  await organizer.patch(`/admin/games/${game.id}`, { startTime: '2099-06-06T10:30' });
  assert.deepEqual(await kinds(), []);
  const final = (await slotsOf(organizer, tournament)).at(-1);
  await organizer.patch(`/admin/games/${final.gameId}`, { startTime: '2099-06-06T10:30' });
  assert.deepEqual(await kinds(), ['order']);
});

test('a round a day, or a week with return games, keeps its hour across a clock change', async () => {
  const every = async (roundMinutes, legs) => {
    const timetable = { startTime: '2099-03-28T10:00', fields: ['1'], roundMinutes, legs };
    return slotsTaken(
      (await setUpPools([legs ? 'AB' : 'ABC'], { timetable, timeZone: 'Europe/Berlin' })).tournament,
    );
  };
  assert.deepEqual(await every(1440), ['03-28 10:00 1', '03-29 10:00 1', '03-30 10:00 1']);
  assert.deepEqual(await every(10_080, 2), ['03-28 10:00 1', '04-04 10:00 1']);
});

test('unplayed games follow the time zone and the dates at their clock times', async () => {
  const { tournament } = await setUpPools(['ABC']);
  const change = async (changes) => {
    await organizer.patch(`/admin/tournaments/${tournament.id}`, changes);
    return slotsTaken(tournament);
  };
  const on = (day) => ['09:00', '10:30', '12:00'].map((time) => `${day} ${time} 1`);
  assert.deepEqual(await change({ timeZone: 'America/Bogota' }), on('06-06'));
  assert.deepEqual(await change({ startDate: '2099-06-13', endDate: '2099-06-14' }), on('06-13'));
  assert.deepEqual(await change({ startDate: '2099-06-12' }), on('06-13'), 'a day more moves nothing');
  await change({ endDate: '2099-06-21' });
  assert.deepEqual(await change({ startDate: '2099-06-19' }), on('06-20'), 'the dates changed one by one');

  await enterResult(organizer, (await scheduleOf(organizer, tournament))[0], 15, 9);
  const moved = await change({ startDate: '2099-06-26', endDate: '2099-06-28' });
  assert.deepEqual(moved, [on('06-20')[0], ...on('06-27').slice(1)]);
});

test('a delay moves the unplayed games that it names, once', async () => {
  const { tournament } = await setUpPools(['ABCD']);
  const path = `/admin/tournaments/${tournament.id}/delay`;
  const delay = (input, client = organizer) => client.post(path, { day: '2099-06-06', ...input });
  await enterResult(organizer, (await scheduleOf(organizer, tournament))[2], 15, 9);

  const rain = { fromTime: '10:30', minutes: 45 };
  const { basis } = await delay({ ...rain, preview: true });
  await delay({ ...rain, basis });
  await assert.rejects(delay({ ...rain, basis }), { code: 'preview_outdated' });
  assert.deepEqual((await slotsTaken(tournament)).slice(2), [
    '06-06 10:30 1',
    '06-06 11:15 2',
    '06-06 12:45 1',
    '06-06 12:45 2',
  ]);

  assert.equal((await delay({ field: '2', toField: '1', preview: true })).clashCount, 3);
  assert.equal(
    (await delay({ fromTime: '12:00', field: '2', toField: 'Dome', toDay: '2099-06-08' })).newLastDay,
    '2099-06-08',
  );
  assert.equal((await slotsTaken(tournament)).at(-1), '06-08 12:45 Dome');

  await assert.rejects(delay({ field: '9', minutes: 5 }), { code: 'nothing_to_move' });
  await assert.rejects(delay({}), { code: 'invalid_input' });
  await assert.rejects(delay({ ...rain, preview: true }, await server.signIn('stranger@example.org')), {
    status: 403,
  });
});

test('a long league’s dashboard comes a window at a time', async () => {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const { tournament } = await setUpPools([letters], { timetable: { ...MORNING, roundMinutes: 1440 } });
  const first = await dashboardOf(organizer, tournament);
  const rest = await organizer.get(`/admin/tournaments/${tournament.id}/dashboard?offset=300`);
  assert.deepEqual(
    [first.counts.scheduled, first.games.length, rest.games.length, first.unassigned.length],
    [325, 300, 25, 100],
  );
  assert.equal(new Set([...first.games, ...rest.games].map(({ id }) => id)).size, 325);
});
