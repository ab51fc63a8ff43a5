import assert from 'node:assert/strict';
import { openDatabase } from '../../database.js';
import { runImport } from '../../imports/runImport.js';
import { rebuildHistory } from '../../rebuild/rebuild.js';
import { startTestServer } from '../support/testServer.js';
import { inBrief, storedHistory } from './storedHistory.js';

/** An organization, with calls that import into it as `admin` and read it back. */
export async function setUpArchive(admin, name = 'Harbour Federation') {
  const { id } = await admin.post('/admin/organizations', { kind: 'federation', name, country: 'CO' });
  const path = `/admin/organizations/${id}/imports`;

  function formOf(content, fields = {}) {
    const form = new FormData();
    for (const [field, value] of Object.entries(fields)) {
      form.append(field, typeof value === 'object' ? JSON.stringify(value) : value);
    }
    form.append('file', new Blob([content]), 'history.csv');
    return form;
  }

  async function everyRow(url, key = 'rows') {
    const rows = [];
    for (let offset = 0; offset !== null;) {
      const page = await admin.get(`${url}${url.includes('?') ? '&' : '?'}limit=100&offset=${offset}`);
      rows.push(...page[key]);
      offset = page.nextOffset;
    }
    return rows;
  }

  return {
    id,
    admin,
    path,
    formOf,
    everyRow,
    upload: (content, fields) => admin.post(path, formOf(content, fields)),
    preview: (content, fields) => admin.post(path, formOf(content, { ...fields, dryRun: 'true' })),
    attempt: (content, fields) => admin.send('POST', path, formOf(content, fields)),
    undo: (report) => admin.post(`/admin/imports/${report.id}/undo`),
    tournaments: () => everyRow(`/organizations/${id}/tournaments`, 'tournaments'),
    medals: () => everyRow(`/organizations/${id}/medals`),
    gamesOf: (tournament) => everyRow(`/tournaments/${tournament.id}/games`, 'games'),
  };
}

/** A server of its own for one test, with an empty organization. */
export async function openArchive(t) {
  const server = await startTestServer();
  t.after(() => server.close());
  const archive = await setUpArchive(await server.signIn('archivist@example.com'));
  return {
    server,
    ...archive,
    history: async () => inBrief(await storedHistory(server.store.db, archive.id)),
  };
}

/** An organization in memory with no server, for tests that import many files. `run` gives the report. */
export async function openBareArchive() {
  const store = await openDatabase({});
  const organization = {
    id: 'federation',
    kind: 'federation',
    name: 'Harbour',
    sortName: 'harbour',
    country: 'CO',
  };
  await store.write((tx) => tx.insertInto('organizations').values(organization).execute());
  const actor = { userId: null, now: new Date().toISOString() };
  return {
    async run(content, options) {
      const job = { organization, actor, bytes: Buffer.from(content), fileName: 'history.csv', options };
      return JSON.parse(await runImport({ ...store, pauseMs: 0 }, job));
    },
    stored: () => storedHistory(store.db, organization.id),
    async close() {
      const { examples } = await rebuildHistory(store, { repair: false });
      await store.close();
      assert.deepEqual(examples, []);
    },
  };
}

/**
 * Imports each file, written with ` // ` between its rows, and checks the history, the kinds of doubt that the last
 * one raises (`asks`, with `!` on those that have no default), and that repeating it adds nothing.
 */
export async function assertImports(files, { fields, asks = [], answers = {}, added = {}, ...right }) {
  const archive = await openBareArchive();
  const given = { tournament: 'Cup', date: '2019', division: 'Open', ...fields };
  const contents = [files]
    .flat()
    .map((file) => (typeof file === 'string' ? csv(...file.split(' // ')) : file));
  for (const content of contents.slice(0, -1)) await archive.run(content, given);
  const run = (options) => archive.run(contents.at(-1), { ...given, ...options });

  const { doubts, openCount } = await run({ dryRun: true });
  assert.deepEqual(
    doubts.map(({ kind, chosen }) => (chosen === null ? `${kind}!` : kind)),
    asks,
    doubts[0]?.question,
  );
  if (openCount > 0)
    await assert.rejects(run(), ({ status, extra }) => status === 422 && extra.doubts.length > 0);
  const valueOf = ({ kind, choices }) =>
    choices.find(({ value, name }) => [value, name].includes(answers[kind]))?.value;
  const decisions = Object.fromEntries(
    doubts.filter(({ kind }) => kind in answers).map((doubt) => [doubt.key, valueOf(doubt)]),
  );
  const report = await run({ decisions });
  const history = inBrief(await archive.stored());
  for (const [part, value] of Object.entries(right)) assert.deepEqual(history[part], value);
  for (const [count, value] of Object.entries(added)) assert.equal(report.added[count], value, count);
  assert.deepEqual(
    Object.entries((await run({ decisions })).added).filter(([, count]) => count),
    [],
  );
  await archive.close();
}

const BOOKKEEPING = new Set([
  'audit',
  'imports',
  'sessions',
  'users',
  'rate_windows',
  'sign_in_codes',
  'revisions',
  'duplicate_backlog',
  'duplicate_pairs',
]);

/** Every row of every table that an import may write, in an order that can be compared. */
export async function snapshot(db) {
  const tables = (await db.introspection.getTables()).filter(({ name }) => !BOOKKEEPING.has(name));
  const contents = {};
  for (const { name } of tables) {
    const rows = await db.selectFrom(name).selectAll().execute();
    if (rows.length > 0) contents[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

export const skipsOf = ({ skipped }) => skipped.map(({ row, code }) => `${row} ${code}`);

export const csv = (...lines) => `${lines.join('\n')}\n`;

/** Results of many tournaments, each a round of 50 games among 16 of `teamCount` teams. */
export function manyGames(count, teamCount = 400) {
  const lines = ['Tournament,Date,Division,Pool,Home,Away,Home score,Away score'];
  for (let index = 0; index < count; index += 1) {
    const [event, game] = [Math.floor(index / 50), index % 50];
    const [home, away] = [game % 16, (game + 1 + Math.floor(game / 16)) % 16];
    const team = (seat) => `Team ${(event * 7 + seat * 13) % teamCount}`;
    const date = `${1985 + (event % 40)}-06-${10 + (game % 2)}`;
    const pool = game < 32 ? `Pool ${game < 16 ? 'A' : 'B'}` : '';
    lines.push(
      `Cup ${Math.floor(event / 40)},${date},Open,${pool},${team(home)},${team(away)},15,${index % 14}`,
    );
  }
  return csv(lines.join('\n'));
}
