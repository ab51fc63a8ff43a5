const spaced = (name) => name.replace(/[A-Z]|_./g, (start) => ` ${start.at(-1).toLowerCase()}`);

export const describeCounts = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => `${spaced(name)} ${count}`)
    .join(', ') || 'nothing';

function describeSheet({ name, kind, columns, headers }) {
  const title = name ? `Sheet “${name}”` : 'The file';
  if (!kind) return `${title} is left out.`;
  const mapping = Object.entries(columns).map(([field, column]) => `${field} ← ${headers[column]}`);
  return `${title} holds ${kind}: ${mapping.join(', ')}`;
}

function describeDoubt({ key, kind, name, choices, chosen }) {
  const options = choices.map(({ name: other, team, value }) =>
    other ? `“${other}”${team ? ` of ${team}` : ''} (${value})` : value,
  );
  return `  The ${kind} “${name}” (${key}) is taken as ${chosen}. It could be ${options.join(' or ')}.`;
}

const section = (title, lines) => (lines.length > 0 ? [title, ...lines] : []);

/** An import's report for a terminal. */
export function describeReport(report) {
  const { id, sheets, teams, players } = report;
  const describeRow = ({ sheet, row, reason, keep }) =>
    `  ${sheets.length > 1 ? `${sheets[sheet].name}, row` : 'Row'} ${row}: ${reason}${keep ? ` (${keep})` : ''}`;
  return [
    ...sheets.map(describeSheet),
    ...section('Skipped:', report.skipped.map(describeRow)),
    ...section('Warnings:', report.warnings.map(describeRow)),
    ...section('Doubtful, to settle with --decisions:', report.doubts.map(describeDoubt)),
    `Matched: ${describeCounts({ teams: teams.matchedCount, players: players.matchedCount })}.`,
    `${id ? 'Added' : 'Would add'}: ${describeCounts(report.added)}.`,
    id ? `To take it back: ultimate-tracker undo-import ${id}` : 'Nothing was written.',
  ].join('\n');
}
