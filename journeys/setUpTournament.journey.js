import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { setUpDivision, setUpTeam } from '../server/tests/support/fixtures.js';
import { handsOn } from './support/forms.js';
import { openStage } from './support/stage.js';

const CONDORS = `7 Ana Ruiz, W, ana@example.org (C)
8 Bea Toro, W
9 Cleo Díaz, W
10 Dana Vega, W
11 Hugo Mora, M
12 Iván Soto, M
13 Jon Rey`;
const OTTERS = ['Eva Lund W', 'Fay Holm W', 'Gia Berg W', 'Kai Dahl M', 'Leo Falk M', 'Max Norén M'].join(
  '\n',
);

async function upload(phone, name, mimeType, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await handsOn(phone).tap('Choose image');
  await (await chooser).setFiles({ name, mimeType, buffer });
}

const redSquare = () =>
  sharp({ create: { width: 64, height: 64, channels: 3, background: 'crimson' } })
    .png()
    .toBuffer();

test('from an empty install, an organizer follows the steps to a game in the Schedule', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org', timezoneId: 'America/Bogota' });
  const { tap, tapRow, type, select, choose, flip, field, seesRow } = handsOn(phone);

  await phone.open('/app/new-tournament');
  await type('Tournament name', 'Harbour Open');
  await type('First day', '2031-03-01');
  await select('Country', 'New Zealand');
  await tap('Create tournament');
  await phone.sees('This is required.');
  await select('Time zone', 'Pacific/Auckland');
  await phone.shot('setup-1-tournament');
  await tap('Create tournament');

  await phone.sees('Step 1 of 5');
  await phone.shot('setup-2-first-step');
  await tap('Add a division');
  await choose('Mixed');
  await phone.shot('setup-3-division');
  await tap('Save');

  await tap('Add teams');
  await type('Team name', 'Condors');
  await upload(phone, 'notes.png', 'image/png', Buffer.from('not a picture'));
  await phone.sees('That file is not an image');
  assert.equal(await field('Team name').inputValue(), 'Condors');
  await upload(phone, 'condors.png', 'image/png', await redSquare());
  await phone.sees('Change image');
  await tap('Add team');
  await phone.sees('1 team entered');
  await type('Team name', 'Otters');
  await phone.setOffline(true);
  await tap('Add team');
  await phone.sees('The server could not be reached');
  await phone.shot('setup-4-teams');
  await phone.setOffline(false);
  await tap('Add team');
  await phone.sees('2 teams entered');
  await tap('Done');

  await tap('Fill the roster');
  await tapRow('Paste a list');
  await type('One player per line', CONDORS);
  await tap('Add 6 players');
  await phone.sees('Line 7 needs W or M');
  await phone.shot('setup-5-paste');
  await choose('Man');
  await tap('Add 7 players');
  await phone.sees('Women: 4 · Men: 3');
  await tap('Back');

  await phone.sees('Otters has no players yet');
  await tap('Fill the roster');
  await tapRow('Paste a list');
  await type('One player per line', OTTERS);
  await tap('Add 6 players');
  await tapRow('One by one');
  await type('Full name', 'Nico Young');
  await choose('Man');
  await flip('Show initials only');
  await phone.shot('setup-6-player');
  await tap('Add player');
  await phone.sees('Otters · 7 players');
  await tap('Done');
  await phone.sees('N. Y.');
  await tap('Back');

  await tap('Schedule a game');
  await type('Scorekeepers’ emails', 'sam@example.org');
  await phone.shot('setup-7-game');
  await tap('Save');
  await phone.page.getByText(/Step \d of 5/).waitFor({ state: 'detached' });
  await tap('See the public page');
  await phone.sees('Sat, Mar 1');
  await seesRow('9:00', 'Field 1', 'Condors', 'Otters');
  await phone.page.getByTestId('team-logo').filter({ visible: true }).waitFor();
  await phone.shot('setup-8-schedule');

  const { games } = await (await stage.server.signIn('sam@example.org')).get('/me/games');
  assert.equal(games[0].startTime, '2031-02-28T20:00:00.000Z');
  assert.deepEqual(
    [games[0].divisionType, games[0].teamA.roster.length, games[0].teamB.roster.length],
    ['mixed', 7, 7],
  );
});

test('next year, an organizer enters the same team with last time’s roster, and shares a draft', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org' });
  const { tap, tapRow, tick, type, flip, seesRow } = handsOn(phone);
  const lastYear = { name: 'Open 2020', startDate: '2020-05-01', endDate: '2020-05-02' };
  const earlier = await setUpDivision(phone.api, { tournament: lastYear });
  const condors = await setUpTeam(phone.api, earlier.division, 'Condors');
  const stranger = await stage.server.signIn('stranger@example.org');
  await stranger.post('/admin/players', { name: 'Zoe Guest', gender: 'woman', email: 'zoe@example.org' });
  const { tournament } = await setUpDivision(phone.api, { tournament: { status: 'draft' } });
  const adminPage = `/app/tournaments/${tournament.id}/manage`;

  await phone.open(adminPage);
  await tap('Add teams');
  await type('Team name', 'condors');
  await tap('Enter the existing Condors');
  await phone.sees('1 team entered');
  await tapRow('Condors');
  await tapRow('Known players');
  await tap('Choose all');
  await tick(/Ana Condors/);
  await type('A player’s exact email', 'Zoe@example.org');
  await tap('Find player');
  await phone.sees('Zoe Guest');
  await phone.shot('setup-known-players');
  await tap('Add 14 players');

  await tapRow('Zoe Guest');
  await phone.sees('name and email belong to them');
  await type('Shirt number (optional)', 99);
  await flip('Captain');
  await tap('Save');
  await seesRow('99', 'Zoe Guest', 'Captain');
  await tapRow('Change name or logo');
  await type('Team name', 'Andean Condors');
  await tap('Save');
  await seesRow('Andean Condors');
  const { divisions } = await stranger.get(`/tournaments/${earlier.tournament.id}`);
  assert.deepEqual([divisions[0].teams[0].name, divisions[0].teams[0].playerCount], ['Condors', 14]);
  assert.equal((await stranger.get(`/teams/${condors.id}`)).name, 'Andean Condors');

  const colleague = await stage.device({ account: stranger });
  await colleague.open(adminPage);
  await colleague.sees('Nothing here');
  await phone.open(adminPage);
  await tapRow('Organizers');
  await type('Email of another organizer', 'stranger@example.org');
  await tap('Add organizer');
  await phone.sees('stranger@example.org');
  await colleague.open(adminPage);
  await colleague.sees('Andean Condors');
});

test('an organizer takes a mistaken tournament apart, and is told what stands in the way', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org' });
  const { tap, tapRow, type } = handsOn(phone);
  const { tournament, division } = await setUpDivision(phone.api);
  await setUpTeam(phone.api, division, 'Condors');

  async function remove(label) {
    await tap(label);
    await tap('Remove');
  }

  await phone.open(`/app/tournaments/${tournament.id}/manage`);
  await tapRow('Tournament details');
  await remove('Delete tournament');
  await phone.sees('Only an empty tournament can be deleted');
  await type('Tournament name', 'Harbour Cup');
  await tap('Save');
  await phone.sees('Harbour Cup');

  await tapRow('14 players');
  await tapRow('Change name or logo');
  await remove('Remove from tournament');
  await phone.sees('No teams in this division yet');
  await tapRow('game to 15');
  await remove('Delete division');
  await phone.sees('Step 1 of 5');
  await tapRow('Tournament details');
  await remove('Delete tournament');
  await phone.page.getByRole('tab', { name: 'Home' }).waitFor();
  assert.deepEqual((await phone.api.get('/me/tournaments')).tournaments, []);
});
