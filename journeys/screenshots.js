// Retakes the README's pictures from the demo data. Build the web app first.
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { startDemo } from '../server/sample/demo.js';
import { DEMO_EMAILS } from '../server/sample/demoPlan.js';
import { recorder } from '../server/tests/support/fixtures.js';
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

/** Puts seven of each team on the field, so that the console shows a point being played. */
async function sendLines(scorekeeper, gameId) {
  const { teamA, teamB, ratio, lastSeq } = await scorekeeper.get(`/games/${gameId}`);
  const record = recorder('screenshots', lastSeq);
  const women = ratio === 'W4' ? 4 : 3;
  const events = [teamA, teamB].map(({ id, roster }) => {
    const first = (count, gender) => roster.filter((player) => player.gender === gender).slice(0, count);
    const line = [...first(women, 'woman'), ...first(7 - women, 'man')];
    return record('line', { teamId: id, playerIds: line.map(({ playerId }) => playerId) });
  });
  await scorekeeper.post(`/games/${gameId}/events`, { events });
}

try {
  const { ids, stop } = await startDemo(server.store);
  await stop();
  const [game] = (await server.fan.get('/explore')).live;
  const organizer = await server.signIn(DEMO_EMAILS.organizer);
  await organizer.patch(`/admin/games/${game.id}`, { scorekeeperIds: [organizer.user.id] });

  await sendLines(organizer, game.id);

  await mkdir(FOLDER, { recursive: true });
  await take('home', '/');
  await take('live', `/app/games/${game.id}`);
  await take('console', `/app/games/${game.id}/console`, organizer);
  await take('player', `/app/players/${ids.playerId}`);
} finally {
  await browser.close();
  await server.close();
}
