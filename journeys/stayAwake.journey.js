import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openConsole } from './support/console.js';

/** Runs in the page. Safari grants a wake lock only during a tap. */
function behaveLikeSafari() {
  window.locks = [];
  window.askedToPersist = false;
  navigator.wakeLock.request = async () => {
    if (window.event?.type !== 'click') throw new DOMException('Needs a gesture', 'NotAllowedError');
    const lock = { released: false, release: () => (lock.released = true) };
    window.locks.push(lock);
    return lock;
  };
  navigator.storage.persist = async () => (window.askedToPersist = true);
}

test('the console keeps the screen on from the first tap until it is left, and asks to keep its queue', async (t) => {
  const { phone } = await openConsole(t);
  const { context, page } = phone;
  const held = () => page.evaluate(() => window.locks.filter(({ released }) => !released).length);
  await context.addInitScript(behaveLikeSafari);
  await phone.reload();
  await phone.sees('Start game');
  assert.equal(await held(), 0);

  await phone.startGame('Otters', 'W4');
  assert.equal(await held(), 1);
  assert.ok(await page.evaluate(() => window.askedToPersist));

  await phone.tap('Leave the console');
  await page.waitForFunction(() => window.locks.every(({ released }) => released));
});
