// Draws the app's icon, a disc in flight, at every size that the stores and browsers want.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { lightColors } from '../src/theme/colors.js';

const { charcoal, sky, accent, onCharcoal } = lightColors;

const disc = (scale) => `<g transform="translate(50 50) scale(${scale}) rotate(-20)">
<path d="M-34-7v5a34 15 0 0 0 68 0v-5z" fill="${accent}"/>
<ellipse cy="-7" rx="34" ry="15" fill="${sky}"/>
<ellipse cy="-8" rx="21" ry="8" fill="none" stroke="${onCharcoal}" stroke-width="2.5"/>
<path d="M-27 20h30M-17 28h12" stroke="${onCharcoal}" stroke-width="3.5" stroke-linecap="round"/></g>`;
const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${charcoal}"/>`;
const svg = (...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${parts.join('')}</svg>\n`;

const path = (file) => fileURLToPath(new URL(`../${file}`, import.meta.url));
const writePng = (file, size, drawing) =>
  sharp(Buffer.from(drawing), { density: 800 }).resize(size).png({ palette: true }).toFile(path(file));

await writePng('assets/icon.png', 1024, svg(ground(0), disc(1)));
await writePng('assets/icon-foreground.png', 1024, svg(disc(0.72)));
await writePng('public/icon-512.png', 512, svg(ground(0), disc(0.95)));
await writeFile(path('public/icon.svg'), svg(ground(22), disc(1.1)));
