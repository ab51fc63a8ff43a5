import { DERIVERS } from './derivers.js';
import { rebuildHistory } from './rebuild/rebuild.js';
import { keepReleasedResults } from './scoring/releasedResults.js';
import { openStore } from './storage/store.js';

/** After a migration that changes how figures are derived, they are derived again before anyone reads them. */
async function finishUpgrade(store) {
  const isRebuild = (row) => row('name', '=', 'rebuild');
  if (!(await store.db.selectFrom('chores').select('name').where(isRebuild).executeTakeFirst())) return;
  await keepReleasedResults(store);
  await rebuildHistory(store, { repair: true, pauseMs: 0 });
  await store.write((tx) => tx.deleteFrom('chores').where(isRebuild).execute());
}

/** The store with its derivers, which is how everything that writes records opens it. */
export async function openDatabase(location) {
  const store = await openStore(location, DERIVERS);
  try {
    await finishUpgrade(store);
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}
