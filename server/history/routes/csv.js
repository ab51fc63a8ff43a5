import { setImmediate as nextTurn } from 'node:timers/promises';
import { sendCsv } from '../../http/csv.js';
import { translatorFor } from '../../http/translate.js';
import { cellForFile, columnsFor, linesOf } from '@ultimate-tracker/rules/tables/cells';

const ROWS_A_TURN = 1000;

/** Sends a whole table, read with `readPage({offset, limit})` a page at a time so that live scoring gets its turns. */
export async function sendTable(reply, { filename, table, lang }, readPage) {
  const t = translatorFor(lang);
  const columns = columnsFor(table, 'file');
  const lines = [columns.map(({ label }) => t(`${label}.long`))];
  for (let offset = 0; offset !== null; await nextTurn()) {
    const page = await readPage({ offset, limit: ROWS_A_TURN });
    for (const row of linesOf(table, page)) lines.push(columns.map((column) => cellForFile(column, row, t)));
    offset = page.nextOffset ?? null;
  }
  return sendCsv(reply, filename, lines);
}
