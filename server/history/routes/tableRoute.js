import { z } from 'zod';
import { pageQuery } from '../../http/paging.js';
import { described } from '../../http/route.js';
import { CSV_LANGUAGES, sendTable } from './csv.js';

const limitOf = (rows) => pageQuery.shape.limit.unwrap().default(rows);
const csvQuery = { format: z.enum(['json', 'csv']).optional(), lang: z.enum(CSV_LANGUAGES).default('en') };

/**
 * Makes routes for tables that belong to one kind of subject, which `open(db, id, actor)` finds or refuses.
 *
 * `read(db, subject, query)` gives a page of the table, whose rows are under `key`. With `columns` the table
 * also comes whole as CSV, for which `linesOf(page)` can flatten it.
 */
export const tablesOf =
  (app, prefix, open) =>
  (path, summary, { read, filters, key = 'rows', pageSize = 25, columns, linesOf = (page) => page[key] }) => {
    const querystring = pageQuery.extend({ limit: limitOf(pageSize), ...filters, ...(columns && csvQuery) });
    app.get(prefix + path, described(summary, { querystring }), async ({ actor, params, query }, reply) => {
      const subject = await open?.(app.db, params.id, actor);
      const readPage = (page) => read(app.db, subject, { ...params, ...query, ...page }, actor);
      if (query.format !== 'csv') return readPage();

      const filename = `${subject?.name ?? 'history'} ${path.split('/')[1]}.csv`;
      return sendTable(reply, { filename, columns, lang: query.lang }, async (window) => {
        const page = await readPage(window);
        return { rows: linesOf(page), nextOffset: page.nextOffset };
      });
    });
  };

/** The route of a subject's own page, which `read(db, subject, actor)` puts together. */
export function pageRoute(app, url, summary, open, read) {
  app.get(url, described(summary), async ({ actor, params }) =>
    read(app.db, await open(app.db, params.id, actor), actor),
  );
}
