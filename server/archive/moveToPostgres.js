import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { insertMany } from '../storage/queries.js';
import { databaseFileIn, openStore } from '../storage/store.js';

const ROWS_PER_STEP = 500;

/** Holds the file alone until it is closed, so that nothing can be written that the copy would miss. */
function lockSource(file) {
  const source = new Database(file, { fileMustExist: true, timeout: 0 });
  try {
    source.pragma('locking_mode = exclusive');
    source.exec('begin exclusive');
    return source;
  } catch (error) {
    source.close();
    throw error.code === 'SQLITE_BUSY'
      ? new Error('The SQLite database is in use. Stop the server first.')
      : error;
  }
}

/** In the order of their creation, in which each comes after those that it refers to. */
const tablesOf = (source) =>
  source
    .prepare("select name from sqlite_schema where type = 'table' order by rowid")
    .pluck()
    .all()
    .filter((name) => !/^(sqlite_|kysely_|revisions$)/.test(name));

async function copyTable(source, tx, table) {
  let count = 0;
  const rows = [];
  for (const row of source.prepare(`select * from "${table}"`).iterate()) {
    count += 1;
    if (rows.push(row) === ROWS_PER_STEP) await insertMany(tx, table, rows.splice(0));
  }
  await insertMany(tx, table, rows);
  return count;
}

async function copyTables(source, tx) {
  const tables = tablesOf(source);
  for (const table of tables) {
    if (await tx.selectFrom(table).selectAll().limit(1).executeTakeFirst()) {
      throw new Error('The PostgreSQL database already holds data. Set DATABASE_URL to an empty one.');
    }
  }
  const counts = {};
  for (const table of tables) counts[table] = await copyTable(source, tx, table);
  await sql`analyze ${sql.join(tables.map((table) => sql.table(table)))}`.execute(tx);
  return counts;
}

/** Copies every table in one transaction, and gives the rows of each. The SQLite database keeps its data. */
export async function moveToPostgres({ dataDir, databaseUrl }) {
  const file = databaseFileIn(dataDir);
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  // Opening it brings its tables up to the version that PostgreSQL will get.
  await (await openStore({ dataDir })).close();

  const source = lockSource(file);
  let target;
  try {
    target = await openStore({ databaseUrl });
    return await target.write((tx) => copyTables(source, tx));
  } finally {
    source.close();
    await target?.close();
  }
}
