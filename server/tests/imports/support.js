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

const BOOKKEEPING = new Set([
  'audit',
  'imports',
  'sessions',
  'users',
  'rate_windows',
  'sign_in_codes',
  'revisions',
  'duplicate_backlog',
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
