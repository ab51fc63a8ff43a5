import assert from 'node:assert/strict';
import { test } from 'node:test';
import { goalsSeenBy, playSeasons } from '../server/tests/curation/support.js';
import { playGame, scheduleGame, setUpDivision } from '../server/tests/support/fixtures.js';
import { foundOrganization, foundTeam, registerPlayer } from '../server/tests/support/history.js';
import { handsOn } from './support/forms.js';
import { openStage } from './support/stage.js';

async function withHands(stage, email, displayName, options) {
  const device = await stage.device({ email, small: true, ...options });
  await device.api.patch('/me', { displayName, country: 'CO' });
  const confirm = (name) => device.page.getByRole('dialog').getByRole('button', { name }).click();
  return { ...device, ...handsOn(device), confirm };
}

async function openFederation(t, options) {
  const stage = await openStage(t);
  const admin = await withHands(stage, 'admin@example.com', 'Rosa', options);
  const federation = await foundOrganization(admin.api);
  const play = (...lines) => playSeasons(admin.api, federation, lines);
  const goalsOf = (...players) => goalsSeenBy(stage.server.fan, ...players);
  return { stage, admin, federation, play, goalsOf };
}

test('a notice leads to the inbox, where an admin takes a tournament and confirms an entry', async (t) => {
  const { stage, admin, federation } = await openFederation(t);
  const team = await foundTeam(admin.api, 'Marea');
  const host = await withHands(stage, 'host@example.com', 'Iván');
  const { tournament, division } = await setUpDivision(host.api);
  await playGame(
    host.api,
    await scheduleGame(host.api, division, team, await foundTeam(host.api, 'Otters')),
    3,
    1,
  );
  const winsOfMarea = async () => (await stage.server.fan.get(`/teams/${team.id}`)).totals.wins;

  await host.open(`/app/hand-over/tournament/${tournament.id}`);
  await host.tap('Organization: Choose');
  await host.tapRow('Andes Federation');
  await host.type('Note (optional)', 'It has run since 2019');
  await host.shot('hand-over');
  await host.tap('Offer');
  await host.sees('Request sent');

  await admin.open('/app/notices');
  await admin.tapRow('1 entry to confirm');
  const request = (text) => admin.page.getByTestId('request').filter({ hasText: text });
  await admin.sees('Iván offers Harbour Open to Andes Federation');
  await admin.shot('inbox');
  await request('Iván entered Marea').getByRole('button', { name: 'Decline' }).click();
  await request('It has run since 2019').getByRole('button', { name: 'Accept' }).click();
  await admin.sees('Nothing waits on you');
  await admin.shot('inbox-empty');
  assert.equal((await stage.server.fan.get(`/tournaments/${tournament.id}`)).organizationId, federation.id);
  assert.equal(await winsOfMarea(), 0);

  await admin.tab('Declined');
  await request('Games won so far: 1 of 1').getByRole('button', { name: 'Accept' }).click();
  await admin.sees('No declined entries');
  assert.equal(await winsOfMarea(), 1);
});

test('a new account claims an old career, and it becomes her profile', async (t) => {
  const { stage, admin, play } = await openFederation(t);
  const [player] = await play([2010, 'Marea', 'Lucía Peña', { goals: 4 }]);
  const lucia = await withHands(stage, 'lucia@example.com', 'Lucía P.');
  await lucia.open('/app/account');
  await lucia.shot('account-no-profile');
  await lucia.tapRow('No player profile yet');
  await lucia.tapRow('Lucía Peña');
  await lucia.tapRow('Is this you?');
  await lucia.type('Note (optional)', 'I captained Marea');
  await lucia.shot('claim');
  await lucia.tap('Claim this profile');
  await lucia.sees('Request sent');

  await admin.open('/app/account');
  await admin.sees('1 waiting');
  await admin.tapRow('Inbox');
  await admin.sees('Lucía P. claims the profile of Lucía Peña');
  await admin.shot('inbox-claim');
  await admin.tap('Accept');
  await admin.confirm('Accept');
  await admin.sees('Nothing waits on you');

  await lucia.open('/app/account');
  await lucia.tapRow('My player profile');
  await lucia.page.waitForURL(`**/players/${player.id}`);
});

test('a player joins her two accounts with a code to each', async (t) => {
  const { stage, admin, play, goalsOf } = await openFederation(t);
  const players = await play(
    [2010, 'Marea', 'Bea Soto', { goals: 3 }],
    [2015, 'Otters', 'Bea S', { goals: 2 }],
  );
  const [work, home] = ['bea.soto@university.example', 'bea@home.example'];
  await admin.api.patch(`/admin/players/${players[0].id}`, { email: work });
  await admin.api.patch(`/admin/players/${players[1].id}`, { email: home });
  await stage.server.signIn(home);
  const bea = await withHands(stage, work, 'Bea Soto');

  await bea.open('/app/account');
  await bea.tapRow('Change email');
  await bea.type('New or other email', home);
  await bea.tap('Send codes');
  await bea.sees(`Code sent to ${home}`);
  const { lastCode } = stage.server;
  await bea.type(`Code sent to ${work}`, lastCode(work));
  await bea.type(`Code sent to ${home}`, lastCode(home) === '000000' ? '000001' : '000000');
  await bea.tap('Confirm');
  await bea.sees('That code is not right');
  await bea.shot('join');
  await bea.type(`Code sent to ${home}`, lastCode(home));
  await bea.tap('Confirm');
  await bea.sees('My player profile');
  await bea.sees(home);
  assert.deepEqual(await goalsOf(...players), [5, 5]);
});

test('two people under one name are split by tournament, and put back', async (t) => {
  const { admin, federation, play, goalsOf } = await openFederation(t);
  const player = await registerPlayer(admin.api, 'Eva Mora');
  await play(
    [2010, 'Marea', '', { player, goals: 10, number: 7 }],
    [2015, 'Otters', '', { player, goals: 5 }],
  );

  await admin.open(`/app/players/${player.id}/edit`);
  await admin.tapRow('Split into two people');
  await admin.page.getByRole('switch', { name: /Nationals 2015/ }).click();
  await admin.page.getByRole('row', { name: /^Goals 10 5$/ }).waitFor();
  await admin.shot('split');
  await admin.tap('Split');
  await admin.sees('Split off');
  await admin.shot('split-done');
  assert.deepEqual(await goalsOf(player), [10]);
  await admin.tap('Undo');
  await admin.confirm('Undo');
  await admin.sees('Split undone');
  assert.deepEqual(await goalsOf(player), [15]);

  await admin.open(`/app/organizations/${federation.id}/curate/changes`);
  await admin.sees('Rosa split another person off Eva Mora');
  await admin.sees('Tournaments: Nationals 2015');
  await admin.shot('audit');
});

test('the sure duplicates merge together and come apart together, and a doubtful pair is dismissed', async (t) => {
  const { stage, admin, federation, play, goalsOf } = await openFederation(t);
  const players = await play(
    [2010, 'Marea', 'Ana Ruiz', { goals: 10, number: 7 }],
    [2011, 'Marea', 'Ana Ruiz', { goals: 5, number: 7 }],
    [2010, 'Otters', 'Bea Soto', { number: 3 }],
    [2011, 'Condors', 'Bea Soto', { number: 3 }],
    [2010, 'Otters', 'Cleo Paz'],
    [2011, 'Marea', 'Cleo Paz'],
  );
  const link = `/app/organizations/${federation.id}/curate/duplicates`;
  await admin.open(link);
  await admin.sees('Both played for Marea');
  await admin.shot('duplicates');
  const colleague = await stage.device({ account: admin.api, laptop: true, locale: 'es-CO' });
  await colleague.open(link);
  await colleague.sees('Fusionar 2 pares seguros');
  await colleague.shot('duplicates-laptop-es');

  await admin.tap('Merge 2 sure pairs');
  await admin.confirm('Merge');
  await admin.sees('2 pairs merged in bulk');
  assert.deepEqual(await goalsOf(...players), [15, 15, 2, 2, 1, 1]);
  await admin.page
    .getByTestId('duplicate-pair')
    .filter({ hasText: 'Cleo Paz' })
    .getByRole('button', { name: 'Not the same' })
    .click();
  await admin.sees('Nothing looks doubled');
  await admin.shot('duplicates-done');

  await admin.tap('Undo all');
  await admin.confirm('Undo all');
  await admin.sees('Merge 2 sure pairs');
  assert.deepEqual(await goalsOf(...players), [10, 5, 1, 1, 1, 1]);
  assert.equal(await admin.page.getByTestId('duplicate-pair').count(), 2);
});
