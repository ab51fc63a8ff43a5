import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enterResult, joinRoster, serverWithOrganizer } from '../competition/support.js';
import { playGame, recorder, setUpGame } from '../support/fixtures.js';

const { server, organizer, fan } = await serverWithOrganizer();

const scoreOnce = (client, game, phone) =>
  client.post(`/games/${game.id}/events`, { events: [recorder(phone)('goal', { teamId: game.teamAId })] });

/** A tournament with a live game, a decided final and an award. */
async function setUpBusy(fields) {
  const { tournament, game, teamA } = await setUpGame(organizer, { tournament: fields });
  await scoreOnce(organizer, game);
  const { divisions } = await organizer.post(`/tournaments/${tournament.id}/bracket/seed`);
  await enterResult(organizer, divisions[0].slots[0].game, 15, 14);
  await organizer.post('/admin/awards', {
    tournamentId: tournament.id,
    playerId: teamA.women[0],
    title: 'MVP',
    medal: 'gold',
  });
}

test('the home feed holds one country’s live games, tournaments and highlights, and no draft', async () => {
  await setUpBusy({ name: 'Copa Andina', country: 'PE' });
  await setUpBusy({ name: 'Rhein Cup', country: 'DE' });
  await setUpBusy({ name: 'Secret Cup', country: 'PE', status: 'draft' });
  await setUpBusy({ name: 'Secret Cup', country: 'FR', status: 'draft' });
  await organizer.post('/admin/tournaments', {
    name: 'Copa 2016',
    country: 'PE',
    startDate: '2016',
    endDate: '2016',
  });

  const feed = await fan.get('/explore?country=pe');
  assert.deepEqual(
    feed.live.map((game) => [game.tournamentName, game.teamA.name, game.scoreA]),
    [['Copa Andina', 'Condors', 1]],
  );
  assert.deepEqual(
    [feed.upcoming, feed.recent].map((list) => list.map(({ name }) => name)),
    [['Copa Andina'], ['Copa 2016']],
  );
  assert.deepEqual(
    feed.highlights.map((item) => [
      item.kind,
      item.tournamentName,
      item.name ?? item.playerName ?? item.game.scoreB,
    ]),
    [
      ['champion', 'Copa Andina', 'Condors'],
      ['award', 'Copa Andina', 'Ana Condors'],
      ['result', 'Copa Andina', 14],
    ],
  );

  assert.equal((await fan.get('/explore')).live.length, 2);
  assert.deepEqual(await fan.get('/explore?country=FR'), {
    live: [],
    upcoming: [],
    recent: [],
    highlights: [],
  });
  assert.deepEqual(await fan.get('/explore/countries'), { countries: ['DE', 'PE'] });
});

test('notices follow a game from its assignment to its spirit sheets', async () => {
  const scorekeeper = await server.signIn('scorekeeper@example.org');
  const { tournament, game, teamA, teamB } = await setUpGame(organizer, {
    game: { scorekeeperIds: [scorekeeper.user.id] },
  });
  const captain = await joinRoster(server, organizer, {
    tournamentId: tournament.id,
    teamId: teamB.id,
    email: 'captain@example.org',
    captain: true,
  });
  const noticesOf = async (client) => (await client.get('/me/notices')).notices;
  const dueFrom = async (client) =>
    (await noticesOf(client)).map(({ kind, fromTeamId }) => `${kind} ${fromTeamId}`).sort();

  const [assignment] = await noticesOf(scorekeeper);
  assert.deepEqual(
    [assignment.kind, assignment.gameId, assignment.teamBName],
    ['assignment', game.id, 'Otters'],
  );
  assert.deepEqual(await noticesOf(scorekeeper), [assignment]);
  assert.deepEqual(await noticesOf(captain), []);

  await playGame(scorekeeper, game, 15, 9);
  assert.deepEqual(await dueFrom(scorekeeper), [teamA, teamB].map(({ id }) => `spirit_due ${id}`).sort());
  assert.deepEqual(await dueFrom(captain), [`spirit_due ${teamB.id}`]);
  const marks = { rules: 2, fouls: 2, fairness: 2, attitude: 2, communication: 2 };
  await captain.post(`/games/${game.id}/spirit`, { fromTeamId: teamB.id, ...marks });
  assert.deepEqual([await dueFrom(captain), await dueFrom(scorekeeper)], [[], [`spirit_due ${teamA.id}`]]);

  server.advanceClock(24 * 3600_000);
  assert.deepEqual(await noticesOf(scorekeeper), []);
});

test('a game that needs review is a notice for its scorekeepers and its organizers', async () => {
  const [host, scorekeeper] = [
    await server.signIn('host@example.org'),
    await server.signIn('second@example.org'),
  ];
  const { game } = await setUpGame(host, { game: { scorekeeperIds: [scorekeeper.user.id] } });
  for (const phone of ['one', 'two']) await scoreOnce(scorekeeper, game, phone);
  for (const client of [host, scorekeeper]) {
    assert.deepEqual(
      (await client.get('/me/notices')).notices.map(({ kind, gameId }) => [kind, gameId]),
      [['needs_review', game.id]],
    );
  }
});
