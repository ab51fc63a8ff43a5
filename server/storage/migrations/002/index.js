import { createTable, TEXT } from '../tables.js';
import { upgradeCompetition } from './competition.js';
import { upgradeDirectory } from './directory.js';
import { upgradeHistory } from './history.js';
import { upgradeImports } from './imports.js';
import { upgradeOwnership } from './ownership.js';
import { upgradeRevisions } from './revisions.js';
import { upgradeScoring } from './scoring.js';

export async function up(db) {
  await upgradeOwnership(db);
  await upgradeScoring(db);
  await upgradeCompetition(db);
  await upgradeHistory(db);
  await upgradeImports(db);
  await upgradeRevisions(db);
  await upgradeDirectory(db);

  // Work that a migration leaves for the derivers. A row goes only when its work is done, so a crash repeats it.
  await createTable(db, 'chores', { name: TEXT }, { key: ['name'] });
  if (await db.selectFrom('tournaments').select('id').limit(1).executeTakeFirst()) {
    await db.insertInto('chores').values({ name: 'rebuild' }).execute();
  }
}
