import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { selectWaitingCredits } from '../../scoring/waitingCredits.js';
import { recorder } from '../support/fixtures.js';
import { codesOf, gameInHand, idsOf } from '../support/scoring.js';
import { follow } from '../support/socket.js';
import { startTestServer } from '../support/testServer.js';
import { storedEvent } from '@ultimate-tracker/rules/eventInputs';

const DAY_MS = 86_400_000;
const server = await startTestServer();
after(server.close);
const organizer = await server.signIn('organizer@example.org');
const volunteer = await server.signIn('volunteer@example.org');
const byVolunteer = { game: { scorekeeperIds: [volunteer.user.id] } };
const goalsOf = async (playerId) => (await server.fan.get(`/players/${playerId}`)).totals.goals ?? 0;
const waits = async ({ id }) =>
  (await selectWaitingCredits(server.store.db).where('games.id', '=', id).execute()).length > 0;

test('a scorekeeper amends a goal and puts in a missed one, but cannot overrule an organizer', async () => {
  const { path, teamA, teamB, record, goals, upload, correct, standing } = await gameInHand(
    organizer,
    byVolunteer,
  );
  const [first, second] = goals(teamA, 2);
  const amend = (scorerId) => record('amend', { targetEventId: first.id, scorerId });
  const missed = record('goal', { teamId: teamB.id, beforeEventId: second.id });
  assert.equal((await upload([first, second, missed, amend(teamA.men[0])], volunteer)).status, 200);
  assert.deepEqual([await standing(), (await server.fan.get(path)).possession], ['live 2–1', teamB.id]);
  assert.equal(await goalsOf(teamA.men[0]), 1);

  await correct({ type: 'amend', targetEventId: first.id, scorerId: teamA.men[1] });
  assert.deepEqual(codesOf(await upload([amend(teamA.men[2])], volunteer)), ['organizer_only']);
});

test('a player taken off the roster costs no goal, and her credit waits until she is back', async () => {
  const { game, tournament, teamA, teamB, record, goals, upload, standing } = await gameInHand(organizer, {
    division: { pointCap: 3 },
  });
  const [{ rosterEntryId, playerId }] = game.teamA.roster;
  await organizer.delete(`/admin/roster-entries/${rosterEntryId}`);
  const hers = () => record('goal', { teamId: teamA.id, scorerId: playerId });
  await upload([hers(), hers(), ...goals(teamB, 2)]);
  assert.equal(await goalsOf(playerId), 0);
  await upload(goals(teamA, 1));
  assert.deepEqual([await standing(), await goalsOf(playerId), await waits(game)], ['final 3–2', 0, true]);

  await organizer.post('/admin/roster-entries', { tournamentId: tournament.id, teamId: teamA.id, playerId });
  assert.deepEqual([await goalsOf(playerId), await waits(game)], [2, false]);
});

test('naming the other team’s player gives her nothing', async () => {
  const { teamA, teamB, record, upload } = await gameInHand(organizer);
  await upload([record('goal', { teamId: teamA.id, scorerId: teamB.men[0] })]);
  assert.equal(await goalsOf(teamB.men[0]), 0);
  await upload([record('end')]);
  assert.equal(await goalsOf(teamB.men[0]), 0);
});

test('linking an added player moves her figures to the profile, and takes the typed name off the log', async () => {
  const { path, teamA, teamB, record, upload, correct } = await gameInHand(organizer);
  const teamId = teamA.id;
  await upload([
    record('player', { teamId, playerId: 'late', name: 'Zoe Late' }),
    record('goal', { teamId, scorerId: 'late' }),
    record('end'),
  ]);
  const link = (playerId) => correct({ type: 'link', teamId, listedId: 'late', playerId });
  await assert.rejects(link(teamB.women[0]), { code: 'not_on_roster' });
  await link(teamA.women[0]);
  assert.equal(await goalsOf(teamA.women[0]), 1);
  assert.doesNotMatch(JSON.stringify(await server.fan.get(`${path}/events`)), /Zoe/);
});

test('a correction’s reason and author reach organizers alone, by HTTP and by socket', async () => {
  const { path, game, teamA, correct } = await gameInHand(organizer, byVolunteer);
  const fan = await follow(server.url, { gameId: game.id });
  await correct({ type: 'goal', teamId: teamA.id });
  const { event } = await fan.seen(({ type }) => type === 'event');
  fan.socket.close();
  const readBy = async (reader) => (await reader.get(`${path}/events`)).events[0];
  const privateOf = ({ correction, reason, correctedBy }) => [correction, reason, correctedBy];
  assert.deepEqual(privateOf(await readBy(organizer)), [true, 'Checked on paper', organizer.user.id]);
  for (const shown of [event, await readBy(server.fan), await readBy(volunteer)]) {
    assert.deepEqual(privateOf(shown), [true, undefined, undefined]);
  }
});

test('a review that keeps nothing, and a correction past the highest number, are stored as they can be read back', async () => {
  const { path, game, teamA, upload, correct, standing } = await gameInHand(organizer);
  const doubled = ['one', 'two'].map((deviceId) => recorder(deviceId, 999_999)('goal', { teamId: teamA.id }));
  await upload(doubled);
  await correct({
    type: 'review',
    through: doubled.map(({ deviceId, seq }) => ({ deviceId, seq })),
    keep: [],
  });
  assert.deepEqual([await standing(), (await server.fan.get(path)).needsReview], ['live 0–0', false]);
  const rows = await server.store.db
    .selectFrom('events')
    .select('body')
    .where('gameId', '=', game.id)
    .execute();
  for (const { body } of rows) assert.deepEqual(storedEvent.parse(JSON.parse(body)), JSON.parse(body));
});

test('adopting a late phone’s copy of a goal asks for a review', async () => {
  const { path, teamA, record, upload } = await gameInHand(organizer);
  await upload([record('goal', { teamId: teamA.id, seen: {} }), record('end', { seen: {} })]);
  const copy = recorder('late')('goal', { teamId: teamA.id, seen: {} });
  assert.deepEqual(codesOf(await upload([copy])), ['game_final']);
  await organizer.post(`/admin${path}/refused-events/adopt`, {
    eventIds: idsOf([copy]),
    reason: 'No signal',
  });
  assert.equal((await server.fan.get(path)).needsReview, true);
});

test('a bracket game that a review leaves level stays open, whoever reviews it', async () => {
  for (const byOrganizer of [false, true]) {
    const { game, teamA, teamB, record, goals, upload, correct, standing } = await gameInHand(organizer);
    await server.store.write((tx) =>
      tx.updateTable('games').set({ stage: 'bracket' }).where('id', '=', game.id).execute(),
    );
    const own = [...goals(teamA, 1), ...goals(teamB, 1)];
    const copy = recorder('other')('goal', { teamId: teamA.id });
    const end = record('end');
    await upload([...own, copy, end]);
    const through = [
      { deviceId: 'phone', seq: 3 },
      { deviceId: 'other', seq: 1 },
    ];
    const review = { type: 'review', through, keep: idsOf([...own, end]) };
    await (byOrganizer ? correct(review) : upload([record('review', review)]));
    assert.equal(await standing(), 'live 1–1');
  }
});

test('spirit opens for a game that was cancelled or forfeited, reinstated a day later and played', async () => {
  for (const type of ['cancel', 'forfeit']) {
    const { path, teamA, record, goals, upload, correct } = await gameInHand(organizer);
    const { accepted } = await correct({ type });
    server.advanceClock(DAY_MS * 1.5);
    await correct({ type: 'undo', targetEventId: accepted[0] });
    await upload([...goals(teamA, 1), record('end')]);
    assert.equal((await server.fan.get(`${path}/spirit`)).open, true, type);
  }
});
