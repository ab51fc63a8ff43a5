import { z } from 'zod';
import { prepared } from '../storage/queries.js';
import { name } from './values.js';
import { storedEvent } from '@ultimate-tracker/rules/eventInputs';
import { MAX_EVENTS_PER_GAME } from '@ultimate-tracker/rules/events';
import { compareEvents } from '@ultimate-tracker/rules/order';

const archivedEvent = z.discriminatedUnion(
  'type',
  storedEvent.options.map((event) =>
    event.extend({ reason: name.optional(), ...(event.shape.name && { name: name.optional() }) }),
  ),
);

/** A game's log: what scorekeepers upload and what organizers correct. */
export const archivedEvents = z.array(archivedEvent).max(MAX_EVENTS_PER_GAME);

const findBodies = prepared((db, $) => db.selectFrom('events').select('body').where('gameId', '=', $.gameId));

const byKey = ([a], [b]) => (a < b ? -1 : 1);

/** A game's events in order, each with its fields in order, so that one log is always written the same. */
export async function eventsToArchive(db, gameId) {
  const rows = await findBodies(db, { gameId });
  return rows
    .map(({ body }) => Object.fromEntries(Object.entries(JSON.parse(body)).sort(byKey)))
    .sort(compareEvents);
}
