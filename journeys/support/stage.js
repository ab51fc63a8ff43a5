import assert from 'node:assert/strict';
import { startTestServer } from '../../server/tests/support/testServer.js';
import { launchChromium } from './chromium.js';
import { openDevice } from './device.js';

/**
 * The real server and a browser, both closed after the test, which fails on any uncaught page error.
 * `device({ email })` is signed in; so is `device({ account })`, given what `server.signIn` returned.
 */
export async function openStage(test, serverOptions) {
  const [server, browser] = await Promise.all([startTestServer(serverOptions), launchChromium()]);
  const pageErrors = [];
  test.after(async () => {
    await browser.close();
    await server.close();
    assert.deepEqual(pageErrors, []);
  });

  async function device({ email, account, ...options } = {}) {
    const signedIn = account ?? (email && (await server.signIn(email)));
    const opened = await openDevice(browser, server.url, { account: signedIn, ...options });
    opened.page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    return opened;
  }

  return { server, browser, device };
}
