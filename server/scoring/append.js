import { insertMany, prepared } from '../storage/queries.js';
import { touch } from '../storage/touched.js';
import { eventRow } from './log.js';

const insertEvent = prepared((db, $) =>
  db.insertInto('events').values({ gameId: $.gameId, id: $.id, authorId: $.authorId, body: $.body }),
);

/** Stores events that have been judged. `sheet` is the game before them, and `next` is `extended(sheet, events)`. */
export async function appendEvents(tx, actor, sheet, next) {
  const rows = next.events.map((event) => eventRow({ ...event, authorId: actor.userId }));
  if (rows.length === 1) await insertEvent(tx, rows[0]);
  else await insertMany(tx, 'events', rows);
  touch(tx, 'game', sheet.game.id, { sheet, next, now: actor.now });
}
