// Loaded on use, so that the other commands start without them.
const run =
  (name) =>
  async (...input) =>
    (await import('./archiveActions.js'))[name](...input);

export default function addArchiveCommands(program) {
  program
    .command('export-archive')
    .description('write an organization’s whole archive to a new file')
    .argument('<file>', 'such as federation.archive.jsonl.gz')
    .option('-o, --organization <name or id>', 'whose archive; not needed when there is only one')
    .option('-a, --admin <email>', 'include the players’ emails that this admin may read')
    .action(run('exportToFile'));
  program
    .command('import-archive')
    .description('add an archive that this or another server exported')
    .argument('<file>')
    .requiredOption('-a, --admin <email>', 'who will run the organizations in it')
    .action(run('importFromFile'));
  program
    .command('move-to-postgres')
    .description('copy the SQLite database in DATA_DIR to the empty PostgreSQL database at DATABASE_URL')
    .action(run('moveDatabase'));
}
