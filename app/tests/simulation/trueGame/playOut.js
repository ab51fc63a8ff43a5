import { replay } from '@ultimate-tracker/rules/replay';
import assert from 'node:assert/strict';
import { finishGame } from './finish.js';
import { createKeeper } from './keeper.js';
import { createLedger } from './ledger.js';
import { recordGame } from './sideline.js';
import { scoreOf } from './truth.js';

const HOUR_MS = 3_600_000;

/** Most phones keep good time, and a few are hours out. */
const skewOf = (random) =>
  random.chance(0.05) ? random.between(-24, 24) * HOUR_MS : random.between(-3000, 3000);

function assertIsTrueGame(state, { truth, teamIds }, where) {
  const shown = state.points.map(({ teamId, scorerId, assistId, offenceId, ratio, players }) => ({
    goal: [teamId, scorerId, assistId],
    start: [offenceId, ratio],
    players: Object.values(teamIds).map((id) => players[id]?.toSorted()),
  }));
  const played = truth.points.map(({ goal, offence, ratio, lines, plays }) => ({
    goal: [teamIds[goal.team], goal.scorer, goal.assist ?? null],
    start: [teamIds[offence], ratio],
    players: Object.keys(teamIds).map((side) => {
      const subs = plays.filter(({ type, team }) => type === 'sub' && team === side);
      return [...lines[side], ...subs.map(({ players }) => players[1])].sort();
    }),
  }));
  assert.deepEqual(shown, played, `${where} shows the true points`);
  assert.deepEqual(
    [state.closed, state.scoreA, state.scoreB],
    [true, ...scoreOf(truth)],
    `${where} has the result`,
  );
}

/**
 * Records, mends and finishes a true game on up to three phones, and checks every device against it.
 * `setting` is `{world, random, organizer, game, teamIds, truth, shirts, alike}`. Gives the ledger.
 */
export async function playOut(setting) {
  const { world, random, organizer, game } = setting;
  const ledger = createLedger();
  const keepers = [];
  // A player added on the sideline is known by her shirt until she is linked.
  const isSame = (id, player) => id === player || ledger.addedAs.get(id) === player;
  const scene = { ...setting, ledger, isSame };
  const fan = world.addFan(game.id);
  try {
    for (const name of ['Ann', 'Bob', 'Cat'].slice(0, random.pick([1, 2, 2, 3, 3]))) {
      const phone = await world.addPhone(organizer, { skewMs: skewOf(random), ids: random.uuid });
      keepers.push(createKeeper(name, phone, scene));
    }
    await world.settle();
    await recordGame(
      { ...scene, beforePoint: (point) => setting.beforePoint?.(point, keepers, ledger) },
      keepers,
    );
    await finishGame(scene, keepers, fan);

    const { status, scoreA, scoreB, needsReview } = await world.serverGame(game.id);
    assert.deepEqual([status, needsReview, scoreA, scoreB], ['final', false, ...scoreOf(setting.truth)]);
    assertIsTrueGame(replay(fan.log, game), scene, 'the fan');
    for (const { name, view } of keepers) {
      assertIsTrueGame(view().state, scene, `${name}’s phone`);
      assert.equal(view().pending, 0);
    }
    return ledger;
  } catch (error) {
    error.message += `\n${ledger.steps.join('\n')}`;
    throw error;
  } finally {
    fan.leave();
    for (const { phone } of keepers) phone.kill();
    await world.settle();
  }
}
