import assert from 'node:assert/strict';
import { appendFile, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setUpGame } from '../server/tests/support/fixtures.js';
import { thumbOn } from './support/console.js';
import { openStage } from './support/stage.js';

const BUILD = new URL('../app/dist', import.meta.url);
const LONG_IDLE_MS = 60_000;

/** A copy of the web build, and a way to release a new version over it, which differs in its page. */
async function copyBuild(t) {
  const webBuild = await mkdtemp(join(tmpdir(), 'web-build-'));
  t.after(() => rm(webBuild, { recursive: true }));
  await cp(BUILD, webBuild, {
    recursive: true,
    filter: (file) => !/(index\.html|sw\.js)\.(br|gz)$/.test(file),
  });
  async function release() {
    await appendFile(join(webBuild, 'index.html'), '<script>window.isUpgraded = true</script>');
    const worker = await readFile(join(webBuild, 'sw.js'), 'utf8');
    await writeFile(join(webBuild, 'sw.js'), worker.replace(/(url:"index\.html",revision:")\w+/, '$1next'));
  }
  return { webBuild, release };
}

const isUpgraded = (page) => page.evaluate(() => Boolean(window.isUpgraded));

test('open tabs take an upgrade, though not while one of them scores, and then work offline', async (t) => {
  const { webBuild, release } = await copyBuild(t);
  const stage = await openStage(t, { webBuild });
  const account = await stage.server.signIn('organizer@example.com');
  const { game } = await setUpGame(account, { division: { type: 'open' } });
  const phone = await stage.device({ account });
  const { context, page } = phone;
  await context.clock.install();
  await phone.open(`/app/games/${game.id}/console`);
  await thumbOn(page).startGame('Condors');
  await phone.readyForOffline();
  const scoreboard = await context.newPage();
  await scoreboard.goto(`${stage.server.url}/app/games/${game.id}`);
  await scoreboard.getByText('Harbour Open').waitFor();

  await release();
  await phone.setOffline(true);
  await phone.setOffline(false);
  const isWaiting = async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting);
  while (!(await page.evaluate(isWaiting))) await page.waitForTimeout(100);
  for (let minute = 0; minute < 3; minute++) {
    await context.clock.fastForward(LONG_IDLE_MS);
    await page.waitForTimeout(500);
  }
  assert.ok(await page.evaluate(isWaiting), 'the console holds the upgrade back in every tab');
  assert.deepEqual([await isUpgraded(page), await isUpgraded(scoreboard)], [false, false]);

  await phone.setOffline(true);
  await thumbOn(page).tap('Leave the console');
  await context.clock.fastForward(LONG_IDLE_MS);
  for (const tab of [page, scoreboard]) await tab.waitForFunction(() => window.isUpgraded);

  await phone.open(`/app/games/${game.id}/console`);
  await thumbOn(page).key(/^Undo/).waitFor();
  assert.ok(await isUpgraded(page));
});
