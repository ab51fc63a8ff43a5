import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { inChunks } from '../../storage/queries.js';
import { apiClient } from '../support/api.js';
import { scratchFolder } from '../support/database.js';
import { gameInHand, idsOf } from '../support/scoring.js';
import { runCli, spawnServer } from '../support/serverProcess.js';

test('a backup taken during scoring restores to a whole moment, and phones can fill in the rest', async (t) => {
  const folder = await scratchFolder();
  let server = await spawnServer(folder);
  t.after(() => server.stop().then(folder.remove));
  const organizer = await server.signIn('organizer@example.org');
  const { path, teamA, record, goals, upload } = await gameInHand(organizer, { division: { pointCap: 999 } });
  const sent = goals(teamA, 5);
  await upload(sent);

  const file = join(folder.dataDir, 'saturday.sqlite');
  let backup;
  const backingUp = runCli(folder, ['backup', file]).then((result) => (backup = result));
  async function scoreAgain() {
    sent.push(sent.length < 900 ? goals(teamA, 1)[0] : record('turnover'));
    assert.equal((await upload(sent.slice(-1))).status, 200);
  }
  while (!backup && sent.length < 5000) await scoreAgain();
  assert.equal((await backingUp).code, 0);
  await scoreAgain();

  assert.match((await runCli(folder, ['backup', file])).stderr, /exists already/);
  assert.match((await runCli(folder, ['restore', file])).stderr, /Stop the server/);
  await server.stop();
  const damaged = join(folder.dataDir, 'damaged.sqlite');
  writeFileSync(damaged, readFileSync(file).subarray(0, 50_000));
  assert.match((await runCli(folder, ['restore', damaged])).stderr, /is damaged/);
  assert.match((await runCli(folder, ['restore', file])).stdout, /replaced is .*tracker\.sqlite\.replaced-/);

  server = await spawnServer(folder);
  const phone = apiClient(server.url, organizer.token);
  const { events, total } = await phone.get(`${path}/events`);
  assert.ok(total >= 5 && total < sent.length);
  assert.deepEqual(idsOf(events), idsOf(sent.slice(0, total)));
  assert.equal((await phone.get(path)).scoreA, Math.min(total, 900));
  for (const events of inChunks(sent)) await phone.post(`${path}/events`, { events });
  assert.equal((await phone.get(path)).total, sent.length);
});
