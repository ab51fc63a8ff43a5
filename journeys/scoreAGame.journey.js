import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertNoScrolling,
  lineOf,
  openConsole,
  seesPossession,
  seesScore,
  startFirstPoint,
} from './support/console.js';

const typesOnServer = async ({ keeper, game }) =>
  (await keeper.get(`/games/${game.id}/events`)).events.map(({ type }) => type);

test('a goal takes two taps, passes possession and reaches a fan; undo takes it back', async (t) => {
  const { phone, openFan } = await openConsole(t);
  const fan = await openFan();
  await phone.sees('Who pulls first?');
  await phone.shot('console-pregame');
  await fan.shot('game-scheduled');
  await startFirstPoint(phone);
  await seesScore(phone.page, '0–0');
  await seesPossession(phone.page, 'Condors');
  await assertNoScrolling(phone.page);
  await phone.shot('console-point');

  await phone.tap('Goal: Ana Condors');
  await assertNoScrolling(phone.page);
  await phone.shot('console-assist');
  await phone.tap('Assist: Hugo Condors');
  await seesScore(phone.page, '1–0');
  await seesPossession(phone.page, 'Otters');
  await seesScore(fan.page, '1–0');
  await fan.sees('Assist: Hugo Condors');
  await fan.sees('Possession: Otters');
  await fan.sees('M4: 4 men, 3 women');

  await phone.tap('Undo: Goal by Ana Condors from Hugo Condors, Condors');
  await seesScore(phone.page, '0–0');
  await seesPossession(phone.page, 'Condors');
  await phone.key('Goal: Ana Condors').waitFor();
  await seesScore(fan.page, '0–0');
});

test('the ratio runs W4, M4, M4, W4, and a line of five women is refused', async (t) => {
  const { phone } = await openConsole(t);
  await phone.startGame('Otters', 'W4');
  await phone.tap(...lineOf('Condors', 5, 2));
  await phone.sees('A mixed line has at most 4 women.');
  assert.equal(await phone.key('Confirm line').isDisabled(), true);
  await phone.shot('console-line-refused');
  await phone.tap('Eva Condors', 'Jon Condors', 'Confirm line');
  await phone.setLine(lineOf('Otters', 4, 3));
  await phone.scoreGoal('Ana Condors');

  await phone.sees('M4: 4 men, 3 women');
  await phone.shot('console-line');
  await phone.tap('Same line as before');
  await phone.sees('This point needs M4');
  await phone.tap('Dana Condors', 'Kai Condors', 'Confirm line');
  await phone.setLine(lineOf('Otters', 3, 4));
  await phone.scoreGoal('Ana Otters');

  await phone.sees('Point 3');
  await phone.sees('M4: 4 men, 3 women');
  await phone.tap('Same line as before', 'Same line as before');
  await phone.scoreGoal('Kai Condors');
  await phone.sees('Point 4');
  await phone.sees('W4: 4 women, 3 men');
});

test('a double tap records once, even when another key has moved under the finger', async (t) => {
  const match = await openConsole(t);
  const { phone } = match;
  await startFirstPoint(phone);
  await phone.key('Block: Ana Otters').dblclick();
  await seesPossession(phone.page, 'Otters');
  await phone.tap('Goal: Hugo Otters');
  // The line picker takes the assist's place.
  await phone.key('Assist: Cleo Otters').dblclick();
  await phone.sees('0/7');
  await phone.key(/^Undo/).dblclick();
  await phone.key('Turnover').dblclick();
  await phone.sees('Turnover by Otters');
  await phone.sees('All synced');
  assert.deepEqual((await typesOnServer(match)).slice(3), ['block', 'goal', 'undo', 'turnover']);
});

test('a whole game: substitution, timeout, Callahan, half, and a winning goal taken back', async (t) => {
  const match = await openConsole(t, { division: { pointCap: 3, halfAt: 2 } });
  const { phone, keeper, game } = match;
  const fan = await match.openFan();
  await startFirstPoint(phone);
  await phone.tap('More');
  await assertNoScrolling(phone.page);
  await phone.shot('console-more');
  await phone.tap('Substitution: Condors', 'Hugo Condors', 'Eva Condors');
  await phone.sees('A mixed line has at most 4 women.');
  await phone.shot('console-sub');
  await phone.tap('Leo Condors', 'More', 'Timeout: Otters', 'More', 'Callahan: Otters', 'Bea Otters');
  await seesScore(phone.page, '0–1');
  await fan.sees('Otters · Callahan');

  await phone.tap('Skip');
  await phone.shot('console-no-line');
  await phone.tap('Goal for: Otters', 'Not sure', 'No assist');
  await phone.sees('Otters receive the next pull.');
  await phone.shot('console-half');
  await phone.tap('Start second half');
  await seesPossession(phone.page, 'Otters');

  await phone.tap('Goal: Otters', 'Max Otters', 'Fay Otters');
  await phone.sees('Otters win 3–0');
  await phone.shot('console-win');
  assert.equal((await keeper.get(`/games/${game.id}`)).status, 'live');
  await phone.undo();
  await phone.tap('Turnover', 'Goal: Condors', 'Ana Condors', 'Jon Condors', 'Block: Condors', 'Kai Condors');
  await seesScore(fan.page, '1–2');
  await fan.shot('game-live');
  await phone.tap('Turnover', 'Goal: Otters', 'Max Otters', 'No assist', 'Confirm final score');
  await phone.sees('The result is in.');
  await phone.shot('console-final');
  await fan.sees('Otters win 3–1');
  await fan.page.getByRole('tab', { name: 'Stats' }).click();
  await fan.sees('Max Otters');
  await fan.shot('game-players');
});
