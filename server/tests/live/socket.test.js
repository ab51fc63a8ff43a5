import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { gameChannel } from '../../live/channels.js';
import { gameInHand } from '../support/scoring.js';
import { follow } from '../support/socket.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const organizer = await server.signIn('organizer@example.org');

test('a fan gets the state at once, then each new event once, with the log’s total', async () => {
  const { game, teamA, record, goals, upload } = await gameInHand(organizer);
  const fan = await follow(server.url, { gameId: game.id });
  const [goal] = goals(teamA, 1);
  await upload([goal]);
  await upload([goal, record('end')]);
  await fan.seen(({ status }) => status === 'final');
  assert.deepEqual(
    fan.messages.map(({ status, event, total }) => `${status ?? event.type} ${total}`),
    ['scheduled 0', 'goal 1', 'live 1', 'end 2', 'final 2'],
  );
});

test('a tournament’s followers hear of scores and of edits', async () => {
  const { tournament, game, teamB, goals, upload } = await gameInHand(organizer);
  const dashboard = await follow(server.url, { tournamentId: tournament.id });
  await upload(goals(teamB, 2));
  const { gameId, scoreB } = await dashboard.seen(({ type }) => type === 'game');
  assert.deepEqual([gameId, scoreB], [game.id, 2]);
  dashboard.messages.length = 0;
  await organizer.patch(`/admin/games/${game.id}`, { field: '2' });
  assert.equal((await dashboard.seen(({ type }) => type === 'changed')).tournamentId, tournament.id);
});

test('a result names the tables, and an edit only what it can have changed', async () => {
  const { tournament, game, teamA, record, goals, upload } = await gameInHand(organizer);
  const fan = await follow(server.url, { tournamentId: tournament.id });
  const { headers } = await server.fan.send('GET', `/tournaments/${tournament.id}`);
  assert.deepEqual([fan.messages[0].revision, fan.messages[0].parts], [headers.get('x-revision'), undefined]);
  async function partsAfter(write) {
    fan.messages.length = 0;
    await write();
    return (await fan.seen(({ type }) => type === 'changed')).parts.join(' ');
  }
  assert.equal(
    await partsAfter(() => upload([...goals(teamA, 1), record('end')])),
    'bracket dashboard placings spirit standings stats',
  );
  assert.deepEqual([fan.messages[0].outcome, fan.messages[0].winnerId], ['played', teamA.id]);
  assert.match(
    await partsAfter(() => organizer.patch(`/admin/games/${game.id}`, { field: '2' })),
    /schedule/,
  );
  const newcomer = {
    tournamentId: tournament.id,
    teamId: teamA.id,
    players: [{ name: 'Zoe', gender: 'woman' }],
  };
  const parts = await partsAfter(() => organizer.post('/admin/rosters', newcomer));
  assert.deepEqual([parts.includes('rosters'), parts.includes('schedule')], [true, false]);
});

test('the larger the crowd, the longer it is told to spread its reads, and it misses no score', async () => {
  const { tournament, teamA, goals, upload } = await gameInHand(organizer);
  const fans = [];
  while (fans.length < 40) fans.push(await follow(server.url, { tournamentId: tournament.id }));
  await upload(goals(teamA, 1));
  assert.equal(fans[0].messages[0].spreadMs, 0);
  assert.equal((await fans[0].seen(({ type }) => type === 'game')).spreadMs, 30);

  await Promise.all(goals(teamA, 9).map((goal) => upload([goal])));
  for (const fan of fans) {
    await fan.seen(({ scoreA }) => scoreA === 10);
    assert.deepEqual(
      fan.messages.slice(1).map(({ scoreA }) => scoreA),
      [1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
    );
  }
});

test('when a tournament becomes a draft, only its organizers go on hearing it', async () => {
  const { tournament, game, teamA, goals, upload } = await gameInHand(organizer);
  const fan = await follow(server.url, { gameId: game.id });
  const insider = await follow(server.url, { gameId: game.id, token: organizer.token });
  await organizer.patch(`/admin/tournaments/${tournament.id}`, { status: 'draft' });
  await fan.seen(({ type }) => type === 'error');
  await upload(goals(teamA, 1));
  await insider.seen(({ type }) => type === 'event');
  fan.socket.send('{"type":"ping"}');
  await fan.seen(({ type }) => type === 'pong');
  assert.deepEqual(
    fan.messages.map(({ type }) => type),
    ['state', 'error', 'pong'],
  );
  assert.equal(
    (await follow(server.url, { tournamentId: tournament.id })).messages[0].error.code,
    'not_found',
  );
});

test('nonsense gets an error, and an oversized message or a flood closes the socket', async () => {
  const confused = await follow(server.url, { gameId: { not: 'an id' } });
  assert.equal(confused.messages[0].error.code, 'invalid_input');
  confused.socket.send('x'.repeat(2000));
  assert.equal((await once(confused.socket, 'close'))[0], 1009);

  const { socket } = await follow(server.url, { gameId: 'missing' });
  for (let count = 0; count < 700; count++) socket.send('{"type":"ping"}');
  assert.equal((await once(socket, 'close'))[0], 1008);
});

test('a fan that stops reading is dropped, and the others miss nothing', async () => {
  const { game } = await gameInHand(organizer);
  const [stalled, reader] = [
    await follow(server.url, { gameId: game.id }),
    await follow(server.url, { gameId: game.id }),
  ];
  stalled.socket.pause();
  // Far more than the system's socket buffers hold.
  const bulky = JSON.stringify({ type: 'event', padding: 'x'.repeat(200_000) });
  const count = 150;
  for (let sent = 0; sent < count; sent++) {
    server.store.hub.deliver(gameChannel(game.id), [bulky]);
    await once(reader.socket, 'message');
  }
  stalled.socket.resume();
  await once(stalled.socket, 'close');
  assert.equal(reader.messages.length, count + 1);
  assert.ok(stalled.messages.length < count);
});
