import { chunk, range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../../server/sample/random.js';
import { setUpGame } from '../../../server/tests/support/fixtures.js';
import { openWorld } from './support/world.js';
import { playOut } from './trueGame/playOut.js';
import { figuresOf, inventGame } from './trueGame/truth.js';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 15);
const SEEDS_A_SERVER = 25;

/** The organizer takes a player off the roster, before the game or during it, and puts her back afterwards. */
function rosterEdits({ random, organizer, game }) {
  const team = random.pick([game.teamA, game.teamB]);
  const { rosterEntryId, playerId, number } = random.pick(team.roster);
  const atPoint = random.chance(0.4) ? random.between(0, 3) : null;
  return {
    async beforePoint(point, keepers, ledger) {
      if (point !== atPoint) return;
      ledger.say(`#${number} is taken off the roster`);
      await organizer.send('DELETE', `/admin/roster-entries/${rosterEntryId}`);
      for (const { actions } of keepers) actions.reload();
    },
    restoreRosters: () =>
      organizer.post('/admin/roster-entries', {
        tournamentId: game.tournamentId,
        teamId: team.id,
        playerId,
        number,
      }),
  };
}

async function playSeed(world, seed) {
  const random = createRandom(seed);
  const organizer = await world.signIn(`organizer-${seed}@example.org`);
  const pointCap = random.pick([4, 5, 7]);
  const division = { pointCap, halfAt: Math.ceil(pointCap / 2) };
  const { game, teamA, teamB } = await setUpGame(organizer, { division });
  const squadOf = ({ women, men }) => ({ women, men });
  const truth = inventGame(random, { A: squadOf(teamA), B: squadOf(teamB) }, division);
  const players = [...game.teamA.roster, ...game.teamB.roster];
  const setting = {
    world,
    random,
    organizer,
    game,
    truth,
    teamIds: { A: teamA.id, B: teamB.id },
    shirts: new Map(players.map((player) => [player.playerId, player])),
    alike: (player) =>
      [teamA.women, teamA.men, teamB.women, teamB.men].find((group) => group.includes(player)),
  };
  const ledger = await playOut({ ...setting, ...rosterEdits(setting) });

  for (const { playerId, name } of players) {
    const { goals, assists, blocks, gamesPlayed } = (await world.read(`/players/${playerId}`)).totals;
    const career = { goals, assists, blocks, gamesPlayed };
    assert.deepEqual(career, figuresOf(truth, playerId), `${name}’s career\n${ledger.steps.join('\n')}`);
  }
  return ledger;
}

test('however it is recorded, a game can be mended until every device and career shows it as played', async (t) => {
  const totals = { shown: 0, right: 0, mends: 0 };
  for (const seeds of chunk(range(FIRST_SEED, FIRST_SEED + SEEDS), SEEDS_A_SERVER)) {
    const world = await openWorld({ inMemory: true });
    for (const seed of seeds) {
      await t.test(`seed ${seed}`, async () => {
        const { reviews, mends } = await playSeed(world, seed);
        totals.shown += reviews.shown;
        totals.right += reviews.right;
        totals.mends += mends;
      });
    }
    await world.close();
  }
  t.diagnostic(
    `${SEEDS} seeds: ${totals.mends} mends; ${totals.right} of ${totals.shown} proposals right untouched`,
  );
});
