import { readSettings } from '../settings.js';

/** Opens the database that the settings name, and says which setting to look at if that fails. */
export async function openConfiguredStore(settings) {
  const { openDatabase } = await import('../database.js');
  try {
    return await openDatabase(settings);
  } catch (error) {
    const place = settings.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${settings.dataDir})`;
    const [reason] = (error.message || error.code).split('\n');
    throw new Error(`Cannot open the database ${place}: ${reason}`, { cause: error });
  }
}

/** Runs a command against the configured database and closes it afterwards. */
export async function withStore(work) {
  const store = await openConfiguredStore(readSettings());
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}
