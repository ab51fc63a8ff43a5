/**
 * What scoring keeps in the device's key-value storage, for one user:
 *
 *   scoring:<user>:device                 {version, deviceId}
 *   scoring:<user>:entry:<game>:<event>   {version, event, unconfirmed?, refusal?}
 *   scoring:<user>:sheet:<game>           {version, game, log, finished}
 *
 * An entry is an event that the server has not accepted. Each has a key of its own, so that two browser tabs
 * never write over each other's. A sheet is a cache, and gives way when entries need the room.
 */
const STORED_VERSION = 1;
const PREFIX = 'scoring:';

const encode = (record) => JSON.stringify({ version: STORED_VERSION, ...record });

/** Null for a damaged record or a later version's, which is then left as it is. */
function decode(text) {
  try {
    const { version, ...record } = JSON.parse(text);
    return version === STORED_VERSION ? record : null;
  } catch {
    return null;
  }
}

export const lastPlayed = ({ log }) => (log.length > 0 ? Date.parse(log.at(-1).createdAt) : 0);

const sheetKeyOfEntry = (key) => key.replace(/:entry:([^:]+):.*/, ':sheet:$1');

export function createDeviceStore({ storage, userId, dropOtherCaches }) {
  const own = `${PREFIX}${userId}:`;
  const entryKey = ({ event }) => `${own}entry:${event.gameId}:${event.id}`;
  const sheetKey = (gameId) => `${own}sheet:${gameId}`;
  const read = (key) => storage.getItem(key).then(decode, () => null);
  let lastTurn = Promise.resolve();

  function inTurn(change) {
    const turn = lastTurn.then(change);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  /** Any user's sheets that no entry depends on: finished games first, then the oldest. */
  async function spareSheets(wantedKeys) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const needed = new Set(
      [...keys.filter((key) => key.includes(':entry:')), ...wantedKeys].map(sheetKeyOfEntry),
    );
    const spareKeys = keys.filter((key) => key.includes(':sheet:') && !needed.has(key));
    const sheets = await Promise.all(
      spareKeys.map(async (key) => ({ key, finished: true, log: [], ...(await read(key)) })),
    );
    return sheets.sort((a, b) => b.finished - a.finished || lastPlayed(a) - lastPlayed(b));
  }

  async function writeMakingRoom(pairs, mayEvict) {
    const written = () =>
      storage.multiSet(pairs).then(
        () => true,
        () => false,
      );
    if (await written()) return;
    await dropOtherCaches();
    for (const sheet of (await spareSheets(pairs.map(([key]) => key))).filter(mayEvict)) {
      if (await written()) return;
      await storage.multiRemove([sheet.key]);
    }
    await storage.multiSet(pairs);
  }

  async function load() {
    const keys = await storage.getAllKeys();
    const keysOf = (kind) => keys.filter((key) => key.startsWith(`${own}${kind}:`));
    const stored = (await storage.multiGet(keysOf('entry'))).filter(([, text]) => text !== null);
    const entries = stored.map(([, text]) => decode(text));
    // One by one, so that a sheet too big for Android to read back costs only itself.
    const sheets = await Promise.all(keysOf('sheet').map(read));
    return {
      deviceId: (await read(`${own}device`))?.deviceId,
      entries: entries.filter(Boolean),
      sheets: sheets.filter(Boolean),
      damaged: entries.includes(null),
    };
  }

  const saveAtAnyCost = (pairs) => inTurn(() => writeMakingRoom(pairs, () => true));

  return {
    load,
    saveDeviceId: (deviceId) => saveAtAnyCost([[`${own}device`, encode({ deviceId })]]),
    saveEntries: (entries) => saveAtAnyCost(entries.map((entry) => [entryKey(entry), encode(entry)])),
    removeEntries: (entries) => inTurn(() => storage.multiRemove(entries.map(entryKey))),
    saveSheet: (sheet) =>
      inTurn(() => writeMakingRoom([[sheetKey(sheet.game.id), encode(sheet)]], (spare) => spare.finished)),
    removeSheet: (gameId) => inTurn(() => storage.multiRemove([sheetKey(gameId)])),
    /** The entry in a write that another tab made, if it is one of this user's. */
    entryIn: (key, text) => (key?.startsWith(`${own}entry:`) ? decode(text) : null),
  };
}
