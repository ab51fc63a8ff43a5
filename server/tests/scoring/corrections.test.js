import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setUpTeam } from '../support/fixtures.js';
import { codesOf, gameInHand, idsOf } from '../support/scoring.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const organizer = await server.signIn('organizer@example.org');
const volunteer = await server.signIn('volunteer@example.org');
const scoredByVolunteer = {
  game: { scorekeeperIds: undefined, scorekeeperEmails: ['Volunteer@example.org'] },
};

test('an organizer corrects a final game, and the log says who and why', async () => {
  const { path, teamA, teamB, record, goals, upload, correct, standing } = await gameInHand(organizer);
  const scored = goals(teamA, 3);
  await upload([...scored, record('end')]);
  await correct(
    { type: 'undo', targetEventId: scored[0].id },
    { type: 'goal', teamId: teamB.id },
    { type: 'amend', targetEventId: scored[1].id, scorerId: teamA.men[0] },
  );
  assert.equal(await standing(), 'final 2–1');
  const { reason, correctedBy } = (await organizer.get(`${path}/events`)).events.at(-1);
  assert.deepEqual([reason, correctedBy], ['Checked on paper', organizer.user.id]);
});

test('corrections apply all together or not at all, and once however often they are sent', async () => {
  const { teamA, correct, standing } = await gameInHand(organizer);
  const goal = { id: randomUUID(), type: 'goal', teamId: teamA.id };
  await assert.rejects(correct(goal, { type: 'result', scoreA: 3 }), { code: 'incomplete_result' });
  assert.equal(await standing(), 'scheduled 0–0');
  await correct(goal);
  await correct(goal);
  assert.equal(await standing(), 'live 1–0');
});

test('a paper result, a forfeit and a cancellation each close a game', async () => {
  const { path, teamA, teamB, correct } = await gameInHand(organizer);
  for (const [verdict, expected] of [
    [{ type: 'result', scoreA: 15, scoreB: 9 }, ['played', teamA.id, 15, false]],
    [{ type: 'forfeit', teamId: teamA.id }, ['forfeit', teamB.id, 0, false]],
    [{ type: 'cancel' }, [null, null, 0, true]],
  ]) {
    await correct(verdict);
    const { outcome, winnerId, scoreA, cancelled } = await server.fan.get(path);
    assert.deepEqual([outcome, winnerId, scoreA, cancelled], expected);
  }
});

test('a scorekeeper can neither correct nor undo a correction', async () => {
  const { path, teamA, record, upload, correct } = await gameInHand(organizer, scoredByVolunteer);
  const { accepted } = await correct({ type: 'goal', teamId: teamA.id });
  const undo = record('undo', { targetEventId: accepted[0] });
  assert.deepEqual(codesOf(await upload([undo], volunteer)), ['organizer_only']);
  await assert.rejects(volunteer.post(`${path}/corrections`, { reason: 'Why not', events: [undo] }), {
    status: 403,
  });
});

test('what a reassigned scorekeeper still held is kept, to adopt or dismiss', async () => {
  const { path, teamA, goals, upload, standing } = await gameInHand(organizer, scoredByVolunteer);
  await organizer.patch(`/admin${path}`, { scorekeeperIds: [organizer.user.id] });
  const held = goals(teamA, 3);
  assert.deepEqual(codesOf(await upload(held, volunteer)), Array(3).fill('not_assigned'));

  const refused = `/admin${path}/refused-events`;
  assert.deepEqual(idsOf((await organizer.get(refused)).events), idsOf(held));
  await organizer.post(`${refused}/adopt`, {
    eventIds: idsOf(held.slice(0, 2)),
    reason: 'Phone was offline',
  });
  assert.deepEqual(await organizer.post(`${refused}/dismiss`, { eventIds: [held[2].id] }), { events: [] });
  assert.equal(await standing(), 'live 2–0');
  assert.deepEqual((await upload(held, volunteer)).body.accepted, idsOf(held.slice(0, 2)));
});

test('events for a team that was since replaced can be adopted for its replacement', async () => {
  const { path, division, teamB, record, upload, standing } = await gameInHand(organizer);
  const replacement = await setUpTeam(organizer, division, 'Herons');
  await organizer.patch(`/admin${path}`, { teamBId: replacement.id });
  const goal = record('goal', { teamId: teamB.id, scorerId: teamB.men[0] });
  assert.deepEqual(codesOf(await upload([goal])), ['wrong_team']);
  const adoption = { eventIds: [goal.id], reason: 'Same game', teamIds: { [teamB.id]: replacement.id } };
  await organizer.post(`/admin${path}/refused-events/adopt`, adoption);
  assert.equal(await standing(), 'live 0–1');
});
