import { preparedVariants } from '../../storage/queries.js';
import { withFlags } from './finishes.js';
import { readPage, windowed } from './paging.js';
import { compareText } from '@ultimate-tracker/rules/order';

/**
 * A table in which equal rows share a rank, also across pages.
 *
 * `source(db, $, shape)` selects every row, with its `id` column and the `measures` that rank it, highest
 * first. `label(query)` joins a `name` and a `sortName` to the rows of one page, known as `ranked`.
 * The result is `(db, shape, values, page) => {rows, nextOffset}`.
 */
export function rankedTable({ id, measures, source, label }) {
  const inOrder = (table) => (query) =>
    [...measures, id].reduce((sorted, column) => sorted.orderBy(`${table}.${column}`, 'desc'), query);
  const everyRow = (db, $, shape) => db.selectFrom(source(db, $, shape).as('totals'));

  const findPage = preparedVariants((db, $, shape) => {
    const page = everyRow(db, $, shape).selectAll().$call(inOrder('totals')).$call(windowed($));
    return label(db.selectFrom(page.as('ranked')).selectAll('ranked')).$call(inOrder('ranked'));
  });
  const countAhead = preparedVariants((db, $, shape) =>
    everyRow(db, $, shape)
      .select((row) => row.fn.countAll().as('count'))
      .where((row) => row(row.refTuple(...measures), '>', row.tuple(...measures.map((name) => $[name])))),
  );

  return async (db, shape, values, page) => {
    const { rows, nextOffset } = await readPage('rows', findPage(shape), db, values, page);
    const isFirst = page.offset === 0 || rows.length === 0;
    const ahead = isFirst ? 0 : (await countAhead(shape)(db, { ...rows[0], ...values }))[0].count;
    rows.forEach((row, index) => {
      const previous = rows[index - 1];
      if (!previous) row.rank = ahead + 1;
      else if (measures.every((name) => row[name] === previous[name])) row.rank = previous.rank;
      else row.rank = page.offset + index + 1;
    });
    rows.sort((a, b) => a.rank - b.rank || compareText(a.sortName, b.sortName));
    return { rows: withFlags(rows).map(({ sortName, ...row }) => row), nextOffset };
  };
}
