import { join } from 'node:path';
import { STORED } from '../../app/src/constants/storage.constants.js';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const LAPTOP = { viewport: { width: 1366, height: 768 }, deviceScaleFactor: 1, hasTouch: false };
const PATIENCE_MS = 30_000;
const SETTLE_MS = 400;

function storageOf(origin, account) {
  const localStorage = [
    { name: STORED.token, value: account.token },
    { name: STORED.user, value: JSON.stringify(account.user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** The server's own view of a public page stays until the app takes over. */
const takenOver = (page) => page.locator('#first-view').waitFor({ state: 'detached' });

/** Gives a function that waits until no skeleton shows and no request has come or gone for a moment. */
function watchLoading(page) {
  let traffic = 0;
  for (const event of ['request', 'requestfinished']) page.on(event, () => traffic++);
  return async () => {
    await takenOver(page);
    let seen;
    do {
      seen = traffic;
      await page.getByRole('button').first().waitFor();
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      await page.waitForTimeout(SETTLE_MS);
    } while (seen !== traffic);
  };
}

/** Runs in the page. A browser that blocks workers rejects; Playwright's stand-in resolves, to nothing. */
function refuseServiceWorker() {
  if (!navigator.serviceWorker) return;
  navigator.serviceWorker.register = () => Promise.reject(new DOMException('Blocked', 'SecurityError'));
}

/** A phone's or a `laptop`'s browser with storage of its own, signed in as `account` when given one. */
export async function openDevice(browser, url, { account, small, laptop, dark, ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: small ? SMALL_PHONE : PHONE,
    deviceScaleFactor: process.env.SHOTS_DIR ? 2 : 1,
    hasTouch: true,
    locale: 'en-US',
    colorScheme: dark ? 'dark' : 'light',
    storageState: account && storageOf(url, account),
    ...(laptop && LAPTOP),
    ...contextOptions,
  });
  if (contextOptions.serviceWorkers === 'block') await context.addInitScript(refuseServiceWorker);
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  const settled = watchLoading(page);
  const arrived = async (response) => {
    if (contextOptions.javaScriptEnabled !== false) await takenOver(page);
    return response;
  };

  return {
    context,
    page,
    api: account,
    user: account?.user,
    token: account?.token,
    open: (path = '/') => page.goto(url + path).then(arrived),
    reload: () => page.reload().then(arrived),
    setOffline: (offline) => context.setOffline(offline),
    /** Waits until the service worker holds the whole app. */
    readyForOffline: () => page.waitForFunction(() => navigator.serviceWorker.controller),
    /** Waits for a text on the screen in front; the screens beneath it stay in the page, hidden. */
    sees: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    settled,
    async shot(name) {
      if (!process.env.SHOTS_DIR) return;
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: join(process.env.SHOTS_DIR, `${name}.png`) });
    },
  };
}
