const READ_OR_CONTROL =
  /^\s*(select|with|explain|pragma|set|start|begin|commit|rollback|savepoint|release)\b/i;
const WRITTEN_TABLE = /\b(?:insert into|update|delete from) "?(\w+)/i;
const UNKNOWN_TABLE = '*';

/** What a compiled statement may change: `table.column` for each that it updates, else `table`. */
export function changesBy({ query, sql }) {
  if (query.kind === 'SelectQueryNode') return [];
  const table = WRITTEN_TABLE.exec(sql)?.[1];
  if (!table) return READ_OR_CONTROL.test(sql) ? [] : [UNKNOWN_TABLE];
  const columns = query.updates?.map(({ column }) => (column.column?.column ?? column.column)?.name);
  return columns?.every(Boolean) ? columns.map((column) => `${table}.${column}`) : [table];
}

export const tableOf = (change) => change.split('.')[0];
