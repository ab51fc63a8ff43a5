import { mergeLogs } from '@ultimate-tracker/rules/order';
import { createRetrier } from './retrier.js';

// An upload reaches the socket one event at a time. Gathering them costs one redraw and no refetch.
const GATHER_MS = 60;

const idsOf = (events) => new Set(events.map((event) => event.id));

/**
 * Keeps a copy of the server's log of one game. `read()` gives the copy; `write(log, {named, lost})`
 * replaces it, with the events that the server just named and those that it once had and has no longer.
 */
export function createLogMirror({ gameId, transport, timers, read, write }) {
  let wantsWhole = false;
  let gathered = [];
  let gatherTimer = null;
  let announcedTotal = null;

  function add(named) {
    if (named.length > 0) write(mergeLogs(named, read()), { named, lost: [] });
  }

  async function pullWhole() {
    // Only what was confirmed before asking can be missing from the answer for a bad reason.
    const before = read();
    const { events } = await transport.getEvents(gameId, 0);
    const onServer = idsOf(events);
    const lostIds = idsOf(before.filter((event) => !onServer.has(event.id)));
    const lost = read().filter((event) => lostIds.has(event.id));
    const kept = read().filter((event) => !lostIds.has(event.id));
    write(mergeLogs(events, kept), { named: events, lost });
  }

  /** A count that still differs afterwards means a late event with a lower `seq`, or a restored server. */
  async function pullNewer({ verify }) {
    const before = read();
    const { events, total } = await transport.getEvents(gameId, before.at(-1)?.seq ?? 0);
    const addsUp = before.length + events.length === total;
    if (addsUp) add(events);
    if (!addsUp || verify) await pullWhole();
  }

  const refetch = createRetrier({
    timers,
    async job() {
      const verify = wantsWhole;
      wantsWhole = false;
      try {
        await pullNewer({ verify });
      } catch (failure) {
        wantsWhole ||= verify;
        throw failure;
      }
    },
  });

  /**
   * Catches up after a drop, retrying until it has. The newer events come first, being few. The whole log
   * follows, since a server restored meanwhile can hold other events that add up to the same count.
   */
  function refresh() {
    wantsWhole = true;
    refetch.hurry();
  }

  function expectTotal(total) {
    if (total !== read().length) refetch.request();
  }

  function takeGathered() {
    gatherTimer = null;
    add(gathered);
    gathered = [];
    expectTotal(announcedTotal);
  }

  /** Takes an `event` or a `state` message from the socket. */
  function hear({ event, total }) {
    if (event) gathered.push(event);
    announcedTotal = total;
    gatherTimer ??= timers.setTimeout(takeGathered, GATHER_MS);
  }

  function stop() {
    timers.clearTimeout(gatherTimer);
    refetch.stop();
  }

  return { add, pullWhole, refresh, expectTotal, hear, stop };
}
