#!/usr/bin/env node
import { Command } from 'commander';
import { SETTINGS_HELP } from '../settings.js';
import { version } from '../version.js';
import addArchiveCommands from './archiveCommands.js';
import addBackupCommands from './backupCommands.js';
import addImportCommands from './importCommands.js';
import addHistoryCommands from './rebuildCommand.js';

const settingLines = SETTINGS_HELP.map(({ name, description }) => `  ${name.padEnd(21)}${description}`);
const program = new Command('ultimate-tracker')
  .description('Scores ultimate frisbee games, shows them live and keeps their history.')
  .version(version)
  .addHelpText('after', ['', 'Settings, as environment variables:', ...settingLines].join('\n'));

program
  .command('serve')
  .description('serve the API and the web app (the default)')
  .action(async () => (await import('./serve.js')).serve());
program
  .command('demo')
  .description('serve sample data from memory; the sign-in code is 123456 and nothing is kept')
  .action(async () => (await import('./serve.js')).serveDemo());
for (const addCommands of [addBackupCommands, addImportCommands, addArchiveCommands, addHistoryCommands])
  addCommands(program);

try {
  await program.parseAsync(process.argv.length > 2 ? process.argv : [...process.argv, 'serve']);
} catch (error) {
  console.error(`ultimate-tracker: ${error.message || error.code}`);
  process.exitCode = 1;
}
