import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import { apiClient } from '../support/api.js';
import { postgresUrl, scratchDatabase } from '../support/database.js';
import { startPostgres } from '../support/postgresCluster.js';
import { gameInHand, idsOf } from '../support/scoring.js';
import { eventually, spawnServer } from '../support/serverProcess.js';
import { follow } from '../support/socket.js';

async function twoProcesses(t) {
  const database = await scratchDatabase();
  const servers = await Promise.all([spawnServer(database), spawnServer(database)]);
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(database.remove));
  return servers;
}

describe('on PostgreSQL', { skip: !postgresUrl && 'run npm run test:postgres' }, () => {
  test('a fan on one process follows uploads that race through two', async (t) => {
    const [one, two] = await twoProcesses(t);
    const organizer = await one.signIn('organizer@example.org');
    const { game, path, teamA, goals, upload, standing } = await gameInHand(organizer);
    const fan = await follow(two.url, { gameId: game.id });

    const scored = goals(teamA, 12);
    const scorekeepers = [organizer, apiClient(two.url, organizer.token)];
    await Promise.all(scored.map((goal, index) => upload([goal], scorekeepers[index % 2])));
    await fan.seen(({ type, total }) => type === 'state' && total === 12);
    const heard = fan.messages.filter(({ type }) => type === 'event');
    assert.deepEqual(
      heard.map(({ total }) => total),
      scored.map(({ seq }) => seq),
    );
    assert.deepEqual(idsOf(heard.map(({ event }) => event)).sort(), idsOf(scored).sort());
    assert.equal(await standing(), 'live 12–0');
    for (const server of [one, two])
      assert.deepEqual(idsOf((await server.fan.get(`${path}/events`)).events), idsOf(scored));
  });

  test('sign-in limits are shared between processes', async (t) => {
    const servers = await twoProcesses(t);
    const ask = (_, index) =>
      servers[index % 2].fan.send('POST', '/auth/code', { email: 'eager@example.org' });
    const replies = await Promise.all(Array.from({ length: 8 }, ask));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 429, 429, 429]);
  });

  test('a database crash gives 5xx, then scoring and live messages resume', async (t) => {
    const postgres = await startPostgres();
    const server = await spawnServer({ databaseUrl: postgres.url });
    t.after(() => server.stop().then(postgres.remove));
    const { game, teamA, goals, upload, standing } = await gameInHand(
      await server.signIn('organizer@example.org'),
    );
    const [first, second, third] = goals(teamA, 3);
    await upload([first]);
    const toldToReconnect = once((await follow(server.url, { gameId: game.id })).socket, 'close');

    postgres.stop();
    assert.equal((await upload([second])).status, 500);
    assert.equal((await server.fan.send('GET', '/health')).status, 500);
    postgres.start();
    await eventually(async () => (await upload([second])).status === 200);
    await toldToReconnect;
    const fan = await follow(server.url, { gameId: game.id });
    await upload([third]);
    await fan.seen(({ event }) => event?.id === third.id);
    assert.equal(await standing(), 'live 3–0');
  });
});
