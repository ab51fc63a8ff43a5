import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { By, until } from 'selenium-webdriver';
import { STORED } from '../app/src/constants/storage.constants.js';
import { setUpGame } from '../server/tests/support/fixtures.js';
import { startTestServer } from '../server/tests/support/testServer.js';
import { lineOf } from './support/console.js';
import { OTHER_BROWSERS, startDriver } from './support/otherBrowsers.js';
import { signalTo } from './support/signal.js';

// Longer than the console's guard against a double tap.
const BETWEEN_TAPS_MS = 500;
const PATIENCE_MS = 70_000;

function scorekeeperIn(browser) {
  const find = (path) => browser.wait(until.elementLocated(By.xpath(path)), PATIENCE_MS);
  return {
    /** Keys go by how the name that a screen reader gives begins. */
    async tap(...names) {
      for (const name of names) {
        await find(`(//*[starts-with(@aria-label, "${name}") and @tabindex="0"])[last()]`).click();
        await pause(BETWEEN_TAPS_MS);
      }
    },
    sees: (text) => find(`//*[contains(text(), "${text}")]`),
    async seesScore(a, b) {
      await find(`//*[@data-testid="score-a" and .="${a}"]`);
      await find(`//*[@data-testid="score-b" and .="${b}"]`);
    },
  };
}

async function signIn(browser, url, { token, user }) {
  await browser.get(`${url}/icon.svg`);
  const stored = { [STORED.token]: token, [STORED.user]: JSON.stringify(user) };
  await browser.executeScript(
    (items) => Object.entries(items).forEach((item) => localStorage.setItem(...item)),
    stored,
  );
}

for (const { name, missing, ...driver } of OTHER_BROWSERS) {
  const options = { skip: missing && `${missing} is not installed`, timeout: 240_000 };
  test(
    `in ${name}, goals scored with no signal outlast a reload and reach the server`,
    options,
    async (t) => {
      const server = await startTestServer();
      t.after(() => server.close());
      const signal = await signalTo(t, server.url);
      const account = await server.signIn('keeper@example.org');
      const { game } = await setUpGame(account);
      const consoleUrl = `${signal.url}/app/games/${game.id}/console`;
      const browser = await startDriver(t, driver);
      const { tap, sees, seesScore } = scorekeeperIn(browser);
      const serverScore = async () => {
        const { scoreA, scoreB } = await server.fan.get(`/games/${game.id}`);
        return [scoreA, scoreB];
      };

      await signIn(browser, signal.url, account);
      await browser.get(consoleUrl);
      await tap('Otters', 'W4', 'Start game');
      await tap(...lineOf('Condors', 4, 3), 'Confirm line', ...lineOf('Otters', 4, 3), 'Confirm line');
      await sees('All synced');
      await browser.wait(
        () => browser.executeScript(() => Boolean(navigator.serviceWorker.controller)),
        PATIENCE_MS,
      );

      signal.cut();
      await tap('Goal: Ana Condors', 'No assist');
      await seesScore(1, 0);
      await tap('Undo');
      await seesScore(0, 0);
      await tap('Turnover', 'Goal: Ana Otters', 'Assist: Jon Otters');
      await browser.get(consoleUrl);
      await seesScore(0, 1);
      await sees('pending sync');
      if (process.env.SHOTS_DIR)
        await writeFile(join(process.env.SHOTS_DIR, `${name}.png`), await browser.takeScreenshot(), 'base64');
      assert.deepEqual(await serverScore(), [0, 0]);

      signal.restore();
      await sees('All synced');
      assert.deepEqual(await serverScore(), [0, 1]);
    },
  );
}
