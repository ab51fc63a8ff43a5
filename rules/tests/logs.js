import { randomUUID } from 'node:crypto';
import { completeEvent } from '../src/events.js';
import { seenBy } from '../src/overlap.js';

export const GAME = { teamAId: 'A', teamBId: 'B', divisionType: 'mixed', pointCap: 15, halfAt: 8 };

/** Events from `[type, fields]` pairs, numbered on from `after`, as one device records them. */
export const recorded = (steps, { deviceId = 'one', after = 0 } = {}) =>
  steps.map(([type, fields], index) =>
    completeEvent({
      id: randomUUID(),
      seq: after + index + 1,
      deviceId,
      createdAt: '2026-06-01T10:00:00Z',
      type,
      ...fields,
    }),
  );

export const pull = (teamId = 'A', ratio = 'W4') => ['pullStart', { teamId, ratio }];
export const goals = (teamId, count) => Array(count).fill(['goal', { teamId }]);
export const followedBy = (log, steps, deviceId) => [
  ...log,
  ...recorded(steps, { deviceId, after: log.at(-1).seq }),
];
export const idsOf = (events) => events.map(({ id }) => id);

/** A log once a console has recorded one action on top of it, `second`s into the game. */
export function act(log, drafts, { deviceId = 'one', second = 0 } = {}) {
  const shared = {
    createdAt: new Date(Date.UTC(2026, 5, 1, 10, 0, second)).toISOString(),
    seen: seenBy(deviceId, log),
    actionId: randomUUID(),
  };
  const steps = drafts.map((draft) => [draft.type, { ...shared, ...draft }]);
  return [...log, ...recorded(steps, { deviceId, after: log.at(-1)?.seq })];
}
