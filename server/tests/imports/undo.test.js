import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rebuildHistory } from '../../rebuild/rebuild.js';
import { csv, openArchive, snapshot } from './support.js';

const cup = (date) => ({ tournament: 'Harbour Open', date });
const PLACINGS = csv('Place,Team', '1,Otters', '2,Condors');
const GAMES = csv('Home,Away,Score,Pool', 'Otters,Condors,15-12,A', 'Otters,Herons,15-3,A');
const FILES = [
  PLACINGS,
  GAMES,
  csv('Time,Home,Away,Score,Field', '2019-06-01 09:00,Otters,Condors,15-12,1'),
  csv('Pool,Rank,Team,Wins', 'A,1,Otters,2', 'A,2,Herons,0'),
  csv('Name,Team,Club', 'Ana Ruiz,Otters,Delta'),
  csv('Name,Team,Goals', 'Ana Ruiz,Otters,7', 'Bea Soto,Lynx,2'),
  csv('Award,Player,Team', 'MVP,Ana Ruiz,Otters'),
  csv('Team,By,Rules,Fouls,Fairness,Attitude,Communication', 'Otters,Condors,2,2,3,2,2'),
];

test('any run of imports adds nothing when repeated, matches a rebuild, and undoes step by step', async (t) => {
  const archive = await openArchive(t);
  const { store } = archive.server;
  const uploads = fc.array(fc.tuple(fc.constantFrom(...FILES), fc.constantFrom('2018', '2019', '2019')), {
    minLength: 5,
    maxLength: 7,
  });
  const records = async () => ({ ...(await snapshot(store.db)), import_steps: null });
  await fc.assert(
    fc.asyncProperty(uploads, async (files) => {
      const done = [];
      for (const [file, year] of files) {
        const before = await records();
        done.unshift({ before, report: await archive.upload(file, cup(year)) });
        const { added } = await archive.preview(file, cup(year));
        assert.deepEqual(Object.values(added).filter(Boolean), []);
      }
      assert.deepEqual((await rebuildHistory(store, { repair: false })).examples, []);
      for (const { before, report } of done) {
        await archive.undo(report);
        assert.deepEqual(await records(), before);
      }
    }),
    { seed: 4, numRuns: 8, endOnFailure: true },
  );
});

test('teams that a later import uses stay, and go with the last one', async (t) => {
  const archive = await openArchive(t);
  const empty = await snapshot(archive.server.store.db);
  const reports = [];
  for (const year of ['2017', '2018', '2019']) reports.push(await archive.upload(PLACINGS, cup(year)));

  assert.deepEqual((await archive.undo(reports[0])).kept, { teams: 2 });
  assert.equal((await archive.medals())[0].gold, 2);
  for (const report of reports.slice(1)) await archive.undo(report);
  assert.deepEqual(await snapshot(archive.server.store.db), empty);
  await assert.rejects(archive.undo(reports[0]), { code: 'already_undone' });

  const { changes } = await archive.admin.get(`/admin/organizations/${archive.id}/audit`);
  const actions = changes.filter(({ subjectId }) => subjectId === reports[0].id).map(({ action }) => action);
  assert.deepEqual(actions, ['import.undo', 'import.create']);
});

test('an import that a later one built on waits for that one to be undone', async (t) => {
  const archive = await openArchive(t);
  const first = await archive.upload(GAMES, cup('2019'));
  await archive.upload(GAMES, cup('2019'));
  const later = await archive.upload(PLACINGS, cup('2019'));
  const { status, body } = await archive.admin.send('POST', `/admin/imports/${first.id}/undo`);
  assert.deepEqual([status, body.error.later.id], [409, later.id]);
  await archive.undo(later);
  assert.equal((await archive.undo(first)).status, 'undone');
  assert.deepEqual(await archive.tournaments(), []);
});

test('undo does not reach into a tournament that has left the organization', async (t) => {
  const archive = await openArchive(t);
  const report = await archive.upload(PLACINGS, cup('2019'));
  await archive.admin.patch(`/admin/tournaments/${report.tournaments.new[0].id}`, { organizationId: null });
  await assert.rejects(archive.undo(report), { code: 'in_use' });
});

test('a game corrected in the app is not imported again, and outlives the undo', async (t) => {
  const archive = await openArchive(t);
  const report = await archive.upload(GAMES, cup('2019'));
  const [tournament] = await archive.tournaments();
  const { id } = (await archive.gamesOf(tournament)).find(({ scoreB }) => scoreB === 12);
  const events = [{ type: 'result', scoreA: 15, scoreB: 13 }];
  await archive.admin.post(`/games/${id}/corrections`, { reason: 'From the paper sheet', events });
  assert.equal((await archive.upload(GAMES, cup('2019'))).added.games, 0);

  assert.equal((await archive.undo(report)).kept.games, 1);
  assert.deepEqual(
    (await archive.gamesOf(tournament)).map(({ scoreB }) => scoreB),
    [13],
  );
  assert.deepEqual((await rebuildHistory(archive.server.store, { repair: false })).examples, []);
});
