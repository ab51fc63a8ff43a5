import { html } from '../view/html.js';
import { Empty } from '../view/parts.js';
import { Table } from '../view/table.js';
import { linesOf } from '@ultimate-tracker/rules/tables/cells';

const pathOf = (table, id) => table.path.replace(':id', id);

/** The first page of a described table: `{rows, isWhole}`. */
export async function readLines({ read }, table, id, filters) {
  const reply = await read(pathOf(table, id), filters);
  return { rows: linesOf(table, reply), isWhole: reply.nextOffset == null };
}

/** The first page of a described table, with a link to the whole of it as a file. */
export async function readTable(visit, table, id, { filters } = {}) {
  const { t, language } = visit;
  const { rows, isWhole } = await readLines(visit, table, id, filters);
  if (rows.length === 0) return html`<${Empty}>${t('pages.nothing')}<//>`;
  const file = `${pathOf(table, id)}?${new URLSearchParams({ ...filters, format: 'csv', lang: language })}`;
  return html`<${Table} columns=${table.columns} rows=${rows} /> ${
      !isWhole &&
      html`<p class="heading">
        <small>${t('pages.firstRows', { rows: rows.length })}</small>
        <a href=${file} rel="nofollow">${t('pages.download')}</a>
      </p>`
    }`;
}
