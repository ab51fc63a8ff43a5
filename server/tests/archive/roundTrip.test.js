import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { KINDS } from '../../archive/format.js';
import { rebuildHistory } from '../../rebuild/rebuild.js';
import { crawl, parsePages, viewpoints } from '../support/crawl.js';
import { scratchDatabase, scratchFolder } from '../support/database.js';
import { scheduleGame, setUpDivision } from '../support/fixtures.js';
import { CAPTAIN, SECRETS, stageFederation } from '../support/scene.js';
import { runCli } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';
import { download, emptyServer, HEIR, importInto, linesOf, recordsOf } from './support.js';

let server, owner, captain, ids;
before(async () => {
  server = await startTestServer();
  ({ owner, captain, ids } = await stageFederation(server));
});
after(() => server.close());

const ACCOUNT_FIELDS = new Set(['organizerIds', 'scorekeeperIds', 'claimed']);
const withoutAccounts = (key, value) => (ACCOUNT_FIELDS.has(key) ? undefined : value);

async function publicPages({ fan }) {
  const pages = await crawl(fan, viewpoints(ids), (path) => !/^\/(admin|me)\b/.test(path));
  return parsePages(pages, withoutAccounts);
}

test('an empty server imports an archive to the same pages, and exports the same archive', async (t) => {
  const archive = await download(owner, ids.organizations);
  const copy = await emptyServer(t);
  await importInto(copy, archive);
  assert.deepEqual(await publicPages(copy), await publicPages(server));
  assert.deepEqual((await rebuildHistory(copy.store)).differences, {});
  assert.deepEqual(await download(await copy.signIn(HEIR), ids.organizations), archive);
  for (const kind of KINDS.keys()) assert.notDeepEqual(recordsOf(archive, kind), [], kind);
});

test('every column of an archived table is in the format, or is known to be private or derived', async () => {
  const leftOut = new Set([
    ...['ownerId', 'userId', 'registrarId', 'authorId', 'fullName', 'sortName', 'type', 'proposedPlace'],
    ...['status', 'scoreA', 'scoreB', 'outcome', 'winnerId', 'needsReview', 'cancelled'],
    ...['possession', 'ratio', 'lastSeq', 'total', 'walkover', 'leagueRank'],
  ]);
  const tables = await server.store.db.introspection.getTables();
  for (const { table, schema } of KINDS.values()) {
    const columns = tables.find(({ name }) => name === table).columns.map(({ name }) => name);
    assert.deepEqual(
      columns.filter((column) => !(column in schema.shape) && !leftOut.has(column)),
      [],
      table,
    );
  }
});

test('an archive holds only the emails and comments that its admin can read, and no hidden name', async () => {
  const archive = await download(owner, ids.organizations);
  assert.deepEqual(
    recordsOf(archive, 'player').flatMap(({ email }) => email ?? []),
    [SECRETS.registeredEmail],
  );
  assert.doesNotMatch(JSON.stringify(linesOf(archive)), /quillfeather|zeno/i);
  assert.equal(recordsOf(archive, 'spiritSheet')[0].comment, SECRETS.comment);

  await owner.post(`/admin/organizations/${ids.clubId}/admins`, { email: 'club@example.org' });
  const clubArchive = await download(await server.signIn('club@example.org'), ids.clubId);
  assert.equal(recordsOf(clubArchive, 'tournament').length, 2);
  const reasonsIn = (file) =>
    recordsOf(file, 'game').flatMap(({ events }) => events.flatMap(({ reason }) => reason ?? []));
  assert.ok(reasonsIn(archive).some((reason) => reason !== 'Corrected'));
  assert.deepEqual([...new Set(reasonsIn(clubArchive))], ['Corrected']);
  assert.doesNotMatch(JSON.stringify(linesOf(clubArchive)), new RegExp(`@|${SECRETS.comment}`));
});

test('the heir can part merged profiles, and a registered player still finds hers', async (t) => {
  const copy = await emptyServer(t);
  await importInto(copy, await download(owner, ids.organizations));
  await (await copy.signIn(HEIR)).delete(`/admin/merges/${ids.merges}`);
  assert.equal((await copy.fan.get(`/players/${ids.aliasId}`)).totals.goals, 2);
  assert.equal((await copy.signIn(SECRETS.registeredEmail)).user.playerId, ids.registeredId);
});

test('a draft goes into its own organization’s archive alone, and stays a draft', async (t) => {
  const filing = { status: 'draft', organizationId: ids.organizations };
  const { tournament, division } = await setUpDivision(owner, { tournament: filing });
  await scheduleGame(owner, division, { id: ids.teams }, { id: ids.opponentId });
  assert.ok(!JSON.stringify(linesOf(await download(owner, ids.clubId))).includes(tournament.id));

  const copy = await emptyServer(t);
  await importInto(copy, await download(owner, ids.organizations));
  assert.equal((await copy.fan.send('GET', `/tournaments/${tournament.id}`)).status, 404);
  assert.equal((await (await copy.signIn(HEIR)).get(`/tournaments/${tournament.id}`)).status, 'draft');
});

test('the commands export to a new file and import it', async (t) => {
  const [folder, target] = [await scratchFolder(), await scratchDatabase()];
  t.after(() => Promise.all([folder.remove(), target.remove()]));
  const file = join(folder.dataDir, 'archive.jsonl.gz');
  const exporting = ['export-archive', file, '-o', 'federacion nandu', '--admin', owner.user.email];
  assert.equal((await runCli(server.database, exporting)).code, 0);
  assert.deepEqual(await readFile(file), await download(owner, ids.organizations));
  assert.match((await runCli(server.database, exporting)).stderr, /exists already/);

  const { stdout } = await runCli(target, ['import-archive', file, '--admin', HEIR]);
  assert.match(stdout, /Imported tournaments: 4, games: 5/);
  assert.match(
    (await runCli(target, ['import-archive', `${file}.gone`, '--admin', HEIR])).stderr,
    /cannot be found/,
  );
});

test('an archive that version 1 wrote still imports', async (t) => {
  const text = await readFile(new URL('../fixtures/archive-v1.jsonl', import.meta.url), 'utf8');
  const copy = await emptyServer(t);
  const { organizationId } = await importInto(copy, gzipSync(text));
  const { rows } = await copy.fan.get(`/organizations/${organizationId}/leaders?stat=goals`);
  assert.deepEqual(rows.map(({ name, goals }) => [name, goals]).sort(), [
    [CAPTAIN.name, 2],
    ['Z. Q.', 2],
  ]);
});

test('a player downloads her own data', async () => {
  const { headers, body } = await captain.send('GET', '/me/export');
  assert.match(headers.get('content-disposition'), /my-data\.json/);
  assert.deepEqual(
    body.profiles.map(({ name, email }) => [name, email]),
    [[CAPTAIN.name, CAPTAIN.email]],
  );
  assert.deepEqual(
    body.rosters.map(({ captain }) => captain),
    [true, true],
  );
  assert.deepEqual(
    body.games.map(({ goals, assists }) => [goals, assists]),
    [
      [1, 1],
      [1, 1],
    ],
  );
  assert.equal(body.awards.length, 2);
  assert.equal((await owner.get('/me/export')).spiritSheets[0].comment, SECRETS.comment);
});
