// What docs/api.md promises and no other test holds.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { scheduleGame, setUpGame } from '../support/fixtures.js';
import { follow } from '../support/socket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const organizer = await server.signIn('organizer@example.org');

test('a schedule is read by venue day, with the undated games last', async () => {
  const { tournament, division, teamA, teamB } = await setUpGame(organizer, {
    tournament: { timeZone: 'Pacific/Auckland', startDate: '2999-06-01', endDate: '2999-06-02' },
    game: { startTime: '2999-06-01T09:00' },
  });
  for (const startTime of [null, '2999-06-01T21:00:00Z'])
    await scheduleGame(organizer, division, teamA, teamB, { startTime });
  const path = `/tournaments/${tournament.id}`;
  const starts = {};
  for (const { day, divisionIds } of (await server.fan.get(`${path}/calendar`)).days) {
    assert.deepEqual(divisionIds, [division.id]);
    starts[day] = (await server.fan.get(`${path}/games?day=${day}`)).games.map(({ startTime }) => startTime);
  }
  assert.deepEqual(Object.entries(starts), [
    ['2999-06-01', ['2999-05-31T21:00:00.000Z']],
    ['2999-06-02', ['2999-06-01T21:00:00.000Z']],
    ['undated', [null]],
  ]);
});

test('sizes past their limits are refused', async () => {
  const statusOf = async (name) =>
    (await organizer.send('POST', '/admin/teams', { name, country: 'CO' })).status;
  const statuses = await Promise.all([120, 121, 1024 * 1024].map((length) => statusOf('n'.repeat(length))));
  assert.deepEqual(statuses, [200, 400, 413]);
  assert.equal((await server.fan.send('GET', '/tournaments?limit=201')).status, 400);
});

test('a socket follows at most 50 things, and an unsub makes room', async () => {
  const { game, division, teamA, teamB } = await setUpGame(organizer);
  const fan = await follow(server.url, { gameId: game.id });
  const send = (type, gameId) => fan.socket.send(JSON.stringify({ type, gameId }));
  let last;
  for (let count = 0; count < 50; count++)
    send('sub', (last = await scheduleGame(organizer, division, teamA, teamB)).id);
  await fan.seen(({ error }) => error?.code === 'too_many_subscriptions');
  assert.equal(fan.messages.length, 51);
  send('unsub', game.id);
  send('sub', last.id);
  await fan.seen(({ gameId }) => gameId === last.id);
});

test('a token lasts a year', async (t) => {
  const day = 24 * 3600_000;
  const ageing = await startTestServer();
  t.after(ageing.close);
  const account = await ageing.signIn('patient@example.org');
  ageing.advanceClock(364 * day);
  assert.equal((await account.send('GET', '/me')).status, 200);
  ageing.advanceClock(2 * day);
  assert.equal((await account.send('GET', '/me')).status, 401);
});
