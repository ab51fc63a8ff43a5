import { z } from 'zod';
import { country, dayOrYear, divisionType, id, label, name } from './fields.js';
import { codeAnswer, DATES_OUT_OF_ORDER, datesInOrder } from './records.js';

export const MAX_PLACE = 512;

export const identityKind = z.enum(['player', 'team']);

export const mergeInput = z.object({ kind: identityKind, keepId: id, mergeId: id });

export const duplicateDismissal = z.object({ kind: identityKind, ids: z.array(id).length(2) });

export const mergeBatchInput = z.object({ kind: identityKind, expected: z.int().min(1) });

export const splitInput = z.object({ playerId: id, tournamentIds: z.array(id).min(1).max(200) });

const note = label(300).nullish();

export const claimInput = z.object({ playerId: id, note });

export const handoverInput = z.object({ kind: z.enum(['team', 'tournament']), id, organizationId: id, note });

export const inboxBox = z.enum(['waiting', 'sent', 'declined']);

export const inboxAnswer = z.object({
  kind: z.enum(['claim', 'merge', 'team', 'tournament', 'affiliation', 'entry']),
  id: label(129),
  accept: z.boolean(),
});

/** `email` and `code` are the other address's, and `keep` says which of the two the account goes on with. */
export const joinInput = codeAnswer.extend({
  ownCode: codeAnswer.shape.code,
  keep: z.enum(['other', 'own']).default('other'),
});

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
