import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const RELISTEN_MS = 1000;
// The one writer, the watch on revisions and a look-up of who is uploading never wait for readers.
const CONNECTIONS = { reading: 7, urgent: 3 };
const NUMERIC_TYPES = new Set([pg.types.builtins.INT8, pg.types.builtins.NUMERIC]);

// Counts and sums arrive as numbers, as they do from SQLite.
const types = {
  getTypeParser: (oid, format) => (NUMERIC_TYPES.has(oid) ? Number : pg.types.getTypeParser(oid, format)),
};

// A dropped connection also fails the query that was using it, which is where it is reported.
const ignoreDrop = () => {};

/** Passes on what any process publishes, for as long as the store is open. */
async function relayNotifications(config, channelName, hub) {
  let client, retry, closed;
  async function listen() {
    client = new pg.Client({ ...config, keepAlive: true });
    client.on('error', ignoreDrop);
    client.on('notification', ({ payload }) => {
      const [channel, message] = payload.split('\n');
      hub.deliver(channel, [message]);
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channelName)}`);
    client.once('end', listenAgain);
  }
  function listenAgain() {
    if (closed) return;
    retry = setTimeout(() => listen().then(() => hub.reportGap(), listenAgain), RELISTEN_MS);
  }
  await listen();
  return async function stop() {
    closed = true;
    clearTimeout(retry);
    await client.end();
  };
}

function connect(config, log) {
  const pool = new pg.Pool(config);
  pool.on('error', ignoreDrop);
  pool.on('connect', (client) => client.on('error', ignoreDrop));
  return new Kysely({ dialect: new PostgresDialect({ pool }), log });
}

export async function openPostgres(connectionString, { hub, log }) {
  const config = { connectionString, types, connectionTimeoutMillis: 5000 };
  const stopRelay = await relayNotifications(config, 'ultimate_tracker', hub);
  const db = connect({ ...config, max: CONNECTIONS.reading }, log);
  const urgentDb = connect({ ...config, max: CONNECTIONS.urgent }, log);

  return {
    db,
    urgentDb,
    read: (work) =>
      db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work),
    transact: (work, outbox) =>
      urgentDb.transaction().execute(async (tx) => {
        // One writer at a time, as in SQLite, so the same read-then-write code is right on both.
        await sql`select pg_advisory_xact_lock(hashtext('ultimate_tracker'))`.execute(tx);
        const result = await work(tx);
        const payloads = outbox.flatMap(({ channel, messages }) =>
          messages.map((message) => `${channel}\n${message}`),
        );
        if (payloads.length > 0) {
          await sql`select pg_notify('ultimate_tracker', unnest(${payloads}::text[]))`.execute(tx);
        }
        return result;
      }),
    async close() {
      await stopRelay();
      await Promise.all([db.destroy(), urgentDb.destroy()]);
    },
  };
}
