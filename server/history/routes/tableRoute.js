import { z } from 'zod';
import { pageQuery } from '../../http/paging.js';
import { described } from '../../http/route.js';
import { LANGUAGES } from '../../http/translate.js';
import { sendTable } from './csv.js';
import { text } from '@ultimate-tracker/rules/tables/columns';

const limitOf = (rows) => pageQuery.shape.limit.unwrap().default(rows);
const csvQuery = { format: z.enum(['json', 'csv']).optional(), lang: z.enum(LANGUAGES).default('en') };

function tableRoute(app, open, { path, summary, table, read, filters, pageSize = 25, isOnePage }) {
  const querystring = pageQuery.extend({ limit: limitOf(pageSize), ...filters, ...(table && csvQuery) });
  app.get(path, described(summary, { querystring }), async ({ actor, params, query }, reply) => {
    const subject = await open?.(app.db, params.id, actor);
    const readPage = (page) => read(app.db, subject, { ...params, ...query, ...page }, actor);
    if (query.format !== 'csv') return readPage();

    const name = path.split('/').findLast((segment) => !segment.startsWith(':'));
    const filename = `${subject?.name ?? 'history'} ${name}.csv`;
    return sendTable(reply, { filename, table, lang: query.lang }, isOnePage ? () => readPage() : readPage);
  });
}

/**
 * Serves described tables of one kind of subject, which `open(db, id, actor)` finds or refuses.
 * `read(db, subject, query)` gives a page. Each table also comes as CSV, with the same filters: whole, or
 * as far as its `limit` if it `isOnePage`.
 */
export const describedTables = (app, open) => (table, summary, options) =>
  tableRoute(app, open, { path: table.path, summary, table, ...options });

/** The same for lists that have no description. With `columns`, `linesOf(page)` gives the lines of a CSV. */
export const tablesOf =
  (app, prefix, open) =>
  (path, summary, { columns, linesOf, ...options }) => {
    const table = columns && {
      columns: columns.map((each) => (each.key ? each : text(each))),
      lines: linesOf,
    };
    tableRoute(app, open, { path: prefix + path, summary, table, ...options });
  };

/** The route of a subject's own page, which `read(db, subject, actor)` puts together. */
export function pageRoute(app, url, summary, open, read) {
  app.get(url, described(summary), async ({ actor, params }) =>
    read(app.db, await open(app.db, params.id, actor), actor),
  );
}
