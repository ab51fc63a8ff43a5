import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { dashboardOf, playOut, scheduleOf, setUpEntrants } from '../server/tests/competition/support.js';
import { handsOn } from './support/forms.js';
import { gameBetween } from './support/pools.js';
import { openStage } from './support/stage.js';

// The team that comes first from A to Z wins, as results are first entered.
const POOLS = {
  'Pool A': ['Avispas', 'Condors', 'Erizos', 'Garzas'],
  'Pool B': ['Búhos', 'Delfines', 'Fénix', 'Halcones'],
};
const VENUE = { startDate: '2099-06-06', endDate: '2099-06-07', timeZone: 'Pacific/Auckland' };

test('a weekend in another time zone survives a withdrawal, a late team, rain and an overturned result', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'olga@example.org', small: true, timezoneId: 'America/Bogota' });
  const { tap, tapRow, tick, type, seesRow } = handsOn(phone);
  const { api } = phone;
  const { tournament } = await setUpEntrants(api, Object.values(POOLS).flat(), { tournament: VENUE });
  const openAdmin = (tab) => phone.open(`/app/tournaments/${tournament.id}/manage?tab=${tab}`);
  const clashes = async () => (await dashboardOf(api, tournament)).clashes;
  async function report() {
    await openAdmin('results');
    const started = phone.page.waitForEvent('download');
    await tapRow('Save or share as CSV');
    return readFile(await (await started).path(), 'utf8');
  }

  await openAdmin('setup');
  for (const teams of Object.values(POOLS)) {
    await tap('Add pool');
    for (const name of teams) await tick(name);
    await tap('Save');
    await tapRow('Schedule the round robin');
    await type('Fields', '1, 2, 3');
    await tap('Schedule 6 games');
    await phone.sees('6 games scheduled');
  }
  await phone.shot('weekend-1-setup');
  await openAdmin('results');
  await tapRow('Seed the bracket');
  await type('Date', VENUE.startDate);
  await type('Start time', '12:00');
  await type('Fields', '1, 2, 3');
  await tap('Create bracket');
  await seesRow('R1-1', '4:30', 'Pool A #1');
  assert.equal((await scheduleOf(api, tournament))[0].startTime, '2099-06-05T21:00:00.000Z');
  assert.deepEqual(await clashes(), []);

  await playOut(api, tournament, ({ time }) => time === '09:00');
  await openAdmin('setup');
  await tapRow('Condors');
  await tapRow('Withdraw team');
  await phone.shot('weekend-2-withdraw');
  await tap('Preview');
  await phone.sees('2 games change');
  await phone.sees('4. Condors');
  await phone.shot('weekend-3-withdraw-preview');
  await tap('Withdraw Condors');
  await seesRow('Bring the team back');

  await openAdmin('setup');
  await tap('Add a late team: Pool B');
  await type('Team name', 'Iguanas');
  await type('Start time', '10:30');
  await type('Fields', '1, 2, 3');
  await phone.shot('weekend-4-late');
  await tap('Preview');
  await phone.sees('8 games change');
  await phone.shot('weekend-5-late-preview');
  await tap('Add the team and its games');
  await phone.sees('Team added');
  assert.deepEqual(await clashes(), []);

  await openAdmin('games');
  await tapRow('Delay or move games');
  await type('From (optional)', '10:30');
  await type('By minutes', 45);
  await phone.shot('weekend-6-delay');
  await tap('Preview');
  await phone.sees('11:15');
  await tap('Move the games');
  await phone.sees('Games moved');

  const moved = await gameBetween(api, tournament, 'Avispas', 'Erizos');
  const rival = (await scheduleOf(api, tournament)).find(
    ({ id, time, status }) => id !== moved.id && time === moved.time && status === 'scheduled',
  );
  await tap(`Add scorekeeper: ${moved.teamA.name} vs ${moved.teamB.name}`);
  await type('Field', rival.field);
  await phone.sees('is on this field at that time');
  await tap('Save');
  await seesRow('Two games clash', 'shares its field');
  await phone.shot('weekend-7-clash');
  await tapRow('Two games clash');
  await type('Field', 'Beach');
  await tap('Save');
  await phone.page.getByText('Two games clash').waitFor({ state: 'detached' });

  await playOut(api, tournament);
  const semifinal = await gameBetween(api, tournament, 'Avispas', 'Delfines');
  await phone.open(`/app/games/${semifinal.id}/corrections`);
  await tapRow('Enter a result from paper');
  await type('Avispas', 10);
  await type('Delfines', 15);
  await tap('Save correction');
  await phone.sees('Correction saved');
  assert.match(await report(), /provisional/i);

  await openAdmin('games');
  await tapRow('A correction changed who should be playing');
  await phone.shot('weekend-8-flags');
  for (const matchup of ['Erizos vs Avispas', 'Delfines vs Búhos']) {
    await phone.sees(`It would now be ${matchup}`);
    await tap('Schedule a new game');
    await tap('Confirm');
    await phone.page.getByText(`It would now be ${matchup}`).waitFor({ state: 'detached' });
  }
  await playOut(api, tournament);
  assert.doesNotMatch(await report(), /provisional/i);

  const fan = await stage.device({ laptop: true, locale: 'es-CO', timezoneId: 'Europe/Berlin' });
  await fan.open(`/app/tournaments/${tournament.id}?tab=pools`);
  await handsOn(fan).seesRow('4', 'Condors', 'Retirado');
  await fan.shot('weekend-9-pools');
  await fan.open(`/app/tournaments/${tournament.id}?tab=results`);
  for (const name of ['1. Búhos', '2. Delfines', '3. Avispas'])
    await fan.page.getByRole('link', { name }).waitFor();
  await fan.shot('weekend-10-podium');
});
