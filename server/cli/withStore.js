import { readSettings } from '../settings.js';
import { openStore } from '../storage/store.js';

/** Runs a command against the configured database and closes it afterwards. */
export async function withStore(work) {
  const store = await openStore(readSettings());
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
