import { LRUCache } from 'lru-cache';
import { prepared } from '../storage/queries.js';
import { completeEvent } from '@ultimate-tracker/rules/events';
import { compareEvents } from '@ultimate-tracker/rules/order';

const MAX_REMEMBERED_EVENTS = 60_000;

/** Tells every server process that event logs changed in place, so that it drops its copies. */
export const LOGS_REWRITTEN = 'logs-rewritten';

const findBodies = prepared((db, $) => db.selectFrom('events').select('body').where('gameId', '=', $.gameId));

const isUnused = ([field, value]) => value == null || (field === 'playerIds' && value.length === 0);

/** An event as the `events` table keeps it. Unused fields are left out, as there are millions of rows. */
export function eventRow({ gameId, authorId = null, ...event }) {
  const used = Object.entries(event).filter((entry) => !isUnused(entry));
  return { gameId, id: event.id, authorId, body: JSON.stringify(Object.fromEntries(used)) };
}

export const eventOfRow = (gameId, { body }) => completeEvent({ ...JSON.parse(body), gameId });

export async function loadLog(db, gameId) {
  const rows = await findBodies(db, { gameId });
  return rows.map((row) => eventOfRow(gameId, row)).sort(compareEvents);
}

/**
 * Keeps recent logs in memory. A log only grows, so a copy as long as the game's `total` is current,
 * whichever process wrote last. Only committed logs may be remembered, and nobody changes one in place.
 */
export function createLogMemory() {
  const logs = new LRUCache({ maxSize: MAX_REMEMBERED_EVENTS, sizeCalculation: (log) => log.length + 1 });
  return {
    async read(db, game) {
      const remembered = logs.get(game.id);
      if (remembered?.length === game.total) return remembered;
      const log = await loadLog(db, game.id);
      logs.set(game.id, log);
      return log;
    },
    remember: (gameId, log) => logs.set(gameId, log),
    forgetAll: () => logs.clear(),
  };
}
