// Installs the package outside the checkout, as a federation would, and scores a game with it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { scratchFolder } from '../server/tests/support/database.js';
import { playGame, setUpGame } from '../server/tests/support/fixtures.js';
import { spawnServer } from '../server/tests/support/serverProcess.js';
import { ROOT } from './run.js';

const npm = (cwd, ...args) =>
  execFileSync(process.execPath, [process.env.npm_execpath, ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
  });

const SOURCES = {
  'a tarball': (folder) =>
    join(folder, npm(ROOT, 'pack', '--pack-destination', folder).trim().split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, it serves the app, scores a game and prints a report`, async (t) => {
    const { dataDir: folder, remove } = await scratchFolder();
    writeFileSync(join(folder, 'package.json'), JSON.stringify({ allowScripts: { 'better-sqlite3': true } }));
    npm(folder, 'install', sourceIn(folder));
    const command = [join(folder, 'node_modules/.bin/ultimate-tracker')];
    const server = await spawnServer({}, { command, cwd: folder });
    t.after(() => server.stop().then(remove));

    const page = String(await server.fan.get('/'));
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
    assert.match((await server.fan.send('GET', script)).headers.get('content-type'), /javascript/);

    const organizer = await server.signIn('organizer@example.org');
    const { tournament, game } = await setUpGame(organizer);
    await playGame(organizer, game, 15, 9);
    const { status, scoreA, scoreB } = await server.fan.get(`/games/${game.id}`);
    assert.deepEqual([status, scoreA, scoreB], ['final', 15, 9]);
    assert.match(String(await organizer.get(`/tournaments/${tournament.id}/report.pdf`)), /^%PDF/);
  });
}
