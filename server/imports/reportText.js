import { describeChoices } from './questions.js';
import { letterOf } from './read/cells.js';

const spaced = (name) => name.replace(/[A-Z]|_./g, (start) => ` ${start.at(-1).toLowerCase()}`);

export const describeCounts = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${spaced(name)} ${count}`)
    .join(', ') || 'nothing';

function describeTable({ key, name, range, kind, columns, headers, leftOut }) {
  const title = `Table ${key} (${[name, range].filter(Boolean).join(' ') || 'empty'})`;
  if (!kind) return `${title} is left out.`;
  const nameOf = (column) => headers[column] || letterOf(column);
  const mapping = Object.entries(columns).map(([field, column]) => `${field} ← ${nameOf(column)}`);
  const unused =
    leftOut.length > 0 ? `. Left out: ${leftOut.map(({ column }) => nameOf(column)).join(', ')}` : '';
  return `${title} holds ${kind}: ${mapping.join(', ')}${unused}`;
}

const describeDoubt = (doubt) =>
  `  ${doubt.question} ${doubt.chosen === null ? 'This needs an answer.' : `Taken as ${doubt.chosen}.`}\n    ${describeChoices(doubt)}`;

function describeDivision(tournament, { name, teams, teamCount, gameCount }) {
  const podium = teams
    .filter(({ place }) => place && place <= 3)
    .map((team) => `${team.place}. ${team.name}`);
  const counts = `${teamCount} teams, ${gameCount} games`;
  return `  ${tournament.name} (${tournament.season}), ${name}: ${[counts, ...podium].join('; ')}`;
}

const section = (title, lines) => (lines.length > 0 ? [title, ...lines] : []);

/** An import's report for a terminal. */
export function describeReport(report) {
  const { id, sheets, teams, players, preview = [] } = report;
  const tabOf = (sheet) => sheets.find(({ index }) => index === sheet).name;
  const describeRow = ({ sheet, row, reason, keep }) =>
    `  ${sheets.at(-1).index > 0 ? `${tabOf(sheet)}, row` : 'Row'} ${row}: ${reason}${keep ? ` (${keep})` : ''}`;
  return [
    ...sheets.map(describeTable),
    ...section(
      'The history would be:',
      preview.flatMap((each) => each.divisions.map((division) => describeDivision(each, division))),
    ),
    ...section('Skipped:', report.skipped.map(describeRow)),
    ...section('Warnings:', report.warnings.map(describeRow)),
    ...section('Doubtful, to settle with --decisions:', report.doubts.map(describeDoubt)),
    `Matched: ${describeCounts({ teams: teams.matchedCount, players: players.matchedCount })}.`,
    `${id ? 'Added' : 'Would add'}: ${describeCounts(report.added)}.`,
    id ? `To take it back: ultimate-tracker undo-import ${id}` : 'Nothing was written.',
  ].join('\n');
}
