import { sortBy } from 'es-toolkit';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { recorder } from '../support/fixtures.js';
import { codesOf, gameInHand, idsOf } from '../support/scoring.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const organizer = await server.signIn('organizer@example.org');

test('a goal moves the score, possession and ratio, and its undo moves them back', async () => {
  const { path, teamA, teamB, record, upload } = await gameInHand(organizer);
  const state = async () => {
    const { status, scoreB, possession, ratio } = await server.fan.get(path);
    return [status, scoreB, possession, ratio];
  };
  await upload([record('pullStart', { teamId: teamA.id, ratio: 'W4' })]);
  const goal = record('goal', { teamId: teamB.id, scorerId: teamB.women[0], assistId: teamB.men[0] });
  assert.deepEqual((await upload([goal])).body, { accepted: [goal.id], rejected: [], total: 2 });
  assert.deepEqual(await state(), ['live', 1, teamA.id, 'M4']);
  await upload([record('undo', { targetEventId: goal.id })]);
  assert.deepEqual(await state(), ['live', 0, teamB.id, 'W4']);
});

test('events come back as sent and in order, and `total` reveals a late one', async () => {
  const { path, game, teamA, goals, upload } = await gameInHand(organizer);
  const [first, late, third] = goals(teamA, 3);
  first.createdAt = '1999-01-01T00:00:00+05:30';
  await upload([third, first]);
  await upload([late]);
  assert.deepEqual(await server.fan.get(`${path}/events?afterSeq=3`), { events: [], total: 3 });
  const { events } = await server.fan.get(`${path}/events`);
  assert.deepEqual(idsOf(events), idsOf([first, late, third]));
  const unused = { playerIds: [], scorerId: null, assistId: null, ratio: null, targetEventId: null };
  assert.deepEqual(events[0], { ...first, ...unused, gameId: game.id });
});

test('the same batch sent five times at once is stored once', async () => {
  const { teamA, goals, upload, standing } = await gameInHand(organizer);
  const events = goals(teamA, 3);
  const replies = await Promise.all(Array.from({ length: 5 }, () => upload([...events, events[0]])));
  for (const { body } of replies) assert.deepEqual(body, { accepted: idsOf(events), rejected: [], total: 3 });
  assert.equal(await standing(), 'live 3–0');
});

test('each bad event is rejected by id, and the rest of its batch is kept', async () => {
  const { teamA, record, upload, standing } = await gameInHand(organizer);
  const teamId = teamA.id;
  const goal = record('goal', { teamId });
  const line = record('line', { teamId, playerIds: [...teamA.women.slice(0, 4), ...teamA.men.slice(0, 3)] });
  const block = record('block', { teamId });
  const undo = record('undo', { targetEventId: block.id });
  const bad = [
    ['invalid_event', record('dance')],
    ['invalid_event', record('goal', { teamId, seq: 0 })],
    ['invalid_event', record('goal', { teamId, createdAt: 'yesterday' })],
    ['invalid_event', record('goal', { teamId, gameId: 'another' })],
    ['invalid_event', record('result', { scoreA: 15, scoreB: 0 })],
    ['wrong_team', record('goal', { teamId: 'strangers' })],
    ['unknown_target', record('goal', { teamId, beforeEventId: randomUUID() })],
    ['incomplete_amendment', record('amend', { targetEventId: block.id, playerIds: teamA.men })],
    ['nameless_player', record('player', { teamId, playerId: 'late' })],
    ['invalid_event', record('link', { teamId, listedId: 'late', playerId: teamA.men[0] })],
    ['repeated_player', record('goal', { teamId, scorerId: teamA.men[0], assistId: teamA.men[0] })],
    ['too_many_women', record('line', { teamId, playerIds: teamA.women.slice(0, 5) })],
    ['too_many_players', record('line', { teamId, playerIds: teamA.playerIds.slice(3, 11) })],
    ['too_many_women', record('sub', { teamId, playerIds: [teamA.men[0], teamA.women[5]] })],
    ['unknown_target', record('undo', { targetEventId: randomUUID() })],
    ['undo_of_undo', record('undo', { targetEventId: undo.id })],
  ];
  const { status, body } = await upload([goal, line, block, undo, ...bad.map(([, event]) => event)]);
  assert.equal(status, 409);
  assert.deepEqual(body.accepted, idsOf([goal, line, block, undo]));
  assert.deepEqual(
    body.rejected.map(({ code, id }) => [code, id]),
    sortBy(bad, [([code]) => code !== 'invalid_event']).map(([code, { id }]) => [code, id]),
  );
  assert.equal(await standing(), 'live 1–0');
});

test('a final game acknowledges a retry of its winning goal and refuses anything new', async () => {
  const { teamA, record, goals, upload, standing } = await gameInHand(organizer, {
    division: { pointCap: 2 },
  });
  const winning = goals(teamA, 2);
  await upload(winning);
  assert.equal((await upload(winning)).status, 200);
  const tooLate = await upload([
    record('undo', { targetEventId: winning[1].id, reason: 'Not a correction' }),
  ]);
  assert.deepEqual([tooLate.status, codesOf(tooLate)], [409, ['game_final']]);
  assert.equal(await standing(), 'final 2–0');
});

test('a winning goal sent with its undo leaves the game live', async () => {
  const { teamA, teamB, record, goals, upload, standing } = await gameInHand(organizer, {
    division: { pointCap: 2 },
  });
  const events = goals(teamA, 2);
  await upload([...events, record('undo', { targetEventId: events[1].id }), ...goals(teamB, 1)]);
  assert.equal(await standing(), 'live 1–1');
});

test('a started game keeps its cap when the division’s changes', async () => {
  const { division, teamA, goals, upload, standing } = await gameInHand(organizer, {
    division: { pointCap: 3 },
  });
  await upload(goals(teamA, 1));
  await organizer.patch(`/admin/divisions/${division.id}`, { pointCap: 2 });
  await upload(goals(teamA, 1));
  assert.equal(await standing(), 'live 2–0');
});

test('an overlap stays open for the scorekeeper to settle, even after the end', async () => {
  const { path, teamA, record, goals, upload, standing } = await gameInHand(organizer);
  const other = recorder('other phone');
  const copies = [1, 2, 3].map(() => other('goal', { teamId: teamA.id }));
  await upload(goals(teamA, 3));
  await upload(copies);
  await upload([record('end')]);
  const flagged = await server.fan.get(path);
  assert.deepEqual([flagged.needsReview, flagged.outcome], [true, null]);
  await upload(copies.map(({ id }) => record('undo', { targetEventId: id })));
  assert.deepEqual([(await server.fan.get(path)).outcome, await standing()], ['played', 'final 3–0']);
});

test('only an assigned scorekeeper writes, and an organizer is not one by default', async () => {
  const { teamA, goals, upload, standing } = await gameInHand(organizer, { game: { scorekeeperIds: [] } });
  const callers = [server.fan, await server.signIn('stranger@example.org'), organizer];
  const replies = await Promise.all(callers.map((caller) => upload(goals(teamA, 1), caller)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [401, 403, 403],
  );
  assert.equal(await standing(), 'scheduled 0–0');
});

test('a batch past 500 events or a body past 1 MB is refused whole', async () => {
  const { teamA, record, goals, upload, standing } = await gameInHand(organizer);
  assert.equal((await upload(goals(teamA, 501))).body.error.code, 'invalid_input');
  assert.equal(
    (await upload([record('goal', { padding: 'x'.repeat(1_050_000) })])).body.error.code,
    'too_large',
  );
  assert.equal(await standing(), 'scheduled 0–0');
});
