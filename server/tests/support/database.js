import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { newId } from '../../storage/ids.js';

/** Set by `npm run test:postgres`. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function asPostgresAdmin(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function scratchFolder() {
  const dataDir = await mkdtemp(join(tmpdir(), 'ultimate-tracker-'));
  return { dataDir, remove: () => rm(dataDir, { recursive: true, force: true }) };
}

/** An empty database of its own, for `openStore`: PostgreSQL if the suite runs there, else SQLite on disk. */
export async function scratchDatabase() {
  if (!postgresUrl) return scratchFolder();
  const name = `test_${newId()}`;
  await asPostgresAdmin(`create database ${name}`);
  return {
    databaseUrl: Object.assign(new URL(postgresUrl), { pathname: name }).href,
    remove: () => asPostgresAdmin(`drop database ${name} with (force)`),
  };
}
