import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorder, setUpGame } from '../support/fixtures.js';
import { runCli } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

test('a check runs to its end while the server holds the write lock', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const organizer = await server.signIn('organizer@example.org');
  const { game, teamA } = await setUpGame(organizer);
  const record = recorder();
  const events = [record('goal', { teamId: teamA.id, scorerId: teamA.women[0] }), record('end')];
  await organizer.post(`/games/${game.id}/events`, { events });

  const { stdout, stderr } = await server.store.write(() => runCli(server.database, ['rebuild', '--check']));
  assert.equal(stdout + stderr, 'Every total matches the records.\n');
});
