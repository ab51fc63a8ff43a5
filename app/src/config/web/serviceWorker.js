// Long enough for the first screen to have the network to itself.
const INSTALL_AFTER_MS = 3000;
const ASK_EVERY_MS = 60 * 60 * 1000;
const TRY_EVERY_MS = 2000;
const IDLE_AFTER_MS = 30_000;

// An upgrade replaces the files of every tab, so each tab that is busy shares this lock.
const BUSY = 'app-busy';
let holds = 0;

/** Keeps every tab on the version that it runs, until the returned function is called. */
export function holdUpgrade() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  navigator.locks?.request(BUSY, { mode: 'shared' }, () => released);
  holds++;
  released.then(() => holds--);
  return () => release();
}

function holdWhileInUse() {
  let release;
  let timer;
  function rest() {
    release();
    release = null;
  }
  function noteUse() {
    release ??= holdUpgrade();
    clearTimeout(timer);
    timer = setTimeout(rest, IDLE_AFTER_MS);
  }
  for (const type of ['pointerdown', 'keydown', 'wheel']) {
    window.addEventListener(type, noteUse, { capture: true, passive: true });
  }
}

function takeUpgrades(registration) {
  const { serviceWorker, locks } = navigator;
  const ask = () => registration.update().catch(() => {});
  setInterval(ask, ASK_EVERY_MS);
  window.addEventListener('online', ask);
  document.addEventListener('visibilitychange', () => document.hidden || ask());

  // The first worker to control a page holds the version that the page already runs.
  let running = serviceWorker.controller;
  setInterval(() => {
    running ??= serviceWorker.controller;
    if (holds > 0) return;
    if (running !== serviceWorker.controller) window.location.reload();
    else if (registration.waiting) {
      const upgrade = (isFree) => isFree && registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
      locks?.request(BUSY, { ifAvailable: true }, upgrade);
    }
  }, TRY_EVERY_MS);
}

/** Has the browser keep the app, and moves to a new version once that is whole and no tab is busy. */
export function keepAppOffline() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!navigator.serviceWorker) return;
  holdWhileInUse();
  const install = () =>
    navigator.serviceWorker
      .register('/sw.js')
      .then(takeUpgrades, () => window.addEventListener('online', install, { once: true }));
  setTimeout(install, INSTALL_AFTER_MS);
}
