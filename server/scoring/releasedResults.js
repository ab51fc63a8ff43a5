import { findGame } from '../access/rights.js';
import { insertMany } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { asCorrection } from './corrections.js';
import { eventRow, loadLog } from './log.js';
import { replay } from '@ultimate-tracker/rules/replay';

/**
 * Release 0.1.0 let an undo stand though another phone had played on without it, which now takes a review.
 * For a log that it finished so, this gives the review that keeps the published result, and otherwise nothing.
 */
export function reviewKeepingResult(log, game, now) {
  const { needsReview, overlap, nextSeq } = replay(log, game);
  if (!needsReview) return [];
  const undone = new Set(
    log.filter(({ type }) => type === 'undo').flatMap((undo) => [undo.id, undo.targetEventId]),
  );
  if (
    replay(
      log.filter(({ id }) => !undone.has(id)),
      game,
    ).needsReview
  )
    return [];
  const review = asCorrection(
    { type: 'review', through: overlap.through },
    { gameId: game.id, seq: nextSeq, reason: 'The result as published before the upgrade', now },
  );
  return replay([...log, review], game).closed ? [review] : [];
}

/** Does that for every finished game of a database that 0.1.0 wrote. */
export async function keepReleasedResults({ db, write }) {
  const withUndos = await db
    .selectFrom('games')
    .innerJoin('events', 'events.gameId', 'games.id')
    .select('games.id')
    .distinct()
    .where('outcome', 'is not', null)
    .where('body', 'like', '%"type":"undo"%')
    .execute();
  const reviewOf = async (from, id) =>
    reviewKeepingResult(await loadLog(from, id), await findGame(from, id), new Date().toISOString());
  for (const { id } of withUndos) {
    if ((await reviewOf(db, id)).length === 0) continue;
    await write(async (tx) => {
      await insertMany(tx, 'events', (await reviewOf(tx, id)).map(eventRow));
      touch(tx, 'game', id);
    });
  }
}
