import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';
import { setTimeout as sleep } from 'node:timers/promises';

const LOCK_PATIENCE_MS = 30_000;
const LOCK_RETRY_MS = 1;

/** Takes the write lock up front, so that a command beside the server waits its turn instead of failing. */
class WriterDriver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    const run = (statement) => connection.executeQuery(CompiledQuery.raw(statement));
    if (accessMode === 'read only') return run('begin');
    if (accessMode !== 'read write') return run('begin immediate');
    // SQLite's own wait for a lock would stop the whole process, so `whenUnlocked` does the waiting.
    await run('pragma busy_timeout = 0');
    await run('begin immediate').finally(() => run(`pragma busy_timeout = ${LOCK_PATIENCE_MS}`));
  }
}

async function whenUnlocked(db, work) {
  const deadline = performance.now() + LOCK_PATIENCE_MS;
  for (; ; await sleep(LOCK_RETRY_MS)) {
    try {
      return await db.transaction().setAccessMode('read write').execute(work);
    } catch (error) {
      // Only `begin` can find the lock taken, so no work is ever done twice.
      if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
    }
  }
}

/** Has migrations run in a transaction, so that a crash leaves none half done. */
class AtomicSchemaAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Makes row objects in JavaScript, which takes about half the time that the driver's native code does. */
function readingAsArrays(statement) {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blankRow = { ...Object.fromEntries(names.map((name) => [name, null])) };
  function toRow(cells) {
    const row = { ...blankRow };
    for (let index = 0; index < names.length; index++) row[names[index]] = cells[index];
    return row;
  }
  statement.raw();
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

function withStatementCache(database) {
  const statements = new LRUCache({
    maxSize: 1_000_000,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => readingAsArrays(database.prepare(text)),
  });
  return {
    prepare: (text) => statements.memo(text),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

function queriesOn(database, log) {
  database.pragma('cache_size = -32000');
  // Inserts of many rows would otherwise spill their statement journals to files.
  database.pragma('temp_store = MEMORY');
  const config = { database: withStatementCache(database) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriterDriver(config),
    createAdapter: () => new AtomicSchemaAdapter(),
  });
  return new Kysely({ dialect, log });
}

export function openSqlite(file, { hub, log }) {
  const database = new Database(file, { timeout: LOCK_PATIENCE_MS });
  database.pragma('journal_mode = WAL');
  // A WAL database reopens at NORMAL, which can lose acknowledged commits in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased names must not linger in free pages.
  database.pragma('secure_delete = ON');
  const db = queriesOn(database, log);

  /** A database in memory has no second connection, so it is copied while no write is under way. */
  const sourceOfSnapshot = () =>
    database.memory ? db.connection().execute(async () => database.serialize()) : file;

  return {
    db,
    urgentDb: db,
    async read(work) {
      const snapshot = queriesOn(new Database(await sourceOfSnapshot(), { readonly: true }));
      try {
        return await snapshot.transaction().setAccessMode('read only').execute(work);
      } finally {
        await snapshot.destroy();
      }
    },
    async transact(work, outbox) {
      const result = await whenUnlocked(db, work);
      for (const { channel, messages } of outbox) hub.deliver(channel, messages);
      return result;
    },
    close: () => db.destroy(),
  };
}
