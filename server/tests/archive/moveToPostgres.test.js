import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../support/api.js';
import { crawl, dumpTables, parsePages, viewpoints } from '../support/crawl.js';
import { postgresUrl, scratchDatabase, scratchFolder } from '../support/database.js';
import { recorder } from '../support/fixtures.js';
import { stageFederation } from '../support/scene.js';
import { runCli } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const move = (database) => runCli(database, ['move-to-postgres']);
const skip = !postgresUrl && 'needs TEST_DATABASE_URL';

test('the move says which setting is missing', async (t) => {
  const { dataDir, remove } = await scratchFolder();
  t.after(remove);
  assert.match((await move({ dataDir })).stderr, /Set DATABASE_URL/);
  assert.match(
    (await move({ dataDir, databaseUrl: 'postgres://localhost/unused' })).stderr,
    /no database at/,
  );
});

test('PostgreSQL takes over every row and page, and nobody signs in again', { skip }, async (t) => {
  const [sqlite, postgres] = [await scratchFolder(), await scratchDatabase()];
  const both = { dataDir: sqlite.dataDir, databaseUrl: postgres.databaseUrl };
  let server = await startTestServer({ database: sqlite });
  t.after(() => server.close().then(() => Promise.all([sqlite.remove(), postgres.remove()])));
  const { owner, ids } = await stageFederation(server);
  const snapshot = async () => ({
    pages: parsePages(
      await crawl(apiClient(server.url, owner.token), viewpoints(ids), (path) => !path.endsWith('/export')),
    ),
    tables: await dumpTables(server.store.db),
  });
  const before = await snapshot();
  assert.match((await move(both)).stderr, /Stop the server/);
  await server.close();

  const moved = await move(both);
  server = await startTestServer({ database: postgres });
  assert.match(moved.stdout, /Copied \d+ rows/);
  assert.deepEqual(await snapshot(), before);
  const events = [recorder('phone', 1)('goal', { teamId: ids.teams })];
  assert.equal(
    (await apiClient(server.url, owner.token).post(`/games/${ids.liveGameId}/events`, { events })).total,
    2,
  );
  assert.match((await move(both)).stderr, /already holds data/);
});
