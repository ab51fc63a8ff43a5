import { isCorrection } from '@ultimate-tracker/rules/events';
import { mergeLogs } from '@ultimate-tracker/rules/order';
import { followGame } from '../live/followGame.js';
import { createLogMirror } from '../live/logMirror.js';
import { createRetrier, isRefusal } from '../live/retrier.js';
import { createEventQueue } from './eventQueue.js';
import { createOtherPhones } from './otherPhones.js';
import { createReplayer } from './replayer.js';
import { stamp } from './stamp.js';
import { isSignInNeeded, uploadBatch } from './upload.js';

/** A scorekeeper may upload lost play again. A lost correction can only be shown. */
const entryForLost = (event) =>
  isCorrection(event) ? { event, refusal: { code: 'correction_lost', kept: false } } : { event };

/** One game on a scorekeeper's device: the server's log as last seen, with this device's queue on top. */
export function createScoresheet({ gameId, saved, savedEntries, device, onChange }) {
  const { userId, deviceId, store, transport, live, timers, now } = device;
  const queue = createEventQueue({ saved: savedEntries, store, timers, now, onChange: queueChanged });
  const otherPhones = createOtherPhones({ deviceId, now });
  let game = saved?.game ?? null;
  let confirmed = (saved?.log ?? []).filter((event) => !queue.has(event.id));
  const replayOnce = createReplayer(deviceId);
  let derived = null;
  let stopped = false;

  const mirror = createLogMirror({ gameId, transport, timers, read: () => confirmed, write: takeServerLog });
  const uploads = createRetrier({ job: uploadAll, timers, onSettled: changed });
  const saves = createRetrier({ job: save, timers });
  const gameLoads = createRetrier({ job: loadGame, timers, onSettled: changed });

  function changed() {
    derived = null;
    if (!stopped) onChange();
  }

  function queueChanged() {
    changed();
    if (queue.nextBatch().length > 0) uploads.request();
  }

  function takeServerLog(log, { named, lost }) {
    if (stopped) return;
    otherPhones.hear(named, confirmed);
    confirmed = log;
    queue.remove(named.map((event) => event.id));
    if (lost.length > 0) queue.put(lost.map(entryForLost));
    changed();
    saves.hurry();
  }

  // Accepted events leave the stored queue only once the stored sheet has them.
  async function save() {
    const sweep = queue.sweeper();
    if (game) {
      const { log, state } = snapshot();
      await store.saveSheet({ game, log, finished: state.closed });
    }
    await sweep();
  }

  function setGame(fresh) {
    if (stopped || JSON.stringify(fresh) === JSON.stringify(game)) return;
    game = fresh;
    changed();
    saves.hurry();
  }

  async function loadGame() {
    const [fresh] = await Promise.all([transport.getGame(gameId), mirror.pullWhole()]);
    setGame(fresh);
  }

  /** A mend needs its target on the server, and the end of a game shuts out whatever the server has lost. */
  async function recheckLogIfItMatters() {
    const ends = snapshot().state?.status === 'final';
    if (!ends && !queue.nextBatch().some((event) => event.targetEventId ?? event.beforeEventId)) return;
    try {
      await mirror.pullWhole();
    } catch (failure) {
      if (!isRefusal(failure)) throw failure;
    }
  }

  async function uploadAll() {
    while (!stopped && queue.nextBatch().length > 0) {
      await recheckLogIfItMatters();
      const batch = queue.nextBatch();
      if (stopped || batch.length === 0) return;
      const { accepted, refused, total } = await uploadBatch(batch, (events) =>
        transport.postEvents(gameId, events),
      );
      if (stopped) return;
      // The server's own copy may have come by socket meanwhile, and is the better one.
      mirror.add(accepted.filter((event) => queue.has(event.id)));
      if (refused.length > 0) takeRefusals(refused);
      if (total !== undefined) mirror.expectTotal(total);
    }
  }

  function takeRefusals(refused) {
    queue.put(refused.filter(({ event }) => queue.has(event.id)));
    saves.hurry();
    // The teams, the rosters or the assignment may be what changed.
    gameLoads.hurry();
  }

  function derive() {
    const pending = queue.pending();
    const play = replayOnce(mergeLogs(confirmed, pending), game);
    const { log, state } = play;
    return {
      gameId,
      deviceId,
      ...play,
      sharesGame: otherPhones.isActive(log),
      heldUntil: queue.heldUntil(),
      // Not the server's `canScore`, which turns false when a token expires in mid-game.
      assigned: Boolean(game?.scorekeeperIds.includes(userId)),
      pending: pending.length,
      refused: queue.refused(),
      unsaved: queue.unsavedCount(),
      attempts: uploads.status().attempts,
      needsSignIn: isSignInNeeded(uploads.status().failure),
      loadFailure: gameLoads.status().failure,
      behind: Boolean(game) && log.length < game.total,
      awaitsConfirmation: Boolean(state?.capReached) && queue.unconfirmed().length > 0,
    };
  }

  const snapshot = () => (derived ??= derive());

  /** Records what one tap means. It shows at once; the promise settles when the device has tried to keep it. */
  function record(drafts) {
    const { log, state } = snapshot();
    const events = stamp(drafts, { ...device, gameId, log, state });
    const { capReached } = replayOnce(mergeLogs(log, events), game).state;
    const wins = capReached && !state.capReached;
    const entries = events.map((event, index) => ({
      event,
      ...(wins && index === 0 && { unconfirmed: true }),
    }));
    // An undo, a mend or a higher cap that keeps the game going leaves together with what was held.
    return queue.put([...(capReached ? [] : released()), ...entries]);
  }

  const released = () => queue.unconfirmed().map((event) => ({ event }));

  // The winning goal ends the game by itself, so confirming records nothing that could be refused.
  const confirmWin = () => queue.put(released());

  function resendRefused() {
    queue.put(queue.refused().map(({ event }) => entryForLost(event)));
    gameLoads.hurry();
    uploads.hurry();
  }

  function discardRefused() {
    queue.remove(queue.refused().map(({ event }) => event.id));
    changed();
    saves.hurry();
  }

  function takeEntryFromOtherTab(entry) {
    if (entry.refusal || confirmed.some((event) => event.id === entry.event.id)) return;
    queue.admit(entry);
    queueChanged();
  }

  /** Downloads the game and follows it while its console is open. Returns the way to stop. */
  function open(token) {
    gameLoads.hurry();
    const onConnection = (connected) => connected && uploads.hurry();
    return followGame({ gameId, live, token, mirror, onConnection });
  }

  function storeAhead(fresh) {
    setGame(fresh);
    mirror.expectTotal(fresh.total);
  }

  function flush() {
    queue.put([]);
    uploads.hurry();
    if (gameLoads.status().failure) gameLoads.hurry();
  }

  function stop() {
    stopped = true;
    for (const part of [queue, mirror, uploads, saves, gameLoads]) part.stop();
  }

  return {
    snapshot,
    record,
    justRecordedElsewhere: (draft) => otherPhones.justRecorded(draft, snapshot().state),
    confirmWin,
    resendRefused,
    discardRefused,
    takeEntryFromOtherTab,
    open,
    storeAhead,
    flush,
    stop,
    reload: gameLoads.hurry,
  };
}
