import { replay } from '@ultimate-tracker/rules/replay';
import assert from 'node:assert/strict';
import { setImmediate as settleCallbacks } from 'node:timers/promises';
import { mixUpsIn } from './ledger.js';
import { mendAll } from './mender.js';
import { reviewAsWitness } from './reviewer.js';

const CHANCES = {
  handover: 0.2,
  signal: 0.22,
  restart: 0.06,
  wrongName: 0.08,
  missed: 0.05,
  doubled: 0.04,
  slippedUndo: 0.05,
  mendsNow: 0.3,
  reviewsNow: 0.5,
  networkFault: 0.12,
};

export const deskOf = (keeper) => ({
  name: keeper.name,
  view: keeper.view,
  idOf: keeper.idOf,
  gameNow: () => keeper.view().game,
  mend(drafts) {
    keeper.actions.mend(drafts);
    return keeper.view().log.at(-1);
  },
});

export function comeOnline({ link, sync, live }) {
  link.online = true;
  sync?.flush();
  live.wake();
}

/** Has fallible `keepers` record the scene's true game, point by point, over a bad network. */
export async function recordGame(scene, keepers) {
  const { world, random, truth, ledger, teamIds } = scene;
  const { network, time } = world;
  const watched = new Map(keepers.map((keeper) => [keeper, []]));
  let onDuty = [keepers[0]];
  let point = 0;
  const errs = (chance, keeper, what) =>
    random.chance(chance) && ledger.disturb(point, `${keeper.name} ${what}`);

  async function pass(seconds) {
    await settleCallbacks();
    while (network.requests.length > 0) {
      const fate = random.chance(CHANCES.networkFault) ? random.pick(network.fates) : 'deliver';
      await network.carry(network.requests[0], fate);
    }
    if (random.chance(0.7)) for (const reply of network.replies.splice(0)) reply();
    // Sockets matter to a console only while there are two.
    if (keepers.length > 1 || seconds > 30)
      for (const socket of [...network.sockets]) await network.pump(socket);
    time.advance(seconds * 1000);
  }

  /** Each keeper on duty taps in turn, a moment apart. */
  async function everyone(tap) {
    for (const keeper of random.draw(onDuty, onDuty.length)) {
      if (keeper.prepare()) tap(keeper);
      else ledger.disturb(point);
      await pass(random.between(1, 2));
    }
  }

  function changeShift() {
    onDuty = random.draw(keepers, random.chance(0.35) ? 2 : 1);
    // With a wrong clock and no goal to go by, a phone's half-recorded point can land after the last.
    ledger.disturb(truth.points.length);
    ledger.disturb(point, `on duty: ${onDuty.map(({ name }) => name).join(' and ')}`);
  }

  async function betweenPoints(keeper) {
    const { phone, name } = keeper;
    if (random.chance(CHANCES.signal)) {
      if (phone.link.online) phone.link.online = false;
      else comeOnline(phone);
      ledger.say(`${name} is ${phone.link.online ? 'online' : 'offline'}`);
    }
    if (random.chance(CHANCES.restart)) {
      await settleCallbacks();
      await phone.launch();
      keeper.open();
    }
    if (!onDuty.includes(keeper)) return;
    if (keeper.view().state.needsReview && random.chance(CHANCES.reviewsNow)) {
      keeper.actions.recordAnyway([reviewAsWitness(keeper.view(), ledger)]);
    }
    const { state } = keeper.view();
    if (!state.needsReview && !state.closed && random.chance(CHANCES.mendsNow)) {
      await mendAll(deskOf(keeper), scene, (found) => found.soFar(watched.get(keeper)));
    }
    keeper.prepare();
  }

  /** A team-mate of the same gender who is not among `players`. */
  const mistakenFor = (player, players) =>
    random.pick(scene.alike(player).filter((other) => !players.includes(other))) ?? player;

  function recordGoal(keeper, { goal, lines }) {
    watched.get(keeper).push(point);
    if (errs(CHANCES.missed, keeper, 'misses the goal')) return;
    const seen = { ...goal };
    const role = random.pick(['scorer', 'assist']);
    if (errs(CHANCES.wrongName, keeper, `gets the ${role} wrong`)) {
      seen[role] = random.pick([
        null,
        ...lines[goal.team].filter((one) => one !== goal.scorer && one !== goal.assist),
      ]);
    }
    const meaning = { what: `goal ${point}`, point };
    keeper.goal(meaning, seen);
    if (point === truth.points.length - 1 || keeper.step().kind === 'win') return;
    if (keeper.view().undoable.at(-1)?.deviceId !== keeper.view().deviceId) return;

    if (errs(CHANCES.doubled, keeper, 'taps the goal twice') && keeper.prepare()) keeper.goal(meaning, seen);
    else if (random.chance(CHANCES.slippedUndo)) {
      keeper.actions.undo();
      if (!errs(0.3, keeper, 'undoes the goal and does not notice')) keeper.actions.putBack();
    }
  }

  /** A phone that lacks some of the game so far files what it records under the wrong point. */
  function noteWhoIsBehind() {
    for (const { view } of onDuty) {
      const { points, needsReview } = view().state;
      const reached = points.length === 0 ? 0 : ledger.pointOf(points.at(-1).goal) + 1;
      if (reached === point && !needsReview && onDuty.length === 1) continue;
      for (let index = Math.min(reached, point); index <= point; index++) ledger.disturb(index);
    }
  }

  for (; point < truth.points.length; point++) {
    const played = truth.points[point];
    ledger.say(`— point ${point + 1}`);
    if (keepers.length > 1 && random.chance(CHANCES.handover)) changeShift();
    await scene.beforePoint?.(point);
    for (const keeper of keepers) await betweenPoints(keeper);
    await pass(random.between(35, 60));
    noteWhoIsBehind();

    if (played.opensHalf) {
      await everyone((keeper) => {
        const isOnOffer = keeper.view().state.halfAfterPoint === null;
        if (isOnOffer && !errs(CHANCES.missed, keeper, 'misses half time'))
          keeper.actions.record({ type: 'half' });
      });
    }
    await everyone((keeper) => {
      for (const side of Object.keys(teamIds)) {
        const line = [...played.lines[side]];
        if (errs(CHANCES.wrongName, keeper, `gets ${side}’s line wrong`))
          line[0] = mistakenFor(line[0], line);
        keeper.setLine(side, line);
      }
    });
    for (const [index, play] of played.plays.entries()) {
      await pass(random.between(8, 30));
      if (keepers.length > 1 && random.chance(0.04)) changeShift();
      noteWhoIsBehind();
      await everyone(
        (keeper) =>
          errs(CHANCES.missed, keeper, `misses a ${play.type}`) ||
          keeper.play(`play ${point}.${index}`, play),
      );
    }
    await pass(random.between(10, 40));
    await everyone((keeper) => recordGoal(keeper, played));

    const published = replay(await world.serverLog(scene.game.id), scene.game);
    if (!published.needsReview)
      assert.deepEqual(mixUpsIn(published, ledger), [], 'no mix-up is published unflagged');
  }
}
