import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openConsole, seesPossession, seesScore, startFirstPoint } from './support/console.js';

async function logOn(phone) {
  await phone.tap('Point by point');
  const text = await phone.page.getByTestId('point-log').innerText();
  await phone.shot('console-log');
  await phone.tap('Close');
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
  assert.match(log, /Turnover by Condors.*Bea Otters.*Block by Ana Otters/s);
  assert.equal(log, await logOn(phone));

  await spare.tap('Goal: Otters', 'Not sure', 'No assist');
  await seesScore(phone.page, '0–2');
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

  await phone.tap('Keep this phone’s: The score will be 3–0', 'Keep');
  for (const { page } of [phone, spare, fan]) await seesScore(page, '3–0');
  await spare.key('Turnover').waitFor();
});
