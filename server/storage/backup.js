import Database from 'better-sqlite3';
import { copyFileSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFileIn, openStore } from './store.js';

/** Writes a snapshot of one moment to a new file. A running server goes on scoring meanwhile. */
export function backUp(dataDir, target) {
  const source = databaseFileIn(dataDir);
  if (!existsSync(source)) throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
  if (existsSync(target)) throw new Error(`${target} exists already. Choose another name.`);

  // It takes its name only once it is whole, and only its owner can read the emails in it.
  const partial = `${target}.partial`;
  writeFileSync(partial, '', { mode: 0o600 });
  const database = new Database(source, { fileMustExist: true });
  try {
    database.pragma('synchronous = FULL');
    database.prepare('vacuum into ?').run(partial);
    renameSync(partial, target);
  } finally {
    database.close();
    rmSync(partial, { force: true });
  }
}

function isSoundBackup(file) {
  const database = new Database(file);
  try {
    database.prepare('select name from kysely_migration').all();
    database.prepare('select body from events limit 1').all();
    return database.pragma('integrity_check', { simple: true }) === 'ok';
  } catch {
    return false;
  } finally {
    database.close();
  }
}

/** Leaving WAL mode needs sole use of the database, so it also tells whether a server has it open. */
function isInUse(file) {
  const database = new Database(file, { timeout: 0 });
  try {
    database.pragma('journal_mode = DELETE');
    return false;
  } catch (error) {
    // A damaged database is a good reason to restore.
    return error.code === 'SQLITE_BUSY';
  } finally {
    database.close();
  }
}

function setAside(file, now) {
  if (isInUse(file)) throw new Error('The database is in use. Stop the server, then restore.');
  const kept = `${file}.replaced-${now.toISOString().replaceAll(':', '')}`;
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(file + suffix)) renameSync(file + suffix, kept + suffix);
  }
  return kept;
}

/** Checks a backup and puts it in place. Returns where the database that it replaced was kept, if any. */
export async function restore(dataDir, backupFile, now = new Date()) {
  if (!existsSync(backupFile)) throw new Error(`There is no file ${backupFile}.`);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const staging = mkdtempSync(join(dataDir, 'restoring-'));
  try {
    copyFileSync(backupFile, databaseFileIn(staging));
    if (!isSoundBackup(databaseFileIn(staging))) {
      throw new Error(`${backupFile} is damaged, or is not an Ultimate Tracker backup.`);
    }
    await (await openStore({ dataDir: staging })).close();

    const live = databaseFileIn(dataDir);
    const kept = existsSync(live) ? setAside(live, now) : null;
    renameSync(databaseFileIn(staging), live);
    return kept;
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}
