import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../sample/random.js';
import { startTestServer } from '../support/testServer.js';
import { checkEnd, checkStep } from './weekend/checks.js';
import { deskOf, look } from './weekend/desk.js';
import { setUpWeekend } from './weekend/setUp.js';
import * as steps from './weekend/steps.js';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 8);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS_A_SERVER = 20;
const MAX_CLOSING_STEPS = 400;

const ODDS = [
  [10, steps.play],
  [3, steps.settleTie],
  [2, steps.seed, steps.overturn, steps.settleFlag],
  [1, steps.withdraw, steps.addLateTeam, steps.rain, steps.shorten, steps.schedulePools],
].flatMap(([weight, ...alike]) => Array(weight).fill(alike).flat());

async function runWeekend(desk, seed, log) {
  const random = createRandom(seed);
  const weekend = await setUpWeekend(desk, random);
  let seen = await look(weekend);
  async function take(step) {
    const taken = await step(weekend, seen);
    if (!taken) return false;
    log.push(taken.did);
    const before = seen;
    seen = await look(weekend);
    checkStep(weekend, seen, before, taken);
    return true;
  }

  await take(steps.schedulePools);
  if (random.chance(0.7)) await take(steps.seed);
  for (let left = random.between(6, 20); left > 0; left -= 1) await take(random.pick(ODDS));
  if (seen.slots.length === 0) await take(steps.seed);

  // The organizer deals with all that waits. Some sheets are put right only after the final.
  const playOn = (...given) => steps.play(...given, { fallible: false });
  const closing = [steps.settleTie, steps.settleFlag, playOn, steps.overturn];
  for (let at = 0; at < closing.length; at = (await take(closing[at])) ? 0 : at + 1) {
    assert.ok(log.length < MAX_CLOSING_STEPS, 'the weekend never ends');
  }
  checkEnd(weekend, seen);
}

for (let first = FIRST_SEED; first < FIRST_SEED + SEEDS; first += SEEDS_A_SERVER) {
  const last = Math.min(first + SEEDS_A_SERVER, FIRST_SEED + SEEDS) - 1;
  test(`weekends ${first} to ${last} keep a sound timetable and end in places that were earned`, async (context) => {
    const server = await startTestServer();
    context.after(() => server.close());
    const desk = deskOf(server, await server.signIn('organizer@example.org'));
    for (let seed = first; seed <= last; seed += 1) {
      const log = [];
      await runWeekend(desk, seed, log).catch((error) => {
        throw new Error(`Seed ${seed}: ${error.message}\nafter these steps:\n  ${log.join('\n  ')}`, {
          cause: error,
        });
      });
    }
  });
}
