// Firefox and WebKit as Debian ships them, which Playwright cannot drive, through their WebDriver servers.
import { spawn } from 'node:child_process';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { findProgram } from './chromium.js';

const START_MS = 60_000;

export const OTHER_BROWSERS = [
  { name: 'Firefox', program: 'geckodriver', browserName: 'firefox' },
  { name: 'WebKit', program: 'WebKitWebDriver', browserName: 'MiniBrowser' },
].map((browser) => ({
  ...browser,
  missing: [browser.program, 'xvfb-run'].find((name) => !findProgram(name)),
}));

/** Opens the browser on a display of its own, since WebKitGTK has no headless mode, and closes it after the test. */
export async function startDriver(test, { program, browserName }) {
  const port = await findFreePort('127.0.0.1');
  const address = `http://127.0.0.1:${port}`;
  const service = spawn('xvfb-run', ['--auto-servernum', program, `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, LANG: 'en_US.UTF-8' },
  });
  const starting = waitForServer(address, START_MS).then(() =>
    new Builder().usingServer(address).withCapabilities({ browserName }).build(),
  );
  test.after(() => starting.then((driver) => driver.quit()).finally(() => process.kill(-service.pid)));
  return starting;
}
