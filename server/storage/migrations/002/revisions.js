import { createTable, TEXT } from '../tables.js';

export async function upgradeRevisions(db) {
  await createTable(db, 'revisions', { scope: TEXT, stamp: TEXT }, { key: ['scope'] });
}
