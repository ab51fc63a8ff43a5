import { proposeReview } from '@ultimate-tracker/rules/proposal';
import { reviewOf } from '@ultimate-tracker/rules/settle';
import { voidingsOf } from '@ultimate-tracker/rules/takeBack';
import { setUpGame } from '../../../../server/tests/support/fixtures.js';
import { openWorld } from './world.js';

/** A world with one game, started on its scorekeeper's phone, and everything so far synced. */
export async function openMatch(t, fields) {
  const world = await openWorld();
  t.after(world.close);
  const keeper = await world.signIn('keeper@example.org');
  const { game, teamA, teamB, division } = await setUpGame(keeper, fields);
  const phone = await world.addPhone(keeper);
  const sheet = phone.open(game.id);
  await world.settle();
  await sheet.record([{ type: 'pullStart', teamId: teamB.id, ratio: 'W4' }]);
  await world.settle();
  return { world, keeper, game, division, teamA, teamB, phone, sheet };
}

export async function scoreGoals(sheet, team, count) {
  for (let goal = 0; goal < count; goal++) await sheet.record([{ type: 'goal', teamId: team.id }]);
}

export const undoLast = (sheet) => sheet.record(voidingsOf(sheet.snapshot().undoable));

export const proposedReview = ({ log, state }) => reviewOf(log, state, proposeReview(log, state));

export const uploadsMeet = (fate) => (request) => (request.method === 'POST' ? fate : 'deliver');
