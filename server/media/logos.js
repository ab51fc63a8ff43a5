import { createHash } from 'node:crypto';
import { Refusal } from '../http/errors.js';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
// Above any phone camera's ordinary photo, and far below what a small crafted file can claim.
const MAX_PIXELS = 64_000_000;
const LOGO_SIDE = 512;
const ACCEPTED_LOADERS = ['Png', 'Jpeg', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`);

export const fileTooLarge = () =>
  new Refusal(413, 'file_too_large', 'A logo can be up to 10 MB and 64 megapixels.');
export const notAnImage = () => new Refusal(415, 'not_an_image', 'Send a PNG, JPEG, WebP or GIF image.');

async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // Only these decoders ever see an upload. SVG, for one, can name other files.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ACCEPTED_LOADERS });
  sharp.cache(false);
  sharp.concurrency(1);
  return sharp;
}

let sharpLoaded;
let lastInLine = Promise.resolve();

async function encode(upload) {
  const sharp = await (sharpLoaded ??= loadSharp());
  try {
    const image = sharp(upload, { limitInputPixels: false, autoOrient: true });
    const { width, height } = await image.metadata();
    if (width * height > MAX_PIXELS) throw fileTooLarge();
    return await image
      .resize(LOGO_SIDE, LOGO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : notAnImage();
  }
}

/**
 * Redraws an upload as a small WebP, which drops its metadata, such as where a photo was taken.
 * Images go one at a time, off the main thread, so that they never crowd out scoring.
 */
export function encodeLogo(upload) {
  const encoded = lastInLine.then(() => encode(upload));
  lastInLine = Promise.allSettled([encoded]).then(() => {});
  return encoded;
}

/** Named by its content, so a logo is stored once and can be cached for good. */
export async function storeLogo(tx, bytes) {
  const id = `${createHash('sha256').update(bytes).digest('hex').slice(0, 32)}.webp`;
  await tx
    .insertInto('media')
    .values({ id, type: 'image/webp', bytes })
    .onConflict((clash) => clash.column('id').doNothing())
    .execute();
  return `/media/${id}`;
}
