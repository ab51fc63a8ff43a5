import { sql } from 'kysely';
import { isPostgres } from '../queries.js';

/**
 * Creates a table from `{column: 'SQL type and constraints'}`, in words that both databases know.
 * With a `key` of several columns, SQLite stores the rows in that order, so a range reads few pages.
 * An index is a list of columns, or `{on, unique, where}`.
 */
export async function createTable(db, name, columns, { key, indexes = [] } = {}) {
  let table = db.schema.createTable(name);
  for (const [column, definition] of Object.entries(columns)) {
    // Byte order, as in SQLite, so that both databases sort and page alike.
    const portable = isPostgres(db)
      ? definition.replace(/^text/, 'text collate "C"').replace(/^blob/, 'bytea')
      : definition;
    table = table.addColumn(column, sql.raw(portable));
  }
  if (key) table = table.addPrimaryKeyConstraint(`${name}_key`, key);
  if (key && !isPostgres(db)) table = table.modifyEnd(sql`without rowid`);
  await table.execute();

  for (const [position, definition] of indexes.entries()) {
    const { on, unique, where } = Array.isArray(definition) ? { on: definition } : definition;
    let index = db.schema.createIndex(`${name}_index_${position}`).on(name).columns(on);
    if (unique) index = index.unique();
    if (where) index = index.where(sql.raw(where));
    await index.execute();
  }
}

export const addColumn = (db, table, column, definition) =>
  db.schema.alterTable(table).addColumn(column, sql.raw(definition)).execute();

export const ID = 'text primary key not null';
export const TEXT = 'text not null';
/** A count, or a flag kept as 0 or 1. */
export const COUNT = 'integer not null default 0';

export const mayReference = (table) => `text references ${table} (id)`;
export const references = (table) => `${mayReference(table)} not null`;
/** For rows that are part of their parent and go when it goes. */
export const partOf = (table) => `${mayReference(table)} on delete cascade not null`;
/** Indexes only the rows that have the first column set. */
export const whereSet = (...on) => ({ on, where: `"${on[0]}" is not null` });
