// Loaded on use, so that the other commands start without the spreadsheet libraries.
const run = (name) => async (argument, flags) => (await import('./importActions.js'))[name](argument, flags);

export default function addImportCommands(program) {
  program
    .command('import')
    .description('import results, placings, rosters, awards or spirit scores from a CSV or .xlsx file')
    .argument('<file>')
    .option('-o, --organization <name or id>', 'whose archive it joins; not needed when there is only one')
    .option('-t, --tournament <name>', 'for a file that names no tournament')
    .option('-d, --date <date>', 'YYYY-MM-DD or a year, for a file that has no dates')
    .option('--division <name>', 'for a file that names no division, such as Mixed')
    .option('--team <name>', 'for a roster that names no team')
    .option('--date-order <order>', 'dmy or mdy, when 03/04/2019 could be either')
    .option('--encoding <name>', 'for a CSV file that is not Unicode, such as macintosh or windows-1251')
    .option('--mapping <json>', 'the kind and columns of each table')
    .option('--decisions <json>', 'the answer to each doubt, and what any name means')
    .option('--edits <json>', 'cells to read as other text')
    .option('--skip-rows <json>', 'rows to leave out')
    .option('--keep-rows <json>', 'repeated games and placeholder names to keep')
    .option('--final-pools <json>', 'pools whose ranks are the final places')
    .option('-n, --dry-run', 'show what would be added, and write nothing')
    .option('--json', 'print the whole report as JSON')
    .action(run('importFile'));
  program.command('undo-import').description('take an import back').argument('<id>').action(run('undoById'));
}
