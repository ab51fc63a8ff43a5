import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorder, scheduleGame, setUpDivision } from '../server/tests/support/fixtures.js';
import { handsOn } from './support/hands.js';
import { openStage } from './support/stage.js';

test('an admin enters an old podium and renames its champion, who keeps the medal', async (t) => {
  const stage = await openStage(t);
  const admin = await stage.device({ email: 'admin@example.com' });
  const { page, open, sees } = admin;
  const { press, follow, type } = handsOn(admin);
  await admin.api.patch('/me', { displayName: 'Rosa', country: 'CO' });

  await open('/app/history');
  await press('New organization');
  await page.getByRole('radio', { name: 'Federation' }).click();
  await type('Name', 'Andes Ultimate');
  await press('Create');
  await follow('Past tournament');
  await type('Name', 'Nationals');
  await type('Year or date', '98');
  await type('Team, row 1', 'Marea');
  await type('Team, row 2', 'Cometas');
  await press('Save');
  await sees('Use YYYY-MM-DD, or just the year.');
  await type('Year or date', '1998');
  await press('Save');
  await page.waitForURL('**/app/tournaments/*');
  await sees('Marea');
  const nationals = page.url();

  const [{ id }] = (await admin.api.get('/me/organizations')).organizations;
  await open(`/app/organizations/${id}?tab=medals`);
  await follow('Marea');
  await press('Edit team');
  await type('Name', 'Aguacero');
  await press('Save');
  await sees('Formerly Marea (1998)');
  await sees(/^1\s*Gold$/);
  await press('Back');
  await page.getByRole('row', { name: /^1 .*Aguacero.* 1 0 0$/ }).waitFor();

  await page.goto(nationals);
  await sees('Marea');
  await open(`/app/organizations/${id}/curate/changes`);
  await sees('Rosa edited the team Aguacero');
  await sees('Name: Marea → Aguacero');
});

/** A new profile for Lucía, who scores `goals` in a new tournament of the organization. */
async function registerLucia(admin, organizationId, goals) {
  const { tournament, division } = await setUpDivision(admin, { tournament: { organizationId } });
  const enter = (name) => admin.post('/admin/teams', { name, country: 'CO', divisionId: division.id });
  const teamA = await enter('Condors');
  const game = await scheduleGame(admin, division, teamA, await enter('Otters'));
  const { entries } = await admin.post('/admin/rosters', {
    tournamentId: tournament.id,
    teamId: teamA.id,
    players: [{ name: 'Lucía Peña', gender: 'woman' }],
  });
  const [{ playerId }] = entries;
  const record = recorder();
  const events = [
    record('pullStart', { teamId: game.teamBId, ratio: 'W4' }),
    ...Array.from({ length: goals }, () => record('goal', { teamId: teamA.id, scorerId: playerId })),
    record('end'),
  ];
  await admin.post(`/games/${game.id}/events`, { events });
  return playerId;
}

test('two profiles with 10 and 5 goals merge to 15, and unmerge again', async (t) => {
  const stage = await openStage(t);
  const admin = await stage.device({ email: 'admin@example.com' });
  const { page, open, sees, api } = admin;
  const { press, follow } = handsOn(admin);
  const { id } = await api.post('/admin/organizations', {
    kind: 'league',
    name: 'City League',
    country: 'CO',
  });
  const profiles = [await registerLucia(api, id, 10), await registerLucia(api, id, 5)];
  async function assertGoalsShown(...goals) {
    for (const [index, playerId] of profiles.entries()) {
      await open(`/app/players/${playerId}`);
      await page
        .getByTestId('banner')
        .getByText(new RegExp(`^${goals[index]}\\s*Goals`))
        .first()
        .waitFor();
    }
  }

  await open(`/app/organizations/${id}/curate`);
  await follow('Possible duplicates');
  const pair = page.getByTestId('duplicate-pair').filter({ hasText: 'Lucía Peña' });

  await pair.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('row', { name: /^Goals (10 5|5 10) 15$/ }).waitFor();
  await admin.shot('merge-preview');
  await press('Merge');
  await sees('Merged');
  await assertGoalsShown(15, 15);

  await open(`/app/organizations/${id}/curate/merges`);
  await press('Unmerge');
  await page.getByRole('dialog').getByRole('button', { name: 'Unmerge' }).click();
  await sees('No merges yet');
  await assertGoalsShown(10, 5);
  assert.equal((await stage.server.fan.get(`/players/${profiles[1]}`)).id, profiles[1]);
});
