import { asCorrection } from '../../scoring/corrections.js';
import { eventRow, LOGS_REWRITTEN } from '../../scoring/log.js';
import { publish } from '../../storage/store.js';
import { touch } from '../../storage/touched.js';

export const importedEvent = (fields, gameId, seq, now) =>
  asCorrection(fields, { gameId, seq, reason: 'Imported', now });

/** Adds results and box scores to the ends of stored games' logs. */
export async function appendEvents(tx, { events, now }) {
  for (const { gameId, fields } of events) {
    // The game's own `lastSeq` catches up only at the commit.
    const bodies = await tx.selectFrom('events').select('body').where('gameId', '=', gameId).execute();
    if (bodies.length === 0) continue;
    const seq = Math.max(...bodies.map(({ body }) => JSON.parse(body).seq)) + 1;
    await tx
      .insertInto('events')
      .values(eventRow(importedEvent(fields, gameId, seq, now)))
      .execute();
    touch(tx, 'game', gameId);
  }
}

/** Takes appended events out again, so that the game is as if the import had never been. */
export async function retractEvents(tx, { keys }) {
  for (const key of keys) {
    const { numDeletedRows } = await tx
      .deleteFrom('events')
      .where((row) => row.and(key))
      .executeTakeFirst();
    if (numDeletedRows === 0n) continue;
    // Stale lines would keep the import's players. Those that still stand are derived again.
    await tx.deleteFrom('game_lines').where('gameId', '=', key.gameId).execute();
    touch(tx, 'game', key.gameId);
  }
  publish(tx, LOGS_REWRITTEN, null);
}
