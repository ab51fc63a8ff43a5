import { LOGS_REWRITTEN } from '../scoring/log.js';
import { publish } from '../storage/store.js';

/**
 * The one exception to a log that only grows: who a person is, and their erasure. Gives `change(event)` every
 * event of these games that holds `text`, and resolves to the ids of the games that it changed.
 */
export async function rewriteEvents(tx, gameIds, text, change) {
  const rows = await tx
    .selectFrom('events')
    .select(['gameId', 'id', 'body'])
    .where('gameId', 'in', gameIds)
    .where('body', 'like', `%${text}%`)
    .execute();
  const changed = new Set();
  for (const { gameId, id, body: before } of rows) {
    const body = JSON.stringify(change(JSON.parse(before)));
    if (body === before) continue;
    await tx
      .updateTable('events')
      .set({ body })
      .where((row) => row.and({ gameId, id }))
      .execute();
    changed.add(gameId);
  }
  if (changed.size > 0) publish(tx, LOGS_REWRITTEN, null);
  return changed;
}
