import { correctGame } from '../scoring/corrections.js';
import { loadLog } from '../scoring/log.js';
import { updateRow } from '../storage/queries.js';
import { scheduleGame } from '../tournaments/games.js';

const uncachedLogs = { read: (tx, game) => loadLog(tx, game.id) };

/** A bracket game whose teams are derived from its slot. */
export const scheduleSlotGame = (
  tx,
  actor,
  division,
  { field, startTime, minutes, scorekeeperIds, scorekeeperEmails },
) =>
  scheduleGame(tx, actor, division, {
    stage: 'bracket',
    field,
    startTime,
    minutes,
    scorekeeperIds,
    scorekeeperEmails,
  });

export const correct = (tx, actor, gameId, reason, ...events) =>
  correctGame(tx, uncachedLogs, actor, gameId, { reason, events });

export const cancelGame = (tx, actor, gameId) =>
  correct(tx, actor, gameId, 'Replaced in the bracket', { type: 'cancel' });

const hasRowsIn = (tx, table, gameId) =>
  tx.selectFrom(table).select('id').where('gameId', '=', gameId).limit(1).executeTakeFirst();

/** Removes unplayed slots with their games. A game that holds voided or refused events is cancelled instead. */
export async function removeSlots(tx, actor, slots) {
  for (const { id } of slots) await tx.deleteFrom('bracket_slots').where('id', '=', id).execute();
  for (const { gameId } of slots.filter(({ game }) => game && !game.cancelled)) {
    if ((await hasRowsIn(tx, 'events', gameId)) || (await hasRowsIn(tx, 'refused_events', gameId))) {
      await updateRow(tx, 'games', gameId, { walkover: 0 });
      await cancelGame(tx, actor, gameId);
    } else {
      await tx.deleteFrom('games').where('id', '=', gameId).execute();
    }
  }
}
