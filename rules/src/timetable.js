import { z } from 'zod';
import { label } from './fields.js';
import { gameInput } from './records.js';

const MINUTE_MS = 60_000;

export const fieldNameSchema = label(60).min(1);
// With no offset, it is the time on the venue's clock.
export const startTimeSchema = z.iso.datetime({ offset: true, local: true });

/** When and where a batch of generated games is played, and who keeps their score. */
export const timetableSchema = z.object({
  startTime: startTimeSchema,
  fields: z.array(fieldNameSchema).min(1).max(64),
  roundMinutes: z.int().min(10).max(1440).default(90),
  ...gameInput.pick({ scorekeeperIds: true, scorekeeperEmails: true }).shape,
});

/**
 * Gives each game of each round a field and a start time. A round with more games than fields
 * runs in waves, and the next round waits for its last wave, so no team is due in two places.
 */
export function layOutRounds(rounds, { startTime, fields, roundMinutes }) {
  const fieldNames = [...new Set(fields)];
  const startOf = (wave) => new Date(Date.parse(startTime) + wave * roundMinutes * MINUTE_MS).toISOString();
  let firstWave = 0;
  return rounds.flatMap((round) => {
    const timed = round.map((game, index) => ({
      ...game,
      field: fieldNames[index % fieldNames.length],
      startTime: startOf(firstWave + Math.floor(index / fieldNames.length)),
    }));
    firstWave += Math.ceil(round.length / fieldNames.length);
    return timed;
  });
}
