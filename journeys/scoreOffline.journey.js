import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpGame } from '../server/tests/support/fixtures.js';
import { openConsole, seesPossession, seesScore, startFirstPoint, thumbOn } from './support/console.js';
import { openStage } from './support/stage.js';

test('five events recorded offline outlast a reload, then sync and reach a fan', async (t) => {
  const { phone, openFan } = await openConsole(t);
  const fan = await openFan();
  await startFirstPoint(phone);
  await phone.sees('All synced');
  await phone.readyForOffline();

  await phone.setOffline(true);
  await phone.tap('Turnover', 'Block: Bea Condors', 'More', 'Timeout: Otters', 'Block: Jon Otters');
  await phone.scoreGoal('Ana Otters', 'Jon Otters');
  await phone.sees('5 events pending sync');
  await phone.page.reload();
  await phone.sees('5 events pending sync');
  await seesScore(phone.page, '0–1');
  await seesPossession(phone.page, 'Condors');
  await seesScore(fan.page, '0–0');
  await phone.shot('console-offline');

  await phone.setOffline(false);
  await phone.sees('All synced');
  await seesScore(fan.page, '0–1');
  for (const text of [
    'Turnover by Condors',
    'Block by Bea Condors',
    'Timeout, Otters',
    'Block by Jon Otters',
    'Assist: Jon Otters',
  ]) {
    await fan.sees(text);
  }
});

test('an assigned game opens from My games with no signal, though it was never opened before', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'keeper@example.org' });
  const { game } = await setUpGame(phone.api);
  await phone.open('/app/my-games');
  await phone.sees('Score this game');
  await phone.readyForOffline();
  await phone.setOffline(true);
  await phone.page.reload();

  const thumb = thumbOn(phone.page);
  await thumb.tap('Score this game');
  await startFirstPoint(thumb);
  await thumb.scoreGoal('Ana Condors');
  await thumb.tap('Leave the console');
  await phone.sees('Continue scoring');
  await phone.shot('my-games');

  await phone.setOffline(false);
  await phone.page.getByText('pending sync').waitFor({ state: 'detached' });
  assert.equal((await phone.api.get(`/games/${game.id}`)).scoreA, 1);
});

test('events refused after the game was given to someone else are shown, and can be sent again', async (t) => {
  const { phone, keeper, game } = await openConsole(t);
  const assign = (scorekeeperIds) => keeper.patch(`/admin/games/${game.id}`, { scorekeeperIds });
  await startFirstPoint(phone);
  await phone.sees('All synced');
  await phone.setOffline(true);
  await phone.scoreGoal('Ana Condors');
  await assign([]);
  await phone.setOffline(false);

  await phone.sees('You are not this game’s scorekeeper');
  await seesScore(phone.page, '0–0');
  await phone.shot('console-not-assigned');
  await phone.tap(/1 event rejected/);
  await phone.sees('Goal by Ana Condors, Condors');
  await phone.sees('You are no longer this game’s scorekeeper.');
  await phone.shot('console-rejected');

  await assign([keeper.user.id]);
  await phone.tap('Send again');
  await phone.sees('The server has everything that you recorded.');
  assert.equal((await keeper.get(`/games/${game.id}`)).scoreA, 1);
});

test('two tabs of one browser keep one queue', async (t) => {
  const { phone, keeper, game } = await openConsole(t);
  await startFirstPoint(phone);
  const tab = await phone.context.newPage();
  await tab.goto(phone.page.url());
  await seesPossession(tab, 'Condors');
  await phone.setOffline(true);

  await phone.tap('Turnover');
  await thumbOn(tab).scoreGoal('Ana Otters');
  await seesScore(phone.page, '0–1');
  await tab.close();
  await phone.setOffline(false);
  await phone.sees('All synced');
  const { total, scoreB, needsReview } = await keeper.get(`/games/${game.id}`);
  assert.deepEqual([total, scoreB, needsReview], [5, 1, false]);
});
