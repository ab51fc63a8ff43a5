import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { serverWithOrganizer } from '../competition/support.js';

const { organizer, fan } = await serverWithOrganizer();

const picture = (width, height, background = '#0a7fbf80') =>
  sharp({ create: { width, height, channels: 4, background } });

function upload(bytes, client = organizer) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/png' }), 'logo.png');
  return client.post('/media', form);
}

test('a logo is redrawn small, keeps its transparency and can be cached for good', async () => {
  const png = await picture(2000, 1000).png().toBuffer();
  const { logoUrl } = await upload(png);
  const { headers, body } = await fan.send('GET', logoUrl);
  const { format, width, height, hasAlpha } = await sharp(body).metadata();
  assert.deepEqual([format, width, height, hasAlpha], ['webp', 512, 256, true]);
  assert.equal(headers.get('content-type'), 'image/webp');
  assert.match(headers.get('cache-control'), /immutable/);
  assert.deepEqual(await upload(png), { logoUrl });
  assert.equal(
    (await organizer.post('/admin/teams', { name: 'Condors', country: 'CO', logoUrl })).logoUrl,
    logoUrl,
  );
});

test('a photo is turned upright and loses its metadata', async () => {
  const photo = await picture(200, 100)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Ana Ruiz' } })
    .jpeg()
    .toBuffer();
  const { width, height, exif } = await sharp(await fan.get((await upload(photo)).logoUrl)).metadata();
  assert.deepEqual([width, height, exif], [100, 200, undefined]);
});

test('GIF and WebP are taken too', async () => {
  for (const format of ['gif', 'webp']) {
    assert.match((await upload(await picture(40, 40).toFormat(format).toBuffer())).logoUrl, /^\/media\//);
  }
});

test('what is not a whole image is refused, whatever it is called', async () => {
  const png = await picture(600, 600).png().toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['plain text', '', svg, png.subarray(0, png.length / 2)]) {
    await assert.rejects(upload(bytes), { status: 415, code: 'not_an_image' });
  }
  await assert.rejects(organizer.post('/media', new FormData()), { code: 'not_an_image' });
  await assert.rejects(organizer.post('/media', { file: 'logo.png' }), { code: 'not_an_image' });
});

test('too many bytes or too many pixels are refused', async () => {
  for (const bytes of [10 * 1024 * 1024 + 1, 13_000_000, 40_000_000]) {
    await assert.rejects(upload(randomBytes(bytes)), { status: 413, code: 'file_too_large' });
  }
  const vast = await picture(8100, 8000).png({ compressionLevel: 1 }).toBuffer();
  await assert.rejects(upload(vast), { status: 413, code: 'file_too_large' });
});

test('an oversized logo is 413 wherever its packets happen to end', async () => {
  const limit = 10 * 1024 * 1024;
  const head = '--x\r\ncontent-disposition: form-data; name="file"; filename="logo.png"\r\n\r\n';
  for (const firstPacket of [limit - 1, limit, limit + 1]) {
    async function* packets() {
      yield Buffer.concat([Buffer.from(head), Buffer.alloc(firstPacket, 1)]);
      await sleep(50);
      yield Buffer.concat([Buffer.alloc(13_000_000 - firstPacket, 1), Buffer.from('\r\n--x--\r\n')]);
    }
    const { status } = await fetch(`${organizer.url}/media`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${organizer.token}`,
        'content-type': 'multipart/form-data; boundary=x',
      },
      body: packets(),
      duplex: 'half',
    });
    assert.equal(status, 413, `after ${firstPacket} bytes`);
  }
});

test('uploading needs an account, and an unknown logo is not found', async () => {
  await assert.rejects(upload('anything', fan), { status: 401 });
  await assert.rejects(fan.get('/media/missing.webp'), { status: 404 });
});
