import { withStore } from './withStore.js';

async function rebuild({ check }) {
  const { rebuildHistory } = await import('../rebuild/rebuild.js');
  const { differences, examples } = await withStore((store) => rebuildHistory(store, { repair: !check }));
  if (examples.length === 0) return console.log('Every total matches the records.');

  console.log(check ? 'Rows that differ from the records:' : 'Rows that differed, and were put right:');
  for (const [table, count] of Object.entries(differences)) console.log(`  ${table}: ${count}`);
  console.log('For example:');
  for (const example of examples) console.log(`  ${JSON.stringify(example)}`);
  if (check) process.exitCode = 1;
}

export default function addHistoryCommands(program) {
  program
    .command('rebuild')
    .description('work out every score and total again from the records, and report any difference')
    .option('--check', 'only report; exit with 1 if anything differs')
    .action(rebuild);
}
