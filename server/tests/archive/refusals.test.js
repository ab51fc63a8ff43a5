import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { archiveLines } from '../../archive/exportArchive.js';
import { ArchiveError, LIMITS } from '../../archive/readArchive.js';
import { dumpTables } from '../support/crawl.js';
import { recorder, scheduleGame, setUpGame, setUpTeam } from '../support/fixtures.js';
import { stageFederation } from '../support/scene.js';
import { startTestServer } from '../support/testServer.js';
import { archiveOf, download, emptyServer, importInto, linesOf } from './support.js';

let source, owner, ids, archive, target, resident, untouched;
before(async () => {
  [source, target] = [await startTestServer(), await startTestServer()];
  ({ owner, ids } = await stageFederation(source));
  archive = await download(owner, ids.organizations);
  resident = await setUpGame(await target.signIn('resident@example.org'));
  untouched = await dumpTables(target.store.db);
});
after(() => Promise.all([source.close(), target.close()]));

async function assertRefused(bytes, message, limits) {
  await assert.rejects(
    importInto(target, bytes, limits),
    (error) => error instanceof ArchiveError && message.test(error.message),
  );
  assert.deepEqual(await dumpTables(target.store.db), untouched);
}

/** The archive with its first record of a kind changed. */
function tampered(kind, change) {
  const lines = linesOf(archive);
  change(lines.find((line) => line[kind])[kind]);
  return archiveOf(lines);
}

test('what is not an archive of this version is refused', async () => {
  for (const bytes of [Buffer.from('team,place\n'), gzipSync(''), gzipSync('hello\n'), archiveOf([null])]) {
    await assertRefused(bytes, /not an Ultimate Tracker archive/);
  }
  const [header, ...rest] = linesOf(archive);
  await assertRefused(archiveOf([{ ...header, version: 3 }, ...rest]), /Upgrade/);
  await assertRefused(archiveOf([header, { user: { email: 'a@example.org' } }]), /Line 2: not a known kind/);
  await assertRefused(archiveOf([header, ...rest, rest[0]]), /after the end/);
});

test('an archive that is cut anywhere, or lacks any line, leaves nothing behind', async () => {
  const lines = linesOf(archive);
  const cut = fc.integer({ min: 1, max: archive.length - 1 }).map((length) => archive.subarray(0, length));
  const gapped = fc.nat(lines.length - 1).map((index) => archiveOf(lines.toSpliced(index, 1)));
  await fc.assert(
    fc.asyncProperty(fc.oneof(cut, gapped), (bytes) => assertRefused(bytes, /./)),
    { seed: 1, numRuns: 25 },
  );
});

test('a bad value is refused with its line and field', async () => {
  await assertRefused(
    tampered('entry', (entry) => (entry.place = 0)),
    /Line \d+: entry\.place/,
  );
  await assertRefused(
    tampered('game', (game) => (game.events[0].type = 'magic')),
    /game\.events\.0\.type/,
  );
  await assertRefused(
    tampered('logo', (logo) => (logo.bytes = 'AAAA')),
    /Logo .* is damaged/,
  );
});

test('an archive can neither replace nor add to the records of others', async () => {
  const playerId = resident.teamA.playerIds[0];
  await assertRefused(
    tampered('award', (award) => (award.playerId = playerId)),
    /no earlier line/,
  );
  await assertRefused(
    tampered('division', (division) => (division.tournamentId = resident.tournament.id)),
    /no earlier line/,
  );
  await assertRefused(
    tampered('player', (player) => (player.canonicalId = playerId)),
    /no earlier line/,
  );
  const renamed = JSON.parse(JSON.stringify(linesOf(archive)).replaceAll(ids.teams, resident.teamA.id));
  await assertRefused(archiveOf(renamed), /already on this server/);
});

test('a goal in an archive gives no credit to a player of this server whom it names', async (t) => {
  const host = await emptyServer(t);
  const [playerId] = (await setUpGame(await host.signIn('resident@example.org'))).teamA.playerIds;
  const lines = linesOf(archive);
  for (const event of lines.flatMap(({ game }) => game?.events ?? [])) event.scorerId &&= playerId;
  const career = () => host.fan.get(`/players/${playerId}`);
  const untouchedCareer = await career();
  await importInto(host, archiveOf(lines));
  assert.deepEqual(await career(), untouchedCareer);
});

test('an archive past a limit is refused', async () => {
  await assertRefused(archive, /can hold 10 records/, { ...LIMITS, records: 10 });
  await assertRefused(archive, /unpack to/, { ...LIMITS, unpackedMegabytes: 0.001 });
  await assertRefused(gzipSync(Buffer.alloc(40 * 1024 * 1024, 'a')), /can be up to 32 MB/);
});

test('an import waits until no game is being scored', async () => {
  await assert.rejects(importInto(source, archive), /Games of Harbour Open are being scored/);
});

test('an archive is whole though a team joins and plays while it is read', async (t) => {
  const division = { id: ids.divisions, tournamentId: ids.tournaments };
  let text = '';
  for await (const lines of archiveLines(source.store.db, { userId: owner.user.id }, ids.organizations)) {
    text += lines;
    if (!lines.startsWith(`{"pool":{"id":"${ids.pools}"`)) continue;
    const team = await setUpTeam(owner, division, 'Latecomers');
    const game = await scheduleGame(owner, division, team, { id: ids.teams });
    const goal = recorder()('goal', { teamId: team.id, scorerId: team.playerIds[0] });
    await owner.post(`/games/${game.id}/events`, { events: [goal] });
  }
  const copy = await emptyServer(t);
  await importInto(copy, gzipSync(text));
  const { games } = await copy.fan.get(`/tournaments/${ids.tournaments}/games`);
  assert.equal(games.find(({ teamA }) => teamA.name === 'Latecomers')?.scoreA, 1);
});
