import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settleCallbacks } from 'node:timers/promises';
import { scheduleGame } from '../../../server/tests/support/fixtures.js';
import { openMatch, scoreGoals, undoLast, uploadsMeet } from './support/match.js';

test('a failed upload is tried again after 2 s, doubling up to 60 s, and at once on a flush', async (t) => {
  const { world, phone, sheet, teamA } = await openMatch(t);
  const uploads = () => world.network.requests.filter(({ method }) => method === 'POST');
  await scoreGoals(sheet, teamA, 1);

  for (const seconds of [2, 4, 8, 16, 32, 60, 60]) {
    await world.network.carry(uploads()[0], 'broken');
    world.time.advance(seconds * 1000 - 1);
    await scoreGoals(sheet, teamA, 1);
    assert.equal(uploads().length, 0, `nothing is sent before ${seconds} s`);
    world.time.advance(1);
    await settleCallbacks();
    assert.equal(uploads().length, 1);
  }
  await world.network.carry(uploads()[0], 'busy');
  assert.equal(sheet.snapshot().attempts, 8);

  phone.sync.flush();
  await world.settle();
  assert.equal(sheet.snapshot().pending, 0);
});

test('a captive portal’s page takes nothing out of the queue', async (t) => {
  const { world, phone, sheet, teamA } = await openMatch(t);
  await scoreGoals(sheet, teamA, 2);
  await world.settle(uploadsMeet('portal'));
  assert.equal(sheet.snapshot().pending, 2);
  assert.equal(phone.disk.keys('entry').length, 2);
});

test('an expired token pauses the queue until the next sign-in', async (t) => {
  const { world, keeper, game, phone, sheet, teamA } = await openMatch(t);
  phone.link.token = 'expired';
  await scoreGoals(sheet, teamA, 1);
  sheet.reload();
  await world.settle();
  const { needsSignIn, assigned, pending, refused } = sheet.snapshot();
  assert.deepEqual([needsSignIn, assigned, pending, refused], [true, true, 1, []]);
  world.time.advance(5_000);
  assert.deepEqual(world.network.requests, []);

  phone.link.token = keeper.token;
  phone.sync.flush();
  await world.settle();
  assert.equal((await world.serverGame(game.id)).scoreA, 1);
});

test('refused events are shown, survive a restart, and can be sent again', async (t) => {
  const { world, keeper, game, phone, sheet, teamA } = await openMatch(t);
  await keeper.patch(`/admin/games/${game.id}`, { scorekeeperIds: [] });
  await scoreGoals(sheet, teamA, 1);
  await world.settle();
  await phone.launch();
  const reopened = phone.open(game.id);
  const { refused, state, assigned } = reopened.snapshot();
  assert.deepEqual(refused[0].refusal, { code: 'not_assigned', kept: true });
  assert.deepEqual([state.scoreA, assigned], [0, false]);

  await keeper.patch(`/admin/games/${game.id}`, { scorekeeperIds: [keeper.user.id] });
  reopened.resendRefused();
  await world.settle();
  assert.deepEqual([reopened.snapshot().refused, (await world.serverGame(game.id)).scoreA], [[], 1]);
});

test('a refused event stops being shown once the organizer adopts it', async (t) => {
  const { world, keeper, game, sheet, teamA } = await openMatch(t);
  await keeper.patch(`/admin/games/${game.id}`, { scorekeeperIds: [] });
  await scoreGoals(sheet, teamA, 1);
  await world.settle();
  const eventIds = sheet.snapshot().refused.map(({ event }) => event.id);
  await keeper.post(`/admin/games/${game.id}/refused-events/adopt`, { eventIds, reason: 'It was a goal' });
  await world.settle();
  assert.deepEqual([sheet.snapshot().refused, sheet.snapshot().state.scoreA], [[], 1]);
});

test('one failing game holds up no other', async (t) => {
  const { world, keeper, game, division, phone, sheet, teamA, teamB } = await openMatch(t);
  const other = await scheduleGame(keeper, division, teamA, teamB);
  const otherSheet = phone.open(other.id);
  await world.settle();
  await scoreGoals(sheet, teamA, 1);
  await scoreGoals(otherSheet, teamA, 1);
  await world.settle(({ path }) => (path.includes(game.id) ? 'broken' : 'deliver'));
  assert.deepEqual([sheet.snapshot().pending, otherSheet.snapshot().pending], [1, 0]);
});

test('the winning goal', async (t) => {
  async function scoreWinner(t) {
    const match = await openMatch(t, { division: { pointCap: 2, halfAt: 1 } });
    await scoreGoals(match.sheet, match.teamA, 2);
    await match.world.settle();
    const onServer = async () => {
      const { status, scoreA } = await match.world.serverGame(match.game.id);
      return `${status} ${scoreA}`;
    };
    assert.equal(await onServer(), 'live 1');
    assert.equal(match.sheet.snapshot().awaitsConfirmation, true);
    return { ...match, onServer };
  }
  const releases = {
    'its confirmation': ({ sheet }) => sheet.confirmWin(),
    '30 seconds': ({ world }) => world.time.advance(30_000),
    'the next launch': ({ phone }) => phone.launch(),
  };

  for (const [name, release] of Object.entries(releases)) {
    await t.test(`waits for ${name}, and a late confirmation is harmless`, async (t) => {
      const match = await scoreWinner(t);
      await release(match);
      await match.world.settle();
      assert.equal(await match.onServer(), 'final 2');

      const sheet = match.phone.sync.sheet(match.game.id);
      await sheet.confirmWin();
      await match.world.settle();
      const { pending, refused, awaitsConfirmation } = sheet.snapshot();
      assert.deepEqual([pending, refused, awaitsConfirmation], [0, [], false]);
    });
  }

  await t.test('can be undone, however long the phone has been offline', async (t) => {
    const { world, phone, sheet, onServer } = await scoreWinner(t);
    phone.link.online = false;
    world.time.advance(45_000);
    await world.settle();
    await undoLast(sheet);
    phone.link.online = true;
    phone.sync.flush();
    await world.settle();
    assert.deepEqual(
      [await onServer(), sheet.snapshot().pending, sheet.snapshot().refused],
      ['live 1', 0, []],
    );
  });

  await t.test('is acknowledged on the retry when its reply is lost', async (t) => {
    const { world, phone, game, onServer } = await scoreWinner(t);
    await phone.launch();
    await world.network.settle(({ method }) => (method === 'POST' ? 'loseReply' : 'deliver'));
    const sheet = phone.sync.sheet(game.id);
    assert.equal(sheet.snapshot().pending, 1);
    world.time.advance(2_000);
    await world.settle();
    assert.deepEqual(
      [await onServer(), sheet.snapshot().pending, sheet.snapshot().refused],
      ['final 2', 0, []],
    );
  });

  await t.test('travels with its undo when it is the 500th event in the queue', async (t) => {
    const { world, game, phone, sheet, teamA } = await openMatch(t, { division: { pointCap: 1, halfAt: 1 } });
    phone.link.online = false;
    await sheet.record(Array(499).fill({ type: 'turnover' }));
    await world.settle();
    await scoreGoals(sheet, teamA, 1);
    await undoLast(sheet);
    phone.link.online = true;
    phone.sync.flush();
    await world.settle();
    const { status, total } = await world.serverGame(game.id);
    assert.deepEqual([status, total, sheet.snapshot().refused], ['live', 502, []]);
  });
});
