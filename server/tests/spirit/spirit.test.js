import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correct, enterResult, joinRoster, serverWithOrganizer } from '../competition/support.js';
import { playGame, scheduleGame, setUpGame } from '../support/fixtures.js';

const HOUR_MS = 3600_000;
const MARKS = { rules: 2, fouls: 2, fairness: 3, attitude: 2, communication: 2 };
const { server, organizer, fan } = await serverWithOrganizer();
const scorekeeper = await server.signIn('scorekeeper@example.org');

async function setUp() {
  const set = await setUpGame(organizer, { game: { scorekeeperIds: [scorekeeper.user.id] } });
  const join = (team, role, captain) =>
    joinRoster(server, organizer, {
      tournamentId: set.tournament.id,
      teamId: team.id,
      email: `${role}.${team.id}@example.org`,
      captain,
    });
  const path = `/games/${set.game.id}/spirit`;
  return {
    ...set,
    path,
    captainA: await join(set.teamA, 'captain', true),
    captainB: await join(set.teamB, 'captain', true),
    playerA: await join(set.teamA, 'player', false),
    rate: (client, team, fields) => client.post(path, { fromTeamId: team.id, ...MARKS, ...fields }),
  };
}

test('the opponent receives the total, and a second submission edits the first', async () => {
  const { game, teamA, teamB, captainA, captainB, path, rate } = await setUp();
  await assert.rejects(rate(captainA, teamA), { code: 'game_not_final' });
  await playGame(scorekeeper, game, 15, 9);

  const first = await rate(captainA, teamA);
  const received = async () =>
    (await captainB.get(path)).scores.map(({ id, toTeamId, total }) => [id, toTeamId, total]);
  assert.deepEqual(await received(), [[first.id, teamB.id, 11]]);
  await rate(captainA, teamA, { rules: 4 });
  await assert.rejects(rate(captainA, teamA, { rules: 5 }), { code: 'invalid_input' });
  assert.deepEqual(await received(), [[first.id, teamB.id, 13]]);
});

test('a captain sends their own team’s sheet, and a scorekeeper either one until a captain has', async () => {
  const { game, teamA, teamB, captainA, playerA, path, rate } = await setUp();
  await playGame(scorekeeper, game, 15, 9);
  await assert.rejects(rate(fan, teamA), { status: 401 });
  await assert.rejects(rate(playerA, teamA), { status: 403 });
  await assert.rejects(rate(captainA, teamB), { status: 403 });
  await assert.rejects(rate(scorekeeper, { id: 'other' }), { code: 'team_not_in_game' });

  await rate(scorekeeper, teamA);
  await rate(captainA, teamA);
  await assert.rejects(rate(scorekeeper, teamA), { code: 'captain_sheet' });
  const offered = async (client) => (await client.get(path)).canSubmitFor;
  assert.deepEqual(
    [await offered(captainA), await offered(scorekeeper), await offered(fan)],
    [[teamA.id], [teamB.id], []],
  );
});

test('a comment is for the two captains and the organizers', async () => {
  const { game, teamA, captainA, captainB, playerA, path, rate } = await setUp();
  await playGame(scorekeeper, game, 15, 9);
  await rate(captainA, teamA, { comment: 'Fair calls.\nThanks!' });
  const commentFor = async (client) => (await client.get(path)).scores[0].comment;
  for (const reader of [captainA, captainB, organizer])
    assert.equal(await commentFor(reader), 'Fair calls.\nThanks!');
  for (const other of [fan, playerA, scorekeeper]) assert.equal(await commentFor(other), undefined);
});

test('the form closes 24 hours after the first final, whatever is corrected later', async () => {
  const { game, teamA, teamB, captainA, captainB, rate } = await setUp();
  await playGame(scorekeeper, game, 15, 9);
  server.advanceClock(23 * HOUR_MS);
  await enterResult(organizer, game, 15, 10);
  await rate(captainA, teamA);
  server.advanceClock(HOUR_MS);
  await assert.rejects(rate(captainA, teamA), { code: 'spirit_closed' });
  await assert.rejects(rate(captainB, teamB), { code: 'spirit_closed' });
});

test('the ranking averages the sheets received, leaving out missing ones and cancelled games', async () => {
  const { tournament, division, game, teamA, teamB } = await setUp();
  const games = [
    game,
    await scheduleGame(organizer, division, teamA, teamB),
    await scheduleGame(organizer, division, teamA, teamB),
  ];
  const ranking = async () =>
    (await fan.get(`/tournaments/${tournament.id}/spirit`)).divisions[0].rows.map((row) => [
      row.rank,
      row.name,
      row.sheets,
      row.average,
      row.rules,
    ]);
  for (const each of games) await enterResult(organizer, each, 15, 9);
  await organizer.post(`/games/${games[0].id}/spirit`, { fromTeamId: teamA.id, ...MARKS });
  await organizer.post(`/games/${games[1].id}/spirit`, { fromTeamId: teamA.id, ...MARKS, rules: 3 });
  assert.deepEqual(await ranking(), [
    [1, 'Otters', 2, 11.5, 2.5],
    [null, 'Condors', 0, null, null],
  ]);

  await correct(organizer, games[0], { type: 'cancel' });
  assert.deepEqual((await ranking())[0], [1, 'Otters', 1, 12, 3]);
});

test('a scorekeeper who edits a sheet neither reads nor erases its comment', async () => {
  const { game, teamA, path, rate } = await setUp();
  await playGame(scorekeeper, game, 15, 9);
  await rate(organizer, teamA, { comment: 'Late on the pulls' });

  for (const comment of ['', null, undefined]) {
    const sheet = await rate(scorekeeper, teamA, { rules: 4, comment });
    assert.deepEqual([sheet.total, sheet.comment, sheet.commentHidden], [13, undefined, true]);
  }
  await assert.rejects(rate(scorekeeper, teamA, { comment: 'Mine' }), { code: 'comment_hidden' });
  assert.equal((await organizer.get(path)).scores[0].comment, 'Late on the pulls');
  assert.equal((await rate(organizer, teamA, { comment: '' })).comment, '');
});

test('spirit is open after a game that was cancelled, reinstated a day later and played', async () => {
  const { game, teamA, captainA, rate } = await setUp();
  const { accepted } = await correct(organizer, game, { type: 'cancel' });
  server.advanceClock(25 * HOUR_MS);
  await correct(organizer, game, { type: 'undo', targetEventId: accepted[0] });
  await enterResult(organizer, game, 15, 9);
  assert.equal((await rate(captainA, teamA)).total, 11);
});
