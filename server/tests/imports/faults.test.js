import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '../../imports/limits.js';
import { runImport } from '../../imports/runImport.js';
import { recoverAbandoned } from '../../imports/undo.js';
import { scratchFolder } from '../support/database.js';
import { eventually, runCli, spawnServer } from '../support/serverProcess.js';
import { csv, manyGames, openArchive, setUpArchive, snapshot } from './support.js';

/** An import run in this process, whose every transaction first passes through `beforeWrite`. */
async function importThrough(archive, beforeWrite) {
  const { db, write } = archive.server.store;
  const store = { db, write: async (work) => beforeWrite(await progressOf(db)).then(() => write(work)) };
  const actor = { userId: null, now: new Date().toISOString() };
  const organization = { id: archive.id, country: 'CO' };
  return runImport(store, {
    organization,
    actor,
    bytes: Buffer.from(manyGames(3000)),
    fileName: 'games.csv',
    options: {},
  });
}

async function progressOf(db) {
  const row = await db.selectFrom('imports').selectAll().where('status', '=', 'running').executeTakeFirst();
  return row?.stepCount ? row.stepsDone / row.stepCount : 0;
}

test('an import that fails at the last moment leaves nothing', async (t) => {
  const archive = await openArchive(t);
  const before = await snapshot(archive.server.store.db);
  let hasFailed = false;
  const failing = importThrough(archive, async (progress) => {
    if (progress < 1 || hasFailed) return;
    hasFailed = true;
    throw new Error('The disk is full');
  });
  await assert.rejects(failing, /disk is full/);
  assert.deepEqual(await snapshot(archive.server.store.db), before);
  assert.equal((await archive.admin.get(archive.path)).imports[0].status, 'failed');
});

test('a running import is hidden, blocks a second one, and cannot write once it has been taken over', async (t) => {
  const archive = await openArchive(t);
  const { store } = archive.server;
  const before = await snapshot(store.db);
  let hasStalled = false;
  const stalling = importThrough(archive, async (progress) => {
    if (progress === 0 || hasStalled) return;
    hasStalled = true;
    await recoverAbandoned(store);
    assert.deepEqual((await archive.server.fan.get('/tournaments?country=CO')).tournaments, []);
    assert.equal((await archive.attempt(manyGames(1))).body.error.code, 'import_running');

    const silent = { runner: 'elsewhere 1 a', heartbeatAt: '2020-01-01T00:00:00.000Z' };
    await store.write((tx) => tx.updateTable('imports').set(silent).execute());
    await Promise.all([recoverAbandoned(store), recoverAbandoned(store)]);
  });
  await assert.rejects(stalling, /taken over/);
  assert.deepEqual(await snapshot(store.db), before);
});

test('an import whose server is killed is taken back at the next start', async (t) => {
  const { server } = await openArchive(t);
  const doomed = await spawnServer(server.database);
  t.after(() => doomed.stop());
  const archive = await setUpArchive(await doomed.signIn('keeper@example.com'), 'Coast League');
  const before = await snapshot(server.store.db);
  const { id } = await archive.upload(manyGames(20_000), { background: 'true' });
  await eventually(async () => (await archive.admin.get(`/admin/imports/${id}`)).progress > 0.1);
  await doomed.stop('SIGKILL');

  const restarted = await spawnServer(server.database);
  try {
    const admin = await restarted.signIn('keeper@example.com');
    await eventually(async () => (await admin.get(`/admin/imports/${id}`)).status === 'failed');
  } finally {
    await restarted.stop();
  }
  assert.deepEqual(await snapshot(server.store.db), before);
});

test('a bad request gets a clear refusal and leaves no import behind', async (t) => {
  const archive = await openArchive(t);
  const placings = csv('Place,Team', '1,Otters');
  const attempts = [
    [413, 'import_too_large', Buffer.alloc(MAX_FILE_BYTES + 1, 'a')],
    [422, 'not_a_table', '%PDF-1.7'],
    [422, 'needs_answers', placings],
    [400, 'invalid_input', placings, { tournament: 'Cup', date: 'last summer' }],
    [400, 'invalid_input', placings, { dryRun: 'perhaps' }],
    [400, 'invalid_input', placings, { mapping: '{' }],
  ];
  for (const [status, code, content, fields] of attempts) {
    const reply = await archive.attempt(content, fields);
    assert.deepEqual([reply.status, reply.body.error.code], [status, code]);
  }
  assert.equal((await archive.admin.send('POST', archive.path, {})).status, 400);
  assert.deepEqual((await archive.admin.get(archive.path)).imports, []);
});

test('the command imports and undoes beside a running server', async (t) => {
  const archive = await openArchive(t);
  const folder = await scratchFolder();
  t.after(folder.remove);
  const path = join(folder.dataDir, 'placings.csv');
  await writeFile(path, csv('Place,Team', '1,Otters', 'last,Condors'));
  const run = (...args) => runCli(archive.server.database, args);

  const asked = await run('import', path);
  assert.equal(asked.code, 1);
  assert.match(asked.stderr, /--tournament.*--date/);
  const command = ['import', path, '-o', 'harbour federation', '-t', 'Open Cup', '-d', '1999'];
  assert.match(
    (await run(...command, '--dry-run')).stdout,
    /Row 3: “last” is not a place[^]*Would add: placings 1/,
  );
  assert.deepEqual(await archive.medals(), []);

  const { id } = JSON.parse((await run(...command, '--json')).stdout);
  assert.equal((await archive.medals())[0].name, 'Otters');
  assert.equal((await run('undo-import', id)).code, 0);
  assert.deepEqual(await archive.medals(), []);
});
