import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { joinRoster, serverWithOrganizer } from '../competition/support.js';
import { recorder, setUpDivision, setUpGame } from '../support/fixtures.js';

const MARKS = { rules: 2, fouls: 2, fairness: 3, attitude: 2, communication: 2 };
const { server, organizer, fan } = await serverWithOrganizer();

/** Every row of every table, and with SQLite the files' raw bytes too. */
async function everythingStored() {
  const { db } = server.store;
  const parts = [];
  for (const { name } of await db.introspection.getTables()) {
    parts.push(JSON.stringify(await db.selectFrom(name).selectAll().execute()));
  }
  const { dataDir } = server.database;
  for (const file of dataDir ? await readdir(dataDir) : [])
    parts.push(await readFile(join(dataDir, file), 'utf8'));
  return parts.join('\n');
}

test('deleting an account erases its name and email everywhere, and leaves the results', async () => {
  const { tournament, game, teamA, teamB } = await setUpGame(organizer);
  const email = 'xiomara@example.org';
  const player = await joinRoster(server, organizer, {
    tournamentId: tournament.id,
    teamId: teamA.id,
    email,
    name: 'Xiomara Quispe',
    captain: true,
  });
  const { playerId } = player.user;
  const record = recorder();
  const goal = record('goal', { teamId: teamA.id });
  await organizer.post(`/games/${game.id}/events`, { events: [goal, record('end')] });
  await organizer.post(`/games/${game.id}/corrections`, {
    reason: 'It was XIOMARA QUISPE’s goal',
    events: [{ type: 'amend', targetEventId: goal.id, scorerId: playerId }],
  });
  await player.post(`/games/${game.id}/spirit`, {
    fromTeamId: teamA.id,
    ...MARKS,
    comment: 'Call me. Xiomara',
  });
  await organizer.post(`/games/${game.id}/spirit`, {
    fromTeamId: teamB.id,
    ...MARKS,
    comment: 'Xiomara Quispe was fair',
  });
  await organizer.post('/admin/awards', {
    tournamentId: tournament.id,
    playerId,
    title: 'MVP',
    medal: 'gold',
  });
  const report = `/tournaments/${tournament.id}/report.csv`;
  assert.match(String(await fan.get(report)), /Xiomara Quispe/);

  assert.deepEqual(await player.delete('/me'), { deleted: true });

  await assert.rejects(player.get('/me'), { status: 401 });
  assert.equal(/xiomara|quispe/i.test(await everythingStored()), false);
  assert.doesNotMatch(String(await fan.get(report)), /Xiomara/);
  assert.equal(
    (await organizer.get(`/games/${game.id}/events`)).events.at(-1).reason,
    'It was Anonymous’s goal',
  );
  const { scores } = await organizer.get(`/games/${game.id}/spirit`);
  assert.deepEqual(
    scores.map(({ total, comment }) => [total, comment]),
    [
      [11, ''],
      [11, 'Anonymous was fair'],
    ],
  );
  assert.equal((await fan.get(`/games/${game.id}`)).scoreA, 1);
  assert.equal((await fan.get(`/teams/${teamA.id}`)).totals.goals, 1);

  await assert.rejects(organizer.patch(`/admin/players/${playerId}`, { name: 'Back Again' }), {
    status: 403,
  });
  assert.equal((await server.signIn(email)).user.playerId, null);
});

test('the sole admin of an organization, or organizer of a tournament to come, hands over first', async () => {
  const admin = await server.signIn('admin@example.org');
  const league = await admin.post('/admin/organizations', {
    kind: 'league',
    name: 'Liga Norte',
    country: 'CO',
  });
  const { tournament } = await setUpDivision(admin);
  await setUpDivision(admin, { tournament: { name: 'Long Over', startDate: '2016', endDate: '2016' } });

  await admin.post(`/admin/organizations/${league.id}/admins`, { email: 'never.signs.in@example.org' });
  const { status, body } = await admin.send('DELETE', '/me');
  assert.deepEqual([status, body.error.code], [409, 'sole_admin']);
  assert.deepEqual(body.error.organizations, [{ id: league.id, name: 'Liga Norte' }]);
  assert.deepEqual(body.error.tournaments, [{ id: tournament.id, name: tournament.name }]);

  await admin.post(`/admin/organizations/${league.id}/admins`, { email: organizer.user.email });
  await admin.post(`/admin/tournaments/${tournament.id}/organizers`, { email: organizer.user.email });
  await admin.delete('/me');
  assert.deepEqual((await fan.get(`/tournaments/${tournament.id}`)).organizerIds, [organizer.user.id]);
});
