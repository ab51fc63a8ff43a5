import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playGame } from '../support/fixtures.js';
import { correct, enterResults, placesOf, serverWithOrganizer, setUpEntrants, setUpPool } from './support.js';

const { server, organizer, fan } = await serverWithOrganizer();

async function setUpOnePool(names, fields) {
  const entrants = await setUpEntrants(organizer, names, fields);
  return {
    ...entrants,
    pool: await setUpPool(organizer, entrants.division, 'Pool A', Object.values(entrants.ids)),
  };
}

const tableOf = (pool) => fan.get(`/pools/${pool.id}/standings`);
const orderOf = async (pool) => (await tableOf(pool)).rows.map(({ rank, name }) => `${rank} ${name}`);
const DEAD_HEAT = [
  ['A', 15, 10, 'B'],
  ['B', 15, 10, 'C'],
  ['C', 15, 10, 'A'],
];

test('three final pool games order the teams by wins and then differential', async () => {
  const { pool } = await setUpOnePool(['A', 'B', 'C']);
  const winningScores = { AB: [15, 14], BC: [15, 5], AC: [12, 15] };
  for (const game of pool.games) {
    const key = game.teamA.name + game.teamB.name;
    await playGame(organizer, game, ...(winningScores[key] ?? winningScores[key[1] + key[0]].toReversed()));
  }
  const table = await tableOf(pool);
  assert.equal(table.complete, true);
  assert.deepEqual(
    table.rows.map((row) => [row.name, row.wins, row.differential, row.decidedBy]),
    [
      ['B', 1, 9, 'differential'],
      ['A', 1, -2, 'differential'],
      ['C', 1, -7, 'differential'],
    ],
  );
});

test('a division can change to the wfdf order, and a cancelled game counts for nobody', async () => {
  const { pool, division } = await setUpOnePool(['A', 'B', 'C', 'D']);
  await enterResults(organizer, pool.games, [
    ['A', 15, 13, 'B'],
    ['B', 15, 10, 'C'],
    ['C', 15, 14, 'A'],
    ['A', 15, 2, 'D'],
    ['B', 15, 13, 'D'],
    ['C', 15, 12, 'D'],
  ]);
  assert.deepEqual(await orderOf(pool), ['1 A', '2 B', '3 C', '4 D']);
  await organizer.patch(`/admin/divisions/${division.id}`, { tiebreak: 'wfdf' });
  assert.deepEqual(await orderOf(pool), ['1 B', '2 A', '3 C', '4 D']);

  await correct(organizer, pool.games[0], { type: 'cancel' });
  assert.equal(
    (await tableOf(pool)).rows.reduce((total, row) => total + row.played, 0),
    10,
  );
});

test('a shared rank shows on the dashboard until the organizer settles it', async () => {
  const { pool, ids, tournament } = await setUpOnePool(['C', 'A', 'B']);
  const unsettled = async () =>
    (await organizer.get(`/admin/tournaments/${tournament.id}/dashboard`)).unsettledPools;
  const settle = (client, ranks) => client.put(`/admin/pools/${pool.id}/ranks`, { ranks });
  await enterResults(organizer, pool.games, DEAD_HEAT);
  assert.deepEqual(await orderOf(pool), ['1 A', '1 B', '1 C']);
  assert.deepEqual(
    (await unsettled()).map(({ poolId }) => poolId),
    [pool.id],
  );

  const ranks = [
    { teamId: ids.C, rank: 1 },
    { teamId: ids.B, rank: 2 },
  ];
  await assert.rejects(settle(await server.signIn('stranger@example.org'), ranks), { status: 403 });
  await assert.rejects(settle(organizer, [...ranks, { teamId: ids.A, rank: 4 }]), {
    code: 'rank_out_of_range',
  });
  await assert.rejects(settle(organizer, [{ teamId: 'nobody', rank: 1 }]), { code: 'team_not_in_pool' });
  assert.deepEqual(await orderOf(pool), ['1 A', '1 B', '1 C']);

  await settle(organizer, ranks);
  assert.deepEqual(await orderOf(pool), ['1 C', '2 B', '3 A']);
  assert.deepEqual(await unsettled(), []);
});

test('a round robin starts on the venue’s clock and adds only the pairings that are missing', async () => {
  const { pool, ids, division } = await setUpOnePool(['A', 'B', 'C'], {
    tournament: { timeZone: 'Pacific/Auckland' },
  });
  assert.deepEqual(
    pool.games.map(({ time }) => time),
    ['09:00', '10:30', '12:00'],
  );
  assert.equal(pool.games[0].startTime, '2026-06-05T21:00:00.000Z');

  const again = () =>
    organizer.post(`/admin/pools/${pool.id}/round-robin`, { startTime: '2026-06-07T09:00', fields: ['1'] });
  await assert.rejects(again(), { code: 'nothing_to_schedule' });
  const late = await organizer.post('/admin/teams', { name: 'D', country: 'CO', divisionId: division.id });
  await organizer.patch(`/admin/pools/${pool.id}`, { teamIds: [...Object.values(ids), late.id] });
  const { games } = await again();
  assert.deepEqual(
    games.map((game) => [game.teamAId, game.teamBId].includes(late.id)),
    [true, true, true],
  );
});

test('a lone pool gives the places once the tournament is finished, and an organizer can share or override them', async () => {
  const { pool, ids, tournament, division } = await setUpOnePool(['A', 'B', 'C']);
  const publish = (...places) => organizer.put(`/admin/divisions/${division.id}/placings`, { places });
  await enterResults(organizer, pool.games, [
    ['A', 15, 9, 'B'],
    ['B', 15, 9, 'C'],
    ['A', 15, 9, 'C'],
  ]);
  assert.deepEqual(await placesOf(fan, tournament), []);
  await organizer.patch(`/admin/tournaments/${tournament.id}`, { status: 'finished' });
  assert.deepEqual(await placesOf(fan, tournament), ['1 A', '2 B', '3 C']);

  await publish({ teamId: ids.C, place: 1 });
  assert.deepEqual(await placesOf(fan, tournament), ['1 C', '2 A', '3 B']);
  await publish({ teamId: ids.B, place: 2 }, { teamId: ids.C, place: 2 });
  assert.deepEqual(await placesOf(fan, tournament), ['1 A', '2 B', '2 C']);
  await assert.rejects(publish({ teamId: ids.B, place: 1 }, { teamId: ids.A, place: 4 }), {
    code: 'place_out_of_range',
  });
  assert.deepEqual(await placesOf(fan, tournament), ['1 A', '2 B', '2 C']);
  await publish({ teamId: ids.B, place: null }, { teamId: ids.C, place: null });
  assert.deepEqual(await placesOf(fan, tournament), ['1 A', '2 B', '3 C']);
});

test('a draft’s tables, bracket, placings, spirit, awards and reports are its organizers’ alone', async () => {
  const { pool, tournament } = await setUpOnePool(['A', 'B'], { tournament: { status: 'draft' } });
  const pages = ['standings', 'bracket', 'placings', 'spirit', 'awards', 'report.csv', 'report.pdf'];
  const paths = [
    `/pools/${pool.id}/standings`,
    `/games/${pool.games[0].id}/spirit`,
    ...pages.map((page) => `/tournaments/${tournament.id}/${page}`),
  ];
  for (const path of paths) {
    assert.equal((await organizer.send('GET', path)).status, 200, path);
    assert.equal((await fan.send('GET', path)).status, 404, path);
  }
});
