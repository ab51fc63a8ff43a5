import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replay } from '../src/replay.js';
import { gameSheets } from '../src/stats.js';

const GAME = { teamAId: 'a', teamBId: 'b', divisionType: 'open', pointCap: 99, halfAt: 99 };
const team = fc.constantFrom('a', 'b');

test('one team’s offence is the other’s defence, and someone on every line has her team’s points', () => {
  const property = fc.property(
    team,
    fc.array(team, { minLength: 1, maxLength: 20 }),
    fc.nat(20),
    (pullerId, goals, half) => {
      const events = [
        { type: 'pullStart', teamId: pullerId },
        ...goals.flatMap((teamId, index) => [
          ...(index === half ? [{ type: 'half' }] : []),
          { type: 'line', teamId: 'a', playerIds: ['ana'] },
          { type: 'goal', teamId },
        ]),
        { type: 'end' },
      ];
      const log = events.map((event, index) => ({
        ...event,
        id: String(index),
        seq: index + 1,
        deviceId: 'phone',
      }));
      const [a, b] = gameSheets(replay(log, GAME));

      assert.deepEqual(
        [a.team.offencePoints, a.team.defencePoints],
        [b.team.defencePoints, b.team.offencePoints],
      );
      assert.equal(a.team.holds + a.team.breaks, goals.filter((teamId) => teamId === 'a').length);
      assert.equal(a.team.holds + b.team.breaks, a.team.offencePoints);
      assert.deepEqual([a.players[0].holds, a.players[0].breaks], [a.team.holds, a.team.breaks]);
    },
  );
  fc.assert(property, { seed: 13 });
});
