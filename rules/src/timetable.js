import { z } from 'zod';
import { id, label } from './fields.js';
import { gameInput, teamInput } from './records.js';

const DAY_MINUTES = 24 * 60;

export const fieldNameSchema = label(60).min(1);
// With no offset, it is the time on the venue's clock.
export const startTimeSchema = z.iso.datetime({ offset: true, local: true });

/** When and where a batch of generated games is played, and who keeps their score. */
export const timetableSchema = z.object({
  startTime: startTimeSchema,
  fields: z.array(fieldNameSchema).min(1).max(64),
  roundMinutes: z
    .int()
    .min(10)
    .max(14 * DAY_MINUTES)
    .default(90),
  ...gameInput.pick({ scorekeeperIds: true, scorekeeperEmails: true }).shape,
});

/** With `legs: 2`, every pairing also has a return game. */
export const roundRobinSchema = timetableSchema.extend({ legs: z.int().min(1).max(4).optional() });

/** `preview` changes nothing. With a preview's `basis`, the change is made only if it would do the same. */
const previewable = { preview: z.boolean().optional(), basis: id.optional() };

export const withdrawalSchema = z.object({
  unplayed: z.enum(['forfeit', 'cancel']).default('forfeit'),
  ...previewable,
});

export const lateTeamSchema = roundRobinSchema
  .extend({
    teamId: id.nullish(),
    ...teamInput.pick({ name: true, country: true }).partial().shape,
    ...previewable,
  })
  .refine(({ teamId, name }) => Boolean(teamId) !== Boolean(name), {
    path: ['name'],
    message: 'Choose a team or type a name',
  });

export const delaySchema = z
  .object({
    day: z.iso.date(),
    fromTime: z.iso.time({ precision: -1 }).optional(),
    laterDays: z.boolean().optional(),
    field: fieldNameSchema.optional(),
    minutes: z.int().min(-DAY_MINUTES).max(DAY_MINUTES).optional(),
    toDay: z.iso.date().optional(),
    toField: fieldNameSchema.optional(),
    ...previewable,
  })
  .refine(({ minutes, toDay, toField }) => minutes || toDay || toField, {
    path: ['minutes'],
    message: 'Give minutes, a day or a field to move to',
  })
  .refine(({ field, toField }) => field || !toField, {
    path: ['field'],
    message: 'Name the field that the games leave',
  });
