import { touch } from '../storage/touched.js';
import { eventOfRow, eventRow } from './log.js';
import { MAX_EVENTS_PER_GAME } from '@ultimate-tracker/rules/events';
import { compareEvents } from '@ultimate-tracker/rules/order';

/** Holds a scorekeeper's refused events for the organizer. Returns false when the game has no room for more. */
export async function keepRefused(tx, actor, game, refused) {
  const { count } = await tx
    .selectFrom('refused_events')
    .select((row) => row.fn.countAll().as('count'))
    .where('gameId', '=', game.id)
    .executeTakeFirstOrThrow();
  if (count >= MAX_EVENTS_PER_GAME) return false;
  await tx
    .insertInto('refused_events')
    .values(refused.map(({ event, code }) => ({ ...eventRow({ ...event, authorId: actor.userId }), code })))
    .onConflict((clash) => clash.doNothing())
    .execute();
  touch(tx, 'tournament', game.tournamentId);
  return true;
}

/** Refused events that are neither dismissed nor in their game's log by now. Narrow it by game or tournament. */
export const selectAwaitingOrganizer = (db) =>
  db
    .selectFrom('refused_events')
    .where('dismissed', '=', 0)
    .where((row) =>
      row.not(
        row.exists(
          row
            .selectFrom('events')
            .select('events.id')
            .whereRef('events.gameId', '=', 'refused_events.gameId')
            .whereRef('events.id', '=', 'refused_events.id'),
        ),
      ),
    );

export async function refusedEventsOf(db, gameId) {
  const rows = await selectAwaitingOrganizer(db)
    .select(['body', 'code'])
    .where('gameId', '=', gameId)
    .execute();
  return rows.map((row) => ({ ...eventOfRow(gameId, row), code: row.code })).sort(compareEvents);
}

export const dismissRefused = (tx, gameId, eventIds) =>
  tx
    .updateTable('refused_events')
    .set({ dismissed: 1 })
    .where('gameId', '=', gameId)
    .where('id', 'in', eventIds)
    .execute();
