import { realSignIn, standInSignIn } from '../accounts/mailer.js';
import { openDatabase } from '../database.js';
import { buildServer } from '../server.js';
import { readSettings } from '../settings.js';
import { openConfiguredStore } from './withStore.js';

const SHUTDOWN_GRACE_MS = 10_000;
// Phones come back in a crowd when a venue's signal does.
const CONNECTION_BACKLOG = 16_384;

const LISTEN_PROBLEMS = {
  EADDRINUSE: ({ port }) => `Port ${port} is already in use. Set PORT to a free one.`,
  EACCES: ({ port }) => `Port ${port} needs more rights. Set PORT to 1024 or above.`,
  EADDRNOTAVAIL: ({ host }) => `HOST ${host} is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST ${host} is not an address of this machine.`,
};

async function listen({ store, signIn, settings, beforeClose }) {
  const app = await buildServer({
    store,
    signIn,
    trustProxy: settings.trustProxy,
    phoneApp: settings.phoneApp,
  });
  async function close() {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    await beforeClose?.();
    await app.close();
    await store.close();
  }
  try {
    await app.listen({ port: settings.port, host: settings.host, backlog: CONNECTION_BACKLOG });
  } catch (error) {
    await close();
    throw new Error(LISTEN_PROBLEMS[error.code]?.(settings) ?? error.message, { cause: error });
  }
  // A terminal and npm each pass on Ctrl-C, so the signal can come twice.
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= close()));
  console.log(`Ultimate Tracker is at ${app.listeningOrigin}`);
}

export async function serve() {
  const settings = readSettings();
  await listen({ store: await openConfiguredStore(settings), signIn: await realSignIn(settings), settings });
}

/** The stand-in never opens the configured database, since anyone can sign in to it. */
export async function serveDemo() {
  const settings = readSettings();
  const store = await openDatabase();
  const { startDemo } = await import('../sample/demo.js');
  const demo = await startDemo(store);
  await listen({ store, signIn: standInSignIn, settings, beforeClose: demo.stop });
  console.log(demo.welcome);
}
