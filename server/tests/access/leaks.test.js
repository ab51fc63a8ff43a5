import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { crawl, dumpTables, viewpoints } from '../support/crawl.js';
import { recorder } from '../support/fixtures.js';
import { CAPTAIN, MARKS, SECRETS, stageFederation, stageTournament } from '../support/scene.js';
import { follow } from '../support/socket.js';
import { startTestServer } from '../support/testServer.js';
import { findSecret, stageOutsiders } from './support.js';

let server, owner, captain, stranger, rival, ids, views;
before(async () => {
  server = await startTestServer();
  ({ owner, captain, ids } = await stageFederation(server));
  const outsiders = await stageOutsiders(server, ids);
  ({ stranger, rival } = outsiders);
  views = [...viewpoints(ids), outsiders.rivalIds];
});
after(() => server.close());

const pagesWith = (pages, find) =>
  Object.entries(pages)
    .filter(([, text]) => find(text))
    .map(([address, text]) => `${address}: ${find(text)}`);

test('the search finds each secret where its owner may read it', async () => {
  const everything = Object.values(await crawl(owner, views)).join();
  for (const secret of [SECRETS.hiddenName, SECRETS.hiddenEmail, SECRETS.comment]) {
    assert.ok(everything.includes(secret) && findSecret(secret), secret);
  }
});

test('no page, report, CSV or export gives an outsider an email, a comment or a hidden name', async () => {
  for (const client of [server.fan, stranger, rival])
    assert.deepEqual(pagesWith(await crawl(client, views), findSecret), []);
});

test('the socket carries none of them either', async (t) => {
  const followers = [
    await follow(server.url, { gameId: ids.liveGameId }),
    await follow(server.url, { tournamentId: ids.tournaments }),
  ];
  t.after(() => followers.forEach(({ socket }) => socket.close()));
  const goal = recorder('phone', 1)('goal', { teamId: ids.teams, scorerId: ids.hiddenId });
  await owner.post(`/games/${ids.games}/spirit`, {
    fromTeamId: ids.teams,
    ...MARKS,
    comment: SECRETS.comment,
  });
  await owner.patch(`/admin/games/${ids.liveGameId}`, {
    scorekeeperEmails: [owner.user.email, CAPTAIN.email],
  });
  await owner.post(`/games/${ids.liveGameId}/events`, { events: [goal] });
  await followers[0].seen(({ type }) => type === 'event');
  await followers[1].seen(({ type }) => type === 'game');
  assert.equal(findSecret(JSON.stringify(followers.map(({ messages }) => messages))), null);
});

test('a draft changes no page that an outsider can read, and cannot be followed', async () => {
  const readAll = async () => {
    const isSteady = (path) => path !== '/me/export';
    return [
      await crawl(server.fan, views),
      await crawl(rival, views, isSteady),
      await crawl(captain, views, (path) => isSteady(path) && path !== '/me/entries'),
    ];
  };
  const before = await readAll();
  const cast = { teamId: ids.teams, starIds: [ids.hiddenId, ids.captainId], opponent: 'Unannounced' };
  const draft = { name: 'Secret Cup', status: 'draft', organizationId: ids.organizations };
  const drafts = [
    await stageTournament(owner, { ...draft, seriesName: 'Harbour Open' }, cast),
    await stageTournament(
      owner,
      { ...draft, seriesName: 'Secret Series', season: '2099', country: 'NZ' },
      cast,
    ),
  ];
  for (const [index, pages] of (await readAll()).entries()) {
    const changed = Object.keys(pages).filter((address) => pages[address] !== before[index][address]);
    assert.deepEqual(changed, []);
  }
  for (const path of ['/me/export', '/me/entries'])
    assert.doesNotMatch(JSON.stringify(await captain.get(path)), /Secret Cup/);

  for (const subject of [{ gameId: drafts[0].liveGameId }, { tournamentId: drafts[0].tournaments }]) {
    const { socket, messages } = await follow(server.url, { ...subject, token: rival.token });
    socket.close();
    assert.deepEqual(
      messages.map(({ error }) => error?.code),
      ['not_found'],
    );
  }
});

test('once an account is deleted, its name and email are in no table, page or export', async () => {
  const findName = (text) => /philippa|thornquist/i.exec(text)?.input.slice(0, 300);
  const tablesWithName = async () =>
    pagesWith(
      Object.fromEntries(
        Object.entries(await dumpTables(server.store.db)).map(([table, rows]) => [
          table,
          rows.filter(findName).join(),
        ]),
      ),
      findName,
    );
  const praise = `${CAPTAIN.name} kept everyone calm`;
  await owner.post(`/games/${ids.games}/spirit`, { fromTeamId: ids.opponentId, ...MARKS, comment: praise });
  await captain.post(`/games/${ids.games}/spirit`, {
    fromTeamId: ids.teams,
    ...MARKS,
    comment: 'Thanks, Philippa',
  });
  await captain.patch(`/admin/players/${ids.captainId}`, { gender: 'woman' });
  await owner.post(`/games/${ids.games}/corrections`, {
    reason: `${CAPTAIN.name} scored this one`,
    events: [{ type: 'goal', teamId: ids.teams, scorerId: ids.captainId }],
  });
  await owner.get(`/games/${ids.games}/events`);
  assert.notDeepEqual(await tablesWithName(), []);

  await captain.delete('/me');
  assert.deepEqual(await tablesWithName(), []);
  assert.deepEqual(pagesWith(await crawl(owner, views), findName), []);
});
