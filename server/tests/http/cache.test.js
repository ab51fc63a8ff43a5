import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { tournamentChannel } from '../../live/channels.js';
import { buildServer } from '../../server.js';
import { newId } from '../../storage/ids.js';
import { routeTable } from '../access/routeTable.js';
import { apiClient } from '../support/api.js';
import { addressOf, documentedRoutes, viewpoints } from '../support/crawl.js';
import { scratchFolder } from '../support/database.js';
import { recorder } from '../support/fixtures.js';
import { stageFederation } from '../support/scene.js';
import { runCli, spawnServer } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

/** The read of each part that the socket names. A score is applied from its own message. */
const READ_OF_PART = {
  detail: '',
  schedule: '/games',
  standings: '/standings',
  bracket: '/bracket',
  placings: '/placings',
  spirit: '/spirit',
  awards: '/awards',
  stats: '/leaders',
};
const SCORE_FIELDS = ['status', 'scoreA', 'scoreB', 'needsReview', 'outcome', 'winnerId', 'cancelled'];
// Renaming an organization or a series is no news to its tournaments' followers.
const FILING_NAMES = ['organizationName', 'seriesName'];

let server, uncached, owner, captain, ids, addresses;
const heard = [];

before(async () => {
  server = await startTestServer();
  const { store, app } = server;
  uncached = await buildServer({
    store: { ...store, revisions: { ...store.revisions, of: async () => newId() } },
    clock: app.clock,
  });
  const scene = await stageFederation(server);
  ({ owner, captain } = scene);
  const [first, , third] = viewpoints(scene.ids);
  ids = { ...first, userId: owner.user.id, rosterEntryId: first['roster-entries'] };
  const reads = (await documentedRoutes(server.fan)).filter(
    ({ method, path }) => method === 'GET' && !/^\/(admin|me|media|health)\b|\.pdf$/.test(path),
  );
  const ofLiveGame = reads.filter(({ path }) => /^\/(games|players)\/\{id\}(\/events)?$/.test(path));
  addresses = [
    ...reads.map(({ path }) => addressOf('GET', path, first)),
    ...ofLiveGame.map(({ path }) => addressOf('GET', path, third)),
  ];
  store.hub.subscribe(tournamentChannel(ids.tournaments), (texts) =>
    heard.push(...texts.map((text) => JSON.parse(text))),
  );
  await readAll(app);
});
after(() => uncached.close().then(server.close));

async function readAll(app) {
  const replies = {};
  for (const url of addresses) {
    const reply = await app.inject(url);
    replies[url] = reply.headers['content-type'].includes('json') ? reply.json() : reply.body;
  }
  return replies;
}

async function assertFresh(afterWhat) {
  const [cached, truth] = [await readAll(server.app), await readAll(uncached)];
  for (const url of addresses)
    assert.deepEqual(cached[url], truth[url], `${url} is stale after ${afterWhat}`);
  return truth;
}

/** Of the parts that differ between two readings, those that the messages in between did not name. */
function unannounced(earlier, later, messages) {
  const changes = messages.filter(({ type }) => type === 'changed');
  const scored = new Set(messages.map(({ gameId }) => gameId).filter(Boolean));
  const named = [
    ...changes.flatMap(({ parts }) => parts ?? Object.keys(READ_OF_PART)),
    scored.size && 'stats',
  ];
  function withoutScores(field, value) {
    if (FILING_NAMES.includes(field)) return undefined;
    return scored.has(this.id) && SCORE_FIELDS.includes(field) ? undefined : value;
  }
  return Object.keys(READ_OF_PART).filter((part) => {
    const url = `/tournaments/${ids.tournaments}${READ_OF_PART[part]}`;
    const [was, is] = [earlier, later].map((replies) => JSON.stringify(replies[url], withoutScores));
    return !named.includes(part) && was !== is;
  });
}

test('a write that touches nothing still lapses what it changed', async () => {
  const { db, write } = server.store;
  const rename = (name) => (tx) =>
    tx.updateTable('players').set({ name }).where('id', '=', ids.captainId).execute();
  const { name } = await server.fan.get(`/players/${ids.captainId}`);
  await write(rename('P. T.'));
  assert.equal((await server.fan.get(`/players/${ids.captainId}`)).name, 'P. T.');
  await rename(name)(db);
  await assertFresh('a write outside a transaction');
});

test('replies are fresh after a write by another process', async (t) => {
  const other = await spawnServer(server.database);
  t.after(() => other.stop());
  const elsewhere = apiClient(other.url, owner.token);
  const goal = recorder('phone', 1)('goal', { teamId: ids.teams, scorerId: ids.captainId });
  await elsewhere.post(`/games/${ids.liveGameId}/events`, { events: [goal] });
  assert.equal((await assertFresh('a goal'))[`/games/${ids.liveGameId}`].scoreA, 2);
  await apiClient(other.url, captain.token).patch(`/admin/players/${ids.captainId}`, { hidden: true });
  assert.doesNotMatch(JSON.stringify(await assertFresh('hiding a name')), /Thornquist/);
});

test('replies are fresh after a command beside the server', async (t) => {
  const folder = await scratchFolder();
  t.after(folder.remove);
  const file = join(folder.dataDir, 'older.csv');
  await writeFile(file, 'Tournament,Year,Place,Team\nOlder Cup,1988,1,Ancients\nOlder Cup,1988,2,Relics\n');
  const { code, stderr } = await runCli(server.database, [
    'import',
    file,
    '--organization',
    ids.organizations,
  ]);
  assert.equal(code, 0, stderr);
  assert.match(JSON.stringify(await assertFresh('an import')), /Ancients/);
});

test('after every kind of write, replies are fresh and followers were told of each part that changed', async () => {
  const table = routeTable(ids);
  const record = recorder('phone', 2);
  const play = (...event) => [`POST /games/${ids.liveGameId}/events`, { events: [record(...event)] }];
  const writes = [
    [owner, [play('turnover', { teamId: ids.opponentId }), play('goal', { teamId: ids.teams }), play('end')]],
    [captain, table.player],
    [owner, table.owner],
    [captain, table.account],
  ].flatMap(([client, routes]) => routes.map((route) => [client, ...route]));

  let [replies, done] = [await readAll(uncached), 0];
  const silent = [];
  for (const [client, route, body] of writes) {
    const [method, path] = route.split(' ');
    heard.length = 0;
    if (method === 'GET' || (await client.send(method, addressOf(method, path, ids), body)).status >= 400)
      continue;
    const earlier = replies;
    replies = await assertFresh(route);
    silent.push(...unannounced(earlier, replies, heard).map((part) => `${part} after ${route}`));
    done += 1;
  }
  assert.deepEqual(silent, []);
  assert.ok(done > 40, `only ${done} writes got through`);
});
