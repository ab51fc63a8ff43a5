import { sql } from 'kysely';
import { preparedVariants } from '../../storage/queries.js';
import { listIn } from '../../storage/sql.js';
import { PROJECTIONS } from './tables.js';

// A few fixed sizes keep the compiled statements few.
const BATCH_SIZES = [128, 16, 4, 1];

const tableNamed = (name) => PROJECTIONS.find((table) => table.name === name);

const findRows = preparedVariants((db, $, name) => {
  const { key } = tableNamed(name);
  return db.selectFrom(name).selectAll().where(key[0], 'in', listIn(db, $.ids));
});

/** The rows whose first key column is one of `ids`. */
export const storedRows = (db, table, ids) => findRows(table.name)(db, { ids: JSON.stringify(ids) });

const upsert = preparedVariants((db, $, { name, size, adding }) => {
  const { key, values, columns } = tableNamed(name);
  const rows = Array.from({ length: size }, (_, row) =>
    Object.fromEntries(columns.map((column, index) => [column, $[row * columns.length + index]])),
  );
  const incoming = (column) => sql.ref(`excluded.${column}`);
  const merged = (column) =>
    adding ? sql`${sql.ref(`${name}.${column}`)} + ${incoming(column)}` : incoming(column);
  const changes = Object.fromEntries(values.map((column) => [column, merged(column)]));
  return db
    .insertInto(name)
    .values(rows)
    .onConflict((clash) => clash.columns(key).doUpdateSet(changes));
});

/** Writes `cells`, which hold row after row in column order. With `adding`, they add to what is stored. */
export async function writeCells(tx, { name, columns }, cells, { adding = false } = {}) {
  let start = 0;
  for (const size of BATCH_SIZES) {
    const length = size * columns.length;
    const write = upsert({ name, size, adding });
    for (; start + length <= cells.length; start += length)
      await write(tx, cells.slice(start, start + length));
  }
}

const remove = preparedVariants((db, $, { name, onlyEmpty }) =>
  db
    .deleteFrom(name)
    .where((row) => row.and(tableNamed(name).key.map((column) => row(column, '=', $[column]))))
    .$if(onlyEmpty, (query) => query.where('entries', '=', 0)),
);

export async function deleteRows(tx, { name }, rows, { onlyEmpty = false } = {}) {
  const removeRow = remove({ name, onlyEmpty });
  for (const row of rows) await removeRow(tx, row);
}

/** What it takes to turn the `stored` rows of a table into the `wanted` ones. */
export function compareRows(table, stored, wanted) {
  const keyOf = (row) => table.key.map((column) => row[column]).join(' ');
  const leftOver = new Map(stored.map((row) => [keyOf(row), row]));
  const changed = wanted.filter((row) => {
    if (leftOver.size === 0) return true;
    const key = keyOf(row);
    const before = leftOver.get(key);
    leftOver.delete(key);
    return !before || table.values.some((column) => row[column] !== before[column]);
  });
  return { table, changed, removed: [...leftOver.values()] };
}

export async function saveDifference(tx, { table, changed, removed }) {
  await deleteRows(tx, table, removed);
  const cells = [];
  for (const row of changed) for (const column of table.columns) cells.push(row[column]);
  await writeCells(tx, table, cells);
}
