import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import * as first from './migrations/001/index.js';
import * as second from './migrations/002/index.js';

// A released migration is never edited: add the next one here.
const MIGRATIONS = { '001': first, '002': second };

async function versionsRun(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  return (await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute()).map(({ name }) => name);
}

export async function migrate(db) {
  const versions = await versionsRun(db);
  if (versions.some((version) => !(version in MIGRATIONS))) {
    throw new Error('This database was written by a newer version. Upgrade ultimate-tracker to open it.');
  }
  // The migrator takes the write lock even with nothing to do, which a command beside the server should not.
  if (versions.length === Object.keys(MIGRATIONS).length) return;
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
