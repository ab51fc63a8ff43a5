import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { scheduleGame } from '../../../server/tests/support/fixtures.js';
import { createDisk } from './support/disk.js';
import { openMatch, scoreGoals, undoLast } from './support/match.js';
import { idsOf, openWorld } from './support/world.js';

const fieldOf = ({ scoreA, scoreB, possession, lines, ratio }) => ({
  scoreA,
  scoreB,
  possession,
  lines,
  ratio,
});

test('a goal can be undone after the app is killed with no signal', async (t) => {
  const { game, phone, sheet, teamA } = await openMatch(t);
  phone.link.online = false;
  await sheet.record([{ type: 'line', teamId: teamA.id, playerIds: teamA.women.slice(0, 4) }]);
  const before = fieldOf(sheet.snapshot().state);
  await scoreGoals(sheet, teamA, 1);

  await phone.launch();
  const reopened = phone.open(game.id);
  assert.equal(reopened.snapshot().state.scoreA, 1);
  await undoLast(reopened);
  assert.deepEqual(fieldOf(reopened.snapshot().state), before);
});

test('a queue waits for its own user while another is signed in', async (t) => {
  const { world, keeper, game, phone, sheet, teamA } = await openMatch(t);
  phone.link.online = false;
  await scoreGoals(sheet, teamA, 2);
  await world.settle();

  const other = await world.signIn('other@example.org');
  await phone.launch(other.user.id);
  Object.assign(phone.link, { online: true, token: other.token });
  await world.settle();
  assert.deepEqual([phone.sync.summary().games, (await world.serverGame(game.id)).scoreA], [[], 0]);

  phone.link.token = keeper.token;
  await phone.launch();
  await world.settle();
  assert.equal((await world.serverGame(game.id)).scoreA, 2);
});

test('an assigned game opens with no signal, rosters and log included, though never opened before', async (t) => {
  const { world, keeper, game } = await openMatch(t);
  const spare = await world.addPhone(keeper);
  await world.settle();
  spare.link.online = false;
  await spare.launch();
  const { game: stored, state } = spare.open(game.id).snapshot();
  assert.deepEqual([stored.teamA.roster.length, state.status], [14, 'live']);
});

test('caches give way to a pending event', async (t) => {
  const { world, keeper, division, phone, sheet, teamA, teamB } = await openMatch(t);
  await scheduleGame(keeper, division, teamA, teamB);
  phone.sync.flush();
  await world.settle();
  phone.link.online = false;
  phone.disk.items.set('cache', 'x'.repeat(400));
  phone.disk.capacity = phone.disk.size();

  await scoreGoals(sheet, teamA, 1);
  assert.deepEqual([phone.disk.items.has('cache'), phone.disk.keys('sheet').length], [false, 2]);
  await scoreGoals(sheet, teamA, 3);
  assert.deepEqual([sheet.snapshot().unsaved, phone.disk.keys('entry').length], [0, 4]);
  assert.match(phone.disk.keys('sheet').join(), new RegExp(`^[^,]*${sheet.snapshot().gameId}$`));
});

test('an event that cannot be written is reported, still counts, and is written when there is room', async (t) => {
  const { phone, sheet, teamA } = await openMatch(t);
  phone.link.online = false;
  phone.disk.capacity = 0;
  await scoreGoals(sheet, teamA, 1);
  assert.deepEqual([sheet.snapshot().unsaved, sheet.snapshot().state.scoreA], [1, 1]);

  phone.disk.capacity = Infinity;
  await scoreGoals(sheet, teamA, 1);
  assert.deepEqual([sheet.snapshot().unsaved, phone.disk.keys('entry').length], [0, 2]);
});

test('only the last eight finished games stay on the phone', async (t) => {
  const { world, keeper, division, phone, teamA, teamB } = await openMatch(t);
  const games = [];
  while (games.length < 10) {
    games.push(await scheduleGame(keeper, division, teamA, teamB));
    const sheet = phone.open(games.at(-1).id);
    await world.settle();
    await sheet.record([{ type: 'goal', teamId: teamA.id }, { type: 'end' }]);
    await world.settle();
  }
  await phone.launch();
  await world.settle();
  const isKept = (game) => phone.disk.keys('sheet').some((key) => key.endsWith(game.id));
  assert.deepEqual(games.map(isKept), [false, false, ...Array(8).fill(true)]);
});

test('two tabs share one queue and lose none of each other’s events', async (t) => {
  const { world, keeper, game, phone, sheet, teamA, teamB } = await openMatch(t);
  const tab = await world.addPhone(keeper, { disk: phone.disk, online: false });
  const tabSheet = tab.open(game.id);
  phone.link.online = false;
  await scoreGoals(sheet, teamA, 2);
  await scoreGoals(tabSheet, teamB, 1);
  assert.deepEqual(idsOf(sheet.snapshot().log), idsOf(tabSheet.snapshot().log));

  tab.kill();
  await phone.launch();
  phone.link.online = true;
  await world.settle();
  const { scoreA, scoreB, needsReview } = await world.serverGame(game.id);
  assert.deepEqual([scoreA, scoreB, needsReview], [2, 1, false]);
});

test('a damaged entry is reported and left in place, and the rest of the queue opens', async (t) => {
  const { phone, sheet, teamA } = await openMatch(t);
  phone.link.online = false;
  await scoreGoals(sheet, teamA, 2);
  phone.disk.items.set(phone.disk.keys('entry')[0], '{"version":1,"ev');
  await phone.launch();
  const { pending, damaged } = phone.sync.summary();
  assert.deepEqual([pending, damaged, phone.disk.keys('entry').length], [1, true, 2]);
});

// Every later version must open this file as it is. Add a new one beside it when the stored form changes.
test('a queue stored by version 1 opens with everything in it', async (t) => {
  const stored = JSON.parse(await readFile(new URL('../fixtures/storedQueue.v1.json', import.meta.url)));
  const [, userId] = Object.keys(stored)[0].split(':');
  const world = await openWorld();
  t.after(world.close);
  const phone = await world.addPhone({ user: { id: userId } }, { disk: createDisk(stored), online: false });

  const [view] = phone.sync.summary().games;
  assert.deepEqual([view.state.scoreA, view.state.scoreB, view.awaitsConfirmation], [3, 0, true]);
  assert.deepEqual(
    view.refused.map(({ refusal }) => refusal.code),
    ['too_many_women'],
  );
  assert.deepEqual(
    [view.pending, view.game.teamA.roster.length, view.deviceId],
    [5, 14, view.log[0].deviceId],
  );
});
