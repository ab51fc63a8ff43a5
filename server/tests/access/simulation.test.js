import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { writeLook } from '../../../scripts/web/look.js';
import { scratchFolder } from '../support/database.js';
import * as asking from './simulation/asking.js';
import * as curating from './simulation/curating.js';
import * as hosting from './simulation/hosting.js';
import { inspect } from './simulation/inspect.js';
import { play, roster } from './simulation/playing.js';
import { openWorld } from './simulation/world.js';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 3);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const [PEOPLE, ROUNDS, STEPS_A_ROUND] = [5, 6, 25];

const { enter, host, found, invite, leave, publish, addOrganizer, renameEntry } = hosting;
const STEPS = [
  ...[enter, enter, enter, roster, roster, roster, roster, play, play],
  ...[host, invite, leave, publish, addOrganizer, renameEntry],
  ...Object.values(curating),
  curating.editPlayer,
  ...Object.values(asking),
  asking.acceptRequest,
];

const { dataDir: webBuild, remove } = await scratchFolder();
after(remove);
await copyFile(new URL('../../../app/public/index.html', import.meta.url), join(webBuild, 'index.html'));
await writeLook(webBuild, '');

async function live(world) {
  for (let count = 0; count < PEOPLE; count++) await world.signUp();
  for (const person of world.people.slice(0, 2)) await found(world, person);
  while (world.tournaments.length < 2) await host(world);
  for (let round = 0; round < ROUNDS; round++) {
    for (let step = 0; step < STEPS_A_ROUND; step++) {
      await world.random.pick(STEPS)(world);
      world.hearSockets();
    }
    await inspect(world);
  }
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
  test(`nobody changes or reads more than the rules allow, seed ${seed}`, async () => {
    const world = await openWorld(seed, webBuild);
    try {
      await live(world);
    } catch (error) {
      console.error(world.steps.join('\n'));
      throw error;
    } finally {
      await world.close();
    }
  });
}
