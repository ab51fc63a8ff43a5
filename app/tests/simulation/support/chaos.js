import { voidingsOf } from '@ultimate-tracker/rules/takeBack';
import fc from 'fast-check';
import { setImmediate as settleCallbacks } from 'node:timers/promises';
import { setUpGame } from '../../../../server/tests/support/fixtures.js';
import { proposedReview } from './match.js';
import { openWorld } from './world.js';

const STEPS = 250;
const HOUR_MS = 3_600_000;

function createDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 12 });
  const below = (limit) => rolls.pop() % limit;
  const hex = () =>
    below(2 ** 30)
      .toString(16)
      .padStart(8, '0');
  const pick = (choices) => choices[below(choices.length)];
  return {
    below,
    pick,
    weighted: (table) => pick(table.flatMap(([weight, choice]) => Array(weight).fill(choice))),
    newId: () => `${hex()}-0000-4000-8000-0000${hex()}`,
  };
}

/** What a scorekeeper might tap next, given what their own phone shows. */
function nextTap({ state, log, undoable, redoable }, teams, dice) {
  const team = dice.pick(teams);
  const teamId = team.id;
  if (state.needsReview && dice.below(3) === 0) return [proposedReview({ log, state })];
  if (!state.possession) return [{ type: 'pullStart', teamId, ratio: 'W4' }];
  if (undoable.length > 0 && dice.below(state.capReached ? 1 : 6) === 0) return voidingsOf(undoable);
  if (redoable.length > 0 && dice.below(3) === 0) return voidingsOf(redoable);
  const goal = { type: 'goal', teamId, scorerId: dice.pick(team.women) };
  return dice.weighted([
    [30, [{ ...goal, assistId: dice.pick(team.men) }]],
    [5, [{ type: 'block', teamId, playerIds: [goal.scorerId] }, goal]],
    [15, [{ type: 'block', teamId, playerIds: [dice.pick(team.men)] }]],
    [20, [{ type: 'turnover', teamId: state.possession }]],
    [15, [{ type: 'line', teamId, playerIds: [...team.women.slice(0, 4), ...team.men.slice(0, 3)] }]],
    [2, [{ type: 'line', teamId, playerIds: team.women }]],
    [3, [{ type: 'half' }]],
    [1, [{ type: 'end' }]],
  ]);
}

/**
 * Plays one game on up to three phones through every fault that a seed deals, then mends the network.
 * Hands `inspect` the world, the phones, the fan and the id of every event that a phone kept.
 */
export async function playThroughFaults(seed, inspect) {
  const dice = createDice(seed);
  const world = await openWorld({ newId: dice.newId });
  const { network, time } = world;
  try {
    const accounts = [await world.signIn('organizer@example.org'), await world.signIn('keeper@example.org')];
    const [organizer] = accounts;
    const scorekeeperIds = accounts.map(({ user }) => user.id);
    const division = { pointCap: dice.pick([3, 7, 15]), halfAt: 2 };
    const { game, teamA, teamB } = await setUpGame(organizer, { division, game: { scorekeeperIds } });
    const assign = (ids) => organizer.patch(`/admin/games/${game.id}`, { scorekeeperIds: ids });

    const phones = [];
    for (let count = dice.below(3); count >= 0; count--) {
      phones.push(await world.addPhone(dice.pick(accounts), { skewMs: (dice.below(49) - 24) * HOUR_MS }));
      phones.at(-1).open(game.id);
    }
    const fan = world.addFan(game.id);
    await world.settle();

    const recordedIds = [];
    const sheetOf = (phone) => phone.sync.sheet(game.id);
    let restore = null;

    async function tap(phone) {
      const sheet = sheetOf(phone);
      const before = sheet.snapshot();
      if (before.awaitsConfirmation && dice.below(2) === 0) return sheet.confirmWin();
      if (before.state.closed && !before.awaitsConfirmation) return undefined;
      const saved = sheet.record(nextTap(before, [teamA, teamB], dice));
      const added = sheet.snapshot().log.filter((event) => !before.log.includes(event));
      await saved;
      return recordedIds.push(...added.map((event) => event.id));
    }

    async function crash(phone) {
      // A phone that warns of unsaved events is kept open, as the warning asks.
      if (sheetOf(phone).snapshot().unsaved > 0 || phone.disk.capacity < Infinity) return;
      phone.storage.cutPowerAfter(dice.below(3));
      const request = network.requests.find(({ link }) => link === phone.link);
      if (request) await network.carry(request, 'deliver');
      await phone.launch();
      phone.open(game.id);
    }

    function toggleSignal(device) {
      device.link.online = !device.link.online || dice.below(2) === 0;
      if (!device.link.online) return;
      device.sync?.flush();
      device.live.wake();
    }

    async function backUpOrRestore() {
      if (!restore) return (restore = await world.backUpServer());
      await restore();
      return (restore = null);
    }

    const fate = () => (dice.below(2) === 0 ? 'deliver' : dice.pick(network.fates));
    const withOne = (list, act) => list.length > 0 && act(dice.pick(list));
    const correction = { reason: 'From paper', events: [{ type: 'goal', teamId: teamA.id }] };
    const moves = [
      [120, () => tap(dice.pick(phones))],
      [220, () => withOne(network.requests, (request) => network.carry(request, fate()))],
      [20, () => network.replies.splice(dice.below(network.replies.length + 1), 1)[0]?.()],
      [70, () => withOne([...network.sockets], network.pump)],
      [8, () => withOne([...network.sockets], (socket) => socket.cut())],
      [70, () => time.advance(dice.pick([100, 2_000, 9_000, 40_000]))],
      [24, () => toggleSignal(dice.pick([...phones, fan]))],
      [14, () => crash(dice.pick(phones))],
      [
        4,
        () => withOne(phones, ({ disk }) => (disk.capacity = dice.pick([disk.size(), Infinity, Infinity]))),
      ],
      [2, () => organizer.send('POST', `/games/${game.id}/corrections`, correction)],
      [2, () => assign(dice.pick([scorekeeperIds, scorekeeperIds.slice(0, 1)]))],
      [1, world.restartServer],
      [3, backUpOrRestore],
    ];
    for (let step = 0; step < STEPS; step++) {
      await dice.weighted(moves)();
      await settleCallbacks();
    }

    // Nobody presses anything from here on: timers alone must bring every device round.
    for (const { link } of [...phones, fan]) link.online = true;
    for (let seconds = 0; seconds < 150; seconds += 10) {
      time.advance(10_000);
      await network.settle();
    }
    await world.settle();
    return await inspect({ world, gameId: game.id, sheets: phones.map(sheetOf), fan, recordedIds });
  } finally {
    await world.close();
  }
}
