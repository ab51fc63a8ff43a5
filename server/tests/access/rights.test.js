import { xor } from 'es-toolkit';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { playSeasons } from '../curation/support.js';
import { addressOf, documentedRoutes, dumpTables, textOf, viewpoints } from '../support/crawl.js';
import { foundOrganization } from '../support/history.js';
import { stageFederation, stageTournament } from '../support/scene.js';
import { startTestServer } from '../support/testServer.js';
import { routeTable, tournamentRoutes } from './routeTable.js';
import { findSecret, stageOutsiders } from './support.js';

let server, owner, captain, stranger, rival, ids, draftIds, table;

/** Merge requests from a third organizer to the owner: one to accept and two to decline. */
async function stageRequests({ opponentPlayerIds }) {
  const asker = await server.signIn('asker@example.org');
  const ask = async (keepId) => {
    const { id } = await asker.post('/admin/players', { name: 'Maybe The Same', gender: 'woman' });
    return (await asker.post('/admin/merge-requests', { kind: 'player', keepId, mergeId: id })).id;
  };
  return {
    'merge-requests': await ask(opponentPlayerIds[2]),
    requestId: await ask(opponentPlayerIds[3]),
    inboxId: await ask(opponentPlayerIds[4]),
  };
}

/** A split and a batch of merges that can be undone, in an organization of their own. */
async function stageCuration() {
  const league = await foundOrganization(owner, 'league');
  const [kept, merged] = await playSeasons(
    owner,
    league,
    [2010, 2011].map((year) => [year, 'Marea', 'Twice Typed']),
  );
  const batch = await owner.post(`/admin/organizations/${league.id}/merge-batches`, {
    kind: 'player',
    expected: 1,
  });
  const split = await owner.post('/admin/splits', {
    playerId: kept.id,
    tournamentIds: [merged.tournament.id],
  });
  return { 'merge-batches': batch.id, splits: split.id };
}

before(async () => {
  server = await startTestServer();
  const scene = await stageFederation(server);
  ({ owner, captain } = scene);
  ({ stranger, rival } = await stageOutsiders(server, scene.ids));
  ids = {
    ...viewpoints(scene.ids)[0],
    ...(await stageRequests(scene.ids)),
    ...(await stageCuration()),
    userId: owner.user.id,
    rosterEntryId: scene.ids['roster-entries'],
    federationId: scene.ids.organizations,
    memberId: scene.ids.clubId,
  };
  const cast = { teamId: ids.teams, starIds: [ids.hiddenId, ids.captainId], opponent: 'Unannounced' };
  const draft = await stageTournament(owner, { status: 'draft', organizationId: ids.organizations }, cast);
  draftIds = { ...ids, ...draft, tournamentId: draft.tournaments };
  table = routeTable(ids);
});
after(() => server.close());

/** Calls each route and lists those whose status is not `allowed`, or that tell an outsider a secret. */
async function offences(client, routes, allowed, routeIds = ids) {
  const found = [];
  for (const [route, body] of routes) {
    const [method, path] = route.split(' ');
    const reply = await client.send(method, addressOf(method, path, routeIds), body);
    const text = await textOf(reply);
    const secret = client !== owner && findSecret(text);
    if (!allowed.includes(reply.status) || secret)
      found.push(`${route}: ${reply.status} ${secret || text.slice(0, 200)}`);
  }
  return found;
}

async function assertNothingChanges(attempts) {
  const before = await dumpTables(server.store.db);
  await attempts();
  assert.deepEqual(await dumpTables(server.store.db), before);
}

test('the table lists every route that the server documents, and no other', async () => {
  const shapes = (routes) => [...new Set(routes.map((route) => route.replace(/\{\w+\}/g, '{}')))].sort();
  const documented = (await documentedRoutes(server.fan)).map(({ method, path }) => `${method} ${path}`);
  const listed = Object.values(table).flatMap((routes) => routes.map(([route]) => route));
  assert.deepEqual(xor(shapes(listed), shapes(documented)), []);
});

test('a fan, a stranger and another organizer read the public routes', async () => {
  for (const client of [server.fan, stranger, rival])
    assert.deepEqual(await offences(client, table.public, [200]), []);
  assert.deepEqual(await offences(server.fan, table.signIn, [200, 400]), []);
});

test('a fan is asked to sign in for every other route', () =>
  assertNothingChanges(async () => {
    assert.deepEqual(
      await offences(
        server.fan,
        [...table.account, ...table.player, ...table.asked, ...table.codeHolder, ...table.owner],
        [401],
      ),
      [],
    );
  }));

test('a stranger and another organizer can neither read nor change what is not theirs', () =>
  assertNothingChanges(async () => {
    for (const client of [stranger, rival]) {
      assert.deepEqual(await offences(client, table.owner, [403]), []);
      assert.deepEqual(await offences(client, [...table.player, ...table.asked], [403, 404]), []);
      assert.deepEqual(await offences(client, table.codeHolder, [400]), []);
    }
  }));

test('a draft does not exist for them', () =>
  assertNothingChanges(async () => {
    const reads = table.public.filter(([route]) => /\/(tournaments|games|pools)\/\{/.test(route));
    assert.deepEqual(await offences(server.fan, reads, [404], draftIds), []);
    for (const client of [stranger, rival, captain]) {
      assert.deepEqual(
        await offences(client, [...reads, ...tournamentRoutes(draftIds)], [404], draftIds),
        [],
      );
    }
  }));

test('any account may use the routes that concern only itself', async () => {
  const staying = table.account.slice(0, -2);
  for (const client of [stranger, rival]) assert.deepEqual(await offences(client, staying, [200]), []);
  for (const leaving of table.account.slice(-2)) {
    assert.deepEqual(await offences(await server.signIn('leaver@example.org'), [leaving], [200]), []);
  }
});

// Otherwise the refusals above could be down to a mistake in the table. A 409 comes after the check of rights.
test('the same requests get through for those with the right', async () => {
  assert.deepEqual(await offences(captain, table.player, [200]), []);
  assert.deepEqual(await offences(owner, table.asked, [200]), []);
  assert.deepEqual(await offences(owner, table.owner, [200, 409]), []);
});
