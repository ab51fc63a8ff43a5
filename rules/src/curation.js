import { z } from 'zod';
import { country, dayOrYear, divisionType, id, label, name } from './fields.js';
import { DATES_OUT_OF_ORDER, datesInOrder } from './records.js';

export const MAX_PLACE = 512;

export const identityKind = z.enum(['player', 'team']);

export const mergeInput = z.object({ kind: identityKind, keepId: id, mergeId: id });

export const duplicateDismissal = z.object({ kind: identityKind, ids: z.array(id).length(2) });

export const entryOwnership = z.object({ disowned: z.boolean() });

const placing = z
  .object({ place: z.int().min(1).max(MAX_PLACE), name: name.optional(), teamId: id.optional() })
  .refine((team) => team.name || team.teamId, { path: ['name'], message: 'Name the team' });

export const pastTournamentInput = z
  .object({
    name,
    startDate: dayOrYear,
    endDate: dayOrYear.optional(),
    country: country.optional(),
    season: label(20).nullish(),
    seriesName: label(120).nullish(),
    divisions: z
      .array(z.object({ name, type: divisionType, placings: z.array(placing).min(1).max(MAX_PLACE) }))
      .min(1)
      .max(30)
      .refine(
        (divisions) => divisions.flatMap(({ placings }) => placings).length <= MAX_PLACE,
        'Too many teams',
      ),
  })
  .refine((dates) => !dates.endDate || datesInOrder(dates), {
    path: ['endDate'],
    message: DATES_OUT_OF_ORDER,
  });
