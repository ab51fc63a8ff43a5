// Runs every test file under the folders given. Node 20's runner takes no patterns, and neither do all shells.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runNode } from './run.js';

const TEST_FILE = /\.(test|journey|check)\.js$/;
const flags = process.argv.slice(2).filter((argument) => argument.startsWith('--'));
const files = process.argv
  .slice(2)
  .filter((argument) => !flags.includes(argument))
  .flatMap((folder) => readdirSync(join(ROOT, folder), { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => TEST_FILE.test(file));

runNode(['--test', '--test-reporter=spec', ...flags, ...files]);
