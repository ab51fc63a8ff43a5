// Builds the web app into app/dist. With --fast, it compresses less.
import { execFileSync } from 'node:child_process';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { generateSW } from 'workbox-build';
import { writeCompressedCopies } from './web/compress.js';
import { compileWhileLoading } from './web/compileHints.js';
import { cutIcons, cutTypefaces } from './web/fonts.js';
import { writeLook } from './web/look.js';

const APP = fileURLToPath(new URL('../app', import.meta.url));
const DIST = join(APP, 'dist');
// A running server keeps its old build until the new one is whole.
const DRAFT = join(APP, '.expo', 'dist');
const CUT_ICONS_DIR = join(APP, 'generated');

function exportBundles() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', DRAFT], {
    cwd: APP,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CUT_ICONS_DIR },
  });
  return rm(join(DRAFT, 'metadata.json'));
}

async function declareTypefaces(fontFaces) {
  const page = join(DRAFT, 'index.html');
  const html = await readFile(page, 'utf8');
  await writeFile(page, html.replace('</head>', `<style>${fontFaces}</style></head>`));
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: join(DRAFT, 'sw.js'),
    globDirectory: DRAFT,
    globPatterns: ['index.html', '**/*.{js,css,ttf}', 'fonts/*-latin.*'],
    // Files named by their content are taken from the browser's cache, not downloaded again.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(app(\/|$)|\?|$)/],
    runtimeCaching: [
      {
        urlPattern: ({ url }) => /^\/(media|fonts)\//.test(url.pathname),
        handler: 'CacheFirst',
        options: { cacheName: 'media', expiration: { maxEntries: 500 } },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline: ${warnings.join(' ')}`);
}

const { fast } = parseArgs({ options: { fast: { type: 'boolean' } } }).values;
console.log('Building the web app…');
await cutIcons(join(APP, 'src'), CUT_ICONS_DIR);
await exportBundles();
await compileWhileLoading(DRAFT);
const fontFaces = await cutTypefaces(DRAFT);
await declareTypefaces(fontFaces);
await writeLook(DRAFT, fontFaces);
await writeServiceWorker();
await writeCompressedCopies(DRAFT, { fast });
await rm(DIST, { recursive: true, force: true });
await rename(DRAFT, DIST);
