import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { databaseFileIn } from '../../storage/store.js';
import { emptyServer, importInto } from '../archive/support.js';
import { scratchFolder } from '../support/database.js';
import { startTestServer } from '../support/testServer.js';

// Release 0.1.0 wrote both fixtures. In each game one phone undid a goal that the other played on from. It
// published the first as 3–2, and flagged the second, where the first phone went on to score as well.
const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url));
const [PUBLISHED, FLAGGED] = ['hpw0s11qfkt018jt7u', 'hpw0s13bj4us11qdsb'];

async function assertAsReleased({ fan }) {
  const { status, scoreA, scoreB, needsReview } = await fan.get(`/games/${PUBLISHED}`);
  assert.deepEqual([status, scoreA, scoreB, needsReview], ['final', 3, 2, false]);
  assert.equal((await fan.get(`/games/${FLAGGED}`)).needsReview, true);
}

test('an upgrade keeps a result that was published over another phone’s undo', async (t) => {
  const folder = await scratchFolder();
  writeFileSync(databaseFileIn(folder.dataDir), gunzipSync(fixture('database-001-two-phones.sqlite.gz')));
  const server = await startTestServer({ database: folder });
  t.after(() => server.close().then(folder.remove));
  await assertAsReleased(server);
});

test('so does an archive of version 1', async (t) => {
  const server = await emptyServer(t);
  await importInto(server, gzipSync(fixture('archive-v1-two-phones.jsonl')));
  await assertAsReleased(server);
});
