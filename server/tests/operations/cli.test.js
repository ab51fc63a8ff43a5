import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { after, test } from 'node:test';
import { SETTINGS_HELP } from '../../settings.js';
import { scratchFolder } from '../support/database.js';
import { setUpGame } from '../support/fixtures.js';
import { freePort } from '../support/postgresCluster.js';
import { runCli, spawnServer } from '../support/serverProcess.js';
import { follow } from '../support/socket.js';

const folder = await scratchFolder();
after(folder.remove);

async function assertOneLineError(args, env, pattern) {
  const { code, stderr } = await runCli(folder, args, env);
  assert.deepEqual([code, stderr.trimEnd().split('\n').length], [1, 1], stderr);
  assert.match(stderr, pattern);
}

test('--help names every command and setting', async () => {
  const { stdout } = await runCli(folder, ['--help']);
  const commands = ['serve', 'demo', 'backup', 'restore', 'import', 'rebuild'];
  for (const word of [...commands, ...SETTINGS_HELP.map(({ name }) => name)]) {
    assert.match(stdout, new RegExp(`^  ${word} `, 'm'));
  }
});

test('a wrong setting or command gets a one-line error', async () => {
  await Promise.all([
    assertOneLineError([], { PORT: 'eighty' }, /PORT must be a number/),
    assertOneLineError([], { SMTP_URL: 'mail.example.org' }, /SMTP_URL must look like/),
    assertOneLineError([], { DATABASE_URL: 'mysql://localhost/x' }, /DATABASE_URL must look like/),
    assertOneLineError([], { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/x` }, /DATABASE_URL/),
    assertOneLineError([], { DATA_DIR: process.execPath }, /DATA_DIR/),
    assertOneLineError([], { TRUST_PROXY: 'my proxy' }, /TRUST_PROXY/),
    assertOneLineError(['frobnicate'], {}, /unknown command/),
  ]);
});

test('it refuses a busy port, prints codes, shuts down cleanly and keeps its data', async (t) => {
  const server = await spawnServer(folder);
  t.after(() => server.stop());
  await assertOneLineError([], { PORT: new URL(server.url).port }, /already in use/);
  const { game } = await setUpGame(await server.signIn('organizer@example.org'));
  const fanLeft = once((await follow(server.url, { gameId: game.id })).socket, 'close');

  assert.equal(await server.stop(), 0);
  await fanLeft;
  assert.deepEqual(readdirSync(folder.dataDir), ['tracker.sqlite']);
  const restarted = await spawnServer(folder);
  t.after(() => restarted.stop());
  assert.equal((await restarted.fan.get(`/games/${game.id}`)).teamA.name, 'Condors');
});
