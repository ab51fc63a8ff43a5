import { replay } from '@ultimate-tracker/rules/replay';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playThroughFaults } from './support/chaos.js';
import { idsOf } from './support/world.js';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 8);

const scoreboardOf = ({ status, scoreA, scoreB, needsReview }) => ({ status, scoreA, scoreB, needsReview });

async function checkAgreement({ world, gameId, sheets, fan, recordedIds }) {
  const [game, log] = [await world.serverGame(gameId), await world.serverLog(gameId)];
  const views = sheets.map((sheet) => sheet.snapshot());
  const refusedIds = views.flatMap(({ refused }) => refused.map(({ event }) => event.id));
  const accountedFor = new Set([...idsOf(log), ...refusedIds]);

  assert.ok(recordedIds.length > 0, 'something was recorded');
  assert.deepEqual(
    recordedIds.filter((id) => !accountedFor.has(id)),
    [],
    'every recorded event is accepted or shown as rejected',
  );
  for (const view of views) {
    assert.equal(view.pending, 0, 'nothing is left pending');
    assert.deepEqual(idsOf(view.log), idsOf(log), 'a phone holds the server’s log');
    assert.deepEqual(scoreboardOf(view.state), scoreboardOf(game));
  }
  assert.deepEqual(fan.log, log, 'the fan holds the server’s log');
  assert.deepEqual(scoreboardOf(replay(fan.log, game)), scoreboardOf(game));
  return {
    recorded: recordedIds.length,
    accepted: idsOf(log).filter((id) => recordedIds.includes(id)).length,
  };
}

test('whatever goes wrong, no event is lost and every device ends on the server’s log', async (t) => {
  const totals = { recorded: 0, accepted: 0 };
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
    await t.test(`seed ${seed}`, async () => {
      const { recorded, accepted } = await playThroughFaults(seed, checkAgreement);
      totals.recorded += recorded;
      totals.accepted += accepted;
    });
  }
  t.diagnostic(
    `${SEEDS} seeds: ${totals.recorded} events recorded, ${totals.accepted} accepted, the rest rejected`,
  );
});
