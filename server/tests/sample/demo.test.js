import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { rebuildHistory } from '../../rebuild/rebuild.js';
import { startDemo } from '../../sample/demo.js';
import { DEMO_EMAILS } from '../../sample/demoPlan.js';
import { touch } from '../../storage/touched.js';
import { recorder } from '../support/fixtures.js';
import { eventually } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

let server, demo, fan, ids;
before(async () => {
  server = await startTestServer();
  demo = await startDemo(server.store, { eventMs: 5 });
  ({ fan } = server);
  ({ ids } = demo);
});
after(async () => {
  await demo.stop();
  await server.close();
});

const rowsOf = (table) => server.store.db.selectFrom(table).selectAll().orderBy('id').execute();

test('games in progress are scored to their end, and others follow, with no event refused', async () => {
  const liveIds = async () => (await fan.get('/explore?country=CO')).live.map(({ id }) => id);
  const [firstId] = await liveIds();
  await eventually(async () => (await fan.get(`/games/${firstId}`)).status === 'final');
  await eventually(async () => (await liveIds()).length === 2);
  await demo.stop();
  assert.deepEqual(await rowsOf('refused_events'), []);
});

test('the welcome names accounts that have something to do', async () => {
  for (const email of Object.values(DEMO_EMAILS)) assert.ok(demo.welcome.includes(email));

  const organizer = await server.signIn(DEMO_EMAILS.organizer);
  assert.equal((await organizer.get(`/tournaments/${ids.draftId}`)).status, 'draft');

  const scorekeeper = await server.signIn(DEMO_EMAILS.scorekeeper);
  const { games } = await scorekeeper.get('/me/games');
  assert.deepEqual(
    games.map(({ status }) => status),
    ['scheduled', 'scheduled', 'scheduled'],
  );
  const events = [recorder()('pullStart', { teamId: games[0].teamAId, ratio: 'W4' })];
  assert.equal((await scorekeeper.post(`/games/${games[0].id}/events`, { events })).total, 1);

  const { user } = await server.signIn(DEMO_EMAILS.player);
  const career = await fan.get(`/players/${user.playerId}`);
  assert.ok(career.awards.length > 1 && career.totals.goals > 0);
});

test('the federation has ten past seasons, with a shared third place and a forfeit', async () => {
  const { seasons } = await fan.get(`/organizations/${ids.federationId}`);
  assert.equal(seasons.length, 11);
  const oldest = `/organizations/${ids.federationId}/tournaments?season=${seasons.at(-1).season}`;
  const [{ podium }] = (await fan.get(oldest)).tournaments;
  const places = podium.filter(({ division }) => division === 'mixed').map(({ place }) => place);
  assert.deepEqual(places, [1, 2, 3, 3]);
  assert.equal((await rowsOf('games')).filter(({ outcome }) => outcome === 'forfeit').length, 1);
});

test('one team was renamed, one moved club, and one player waits to be merged', async () => {
  assert.equal((await fan.get(`/teams/${ids.renamedTeamId}`)).formerNames.length, 1);
  const entries = (await rowsOf('entries')).filter(({ teamId }) => teamId === ids.movedTeamId);
  assert.equal(new Set(entries.map(({ clubId }) => clubId)).size, 2);

  const organizer = await server.signIn(DEMO_EMAILS.organizer);
  const { pairs } = await organizer.get(`/admin/organizations/${ids.federationId}/duplicates?kind=player`);
  // The others are different people with near spellings.
  const [{ a, b }, ...others] = pairs;
  assert.deepEqual([a.id, b.id].sort(), ids.duplicateIds);
  for (const other of others) assert.equal(other.sure, false);
});

test('its brackets, places and totals are those that the server works out', async () => {
  const stored = [await rowsOf('games'), await rowsOf('entries')];
  const divisions = await rowsOf('divisions');
  await server.store.write(async (tx) => {
    for (const { id } of divisions) touch(tx, 'division', id);
  });
  assert.deepEqual([await rowsOf('games'), await rowsOf('entries')], stored);
  assert.deepEqual((await rebuildHistory(server.store, { repair: false })).examples, []);
});
