import Database from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

/** Takes the write lock up front, so that a command beside the server waits its turn instead of failing. */
class WriterDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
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

export function openSqlite(file, hub) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // A WAL database reopens at NORMAL, which can lose acknowledged commits in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Erased names must not linger in free pages.
  database.pragma('secure_delete = ON');
  database.pragma('cache_size = -32000');
  // Inserts of many rows would otherwise spill their statement journals to files.
  database.pragma('temp_store = MEMORY');

  const config = { database: withStatementCache(database) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriterDriver(config),
    createAdapter: () => new AtomicSchemaAdapter(),
  });
  const db = new Kysely({ dialect });

  return {
    db,
    async transact(work, outbox) {
      const result = await db.transaction().execute(work);
      for (const { channel, messages } of outbox) hub.deliver(channel, messages);
      return result;
    },
    close: () => db.destroy(),
  };
}
