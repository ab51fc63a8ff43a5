import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openMatch, proposedReview, scoreGoals, undoLast } from './support/match.js';

async function secondPhone({ world, keeper, game }) {
  const phone = await world.addPhone(keeper);
  const sheet = phone.open(game.id);
  await world.settle();
  return { phone, sheet };
}

function reconnect({ link, sync, live }) {
  link.online = true;
  sync?.flush();
  live.wake();
}

test('two offline phones record the same three goals, and one choice leaves 3–0', async (t) => {
  const match = await openMatch(t);
  const { world, game, teamA } = match;
  const both = [match, await secondPhone(match)];
  for (const { phone, sheet } of both) {
    phone.link.online = false;
    await scoreGoals(sheet, teamA, 3);
  }
  await world.settle();
  for (const { phone } of both) reconnect(phone);
  await world.settle();
  assert.equal((await world.serverGame(game.id)).needsReview, true);

  await match.sheet.record([proposedReview(match.sheet.snapshot())]);
  await world.settle();
  for (const view of [await world.serverGame(game.id), both[1].sheet.snapshot().state]) {
    assert.deepEqual([view.scoreA, view.scoreB, view.needsReview], [3, 0, false]);
  }
});

test('a fan who was cut off gets an event that arrived late with a lower number', async (t) => {
  const match = await openMatch(t);
  const { world, game, sheet, teamA, teamB } = match;
  const late = await secondPhone(match);
  const fan = world.addFan(game.id);
  late.phone.link.online = false;
  await scoreGoals(late.sheet, teamB, 1);
  await scoreGoals(sheet, teamA, 9);
  await world.settle();
  assert.equal(fan.log.length, 10);

  fan.link.online = false;
  reconnect(late.phone);
  await world.settle();
  fan.link.online = true;
  world.time.advance(60_000);
  await world.settle();
  assert.deepEqual([fan.log.length, fan.log], [11, await world.serverLog(game.id)]);
});

test('a server restored from an older backup', async (t) => {
  async function loseThreeGoals(t) {
    const match = await openMatch(t);
    const restore = await match.world.backUpServer();
    await scoreGoals(match.sheet, match.teamA, 3);
    await match.world.settle();
    return { ...match, restore };
  }

  await t.test('is given the lost events by an open console', async (t) => {
    const { world, game, restore } = await loseThreeGoals(t);
    const before = await world.serverLog(game.id);
    await restore();
    assert.equal((await world.serverGame(game.id)).scoreA, 0);
    world.time.advance(60_000);
    await world.settle();
    assert.deepEqual(await world.serverLog(game.id), before);
  });

  await t.test('and scored anew to the same count, still reaches a fan who was cut off', async (t) => {
    const { world, game, keeper, phone, teamB, restore } = await loseThreeGoals(t);
    const fan = world.addFan(game.id);
    await world.settle();
    phone.kill();
    await restore();
    const events = Array(3).fill({ type: 'goal', teamId: teamB.id });
    await keeper.post(`/games/${game.id}/corrections`, { reason: 'From paper', events });
    world.time.advance(60_000);
    await world.settle();
    assert.deepEqual(fan.log, await world.serverLog(game.id));
  });

  await t.test('is given a finished game at the next launch, with no console opened', async (t) => {
    const { world, game, phone, sheet, restore } = await loseThreeGoals(t);
    await sheet.record([{ type: 'end' }]);
    await world.settle();
    await restore();
    await phone.launch();
    await world.settle();
    const { status, scoreA } = await world.serverGame(game.id);
    assert.deepEqual([status, scoreA], ['final', 3]);
  });

  await t.test('gets the lost goals before an undo or the end of the game', async (t) => {
    const { world, game, sheet, restore } = await loseThreeGoals(t);
    await restore();
    await Promise.all([undoLast(sheet), sheet.record([{ type: 'end' }])]);
    await world.settle();
    const { status, scoreA } = await world.serverGame(game.id);
    assert.deepEqual([status, scoreA, sheet.snapshot().refused], ['final', 2, []]);
  });

  await t.test('has a lost correction shown to the scorekeeper, who cannot send it', async (t) => {
    const { world, keeper, game, sheet, teamB, restore } = await loseThreeGoals(t);
    const events = [{ type: 'goal', teamId: teamB.id }];
    await keeper.post(`/games/${game.id}/corrections`, { reason: 'Missed', events });
    world.time.advance(2_000);
    await world.settle();
    await restore();
    world.time.advance(60_000);
    await world.settle();
    assert.deepEqual(
      sheet.snapshot().refused.map(({ refusal }) => refusal.code),
      ['correction_lost'],
    );
  });
});
