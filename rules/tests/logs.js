import { randomUUID } from 'node:crypto';
import { completeEvent } from '../src/events.js';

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
