import { z } from 'zod';
import { prepared } from '../storage/queries.js';
import { name, ordinal } from './values.js';
import { correctionsInput, playEvent } from '@ultimate-tracker/rules/eventInputs';
import { MAX_EVENTS_PER_GAME } from '@ultimate-tracker/rules/events';
import { id } from '@ultimate-tracker/rules/fields';
import { compareEvents } from '@ultimate-tracker/rules/order';

const orderFields = {
  ...playEvent.options[0].pick({ id: true, deviceId: true, createdAt: true }).shape,
  seq: ordinal,
};
const correctionFields = { reason: name.optional(), correctedBy: id.optional() };

const archivedEvent = z.discriminatedUnion(
  'type',
  correctionsInput.shape.events.element.options.map((event) =>
    event.extend({
      ...orderFields,
      ...correctionFields,
      // The server keeps no empty list.
      ...(event.shape.type.value === 'line' && { playerIds: event.shape.playerIds.optional() }),
      ...(event.shape.type.value === 'review' && { through: event.shape.through.default([]) }),
    }),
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
