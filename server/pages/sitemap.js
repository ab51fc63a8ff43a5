import { range } from 'es-toolkit';
import { z } from 'zod';
import { isNotErased } from '../access/erased.js';
import { linkTo } from './links.js';
import { html, render } from './view/html.js';

const LINKS_A_FILE = 5000;
const NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

const isPublished = (column) => (row) =>
  row.exists(
    row
      .selectFrom('tournaments as holder')
      .select('holder.id')
      .whereRef('holder.id', '=', column)
      .where('holder.status', '!=', 'draft'),
  );

/** Results exist only for published entries, and only under the id that survived any merge. */
const hasResults = (results, column, id) => (row) =>
  row.exists(row.selectFrom(results).select(column).whereRef(column, '=', id));

const LISTED = {
  organization: (rows) => rows,
  tournament: (rows) => rows.where('status', '!=', 'draft'),
  game: (rows) => rows.where(isPublished('games.tournamentId')),
  team: (rows) => rows.where(hasResults('team_results', 'teamId', 'teams.id')),
  player: (rows) =>
    rows
      .where(hasResults('player_results', 'playerId', 'players.id'))
      .where('hidden', '=', 0)
      .where(isNotErased),
};
const KINDS = Object.keys(LISTED);
const tableOf = (kind) => `${kind}s`;

async function filesOf(db, kind) {
  const { count } = await db
    .selectFrom(tableOf(kind))
    .select((row) => row.fn.countAll().as('count'))
    .executeTakeFirst();
  return range(Math.ceil(Number(count) / LINKS_A_FILE)).map((part) => `/sitemaps/${kind}/${part}.xml`);
}

/** A file covers a run of ids, public or not, so that none of them costs more than another. */
async function linksIn(db, { kind, part }) {
  const ids = db.selectFrom(tableOf(kind)).select('id').orderBy('id');
  const run = ids.limit(LINKS_A_FILE).offset(part * LINKS_A_FILE);
  const rows = await ids.where('id', 'in', run).$call(LISTED[kind]).execute();
  return rows.map(({ id }) => linkTo(kind, id));
}

const originOf = ({ protocol, host }) => `${protocol}://${host}`;

function sendList(request, reply, [list, item], paths) {
  const entry = (path) => html`<${item}><loc>${originOf(request) + path}</loc><//>`;
  const markup = render(html`<${list} xmlns=${NAMESPACE}>${paths.map(entry)}<//>`);
  return reply.type('application/xml; charset=utf-8').send(`<?xml version="1.0" encoding="UTF-8"?>${markup}`);
}

export default async function sitemapRoutes(app) {
  const shared = (schema) => ({ schema: { hide: true, ...schema }, config: { shared: {} } });
  const params = z.object({ kind: z.enum(KINDS), part: z.coerce.number().int().min(0).max(50_000) });

  app.get('/robots.txt', shared(), async (request, reply) => {
    const lines = [
      'User-agent: *',
      'Disallow: /admin/',
      'Disallow: /*format=csv',
      'Disallow: /tournaments/*/report.',
      `Sitemap: ${originOf(request)}/sitemap.xml`,
    ];
    return reply.type('text/plain; charset=utf-8').send(`${lines.join('\n')}\n`);
  });

  app.get('/sitemap.xml', shared(), async (request, reply) => {
    const files = await Promise.all(KINDS.map((kind) => filesOf(app.db, kind)));
    return sendList(request, reply, ['sitemapindex', 'sitemap'], files.flat());
  });

  app.get('/sitemaps/:kind/:part.xml', shared({ params }), async (request, reply) =>
    sendList(request, reply, ['urlset', 'url'], await linksIn(app.db, request.params)),
  );
}
