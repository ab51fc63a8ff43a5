import { createRetrier } from '../live/retrier.js';
import { createDeviceStore, lastPlayed } from './deviceStore.js';
import { createScoresheet } from './scoresheet.js';

const MAX_GAMES_AHEAD = 100;
// Finished games stay for a while, so that a server restored from a backup can be given them again.
const MAX_PAST_GAMES = 8;
const NOTHING_READ = { entries: [], sheets: [], damaged: true };

const hasQueue = ({ pending, refused }) => pending + refused.length > 0;

/**
 * Everything that one user scores on this device. Storage, network, clock and timers are passed in, so the
 * same code runs on a phone, in a browser and under Node.
 */
export async function startScoreSync({ userId, storage, dropOtherCaches, ...surroundings }) {
  const { transport, timers, newId } = surroundings;
  const store = createDeviceStore({ storage, userId, dropOtherCaches });
  const stored = await store.load().catch(() => NOTHING_READ);
  // Each user has an id of their own, or two who shared a phone could record one goal twice unnoticed.
  const device = { ...surroundings, userId, store, deviceId: stored.deviceId ?? newId() };
  const sheets = new Map();
  const openedIds = new Set();
  const listeners = new Set();
  let stopped = false;
  let summary = null;

  function changed() {
    summary = null;
    for (const listener of listeners) listener();
  }

  function addSheet(gameId, saved, savedEntries = []) {
    sheets.set(gameId, createScoresheet({ gameId, saved, savedEntries, device, onChange: changed }));
  }

  function sheetFor(gameId) {
    if (!sheets.has(gameId)) addSheet(gameId);
    return sheets.get(gameId);
  }

  /** Keeps games from `GET /me/games`, with their rosters and logs, so that they open with no signal. */
  function storeAhead(games) {
    for (const game of games) {
      if (game.status !== 'final' || sheets.has(game.id)) sheetFor(game.id).storeAhead(game);
    }
  }

  async function prune(assignedIds) {
    // A game that was moved to another scorekeeper, or closed, is no longer listed, so it is asked for by name.
    for (const [id, sheet] of sheets) {
      const { assigned, state } = sheet.snapshot();
      if (assigned && state.status !== 'final' && !assignedIds.has(id)) sheet.reload();
    }
    const past = [...sheets]
      .filter(([id, sheet]) => !assignedIds.has(id) && !openedIds.has(id) && !hasQueue(sheet.snapshot()))
      .sort(([, a], [, b]) => lastPlayed(b.snapshot()) - lastPlayed(a.snapshot()));
    const played = past.filter(([, sheet]) => sheet.snapshot().log.length > 0);
    const keptIds = new Set(played.slice(0, MAX_PAST_GAMES).map(([id]) => id));
    const dropped = past.filter(([id]) => !keptIds.has(id));
    for (const [id, sheet] of dropped) {
      sheet.stop();
      sheets.delete(id);
    }
    changed();
    await Promise.all(dropped.map(([id]) => store.removeSheet(id)));
  }

  async function fetchAssigned() {
    const unfinishedIds = new Set();
    let offset = 0;
    while (offset !== null && offset < MAX_GAMES_AHEAD) {
      const { games, nextOffset } = await transport.getAssignedGames(offset);
      if (stopped) return;
      storeAhead(games);
      for (const game of games) if (game.status !== 'final') unfinishedIds.add(game.id);
      offset = games.at(-1)?.status === 'final' ? null : nextOffset;
    }
    await prune(unfinishedIds);
  }

  function summarize() {
    const games = [...sheets.values()].map((sheet) => sheet.snapshot());
    return {
      games,
      pending: games.reduce((sum, { pending }) => sum + pending, 0),
      rejected: games.reduce((sum, { refused }) => sum + refused.length, 0),
      damaged: stored.damaged,
    };
  }

  const assignments = createRetrier({ job: fetchAssigned, timers });
  const identity = createRetrier({ job: () => store.saveDeviceId(device.deviceId), timers });

  /** Call on reconnect, on foreground and after sign-in. */
  function flush() {
    for (const sheet of sheets.values()) sheet.flush();
    assignments.hurry();
  }

  const savedSheets = new Map(stored.sheets.map((sheet) => [sheet.game.id, sheet]));
  const savedIds = new Set([...savedSheets.keys(), ...stored.entries.map(({ event }) => event.gameId)]);
  for (const gameId of savedIds) {
    const entries = stored.entries.filter(({ event }) => event.gameId === gameId);
    addSheet(gameId, savedSheets.get(gameId), entries);
  }
  if (!stored.deviceId) identity.request();
  for (const sheet of sheets.values()) if (sheet.snapshot().log.length > 0) sheet.reload();
  flush();

  return {
    flush,
    storeAhead,
    summary: () => (summary ??= summarize()),
    /** The scoresheet of a game. Once asked for, it stays until the app closes. */
    sheet(gameId) {
      openedIds.add(gameId);
      return sheetFor(gameId);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    takeWriteFromOtherTab(key, text) {
      const entry = store.entryIn(key, text);
      if (entry) sheetFor(entry.event.gameId).takeEntryFromOtherTab(entry);
    },
    stop() {
      stopped = true;
      for (const part of [assignments, identity, ...sheets.values()]) part.stop();
    },
  };
}
