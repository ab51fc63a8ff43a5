import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { createHub } from './hub.js';
import { migrate } from './migrate.js';
import { raiseRevisions, watchRevisions } from './revisions.js';
import { changesBy } from './statements.js';
import { startNoting } from './touched.js';

const outboxes = new WeakMap();

export const databaseFileIn = (dataDir) => join(dataDir, 'tracker.sqlite');

/** Sends messages to a live channel, in every server process, if and when the transaction commits. */
export function publish(tx, channel, ...messages) {
  outboxes.get(tx).push({ channel, messages: messages.map((message) => JSON.stringify(message)) });
}

async function openEngine({ databaseUrl, dataDir }, listeners) {
  if (databaseUrl) return (await import('./postgres.js')).openPostgres(databaseUrl, listeners);
  const { openSqlite } = await import('./sqlite.js');
  if (!dataDir) return openSqlite(':memory:', listeners);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(databaseFileIn(dataDir), listeners);
}

/**
 * Opens PostgreSQL, SQLite in `dataDir`, or with neither a database in memory, and brings it up to date.
 *
 * Read through `db`, or through `urgentDb` for a look-up that must not queue behind a crowd's reads.
 * `read(async (snapshot) => …)` sees one moment however long it takes, and holds up no writer.
 *
 * Change things only in `write(async (tx) => …)`, which resolves once they are durable.
 * Writers take turns, so inside it use `tx` alone, and wait for nothing else. A write notes what it changed
 * with `touch`, and the `derivers` then run in order. To reply with derived data, return a function that reads it.
 */
export async function openStore(location = {}, derivers = []) {
  const hub = createHub();
  let changesUnderWay = null;
  function log({ query }) {
    for (const change of changesBy(query)) {
      if (changesUnderWay) changesUnderWay.add(change);
      else revisions.lapseAll();
    }
  }
  const { db, urgentDb, read, transact, close } = await openEngine(location, { hub, log });
  const revisions = watchRevisions(urgentDb);
  hub.onGap(revisions.lapseAll);
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }

  async function writeAndDerive(tx, work) {
    const [stated, derived] = [new Set(), new Set()];
    startNoting(tx, { stated, derived });
    try {
      changesUnderWay = stated;
      const result = await work(tx);
      changesUnderWay = derived;
      for (const derive of derivers) await derive(tx);
      const reply = typeof result === 'function' ? await result() : result;
      await raiseRevisions(tx, [...stated, ...derived]);
      return reply;
    } finally {
      changesUnderWay = null;
    }
  }

  // Writers wait here, where they hold no connection.
  const inTurn = pLimit(1);
  function write(work) {
    const outbox = [];
    function inTransaction(tx) {
      outboxes.set(tx, outbox);
      return writeAndDerive(tx, work);
    }
    return inTurn(transact, inTransaction, outbox);
  }
  return { db, urgentDb, read, write, isWriting: () => inTurn.activeCount > 0, revisions, hub, close };
}
