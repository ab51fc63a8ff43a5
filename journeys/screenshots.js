// Retakes the README's pictures from the demo data. Build the web app first.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { startDemo } from '../server/sample/demo.js';
import { DEMO_EMAILS } from '../server/sample/demoPlan.js';
import { startTestServer } from '../server/tests/support/testServer.js';
import { launchChromium } from './support/chromium.js';
import { openDevice } from './support/device.js';

const FOLDER = new URL('../docs/screenshots/', import.meta.url);

const [server, browser] = await Promise.all([startTestServer(), launchChromium()]);

async function take(name, path, account) {
  const { page, open, settled } = await openDevice(browser, server.url, { account, deviceScaleFactor: 2 });
  await open(path);
  await settled();
  const file = fileURLToPath(new URL(`${name}.png`, FOLDER));
  await sharp(await page.screenshot())
    .png({ palette: true, effort: 10 })
    .toFile(file);
}

try {
  const { ids, stop } = await startDemo(server.store);
  await stop();
  const [game] = (await server.fan.get('/explore')).live;
  const organizer = await server.signIn(DEMO_EMAILS.organizer);
  await organizer.patch(`/admin/games/${game.id}`, { scorekeeperIds: [organizer.user.id] });

  await mkdir(FOLDER, { recursive: true });
  await take('home', '/');
  await take('live', `/app/games/${game.id}`);
  await take('console', `/app/games/${game.id}/console`, organizer);
  await take('player', `/app/players/${ids.playerId}`);
} finally {
  await browser.close();
  await server.close();
}
