// Ids and file addresses mean nothing to a reader, so a change to one is only named.
const OPAQUE_FIELD = /(Id|Ids|Url)$/;

const ENUMS = { status: 'tournamentStatus', type: 'divisionType', medal: 'medal' };

const isChange = (value) => value !== null && typeof value === 'object' && 'to' in value;

function valueText(field, value, t) {
  if (value == null || value === '') return t('curate.audit.blank');
  return field in ENUMS ? t(`enums.${ENUMS[field]}.${value}`, { defaultValue: value }) : String(value);
}

function fieldLine(field, change, t) {
  const label = t(`curate.audit.fields.${field}`, { defaultValue: '' });
  if (!label) return null;
  if (!change || OPAQUE_FIELD.test(field)) return t('curate.audit.fieldChanged', { field: label });
  return `${label}: ${valueText(field, change.from, t)} → ${valueText(field, change.to, t)}`;
}

/** An audit row as a sentence, and a line for each field that changed. */
export function describeChange({ action, subjectName, user, details }, t) {
  const values = {
    who: user?.name ?? t('curate.audit.someone'),
    subject:
      subjectName ?? details.name ?? details.title ?? details.fileName ?? t('curate.audit.removedRecord'),
    action,
  };
  const lines = [
    ...Object.entries(details)
      .filter(([, value]) => isChange(value))
      .map(([field, change]) => fieldLine(field, change, t)),
    // A person's details are recorded by name of field alone.
    ...(details.fields ?? []).map((field) => fieldLine(field, null, t)),
    details.reason && t('curate.audit.reason', { reason: details.reason }),
  ];
  return {
    sentence: t([`curate.audit.actions.${action}`, 'curate.audit.other'], values),
    lines: lines.filter(Boolean),
  };
}
