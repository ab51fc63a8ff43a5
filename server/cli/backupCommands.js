import { readSettings } from '../settings.js';

function embeddedDataDir() {
  const { dataDir, databaseUrl } = readSettings();
  if (databaseUrl) throw new Error('DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL.');
  return dataDir;
}

export default function addBackupCommands(program) {
  program
    .command('backup')
    .description('copy the SQLite database to a new file; safe while games are being scored')
    .argument('<file>', 'where to write the backup')
    .action(async (file) => {
      const { backUp } = await import('../storage/backup.js');
      backUp(embeddedDataDir(), file);
      console.log(`Backed up to ${file}`);
    });

  program
    .command('restore')
    .description('replace the SQLite database with a backup, keeping the old one; stop the server first')
    .argument('<file>', 'a file written by the backup command')
    .action(async (file) => {
      const { restore } = await import('../storage/backup.js');
      const kept = await restore(embeddedDataDir(), file);
      console.log(`Restored ${file}.${kept ? ` The database it replaced is ${kept}` : ''}`);
    });
}
