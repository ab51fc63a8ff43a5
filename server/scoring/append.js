import { afterResult } from '../competition/afterResult.js';
import { refreshEntries } from '../history/refresh.js';
import { announceChange, announceEvents, announceScore } from '../live/messages.js';
import { insertMany, prepared } from '../storage/queries.js';
import { entryIdsOfGame } from '../tournaments/entries.js';
import { eventRow } from './log.js';
import { derivedColumns, saveDerivedColumns, saveLines } from './projection.js';

const SCOREBOARD_COLUMNS = new Set(['status', 'scoreA', 'scoreB', 'needsReview']);

const insertEvent = prepared((db, $) =>
  db.insertInto('events').values({ gameId: $.gameId, id: $.id, authorId: $.authorId, body: $.body }),
);

/**
 * Stores events that have been judged, and in the same transaction everything that follows from them.
 * `sheet` is the game before them, and `next` is `extended(sheet, events)`.
 */
export async function appendEvents(tx, actor, sheet, next) {
  const before = sheet.game;
  const rows = next.events.map((event) => eventRow({ ...event, authorId: actor.userId }));
  if (rows.length === 1) await insertEvent(tx, rows[0]);
  else await insertMany(tx, 'events', rows);

  const derived = derivedColumns(next.state, next.log.length, { finalAt: before.finalAt, now: actor.now });
  const changed = await saveDerivedColumns(tx, before, derived);
  await saveLines(tx, sheet.lines, next.lines);

  const game = { ...before, ...derived };
  announceEvents(tx, game, next.events);
  if (changed.some((column) => SCOREBOARD_COLUMNS.has(column))) announceScore(tx, game);
  if (before.status === 'final' || game.status === 'final') {
    await afterResult(tx, game);
    await refreshEntries(tx, await entryIdsOfGame(tx, game));
    announceChange(tx, game.tournamentId);
  }
}
