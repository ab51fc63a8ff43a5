import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import { createLane } from '../../http/lane.js';
import { createSharedWork } from '../../http/sharedWork.js';
import { gameChannel, tournamentChannel } from '../../live/channels.js';
import { gameInHand } from '../support/scoring.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const organizer = await server.signIn('organizer@example.org');
const read = (url, headers, method) => server.app.inject({ url, headers, method });

test('a reply is compressed for those who can take it, and not sent again while it stays the same', async () => {
  const { path, teamA, goals, upload } = await gameInHand(organizer);
  const plain = await read(path);
  const small = await read(path, { 'accept-encoding': 'br, gzip' });
  assert.equal(gunzipSync(small.rawPayload).toString(), plain.body);
  assert.ok(small.rawPayload.length < plain.rawPayload.length / 3);
  assert.equal((await read(path, { 'accept-encoding': 'gzip;q=0' })).body, plain.body);
  assert.equal((await read(path, {}, 'HEAD')).headers['content-length'], String(plain.rawPayload.length));

  const askAgain = () => read(path, { 'if-none-match': plain.headers.etag });
  await gameInHand(organizer);
  assert.deepEqual([(await askAgain()).statusCode, (await askAgain()).body], [304, '']);
  await upload(goals(teamA, 1));
  assert.equal((await askAgain()).json().scoreA, 1);
});

test('what an organizer reads is never given to a fan, in either order or at the same moment', async () => {
  const [open, draft] = [
    await gameInHand(organizer),
    await gameInHand(organizer, { tournament: { status: 'draft' } }),
  ];
  const asOrganizer = { authorization: `Bearer ${organizer.token}` };
  for (const callers of [
    [asOrganizer, {}],
    [{}, asOrganizer],
  ]) {
    await gameInHand(organizer);
    for (let round = 0; round < 2; round++) {
      const ask = ({ tournament }) =>
        Promise.all(callers.map((caller) => read(`/tournaments/${tournament.id}`, caller)));
      const rights = callers.map((caller) => caller === asOrganizer);
      const replies = await ask(open);
      assert.deepEqual(
        replies.map((reply) => reply.json().canEdit),
        rights,
      );
      assert.deepEqual(
        replies.map(({ headers }) => headers['cache-control'].includes('private')),
        rights,
      );
      assert.deepEqual(
        (await ask(draft)).map(({ statusCode }) => statusCode === 200),
        rights,
      );
    }
  }
  assert.equal((await read('/me', asOrganizer)).headers['cache-control'], 'no-store');
});

test('a federation’s admin and a scorekeeper get their own replies, and other accounts the public one', async () => {
  const [admin, scorekeeper, player] = await Promise.all(
    ['admin', 'keeper', 'player'].map((name) => server.signIn(`${name}@example.org`)),
  );
  const federation = await organizer.post('/admin/organizations', {
    kind: 'federation',
    name: 'Andes',
    country: 'CO',
  });
  await organizer.post(`/admin/organizations/${federation.id}/admins`, { email: 'admin@example.org' });
  const { path, tournament } = await gameInHand(organizer, {
    tournament: { organizationId: federation.id },
    game: { scorekeeperIds: [scorekeeper.user.id] },
  });
  const rightsOf = async (client) => {
    const [{ canEdit }, game] = [await client.get(`/tournaments/${tournament.id}`), await client.get(path)];
    return [canEdit, game.canEdit, game.canScore];
  };
  assert.deepEqual(await rightsOf(admin), [true, true, false]);
  assert.deepEqual(await rightsOf(scorekeeper), [false, false, true]);
  assert.deepEqual(await rightsOf(player), [false, false, false]);
  assert.equal((await player.send('GET', path)).headers.get('cache-control'), 'no-cache');
});

test('a federation that stands in for a member with no admin gets its own reply', async () => {
  const founder = await server.signIn('founder@example.org');
  const found = (client, kind) =>
    client.post('/admin/organizations', { kind, name: `A ${kind}`, country: 'CO' });
  const [federation, club] = [await found(organizer, 'federation'), await found(founder, 'club')];
  for (const side of [organizer, founder])
    await side.post('/admin/affiliations', { federationId: federation.id, memberId: club.id });
  const { path } = await gameInHand(founder, { tournament: { organizationId: club.id } });
  await server.store.write((tx) =>
    tx.deleteFrom('organization_admins').where('organizationId', '=', club.id).execute(),
  );
  assert.equal((await organizer.get(path)).canEdit, true);
});

test('a goal lapses only its own game and tournament, and a retry or a sign-in lapses nothing', async () => {
  const [here, elsewhere] = [await gameInHand(organizer), await gameInHand(organizer)];
  const scopes = [here, elsewhere].flatMap(({ game }) => [
    gameChannel(game.id),
    tournamentChannel(game.tournamentId),
  ]);
  const revisions = () => Promise.all([...scopes, undefined].map(server.store.revisions.of));
  async function lapsedBy(write) {
    const before = await revisions();
    await write();
    return (await revisions()).map((revision, index) => Number(revision !== before[index])).join('');
  }
  await here.upload(here.goals(here.teamB, 1));
  const goal = here.goals(here.teamA, 1);
  assert.equal(await lapsedBy(() => here.upload(goal)), '11001');
  assert.equal(await lapsedBy(() => here.upload(goal)), '00000');
  assert.equal(await lapsedBy(() => server.fan.post('/auth/code', { email: 'new@example.org' })), '00000');
  assert.equal(await lapsedBy(() => here.upload([here.record('end')])), '11111');
});

function countingCache(maxBytes) {
  const share = createSharedWork({ turn: nextTurn, maxBytes, sizeOf: () => 10_000 });
  const counts = { revision: 0, computed: 0 };
  const work = { revisionNow: async () => counts.revision, compute: async () => ++counts.computed };
  return { counts, get: (key) => share(key, work) };
}

test('a thousand callers cost one computation a revision, and the cache keeps within its size', async () => {
  const { counts, get } = countingCache(50_000);
  const crowd = async () => new Set(await Promise.all(Array.from({ length: 1000 }, () => get('schedule'))));
  assert.deepEqual([await crowd(), await crowd()], [new Set([1]), new Set([1])]);
  counts.revision += 1;
  assert.deepEqual(await crowd(), new Set([2]));
  for (let key = 0; key < 5; key++) await get(`other ${key}`);
  assert.equal(await get('schedule'), 8);
});

test('however writes and reads interleave, nobody gets a value from before they asked', () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.array(fc.boolean(), { maxLength: 12 }), async (scheduler, steps) => {
      let stored = 0;
      const slowly = scheduler.scheduleFunction(async () => stored);
      const share = createSharedWork({ turn: slowly, maxBytes: 10_000, sizeOf: () => 0 });
      async function step(isWrite) {
        await scheduler.schedule(Promise.resolve());
        if (isWrite) return (stored += 1);
        const whenAsked = stored;
        assert.ok((await share('key', { revisionNow: slowly, compute: slowly })) >= whenAsked);
      }
      await scheduler.waitFor(Promise.all(steps.map(step)));
    }),
    { seed: 10, numRuns: 300 },
  ));

test('a lane lets other work through between its turns, and refuses once its backlog is old', async () => {
  const enter = createLane({ perTurn: 2, patienceMs: 0 });
  const order = [];
  const first = Array.from({ length: 40 }, (_, index) => enter().then(() => order.push(index)));
  await nextTurn();
  assert.deepEqual(order, [0, 1]);
  const outcomes = await Promise.allSettled([...first, ...Array.from({ length: 40 }, enter)]);
  const { reason } = outcomes.at(-1);
  assert.deepEqual([reason.status, reason.code, reason.extra.retryAfter], [503, 'overloaded', 3]);
  assert.deepEqual(order, [...first.keys()]);
  await enter();
});

test('an upload overtakes a backlog of readers', async () => {
  const { tournament, teamA, goals, upload } = await gameInHand(organizer);
  let answered = 0;
  const readers = Array.from({ length: 200 }, (_, offset) =>
    read(`/tournaments/${tournament.id}/games?offset=${offset}`).then(() => (answered += 1)),
  );
  await Promise.race(readers);
  assert.equal((await upload(goals(teamA, 1))).status, 200);
  assert.ok(answered < readers.length);
  await Promise.all(readers);
});
