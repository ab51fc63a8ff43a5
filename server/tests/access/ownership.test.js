import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { playGame, scheduleGame, setUpDivision, setUpGame } from '../support/fixtures.js';
import {
  foundOrganization,
  foundTeam,
  holdEdition,
  listOnRoster,
  registerPlayer,
} from '../support/history.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { fan } = server;
const [first, second, stranger] = [
  await server.signIn('first@example.org'),
  await server.signIn('second@example.org'),
  await server.signIn('stranger@example.org'),
];

const editing = (client, paths) =>
  Promise.all(paths.map(async (path) => (await client.send('PATCH', `/admin/${path}`, {})).status));
const inboxOf = async (client, box = 'waiting') => (await client.get(`/me/inbox?box=${box}`)).requests;
const answer = (client, { kind, id }, accept = true) =>
  client.post('/me/inbox/answers', { kind, id, accept });

/** A team and a player made by the plainest routes, and the paths of all three records. */
async function fill(client, { tournament, division }) {
  const [team, player] = [await foundTeam(client, 'Condors'), await registerPlayer(client, 'Ana Ruiz')];
  await client.post('/admin/entries', { divisionId: division.id, teamId: team.id });
  await listOnRoster(client, division, team, player);
  return [`tournaments/${tournament.id}`, `teams/${team.id}`, `players/${player.id}`];
}

test('what an admin made is the organization’s: other admins share it, and it stays when they go', async () => {
  const federation = await foundOrganization(first);
  const admins = `/admin/organizations/${federation.id}/admins`;
  await first.post(admins, { email: second.user.email });
  const paths = await fill(first, await holdEdition(first, federation, 2020));
  assert.deepEqual(await editing(second, paths), [200, 200, 200]);
  await second.delete(`${admins}/${first.user.id}`);
  assert.deepEqual(await editing(first, paths), [403, 403, 403]);

  const { tournament } = await holdEdition(second, federation, 2021);
  await second.post(`/admin/tournaments/${tournament.id}/organizers`, { email: first.user.email });
  assert.deepEqual(await editing(first, paths), [403, 403, 403]);
});

test('a guest organizer can mend what they typed until they stop organizing, and cannot give it away', async () => {
  const edition = await holdEdition(first, await foundOrganization(first), 2020);
  const organizers = `/admin/tournaments/${edition.tournament.id}/organizers`;
  await first.post(organizers, { email: stranger.user.email });
  const paths = await fill(stranger, edition);
  assert.deepEqual(await editing(stranger, paths), [200, 200, 200]);
  const club = await foundOrganization(stranger, 'club');
  await assert.rejects(stranger.patch(`/admin/${paths[1]}`, { clubId: club.id }), { status: 403 });
  await first.delete(`${organizers}/${stranger.user.id}`);
  assert.deepEqual(
    [await editing(stranger, paths), await editing(first, paths)].flat(),
    [403, 403, 403, 200, 200, 200],
  );
});

test('a federation’s admins look after a member with no admin, for as long as they are its admins', async () => {
  const [federation, club] = [await foundOrganization(first), await foundOrganization(first, 'club')];
  await first.post('/admin/affiliations', { federationId: federation.id, memberId: club.id });
  await first.post(`/admin/organizations/${federation.id}/admins`, { email: second.user.email });
  await first.delete(`/admin/organizations/${club.id}/admins/${first.user.id}`);
  const paths = await fill(first, await holdEdition(first, club, 2020));
  await assert.rejects(second.delete(`/admin/affiliations/${federation.id}/${club.id}`), {
    code: 'last_admin',
  });

  await second.delete(`/admin/organizations/${federation.id}/admins/${first.user.id}`);
  assert.deepEqual(
    [await editing(first, paths), await editing(second, paths)].flat(),
    [403, 403, 403, 200, 200, 200],
  );
  await second.post(`/admin/organizations/${club.id}/admins`, { email: stranger.user.email });
  assert.deepEqual(
    [await editing(second, paths), await editing(stranger, paths)].flat(),
    [403, 403, 403, 200, 200, 200],
  );
});

test('a scorekeeper named by id shows no email, and one who was typed does', async () => {
  const { game } = await setUpGame(stranger, { game: { scorekeeperIds: [first.user.id] } });
  const emails = async () =>
    (await stranger.get(`/admin/games/${game.id}/scorekeepers`)).scorekeepers.map(({ email }) => email);
  assert.deepEqual(await emails(), [null]);
  await stranger.patch(`/admin/games/${game.id}`, {
    scorekeeperIds: [first.user.id],
    scorekeeperEmails: [second.user.email],
  });
  assert.deepEqual(await emails(), [null, second.user.email]);
});

test('an outsider’s entry plays at once, and joins the team’s history only when confirmed', async () => {
  const manager = await server.signIn('manager@example.org');
  const team = await foundTeam(manager, 'Marea');
  const { tournament, division } = await setUpDivision(stranger, { tournament: { name: 'Back Yard Cup' } });
  // Making the manager an organizer is not her consent.
  await stranger.post(`/admin/tournaments/${tournament.id}/organizers`, { email: manager.user.email });
  const entry = await stranger.post('/admin/entries', { divisionId: division.id, teamId: team.id });
  await stranger.patch(`/admin/entries/${entry.id}`, { name: 'Losers' });
  await playGame(
    stranger,
    await scheduleGame(stranger, division, team, await foundTeam(stranger, 'Otters')),
    0,
    3,
  );
  async function page() {
    const { totals, formerNames } = await fan.get(`/teams/${team.id}`);
    return [totals.losses, formerNames.map(({ name }) => name)];
  }
  assert.deepEqual([entry.confirmed, await page()], [false, [0, []]]);

  const [request] = await inboxOf(manager);
  assert.deepEqual(
    [request.tournament.name, request.entry],
    ['Back Yard Cup', { name: 'Losers', place: null, games: 1, wins: 0 }],
  );
  const { notices } = await manager.get('/me/notices');
  assert.deepEqual(
    notices.map(({ kind, requestKind, count }) => [kind, requestKind, count]),
    [['inbox', 'entry', 1]],
  );
  await assert.rejects(answer(stranger, request), { status: 404 });
  await answer(manager, request, false);
  assert.deepEqual([await inboxOf(manager), await page()], [[], [0, []]]);
  await answer(manager, (await inboxOf(manager, 'declined'))[0]);
  assert.deepEqual(await page(), [1, ['Losers']]);

  await stranger.patch(`/admin/entries/${entry.id}`, { name: 'Worse' });
  assert.deepEqual([(await inboxOf(manager)).length, await page()], [1, [0, []]]);
});

test('a tournament and a team pass to an organization only when it accepts', async () => {
  const [giver, taker] = [await server.signIn('giver@example.org'), await server.signIn('taker@example.org')];
  const league = await foundOrganization(taker, 'league');
  const edition = await setUpDivision(giver);
  const paths = await fill(giver, edition);
  const team = await foundTeam(giver, 'Otters');
  const offer = (client, kind, { id }) =>
    client.post('/admin/handovers', { kind, id, organizationId: league.id });
  await assert.rejects(offer(taker, 'team', team), { status: 403 });
  await offer(giver, 'tournament', edition.tournament);
  await offer(giver, 'team', team);
  paths.push(`teams/${team.id}`);
  assert.deepEqual(await editing(taker, paths), [403, 403, 403, 403]);

  const requests = await inboxOf(taker);
  assert.deepEqual(
    requests.map(({ kind, brings }) => [kind, brings]),
    [
      ['team', undefined],
      ['tournament', { teams: 1, players: 1 }],
    ],
  );
  assert.equal((await inboxOf(giver, 'sent')).length, 2);
  await assert.rejects(answer(giver, requests[0]), { status: 404 });
  for (const request of requests) await answer(taker, request);
  assert.deepEqual(await editing(taker, paths), [200, 200, 200, 200]);
  assert.deepEqual(await editing(giver, paths), [200, 200, 200, 403]);
  await assert.rejects(answer(taker, requests[0]), { status: 404 });
});

test('an affiliation and a merge request are answered from the inbox too', async () => {
  const [asker, asked] = [await server.signIn('asker@example.org'), await server.signIn('asked@example.org')];
  const [federation, club] = [
    await foundOrganization(asked),
    await foundOrganization(asker, 'club', 'Marea'),
  ];
  await asker.patch('/me', { displayName: 'Rosa' });
  await asker.post('/admin/affiliations', { federationId: federation.id, memberId: club.id });
  const [kept, merged] = [await foundTeam(asked, 'Marea'), await foundTeam(asker, 'La Marea')];
  await asker.post('/admin/merge-requests', { kind: 'team', keepId: kept.id, mergeId: merged.id });

  const requests = await inboxOf(asked);
  assert.deepEqual(
    requests.map(({ kind, asker: name }) => [kind, name]),
    [
      ['merge', 'Rosa'],
      ['affiliation', 'Marea'],
    ],
  );
  for (const request of requests) await answer(asked, request);
  assert.equal((await fan.get(`/teams/${merged.id}`)).id, kept.id);
  assert.equal((await fan.get(`/organizations/${club.id}`)).federation.id, federation.id);
  assert.deepEqual([await inboxOf(asked), await inboxOf(asker, 'sent')], [[], []]);
});

test('a team plays in one division of a tournament', async () => {
  const { tournament, teamA } = await setUpGame(first);
  const women = await first.post('/admin/divisions', {
    tournamentId: tournament.id,
    name: 'Women',
    type: 'women',
  });
  await assert.rejects(first.post('/admin/entries', { divisionId: women.id, teamId: teamA.id }), {
    code: 'in_another_division',
  });
});

test('two children with a parent’s email are refused whole, in one paste or two', async () => {
  const { tournament, teamA, teamB } = await setUpGame(first);
  const child = (name, number) => ({ name, number, gender: 'woman', email: 'parent@example.org' });
  const paste = ({ id }, ...players) =>
    first.post('/admin/rosters', { tournamentId: tournament.id, teamId: id, players });
  await assert.rejects(paste(teamA, child('Ana Paz', 77), child('Eva Paz', 99)), { code: 'shared_email' });
  assert.equal((await first.get('/admin/players?email=parent@example.org')).player, null);
  const { entries } = await paste(teamA, child('Ana Paz', 77));
  assert.equal((await paste(teamA, child('ANA PAZ', 77))).entries[0].id, entries[0].id);
  await assert.rejects(paste(teamB, child('Eva Paz', 99)), { code: 'shared_email' });
});

test('the audit trail names the record, the change and who made it, and no personal detail', async () => {
  const admin = await server.signIn('auditor@example.org');
  await admin.patch('/me', { displayName: 'Rosa' });
  const federation = await foundOrganization(admin);
  const club = await foundOrganization(admin, 'club', 'Harbour Club');
  const [, team, player] = await fill(admin, await holdEdition(admin, federation, 2020));
  await admin.patch(`/admin/${team}`, { clubId: club.id });
  await admin.patch(`/admin/${player}`, { name: 'Anabel Ruiz', email: 'anabel@example.org', hidden: true });

  const { changes } = await admin.get(`/admin/organizations/${federation.id}/audit`);
  assert.deepEqual(
    changes.slice(0, 3).map(({ user, action, subjectName }) => [user.name, action, subjectName]),
    [
      ['Rosa', 'player.update', 'A. R.'],
      ['Rosa', 'team.update', 'Condors'],
      ['Rosa', 'roster.create', 'Condors'],
    ],
  );
  assert.deepEqual(changes[0].details, { fields: ['name', 'email'], hidden: { from: 0, to: 1 } });
  assert.deepEqual(changes[1].details.clubName, { from: null, to: 'Harbour Club' });
  assert.deepEqual(changes[2].details.playerNames, ['A. R.']);
  assert.doesNotMatch(JSON.stringify(changes), /Ana|@/);
});
