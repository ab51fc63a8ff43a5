// A result comes as a score and then its `changed`, which should cost one read.
const GATHER_MS = 50;

/** The parts of a tournament that the socket names. */
export const PARTS = [
  'detail',
  'schedule',
  'standings',
  'bracket',
  'placings',
  'spirit',
  'awards',
  'rosters',
  'stats',
  'dashboard',
];

/** A score is applied as it comes, so it leaves only the stats to read. */
const staleParts = (message) => (message.type === 'game' ? ['stats'] : (message.parts ?? PARTS));

/**
 * Turns a tournament's messages into calls of `reread(parts)`, one at a time. The first comes at a random moment
 * of the message's `spreadMs` and the next no sooner than that again, so that a crowd never reads all at once.
 */
export function createRereader({ reread, timers, random = Math.random }) {
  const stale = new Set();
  let spreadMs = 0;
  let timer = null;
  let isStopped = false;

  async function run() {
    const parts = [...stale];
    stale.clear();
    if (parts.length > 0) await reread(parts);
    timer = parts.length > 0 && !isStopped ? timers.setTimeout(run, spreadMs) : null;
  }

  function hear(message) {
    for (const part of staleParts(message)) stale.add(part);
    spreadMs = message.spreadMs ?? 0;
    timer ??= timers.setTimeout(run, GATHER_MS + random() * spreadMs);
  }

  function stop() {
    isStopped = true;
    timers.clearTimeout(timer);
  }

  return { hear, stop };
}
