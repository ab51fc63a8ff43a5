import { z } from 'zod';
import { LONGEST_GAME_MINUTES } from './bookings.js';
import * as field from './fields.js';
import { limitFields } from './formatInput.js';
import { shirt } from './shirts.js';

export const MAX_ROSTER = 200;
const { id, name } = field;

export const codeRequest = z.object({ email: field.email });

export const codeAnswer = codeRequest.extend({
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'The code has six digits'),
});

export const accountChange = z
  .object({
    displayName: name,
    gender: field.gender,
    country: field.country,
    locale: z
      .string()
      .regex(/^[a-z]{2,3}(-\w{2,8})?$/)
      .nullable(),
  })
  .partial();

const tournament = z.object({
  name,
  country: field.country,
  startDate: field.dayOrYear,
  endDate: field.dayOrYear,
  status: z.enum(['draft', 'live', 'finished']).optional(),
  timeZone: field.timeZone.optional(),
  organizationId: id.nullish(),
  season: field.label(20).nullish(),
  seriesName: field.label(120).nullish(),
});

export const datesInOrder = ({ startDate, endDate }) => endDate >= startDate.slice(0, endDate.length);
export const DATES_OUT_OF_ORDER = 'Cannot be before the start date';

export const tournamentInput = tournament.refine(datesInOrder, {
  path: ['endDate'],
  message: DATES_OUT_OF_ORDER,
});
export const tournamentChange = tournament.partial();

export const divisionInput = z.object({
  tournamentId: id,
  name,
  type: field.divisionType,
  ...limitFields((limit) => limit.optional()),
  tiebreak: z.enum(['default', 'wfdf']).optional(),
});
export const divisionChange = divisionInput.omit({ tournamentId: true }).partial();

export const teamInput = z.object({
  name,
  country: field.country,
  divisionId: id.nullish(),
  logoUrl: field.logoUrl.nullish(),
  clubId: id.nullish(),
});
export const teamChange = teamInput.omit({ divisionId: true }).partial();

export const entryInput = z.object({ divisionId: id, teamId: id });
export const entryChange = teamInput.pick({ name: true, logoUrl: true }).partial();

export const playerInput = z.object({
  name,
  gender: field.gender,
  email: field.email.nullish(),
  hidden: z.boolean().optional(),
});
export const playerChange = playerInput.partial();

export const rosterEntryChange = z.object({
  number: shirt.nullish(),
  captain: z.boolean().optional(),
});
const knownRosterPlayer = rosterEntryChange.extend({ playerId: id });
export const rosterEntryInput = knownRosterPlayer.extend({ tournamentId: id, teamId: id });

export const rosterInput = z.object({
  tournamentId: id,
  teamId: id,
  players: z
    .array(z.union([knownRosterPlayer, playerInput.extend(rosterEntryChange.shape)]))
    .min(1)
    .max(MAX_ROSTER),
});

export const poolInput = z.object({ divisionId: id, name, teamIds: z.array(id).max(128) });
export const poolChange = poolInput.omit({ divisionId: true }).partial();

export const gameInput = z.object({
  divisionId: id,
  poolId: id.nullish(),
  teamAId: id.nullish(),
  teamBId: id.nullish(),
  label: field.label(120).nullish(),
  field: field.label(60).nullish(),
  // With no offset, it is the time on the venue's clock.
  startTime: z.iso.datetime({ offset: true, local: true }).nullish(),
  minutes: z.int().min(10).max(LONGEST_GAME_MINUTES).nullish(),
  scorekeeperIds: z.array(id).max(20).optional(),
  scorekeeperEmails: z.array(field.email).max(20).optional(),
});
export const gameChange = gameInput.omit({ divisionId: true }).partial();
