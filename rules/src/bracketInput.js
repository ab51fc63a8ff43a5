import { z } from 'zod';
import { id } from './fields.js';
import { fieldNameSchema, startTimeSchema, timetableSchema } from './timetable.js';

export const MAX_BRACKET_TEAMS = 64;
export const PLACEMENTS = ['none', 'third', 'all'];

const ordinal = z.int().min(1).max(256);

const sourceSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('pool'), poolId: id, rank: ordinal }),
  z.object({ kind: z.enum(['winner', 'loser']), round: ordinal, position: ordinal }),
  z.object({ kind: z.literal('team'), teamId: id }),
]);

export const bracketSeedSchema = timetableSchema
  .partial({ startTime: true, fields: true })
  .extend({
    divisionId: id.optional(),
    advancePerPool: ordinal.optional(),
    teamIds: z
      .array(id)
      .max(MAX_BRACKET_TEAMS)
      .refine((ids) => new Set(ids).size === ids.length, 'A team can be seeded only once')
      .optional(),
    placement: z.enum(PLACEMENTS).default('none'),
    replace: z.boolean().default(false),
  })
  .refine((input) => !input.teamIds || input.divisionId, {
    path: ['divisionId'],
    message: 'Name the division that these teams play in',
  });

export const placementGameSchema = z.object({
  divisionId: id,
  sourceA: sourceSchema,
  sourceB: sourceSchema,
  place: ordinal,
  field: fieldNameSchema.nullish(),
  startTime: startTimeSchema.nullish(),
});

export const slotSourcesSchema = z.object({
  sourceA: sourceSchema.optional(),
  sourceB: sourceSchema.optional(),
});

export const slotResolutionSchema = z.object({ action: z.enum(['keep', 'replay']) });
