import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { setUpCareer } from './support/career.js';
import { openStage } from './support/stage.js';

async function decode(png) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const pixel = (x, y) => [...data.subarray((y * info.width + x) * 4).subarray(0, 4)];
  const opaque = data.filter((byte, index) => index % 4 === 3 && byte === 255).length;
  return { ...info, pixel, opaqueShare: opaque / (info.width * info.height) };
}

/** Pastes with the keyboard into a page that knows nothing of the app. */
async function pasteElsewhere(context) {
  const page = await context.newPage();
  await page.setContent('<div contenteditable>Another app</div>');
  await page.locator('div').click();
  await page.keyboard.press('ControlOrMeta+V');
  const source = await page.locator('img').getAttribute('src');
  await page.close();
  assert.match(source, /^data:image\/png;base64,/);
  return decode(Buffer.from(source.split(',')[1], 'base64'));
}

test('a tournament sticker is copied, and pastes elsewhere with a clear background', async (t) => {
  const stage = await openStage(t);
  const { player } = await setUpCareer(stage.server);
  const { page, context, open, sees } = await stage.device({ permissions: ['clipboard-write'] });
  await open(`/app/players/${player.id}`);
  await page
    .getByRole('button', { name: /^Share(?! link)/ })
    .first()
    .click();
  await page.getByRole('tab', { name: 'Tournament', exact: true }).click();
  await page.getByRole('radio', { name: 'Headline' }).click();
  await page
    .getByRole('img', { name: 'Marta Núñez, Harbour Open, 3 Goals, 1 Assist, 0 Blocks, 1 Game' })
    .waitFor();
  await page.getByRole('button', { name: 'Copy sticker' }).click();
  await sees('Sticker copied');

  const sticker = await pasteElsewhere(context);
  assert.ok(sticker.width >= 1000);
  assert.equal(sticker.pixel(0, 0)[3], 0);
  assert.ok(sticker.opaqueShare > 0.01 && sticker.opaqueShare < 0.3, 'only the lettering is opaque');
});

test('with no Instagram, the story is saved at 1080×1920 over the chosen photo', async (t) => {
  const stage = await openStage(t);
  const { player } = await setUpCareer(stage.server);
  const { page, open } = await stage.device({ small: true });
  const press = (name) => page.getByRole('button', { name }).last().click();
  await open(`/app/players/${player.id}/share?scope=team`);
  await page.getByRole('img', { name: /^Marta Núñez, Condors, 3 Goals/ }).waitFor();
  await page.getByRole('tab', { name: 'Game' }).click();
  await page.getByRole('img', { name: /Condors 4–0 Otters/ }).waitFor();

  const grass = sharp({ create: { width: 800, height: 600, channels: 3, background: 'rgb(20, 160, 60)' } });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Add a background photo')]);
  await chooser.setFiles({ name: 'grass.png', mimeType: 'image/png', buffer: await grass.png().toBuffer() });
  await page.getByRole('button', { name: 'Remove the photo' }).waitFor();

  await press('Post to stories');
  await page.getByRole('dialog').waitFor();
  const [download] = await Promise.all([page.waitForEvent('download'), press('Save image')]);
  const story = await decode(await download.path());
  assert.deepEqual([story.width, story.height, story.opaqueShare], [1080, 1920, 1]);
  assert.deepEqual(story.pixel(1079, 1919), [20, 160, 60, 255]);
  assert.notDeepEqual(story.pixel(540, 960), story.pixel(0, 0));
});
