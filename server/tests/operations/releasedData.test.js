import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { rebuildHistory } from '../../rebuild/rebuild.js';
import { databaseFileIn, openStore } from '../../storage/store.js';
import { scratchFolder } from '../support/database.js';
import { recorder } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

// Written by release 0.1.0. It is never made again: every later release has to open this very file.
const FIXTURE = new URL('../fixtures/database-001.sqlite.gz', import.meta.url);
const IDS = {
  federation: 'hprse26dt43fqmc8hn',
  finalGame: 'hprse2b8yolenqqbxk',
  liveGame: 'hprse2bs951dlqksh9',
  mergedPlayer: 'hprse26x3k1x2yzery',
  team: 'hprse26q5kr2bimzvm',
  import: 'hprse2rlp4dcfs42yw',
};

test('a database from release 0.1.0 opens whole and can be carried on', async (t) => {
  const folder = await scratchFolder();
  writeFileSync(databaseFileIn(folder.dataDir), gunzipSync(readFileSync(FIXTURE)));
  const server = await startTestServer({ database: folder });
  t.after(() => server.close().then(folder.remove));
  const owner = await server.signIn('owner@private.example.org');

  const game = await owner.get(`/games/${IDS.finalGame}`);
  assert.deepEqual(
    [game.status, game.scoreA, game.scoreB, game.total, game.canEdit],
    ['final', 3, 0, 10, true],
  );
  assert.equal((await owner.get(`/games/${game.id}/spirit`)).scores[0].comment, 'Their sideline was rude');
  assert.equal((await owner.get(`/admin/games/${game.id}/refused-events`)).events.length, 1);
  const { name, totals, awards } = await owner.get(`/players/${IDS.mergedPlayer}`);
  assert.deepEqual(
    [name, totals, awards.length],
    ['Z. Q.', { goals: 4, assists: 2, blocks: 2, gamesPlayed: 2 }, 2],
  );
  const team = await owner.get(`/teams/${IDS.team}`);
  assert.deepEqual([team.name, team.formerNames[0].name, team.totals.gold], ['Cóndores', '=Condors', 2]);
  assert.equal((await owner.send('GET', team.logoUrl)).headers.get('content-type'), 'image/webp');

  const goal = recorder('phone', 1)('goal', { teamId: IDS.team });
  assert.equal((await owner.post(`/games/${IDS.liveGame}/events`, { events: [goal] })).total, 2);
  const medalists = async () =>
    (await owner.get(`/organizations/${IDS.federation}/medals`)).rows.map((row) => row.name);
  assert.deepEqual(await medalists(), ['Cóndores', 'Elders', 'Sages']);
  await owner.post(`/admin/imports/${IDS.import}/undo`);
  assert.deepEqual(await medalists(), ['Cóndores']);
  assert.deepEqual((await rebuildHistory(server.store)).differences, {});
});

test('a database from a later release is refused, not damaged', async (t) => {
  const folder = await scratchFolder();
  t.after(folder.remove);
  const store = await openStore(folder);
  await store.db.insertInto('kysely_migration').values({ name: '999', timestamp: '2999-01-01' }).execute();
  await store.close();
  await assert.rejects(openStore(folder), /written by a newer version/);
});
