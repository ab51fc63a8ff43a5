import { z } from 'zod';
import { MAX_BATCH } from './events.js';
import { id, label, pointCount } from './fields.js';

const eventId = z.guid();
const seq = z.int().min(1).max(1_000_000);
const deviceId = label(100).min(1);
export const score = z.int().min(0).max(999);
const credit = { scorerId: id.nullish(), assistId: id.nullish() };

const playFields = {
  pullStart: {
    teamId: id,
    ratio: z.enum(['W4', 'M4']).nullish(),
    pointCap: pointCount.nullish(),
    halfAt: pointCount.nullish(),
  },
  line: { teamId: id, playerIds: z.array(id).max(30) },
  block: { teamId: id, playerIds: z.array(id).max(1).nullish() },
  turnover: { teamId: id.nullish() },
  goal: { teamId: id, ...credit },
  sub: { teamId: id, playerIds: z.array(id).length(2) },
  timeout: { teamId: id.nullish() },
  half: {},
  end: {},
  undo: { targetEventId: eventId },
  review: { through: z.array(z.object({ deviceId, seq })).max(12) },
};

const organizerFields = {
  amend: { targetEventId: eventId, ...credit },
  // Either both scores, or only the winner as `teamId`.
  result: { scoreA: score.nullish(), scoreB: score.nullish(), teamId: id.nullish() },
  // `teamId` gave the game up; with none, both teams did.
  forfeit: { teamId: id.nullish() },
  cancel: {},
};

const unionOf = (fieldsByType, shared) =>
  z.discriminatedUnion(
    'type',
    Object.entries(fieldsByType).map(([type, fields]) =>
      z.object({ type: z.literal(type), ...shared, ...fields }),
    ),
  );

/** What a scorekeeper's device uploads. */
export const playEvent = unionOf(playFields, {
  id: eventId,
  gameId: id.nullish(),
  seq,
  deviceId,
  createdAt: z.iso.datetime({ offset: true }).max(40),
});

export const correctionReason = label(300).min(1);

/** What an organizer sends. The server adds the order fields; an `id` makes a retry safe. */
export const correctionsInput = z.object({
  reason: correctionReason,
  events: z
    .array(unionOf({ ...playFields, ...organizerFields }, { id: eventId.optional() }))
    .min(1)
    .max(MAX_BATCH),
});
