import sharp from 'sharp';

const SIDE = 192;
const INKS = [
  [0x1d4ed8, 0xfde047],
  [0xb91c1c, 0xfff7ed],
  [0x047857, 0xecfccb],
  [0x6d28d9, 0xfbcfe8],
  [0xc2410c, 0xffedd5],
  [0x0e7490, 0xcffafe],
  [0x1f2937, 0xfbbf24],
  [0xbe185d, 0xfef9c3],
  [0x3f6212, 0xfef08a],
  [0x1e3a8a, 0x7dd3fc],
  [0x78350f, 0xfcd34d],
];
const { abs, atan2, cos, hypot, sin } = Math;

// A shape says whether it covers a point; x runs right and y down, from -1 to 1.
const BADGES = [
  (x, y) => hypot(x, y) < 0.98,
  (x, y) => y > -0.9 && (y < 0 ? abs(x) < 0.85 : hypot(abs(x) + 0.15, y) < 1),
  (x, y) => abs(x) < 0.86 && abs(x) * 0.58 + abs(y) < 0.99,
];
const EMBLEMS = {
  star: (x, y) => hypot(x, y) < 0.42 + 0.2 * cos(5 * atan2(x, -y)),
  waves: (x, y) => hypot(x, y) < 0.62 && sin(y * 15 + 1.4 * sin(x * 7)) > 0,
  chevrons: (x, y) =>
    abs(x) < 0.52 && abs(y - abs(x) * 0.7 + 0.17) < 0.4 && cos((y - abs(x) * 0.7 + 0.17) * 20) > 0,
  peaks: (x, y) => y < 0.38 && (y > abs(x + 0.15) * 1.9 - 0.55 || y > abs(x - 0.28) * 1.7 - 0.2),
  disc: (x, y) => abs(hypot(x * 0.8 - y * 0.3, y * 1.5 + x * 0.5) - 0.46) < 0.1 || hypot(x, y * 1.6) < 0.2,
  sun: (x, y) => hypot(x, y) < 0.27 || (abs(hypot(x, y) - 0.48) < 0.13 && cos(10 * atan2(y, x)) > 0.2),
  moon: (x, y) => hypot(x, y) < 0.56 && hypot(x - 0.25, y + 0.14) > 0.45,
};

/** A small WebP badge. The numbers of inks, badges and emblems share no factor, so designs repeat late. */
export function drawLogo(design) {
  const choose = (options) => options[design % options.length];
  const [[ground, ink], badge, emblem] = [INKS, BADGES, Object.values(EMBLEMS)].map(choose);
  const pixels = Buffer.alloc(SIDE * SIDE * 4);
  for (let index = 0; index < SIDE * SIDE; index++) {
    const x = ((index % SIDE) / SIDE) * 2 - 1;
    const y = (Math.floor(index / SIDE) / SIDE) * 2 - 1;
    pixels.writeUIntBE(emblem(x, y) ? ink : ground, index * 4, 3);
    pixels[index * 4 + 3] = badge(x, y) ? 255 : 0;
  }
  return sharp(pixels, { raw: { width: SIDE, height: SIDE, channels: 4 } })
    .blur(0.6)
    .webp({ effort: 0 })
    .toBuffer();
}
