import { compareEvents } from '@ultimate-tracker/rules/order';
import { nextBatch } from './batch.js';

const HOLD_MS = 30_000;

/**
 * One game's events that the server has not accepted: pending, or refused and waiting to be seen.
 * The action that wins the game is `unconfirmed`, and is held back for a while. The hold does not outlive a launch.
 */
export function createEventQueue({ saved, store, timers, now, onChange }) {
  const entries = new Map(saved.map((entry) => [entry.event.id, entry]));
  const unsavedIds = new Set();
  let leftInStorage = [];
  let writesUnderWay = 0;
  let hold = null;

  const inOrder = () => [...entries.values()].sort((a, b) => compareEvents(a.event, b.event));
  const pending = () => inOrder().flatMap(({ event, refusal }) => (refusal ? [] : event));

  function release() {
    timers.clearTimeout(hold?.timer);
    hold = null;
  }

  function admit(entry) {
    const { id, targetEventId } = entry.event;
    entries.set(id, entry);
    if (hold && (hold.eventId === id || hold.eventId === targetEventId)) release();
    if (!entry.unconfirmed) return;
    release();
    const timer = timers.setTimeout(() => {
      release();
      onChange();
    }, HOLD_MS);
    hold = { eventId: id, timer, until: now() + HOLD_MS };
  }

  /** An entry that cannot be written stays in memory, still uploads, and is tried again with the next. */
  async function put(changed) {
    changed.forEach(admit);
    const ids = [...new Set([...unsavedIds, ...changed.map(({ event }) => event.id)])];
    if (ids.length === 0) return;
    writesUnderWay += 1;
    const writing = store.saveEntries(ids.map((id) => entries.get(id)));
    onChange();
    try {
      await writing;
      for (const id of ids) unsavedIds.delete(id);
    } catch {
      for (const id of ids) if (entries.has(id)) unsavedIds.add(id);
    }
    writesUnderWay -= 1;
    onChange();
  }

  /** Takes entries out of the queue. They stay in storage until a `sweeper` made after this has run. */
  function remove(ids) {
    for (const id of ids) {
      if (!entries.has(id)) continue;
      leftInStorage.push(entries.get(id));
      entries.delete(id);
      unsavedIds.delete(id);
    }
  }

  function sweeper() {
    const removed = new Set(leftInStorage);
    return async () => {
      const gone = [...removed].filter(({ event }) => !entries.has(event.id));
      if (gone.length > 0) await store.removeEntries(gone);
      leftInStorage = leftInStorage.filter((entry) => !removed.has(entry));
    };
  }

  return {
    admit,
    put,
    remove,
    sweeper,
    pending,
    stop: release,
    has: (id) => entries.has(id),
    refused: () => inOrder().filter((entry) => entry.refusal),
    unconfirmed: () => inOrder().flatMap(({ event, unconfirmed }) => (unconfirmed ? event : [])),
    heldUntil: () => hold?.until ?? null,
    unsavedCount: () => unsavedIds.size,
    // Nothing leaves the device before the device has had its chance to keep it.
    nextBatch: () => (writesUnderWay > 0 ? [] : nextBatch(pending(), hold?.eventId)),
  };
}
