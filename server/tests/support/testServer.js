import assert from 'node:assert/strict';
import { randomCode } from '../../accounts/secrets.js';
import { openDatabase } from '../../database.js';
import { rebuildHistory } from '../../rebuild/rebuild.js';
import { buildServer } from '../../server.js';
import { apiClient, signInThrough } from './api.js';
import { scratchDatabase } from './database.js';

/**
 * The real server on a free port, with an empty database unless given one.
 * `signIn(email)` gives an API client with its `token` and `user`; `fan` is one with neither.
 * `advanceClock(ms)` moves the server's clock.
 */
export async function startTestServer({ database, sendCode, port = 0, webBuild } = {}) {
  const location = database ?? (await scratchDatabase());
  const store = await openDatabase(location);
  const codes = new Map();
  let clockOffset = 0;
  const app = await buildServer({
    store,
    webBuild,
    clock: () => new Date(Date.now() + clockOffset),
    signIn: { newCode: randomCode, sendCode: sendCode ?? (({ email, code }) => codes.set(email, code)) },
  });
  const url = await app.listen({ port, host: '127.0.0.1' });
  const lastCode = (email) => codes.get(email.trim().toLowerCase());

  return {
    url,
    app,
    store,
    database: location,
    fan: apiClient(url),
    lastCode,
    signIn: (email) => signInThrough(url, email, lastCode),
    advanceClock: (milliseconds) => (clockOffset += milliseconds),
    async close() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      const { examples } = await rebuildHistory(store);
      await store.close();
      if (!database) await location.remove();
      assert.deepEqual(examples, [], 'a write forgot to touch what it changed');
    },
  };
}
