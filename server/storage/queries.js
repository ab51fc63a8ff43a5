import { chunk } from 'es-toolkit';
import { PostgresAdapter } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * Compiles a query once instead of on every call, which costs more than running most of them.
 * `build(db, $)` uses `$.name` for each value; the result is `(db, values) => rows`.
 */
export function prepared(build) {
  const compiledByDialect = new Map();
  return async (db, values) => {
    const dialect = isPostgres(db);
    if (!compiledByDialect.has(dialect)) compiledByDialect.set(dialect, build(db, slots).compile());
    const compiled = compiledByDialect.get(dialect);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}

/** Like `prepared`, for a query that finds one row or none. */
export function preparedRow(build) {
  const run = prepared(build);
  return async (db, values) => (await run(db, values))[0];
}

/**
 * Like `prepared`, for a query with optional parts: `build(db, $, shape)` is compiled once per shape.
 * The result is `(shape) => (db, values) => rows`. A shape holds only flags and choices from a fixed list.
 */
export function preparedVariants(build) {
  const variants = new Map();
  return (shape) => {
    const key = JSON.stringify(shape);
    if (!variants.has(key))
      variants.set(
        key,
        prepared((db, $) => build(db, $, shape)),
      );
    return variants.get(key);
  };
}

/** Splits a list so that no statement passes either database's limit on parameters. */
export const inChunks = (items, size = 500) => chunk(items, size);

export async function insertMany(tx, table, rows) {
  for (const some of inChunks(rows)) await tx.insertInto(table).values(some).execute();
}

export const insertRow = (tx, table, row) =>
  tx.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

/** Sets the fields that are not `undefined` and returns the row as it then stands. */
export function updateRow(tx, table, id, changes) {
  const query = Object.values(changes).some((value) => value !== undefined)
    ? tx.updateTable(table).set(changes).returningAll()
    : tx.selectFrom(table).selectAll();
  return query.where('id', '=', id).executeTakeFirstOrThrow();
}

/** SQLite has no booleans, so both databases keep them as 0 and 1. */
export const toFlag = (value) => (value === undefined ? undefined : Number(value));
