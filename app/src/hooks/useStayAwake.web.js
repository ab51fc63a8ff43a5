import { useEffect } from 'react';

function holdWakeLock() {
  const watching = new AbortController();
  let lock;

  async function take() {
    if (lock && !lock.released) return;
    // A browser may refuse, as it does on a low battery. Scoring goes on.
    const granted = await navigator.wakeLock?.request('screen').catch(() => undefined);
    if (watching.signal.aborted || (lock && !lock.released)) granted?.release();
    else lock = granted;
  }

  take();
  // A hidden tab loses the lock, and Safari grants one only during a tap.
  for (const event of ['visibilitychange', 'click']) {
    document.addEventListener(event, take, { capture: true, signal: watching.signal });
  }
  return () => {
    watching.abort();
    lock?.release();
  };
}

/** Keeps the screen on while `wanted`. */
export function useStayAwake(wanted) {
  useEffect(() => (wanted ? holdWakeLock() : undefined), [wanted]);
}
