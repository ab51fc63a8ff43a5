import { Migrator } from 'kysely';
import * as first from './migrations/001/index.js';
import * as second from './migrations/002/index.js';

// A released migration is never edited: add the next one here.
const MIGRATIONS = { '001': first, '002': second };

export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error?.message.includes('is missing')) {
    throw new Error('This database was written by a newer version. Upgrade ultimate-tracker to open it.');
  }
  if (error) throw error;
}
