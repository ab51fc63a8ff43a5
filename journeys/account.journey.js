import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { setUpDivision } from '../server/tests/support/fixtures.js';
import { setUpCareer, STAR_EMAIL } from './support/career.js';
import { openStage } from './support/stage.js';

test('the language follows the phone, and changes at once in Account', async (t) => {
  const stage = await openStage(t);
  const { page, open, sees, shot } = await stage.device({ locale: 'es-CO', small: true });
  await open('/app/account');
  await sees('Preferencias');
  await shot('account-signed-out');
  await page.getByRole('button', { name: 'Idioma' }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await sees('Preferences');
  await page.getByRole('tab', { name: 'Home' }).click();
  await sees('No tournaments yet');

  await page.reload();
  await sees('No tournaments yet');
  assert.equal(await page.locator('html').getAttribute('lang'), 'en');
});

test('a player renames herself, hides her name, takes her data and deletes her account', async (t) => {
  const stage = await openStage(t);
  const { player, game } = await setUpCareer(stage.server);
  const { page, open, sees, shot, api } = await stage.device({ email: STAR_EMAIL });
  const publicName = async () => (await stage.server.fan.get(`/players/${player.id}`)).name;
  const press = (name) => page.getByRole('button', { name }).click();
  await api.patch('/me', { country: 'CO' });
  await open('/app/account');
  await sees('Colombia');
  await shot('account');

  await press(/^Marta Núñez/);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Marta Vélez');
  await press('Back');
  await shot('discard');
  await press('Keep editing');
  await press('Save');
  await sees('Marta Vélez');
  assert.equal(await publicName(), 'Marta Vélez');

  const hidden = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Hide my name' }).click();
  await hidden;
  assert.doesNotMatch(await publicName(), /Marta/);

  const [download] = await Promise.all([page.waitForEvent('download'), press('Download my data')]);
  assert.match(await readFile(await download.path(), 'utf8'), /marta@example\.com/);

  await press('Delete my account');
  await sees('What is erased');
  await shot('delete');
  await press('Delete my account');
  await press('Delete for good');
  await sees('Take part');
  assert.equal((await api.send('GET', '/me')).status, 401);
  assert.equal((await stage.server.fan.get(`/games/${game.id}`)).scoreA, 4);
});

test('a sole organizer is asked to hand over, and signing out leaves no draft on the device', async (t) => {
  const stage = await openStage(t);
  const { page, open, sees, api } = await stage.device({ email: 'organizer@example.com' });
  const press = (name) => page.getByRole('button', { name }).click();
  await setUpDivision(api);
  await setUpDivision(api, { tournament: { name: 'Secret Cup', status: 'draft' } });

  await open('/app/account/delete');
  await press('Delete my account');
  await press('Delete for good');
  await sees('Nobody else can run these');
  await sees('Harbour Open');

  await open('/app/account');
  await press('My tournaments');
  await sees('Secret Cup');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Secret Cup'));
  await press('Back');
  await press('Sign out');
  await sees('Take part');
  await page.waitForFunction(() => !/Secret Cup|organizer@example/.test(JSON.stringify(localStorage)));
});
