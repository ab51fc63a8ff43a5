import { sql } from 'kysely';
import { isPostgres } from './queries.js';

/** The right side of an `in`, from one parameter that holds a JSON list, so the query compiles only once. */
export const listIn = (db, json) =>
  isPostgres(db)
    ? sql`(select json_array_elements_text(${json}::json))`
    : sql`(select value from json_each(${json}))`;

/** A subquery: the ids of a team or player and of all that were merged into it. */
export const aliasesOf = (db, table, canonicalId) =>
  db.selectFrom(`${table} as alias`).select('alias.id').where('alias.canonicalId', '=', canonicalId);

export const columnsOf = (table, columns) => columns.map((column) => `${table}.${column}`);

/** `sum(column) as column`, which is null when no row knows the value. */
export const sumsOf = (columns) =>
  columns.map((column) => sql`sum(${sql.ref(column)})`.as(column.split('.').at(-1)));

/** Joins two tables on the columns that they share. */
export const sharing =
  (left, right, ...columns) =>
  (join) =>
    columns.reduce((on, column) => on.onRef(`${left}.${column}`, '=', `${right}.${column}`), join);

// A partial index serves only a query that repeats its condition as a literal.
export const aboveZero = (column) => sql`${sql.ref(column)} > 0`;
export const onPodium = (table) => sql`${sql.ref(`${table}.place`)} <= 3`;
export const hasMedals = sql`gold + silver + bronze > 0`;
export const isOver = sql`(tournaments.status = 'finished' or tournaments."pastLastDay" = 1)`;
export const isPublished = sql`tournaments.status != 'draft'`;

/** Whether a team or player of `table` has a row of `totals` in this scope. */
export const countsIn = (row, totals, id, scope, table) =>
  row.exists(
    row.selectFrom(totals).select('scope').where('scope', '=', scope).whereRef(id, '=', `${table}.id`),
  );
