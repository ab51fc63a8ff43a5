import { test } from 'node:test';
import { openStage } from './support/stage.js';

test('a newcomer signs in with an emailed code and gives their details', async (t) => {
  const stage = await openStage(t);
  const { page, open, shot, sees } = await stage.device();
  await open('/app/sign-in');
  await page.getByRole('button', { name: 'Send code' }).click();
  await sees('This is required.');
  await shot('sign-in-email');
  await page.getByRole('textbox', { name: 'Email' }).fill('Ana@example.com ');
  await page.getByRole('button', { name: 'Send code' }).click();
  await sees('Check your inbox');
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(stage.server.lastCode('ana@example.com'));
  await shot('sign-in-code');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ana Ruiz');
  await page.getByRole('radio', { name: 'Woman' }).click();
  await shot('sign-in-details');
  await page.getByRole('button', { name: 'Country' }).click();
  await shot('sign-in-country');
  await page.getByRole('radio', { name: 'Colombia' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await shot('home');
});
