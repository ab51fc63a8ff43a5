import { ERASED_NAME } from '../access/erased.js';
import { LOGS_REWRITTEN } from '../scoring/log.js';
import { updateRow } from '../storage/queries.js';
import { publish } from '../storage/store.js';

const asLiteral = (text) => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** Replaces any of these names wherever it stands as whole words, in any case. */
function eraserOf(names) {
  const anyName = names
    .toSorted((a, b) => b.length - a.length)
    .map(asLiteral)
    .join('|');
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(?:${anyName})(?![\\p{L}\\p{N}])`, 'giu');
  return (text) => text.replace(pattern, ERASED_NAME);
}

async function eraseFromComments(tx, gameIds, erase) {
  const sheets = await tx
    .selectFrom('spirit_scores')
    .select(['id', 'comment'])
    .where('gameId', 'in', gameIds)
    .execute();
  for (const { id, comment } of sheets) {
    if (erase(comment) !== comment) await updateRow(tx, 'spirit_scores', id, { comment: erase(comment) });
  }
}

async function eraseFromReasons(tx, gameIds, erase) {
  const corrections = await tx
    .selectFrom('events')
    .select(['gameId', 'id', 'body'])
    .where('gameId', 'in', gameIds)
    .where('body', 'like', '%"reason":%')
    .execute();
  for (const { gameId, id, body } of corrections) {
    const event = JSON.parse(body);
    const reason = event.reason && erase(event.reason);
    if (reason === event.reason) continue;
    await tx
      .updateTable('events')
      .set({ body: JSON.stringify({ ...event, reason }) })
      .where('gameId', '=', gameId)
      .where('id', '=', id)
      .execute();
    publish(tx, LOGS_REWRITTEN, null);
  }
}

/** Takes a person's names out of what others wrote about these games. `gameIds` is a subquery. */
export async function eraseMentions(tx, gameIds, names) {
  if (names.length === 0) return;
  const erase = eraserOf(names);
  await eraseFromComments(tx, gameIds, erase);
  await eraseFromReasons(tx, gameIds, erase);
}
