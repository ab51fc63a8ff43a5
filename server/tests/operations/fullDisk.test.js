import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scratchFolder } from '../support/database.js';
import { gameInHand } from '../support/scoring.js';
import { startTestServer } from '../support/testServer.js';

test('a full disk gives 5xx and keeps none of the batch, which goes through once there is room', async (t) => {
  const folder = await scratchFolder();
  const server = await startTestServer({ database: folder });
  t.after(() => server.close().then(folder.remove));
  server.app.log.level = 'silent';
  const organizer = await server.signIn('organizer@example.org');
  const { path, teamA, goals, upload, standing } = await gameInHand(organizer, {
    division: { pointCap: 999 },
  });
  await upload(goals(teamA, 1));

  // SQLite fails at this limit with the same error as on a full disk.
  const limitPages = (count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.store.db);
  await limitPages(1);
  const batch = goals(teamA, 300);
  assert.equal((await upload(batch)).status, 500);
  assert.deepEqual([await standing(), (await server.fan.get(`${path}/events`)).total], ['live 1–0', 1]);

  await limitPages(1_000_000);
  assert.equal((await upload(batch)).status, 200);
  assert.equal(await standing(), 'live 301–0');
});
