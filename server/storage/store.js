import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createHub } from './hub.js';
import { migrate } from './migrate.js';
import { startNoting } from './touched.js';

const outboxes = new WeakMap();

export const databaseFileIn = (dataDir) => join(dataDir, 'tracker.sqlite');

/** Sends messages to a live channel, in every server process, if and when the transaction commits. */
export function publish(tx, channel, ...messages) {
  outboxes.get(tx).push({ channel, messages: messages.map((message) => JSON.stringify(message)) });
}

async function openEngine({ databaseUrl, dataDir }, hub) {
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl, hub);
  const { openSqlite } = await import('./sqlite.js');
  if (!dataDir) return openSqlite(':memory:', hub);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(databaseFileIn(dataDir), hub);
}

/**
 * Opens PostgreSQL, SQLite in `dataDir`, or with neither a database in memory, and brings it up to date.
 *
 * Read through `db`. Change things only in `write(async (tx) => …)`, which resolves once they are durable.
 * Writers take turns, so inside it use `tx` alone, and wait for nothing else. A write notes what it changed
 * with `touch`, and the `derivers` then run in order. To reply with derived data, return a function that reads it.
 */
export async function openStore(location = {}, derivers = []) {
  const hub = createHub();
  const { db, transact, close } = await openEngine(location, hub);
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }

  function write(work) {
    const outbox = [];
    return transact(async (tx) => {
      outboxes.set(tx, outbox);
      startNoting(tx);
      const reply = await work(tx);
      for (const derive of derivers) await derive(tx);
      return typeof reply === 'function' ? reply() : reply;
    }, outbox);
  }
  return { db, write, hub, close };
}
