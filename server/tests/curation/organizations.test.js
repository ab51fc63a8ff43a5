import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  correctGame,
  enterPodium,
  foundOrganization,
  foundTeam,
  holdEdition,
  registerPlayer,
  winThrough,
} from '../support/history.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { fan } = server;
const admin = await server.signIn('admin@example.org');
const other = await server.signIn('other@example.org');

test('an affiliation needs both sides, and cannot be circular', async () => {
  const [world, national] = [await foundOrganization(admin), await foundOrganization(other)];
  const pair = { federationId: world.id, memberId: national.id };
  const memberIds = async () =>
    (await fan.get(`/organizations/${world.id}/members`)).members.map(({ id }) => id);
  assert.equal((await other.post('/admin/affiliations', pair)).status, 'awaiting_federation');
  assert.deepEqual(await memberIds(), []);
  assert.equal((await admin.post('/admin/affiliations', pair)).status, 'active');
  assert.deepEqual(await memberIds(), [national.id]);
  await assert.rejects(admin.post('/admin/affiliations', { federationId: national.id, memberId: world.id }), {
    code: 'circular_affiliation',
  });
  await other.delete(`/admin/affiliations/${world.id}/${national.id}`);
  assert.deepEqual(await memberIds(), []);
});

test('only admins file under an organization, and one invited by email runs what is filed', async () => {
  const federation = await foundOrganization(admin);
  await assert.rejects(holdEdition(other, federation, 2020), { status: 403 });
  const { tournament } = await holdEdition(admin, federation, 2020);
  const admins = `/admin/organizations/${federation.id}/admins`;
  await admin.post(admins, { email: 'Invited@example.org' });
  await assert.rejects(admin.delete(`${admins}/${admin.user.id}`), { code: 'last_admin' });
  const invited = await server.signIn('invited@example.org');
  assert.equal(
    (await invited.patch(`/admin/tournaments/${tournament.id}`, { season: '2019/20' })).season,
    '2019/20',
  );
  await assert.rejects(invited.delete(`/admin/organizations/${federation.id}`), { code: 'in_use' });
});

test('a bad old tournament is refused whole', async () => {
  const federation = await foundOrganization(admin);
  await enterPodium(admin, federation, 1985, { Pumas: 1 });
  for (const [code, year, places] of [
    ['already_exists', 1985, { Lobos: 1 }],
    ['team_listed_twice', 1986, { Lobos: 1, LOBOS: 2 }],
    ['place_out_of_range', 1986, { Lobos: 1, Zorros: 9 }],
    ['invalid_input', 1986, { Lobos: 0 }],
  ]) {
    await assert.rejects(enterPodium(admin, federation, year, places), { code });
  }
  assert.equal((await fan.get(`/organizations/${federation.id}/tournaments`)).tournaments.length, 1);
  assert.deepEqual(
    (await admin.get(`/admin/organizations/${federation.id}/teams`)).teams.map(({ name }) => name),
    ['Pumas'],
  );
});

test('the audit trail tells admins who changed what, and when', async () => {
  await admin.patch('/me', { displayName: 'Marta' });
  const federation = await foundOrganization(admin);
  const { tournament, division } = await holdEdition(admin, federation, 2020);
  const teams = [
    await foundTeam(admin, 'Condors', { divisionId: division.id }),
    await foundTeam(admin, 'Otters'),
  ];
  const game = await winThrough(admin, division, teams, {
    scorer: await registerPlayer(admin, 'Ana'),
    goals: 2,
  });
  await correctGame(admin, game, { type: 'goal', teamId: teams[1].id });
  await admin.patch(`/admin/teams/${teams[0].id}`, { name: 'Eagles' });

  const path = `/admin/organizations/${federation.id}/audit`;
  const { changes } = await admin.get(`${path}?limit=2`);
  assert.deepEqual(
    changes.map(({ user, action, subjectName, details }) => [
      user.name,
      action,
      subjectName,
      details.name ?? details.score,
    ]),
    [
      ['Marta', 'team.update', 'Eagles', { from: 'Condors', to: 'Eagles' }],
      ['Marta', 'game.correct', 'Condors – Otters', { from: '2–0', to: '2–1' }],
    ],
  );
  assert.ok(Date.parse(changes[0].at) >= Date.parse(changes[1].at));
  assert.match(
    String(await admin.get(`/admin/tournaments/${tournament.id}/audit?format=csv`)),
    /Marta,game\.correct/,
  );
  await assert.rejects(other.get(path), { status: 403 });
});
