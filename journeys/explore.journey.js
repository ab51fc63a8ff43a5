import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorder, setUpDivision, setUpGame } from '../server/tests/support/fixtures.js';
import { openStage } from './support/stage.js';

async function chooseCountry({ page }, name) {
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByRole('textbox', { name: 'Type to narrow the list' }).fill(name);
  await page.getByRole('radio', { name, exact: true }).click();
}

test("the flag lists one country's tournaments and live games, and is remembered offline", async (t) => {
  const stage = await openStage(t);
  const organizer = await stage.server.signIn('organizer@example.com');
  const { game } = await setUpGame(organizer, { tournament: { name: 'Copa Andina', country: 'CO' } });
  await organizer.post(`/games/${game.id}/events`, {
    events: [recorder()('pullStart', { teamId: game.teamAId, ratio: 'W4' })],
  });
  await setUpDivision(organizer, { tournament: { name: 'Berlin Open', country: 'DE' } });

  const fan = await stage.device();
  const count = (text) => fan.page.getByText(text).count();
  await fan.open();
  await fan.sees('Berlin Open');
  await fan.sees('Condors');

  await chooseCountry(fan, 'Japan');
  await fan.sees('No tournaments in this country yet');
  await fan.shot('home-empty');

  await chooseCountry(fan, 'Germany');
  await fan.sees('Berlin Open');
  assert.deepEqual([await count('Copa Andina'), await count('Condors')], [0, 0]);

  await chooseCountry(fan, 'Colombia');
  await fan.sees('Condors');
  assert.equal(await count('Berlin Open'), 0);

  await fan.readyForOffline();
  await fan.page.waitForFunction(() => localStorage.getItem('cache.queries').includes('\\"feed\\",\\"CO\\"'));
  await fan.setOffline(true);
  await fan.page.reload();
  await fan.sees('Condors');
  assert.equal(await count('Berlin Open'), 0);
  await fan.shot('home-offline');
  await fan.page.getByRole('link', { name: 'See all' }).click();
  await fan.sees('No connection');
});

test('a scorekeeper is told of a new assignment once, and finds it under the bell', async (t) => {
  const stage = await openStage(t);
  const scorekeeper = await stage.device({ email: 'keeper@example.com' });
  const { page, sees } = scorekeeper;
  const organizer = await stage.server.signIn('organizer@example.com');
  await setUpGame(organizer, { game: { scorekeeperIds: [scorekeeper.user.id] } });

  await scorekeeper.open();
  await sees('You are keeping score: Condors vs Otters');
  await scorekeeper.shot('home-notice');
  await page.getByRole('button', { name: 'Notices, 1 waiting' }).click();
  await scorekeeper.shot('notices');
  await page.getByRole('button', { name: /^Condors vs Otters/ }).click();
  await page.waitForURL('**/console');

  await Promise.all([page.waitForResponse('**/me/notices'), scorekeeper.open()]);
  await sees('Harbour Open');
  assert.equal(await page.getByText('You are keeping score').count(), 0);
});
