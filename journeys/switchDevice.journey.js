import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openConsole, seesPossession, seesScore, startFirstPoint } from './support/console.js';

async function logOn(phone) {
  await phone.tap('Point by point');
  const text = await phone.page.getByTestId('console-step').innerText();
  await phone.shot('console-log');
  await phone.tap('Done');
  return text;
}

test('a second phone shows the same score and log, and carries on', async (t) => {
  const { stage, phone, openPhone } = await openConsole(t);
  await startFirstPoint(phone);
  await phone.tap('Block: Ana Otters');
  await phone.scoreGoal('Bea Otters', 'Hugo Otters');
  await phone.tap('Skip', 'Turnover');
  await phone.sees('All synced');

  const spare = await openPhone({ account: await stage.server.signIn('keeper@example.org') });
  await seesScore(spare.page, '0–1');
  await seesPossession(spare.page, 'Otters');
  const log = await logOn(spare);
  assert.match(log, /Point 2, in play.*Point 1: 0–1, Otters.*Bea Otters · Hugo Otters/s);
  assert.equal(log, await logOn(phone));

  await spare.tap('Goal: Otters', 'Not sure', 'No assist');
  // The first phone's goal may still be within its 20 seconds.
  const asked = spare.key('Record another');
  await asked.or(spare.page.getByText('Point 3')).first().waitFor();
  if (await asked.isVisible()) await spare.tap('Record another');
  await seesScore(phone.page, '0–2');
});

test('two online phones tap the same goal, and it counts once', async (t) => {
  const { phone, openPhone, keeper, game } = await openConsole(t);
  await phone.startGame('Otters', 'W4');
  await phone.sees('All synced');
  const spare = await openPhone();
  await spare.sees('Another phone is scoring');
  for (const each of [phone, spare]) await each.tap('Skip', 'Goal: Condors', 'Ana Condors');
  await phone.tap('Hugo Condors');
  await seesScore(spare.page, '1–0');
  await spare.tap('Hugo Condors');
  await spare.sees('Another phone just recorded this');
  await spare.shot('console-twice');
  await spare.tap('It is the same one');
  await spare.sees('All synced');
  const { scoreA, needsReview } = await keeper.get(`/games/${game.id}`);
  assert.deepEqual([scoreA, needsReview], [1, false]);
});

test('one phone has two points and the other the second and two more, and the review gives four', async (t) => {
  const { phone, openPhone, openFan } = await openConsole(t);
  await phone.startGame('Otters', 'W4');
  await phone.sees('All synced');
  const [spare, fan] = [await openPhone(), await openFan()];
  for (const each of [phone, spare]) await each.tap('Skip').then(() => each.setOffline(true));
  await phone.tap(
    'Goal: Condors',
    'Ana Condors',
    'Hugo Condors',
    'Goal: Otters',
    'Bea Otters',
    'Ivan Otters',
  );
  await spare.tap(
    'Goal for: Otters',
    'Bea Otters',
    'Ivan Otters',
    'Goal: Condors',
    'Cleo Condors',
    'Jon Condors',
  );
  await spare.tap('Goal: Otters', 'Dana Otters', 'Kai Otters');
  await Promise.all([phone.setOffline(false), spare.setOffline(false)]);

  await phone.key('Accept 2–2').waitFor();
  await phone.shot('console-review-points');
  await phone.tap(/Phone 2.*Cleo Condors/);
  await phone.key('Accept 1–2').waitFor();
  await phone.tap(/Phone 2.*Cleo Condors/, 'Move earlier: 2–2', 'Accept 2–2');
  await seesScore(fan.page, '2–2');
  await fan.sees('Possession: Otters');
});

test('two offline phones record the same three goals, and one choice leaves 3–0', async (t) => {
  const { phone, openPhone, openFan } = await openConsole(t);
  await phone.startGame('Otters', 'W4');
  await phone.sees('All synced');
  const [spare, fan] = [await openPhone(), await openFan()];

  const goal = ['Ana Condors', 'No assist'];
  for (const each of [phone, spare]) {
    await each.tap('Skip');
    await each.setOffline(true);
    await each.tap('Goal: Condors', ...goal, 'Goal for: Condors', ...goal, 'Goal for: Condors', ...goal);
    await seesScore(each.page, '3–0');
  }
  await Promise.all([phone.setOffline(false), spare.setOffline(false)]);
  await seesScore(phone.page, '6–0');
  await fan.sees('Needs review');
  await fan.shot('game-review');
  await phone.shot('console-review');

  await phone.tap('Accept 3–0');
  for (const { page } of [phone, spare, fan]) await seesScore(page, '3–0');
  await spare.key('Turnover').waitFor();
});
