import { overloaded } from './errors.js';

const RETRY_AFTER_S = 3;
// A few who waited out one long write are not an overload.
const NEVER_REFUSED = 50;
const GIVES_WAY_FOR_MS = 8;

/**
 * A queue for work that can wait. It lets `perTurn` through on each turn of the event loop, so an upload, which
 * joins no queue, waits for one turn at most. With `rests`, a backlog gets only half of the time.
 * While `givingWay()` gives a way to put a turn off, the lane takes only one now and then.
 * `enter()` resolves when it is the caller's turn, and refuses with 503 once the wait has passed `patienceMs`.
 */
export function createLane({ perTurn, patienceMs = Infinity, rests = false, givingWay = () => null }) {
  let [waiting, next] = [[], []];
  let isOpen = false;
  let putOffSince = null;

  function first() {
    if (next.length === 0) [waiting, next] = [[], waiting.reverse()];
    return next.at(-1);
  }

  function admit() {
    const start = performance.now();
    const putOff = givingWay();
    if (putOff && start - (putOffSince ??= start) < GIVES_WAY_FOR_MS) return putOff(admit);
    putOffSince = null;
    for (let count = 0; count < perTurn && first(); count++) next.pop().resolve();
    isOpen = Boolean(first());
    if (!isOpen) return;
    setImmediate(rests ? () => setTimeout(admit, performance.now() - start) : admit);
  }

  return function enter() {
    const since = performance.now();
    const isLong = waiting.length + next.length > NEVER_REFUSED;
    if (isLong && since - first().since > patienceMs) return Promise.reject(overloaded(RETRY_AFTER_S));
    if (!isOpen) setImmediate(admit);
    isOpen = true;
    return new Promise((resolve) => waiting.push({ resolve, since }));
  };
}

/** Watches a server's connections. `size()` is how many are open, and `lane(pace)` makes a lane. */
export function watchCrowd(server, isWriting) {
  let [arrived, left] = [0, 0];
  const countLeaving = () => (left += 1);
  server.on('connection', (socket) => {
    arrived += 1;
    socket.once('close', countLeaving);
  });

  // Node accepts one connection a turn, and a write on PostgreSQL takes a turn for each statement. An upload may
  // be waiting on either, so turns are kept short then.
  function lane(pace) {
    let seen = arrived;
    function givingWay() {
      const before = seen;
      seen = arrived;
      if (arrived > before) return setImmediate;
      // A timer, so as not to spin on a core that the database may need.
      return isWriting() ? setTimeout : null;
    }
    return createLane({ ...pace, givingWay });
  }
  return { size: () => arrived - left, lane };
}
