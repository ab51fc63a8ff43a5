import { addedPlayers, unrosteredIds } from '@ultimate-tracker/rules/addedPlayers';
import { replay } from '@ultimate-tracker/rules/replay';
import { canMend } from '../../../src/helpers/consoleStep.helper.js';
import { planCorrection } from '../../../src/helpers/corrections.helper.js';
import { teamsOf } from '../../../src/helpers/sides.helper.js';
import { mendAll } from './mender.js';
import { reviewAsWitness } from './reviewer.js';
import { comeOnline, deskOf } from './sideline.js';

const HOLD_MS = 30_000;

async function bringBack({ world }, devices) {
  for (const device of devices) comeOnline(device);
  await world.settle();
  await world.settle();
}

function organizersDesk({ world, game, organizer, random }) {
  async function view() {
    const [record, log] = [await world.serverGame(game.id), await world.serverLog(game.id)];
    return { game: record, log, state: replay(log, record) };
  }
  async function mend(drafts) {
    const { closing } = planCorrection(await view(), drafts);
    const events = [...drafts, ...closing].map((draft) => ({ ...draft, id: random.uuid() }));
    await organizer.post(`/games/${game.id}/corrections`, { reason: 'From the paper sheet', events });
    return events[0];
  }
  return { name: 'the organizer', view, mend, idOf: (side, player) => player };
}

/** Whoever the sheet names and the roster lacks goes on the roster, and those added by shirt are linked. */
async function linkPlayers(scene, desk) {
  const { organizer, game, ledger } = scene;
  await scene.restoreRosters?.();
  const { game: record, state } = await desk.view();
  for (const team of teamsOf(record)) {
    for (const listedId of unrosteredIds(state, team)) {
      const { number } = addedPlayers(state, team.id).find(({ playerId }) => playerId === listedId);
      const { playerId } = team.roster.find((player) => player.number === number);
      ledger.say(`the organizer links #${number}`);
      const events = [{ type: 'link', teamId: team.id, listedId, playerId }];
      await organizer.post(`/games/${game.id}/corrections`, { reason: 'Late entry', events });
    }
  }
}

/**
 * After the last goal, a scorekeeper with signal checks the sheet and ends the game. Other phones may come back
 * only later, and whatever is still wrong by then is the organizer's to correct.
 */
export async function finishGame(scene, keepers, fan) {
  const { world, random, ledger, truth } = scene;
  const lead = keepers.find(({ view }) => view().awaitsConfirmation) ?? random.pick(keepers);
  const late = keepers.filter((keeper) => keeper !== lead && random.chance(0.25));
  ledger.say(`${lead.name} finishes; late: ${late.map(({ name }) => name).join(', ') || 'nobody'}`);
  for (const { view } of late.filter(({ view }) => view().pending > 0)) {
    const unsent = view()
      .log.slice(-view().pending - 1)
      .map(ledger.pointOf)
      .filter((point) => point >= 0);
    for (const point of truth.points.keys())
      if (!(point < Math.min(...unsent) - 1) || unsent.length === 0) ledger.disturb(point);
  }
  await bringBack(
    scene,
    keepers.filter((keeper) => !late.includes(keeper)).map(({ phone }) => phone),
  );

  if (canMend(lead.view()) && random.chance(0.8)) {
    if (lead.step().kind === 'pregame') lead.prepare();
    if (lead.view().state.needsReview) lead.actions.recordAnyway([reviewAsWitness(lead.view(), ledger)]);
    await mendAll(deskOf(lead), scene, (found) => found.atTheEnd());
    if (lead.step().kind === 'win') lead.actions.confirmWin();
    else lead.actions.record({ type: 'end' });
  }
  await bringBack(scene, [lead.phone]);
  world.time.advance(HOLD_MS);
  await bringBack(
    scene,
    keepers.map(({ phone }) => phone),
  );

  const desk = organizersDesk(scene);
  await linkPlayers(scene, desk);
  if ((await desk.view()).state.needsReview) await desk.mend([reviewAsWitness(await desk.view(), ledger)]);
  await linkPlayers(scene, desk);
  await mendAll(desk, scene, (found) => found.atTheEnd());
  if (!(await desk.view()).state.closed) await desk.mend([{ type: 'end' }]);
  await bringBack(scene, [fan, ...keepers.map(({ phone }) => phone)]);
}
