import { z } from 'zod';
import { MAX_BATCH, MAX_DEVICES, MAX_EVENTS_PER_GAME } from './events.js';
import { gender, id, label, name, pointCount } from './fields.js';
import { limitFields } from './formatInput.js';
import { shirt } from './shirts.js';

const eventId = z.guid();
const seq = z.int().min(1).max(1_000_000);
// The server numbers a correction one past the last event, so it can pass what a device may send.
const anySeq = z.int().min(1);
const deviceId = label(100).min(1);
export const score = z.int().min(0).max(999);
const ratio = z.enum(['W4', 'M4']);
const players = z.array(id).max(30);
const credit = { scorerId: id.nullish(), assistId: id.nullish(), assistUnknown: z.boolean().nullish() };

const mapFields = (shape, change) =>
  Object.fromEntries(Object.entries(shape).map(([key, value]) => [key, change(value)]));

const placeable = mapFields(
  {
    pullStart: { teamId: id, ratio: ratio.nullish(), ...limitFields((limit) => limit.nullish()) },
    line: { teamId: id, playerIds: players.default([]) },
    block: { teamId: id, playerIds: z.array(id).max(1).nullish() },
    turnover: { teamId: id.nullish() },
    goal: { teamId: id, ...credit },
    sub: { teamId: id, playerIds: z.array(id).length(2) },
    timeout: { teamId: id.nullish() },
    half: {},
    cap: { pointCap: pointCount },
    end: {},
  },
  (fields) => ({ ...fields, beforeEventId: eventId.nullish() }),
);

/** Someone who plays and is not on the roster, as the scorekeeper knows them. */
export const addedPlayerFields = {
  number: shirt.nullish(),
  name: name.nullish(),
  gender: gender.nullish(),
};

const playFields = {
  ...placeable,
  player: { teamId: id, playerId: id, ...addedPlayerFields },
  amend: {
    targetEventId: eventId,
    ...credit,
    playerIds: players.nullish(),
    teamId: id.nullish(),
    ratio: ratio.nullish(),
  },
  undo: { targetEventId: eventId, mend: z.boolean().nullish() },
  redo: { targetEventId: eventId },
  review: {
    through: z
      .array(z.object({ deviceId, seq: anySeq }))
      .max(MAX_DEVICES)
      .default([]),
    keep: z.array(eventId).max(MAX_EVENTS_PER_GAME).nullish(),
    fromSeq: anySeq.nullish(),
  },
};

const figure = score.nullish();
const organizerFields = {
  // Either both scores, or only the winner as `teamId`.
  result: { scoreA: score.nullish(), scoreB: score.nullish(), teamId: id.nullish() },
  // `teamId` gave the game up; with none, both teams did.
  forfeit: { teamId: id.nullish() },
  cancel: {},
  boxScore: {
    lines: z
      .array(z.object({ teamId: id, playerId: id, goals: figure, assists: figure, blocks: figure }))
      .max(400),
  },
  // Whoever the scoresheet names as `listedId` is the rostered `playerId`.
  link: { teamId: id, listedId: id, playerId: id },
};

const unionOf = (fieldsByType, shared) =>
  z.discriminatedUnion(
    'type',
    Object.entries(fieldsByType).map(([type, fields]) =>
      z.object({ type: z.literal(type), ...shared, ...fields }),
    ),
  );

const deviceFields = {
  id: eventId,
  seq,
  deviceId,
  createdAt: z.iso.datetime({ offset: true }).max(40),
  actionId: eventId.nullish(),
  seen: z
    .record(deviceId, anySeq)
    .refine((seen) => Object.keys(seen).length <= MAX_DEVICES, `At most ${MAX_DEVICES} devices`)
    .nullish(),
};

/** What a scorekeeper's device uploads. */
export const playEvent = unionOf(playFields, { ...deviceFields, gameId: id.nullish() });

export const correctionReason = label(300).min(1);

/** What an organizer sends. The server adds the order fields; an `id` makes a retry safe. */
export const correctionsInput = z.object({
  reason: correctionReason,
  events: z
    .array(unionOf({ ...playFields, ...organizerFields }, { id: eventId.optional() }))
    .min(1)
    .max(MAX_BATCH),
});

/** Any event that a log can hold, as the server keeps it. */
export const storedEvent = unionOf(
  { ...playFields, ...organizerFields },
  { ...deviceFields, seq: anySeq, reason: correctionReason.optional(), correctedBy: id.optional() },
);
