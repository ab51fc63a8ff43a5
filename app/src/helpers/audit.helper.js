const ENUMS = { status: 'tournamentStatus', type: 'divisionType', medal: 'medal' };
// Details that name other records, each with a line of its own.
const MENTIONS = [
  'playerName',
  'playerNames',
  'mergedName',
  'tournamentName',
  'tournamentNames',
  'fromTeamName',
];

const isChange = (value) => value !== null && typeof value === 'object' && 'to' in value;

function valueText(field, value, t) {
  if (field === 'hidden') return t(value ? 'curate.audit.yes' : 'curate.audit.no');
  if (value == null || value === '') return t('curate.audit.blank');
  if (Array.isArray(value)) return value.map((name) => name ?? t('curate.audit.removedRecord')).join(', ');
  return field in ENUMS ? t(`enums.${ENUMS[field]}.${value}`, { defaultValue: value }) : String(value);
}

function fieldLine(field, change, t) {
  const label = t(`curate.audit.fields.${field}`, { defaultValue: '' });
  if (!label) return null;
  if (!change) return t('curate.audit.fieldChanged', { field: label });
  return `${label}: ${valueText(field, change.from, t)} → ${valueText(field, change.to, t)}`;
}

/** An id reads as the name that the server put beside it. A file's address means nothing to a reader. */
function readable(field, details) {
  if (field.endsWith('Url')) return null;
  return details[field.replace(/Id(s?)$/, 'Name$1')];
}

/** An audit row as a sentence, and a line for each thing that changed. */
export function describeChange({ action, subjectName, user, details }, t) {
  const unnamed = /^(admin|organizer)\./.test(action) ? 'curate.audit.aPerson' : 'curate.audit.removedRecord';
  const values = { who: user?.name ?? t('curate.audit.someone'), subject: subjectName ?? t(unnamed), action };
  const lines = [
    ...Object.keys(details)
      .filter((field) => isChange(details[field]))
      .map((field) => fieldLine(field, readable(field, details), t)),
    // A person's details are recorded by name of field alone.
    ...(details.fields ?? []).map((field) => fieldLine(field, null, t)),
    ...MENTIONS.filter((field) => details[field] && !isChange(details[field])).map(
      (field) => `${t(`curate.audit.mentions.${field}`)}: ${valueText(field, details[field], t)}`,
    ),
  ];
  return {
    sentence: t([`curate.audit.actions.${action}`, 'curate.audit.other'], values),
    lines: lines.filter(Boolean),
  };
}
