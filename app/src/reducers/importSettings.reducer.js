import { omit } from 'es-toolkit/object/omit';

export const NO_IMPORT_SETTINGS = {
  answers: {},
  choices: { mapping: {}, decisions: {}, edits: {}, keepRows: [], skipRows: [], finalPools: [] },
};

const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** A column holds one field and a field has one column, so assigning either frees the other. */
function withColumn(columns, column, field) {
  const others = Object.entries(columns).filter(([, index]) => index !== column);
  return { ...Object.fromEntries(others), ...(field && { [field]: column }) };
}

const remapped = (mapping, { key }, changes) => ({
  mapping: { ...mapping, [key]: { ...mapping[key], ...changes } },
});

const CHANGES = {
  // Another kind or header starts again from the columns that the server works out.
  setKind: ({ mapping }, { sheet, kind }) => remapped(mapping, sheet, { kind, columns: undefined }),
  setHeaderRow: ({ mapping }, { sheet, headerRow }) =>
    remapped(mapping, sheet, { headerRow, columns: undefined }),
  setColumn({ mapping }, { sheet, column, field }) {
    const columns = withColumn(mapping[sheet.key]?.columns ?? sheet.columns, column, field);
    return remapped(mapping, sheet, { kind: sheet.kind, columns });
  },
  // No value takes the decision back.
  decide: ({ decisions }, { keys, value }) => ({
    decisions: {
      ...omit(decisions, keys),
      ...(value && Object.fromEntries(keys.map((key) => [key, value]))),
    },
  }),
  edit: ({ edits }, action) => ({ edits: { ...edits, ...action.edits } }),
  toggleSkip: ({ skipRows }, { row }) => ({ skipRows: toggled(skipRows, row) }),
  toggleKeep: ({ keepRows }, { row }) => ({ keepRows: toggled(keepRows, row) }),
  toggleFinalPool: ({ finalPools }, { pool }) => ({ finalPools: toggled(finalPools, pool) }),
};

/** What the admin has told the importer about a file. */
export function importSettingsReducer(settings, action) {
  if (action.type === 'answer') return { ...settings, answers: action.answers };
  return { ...settings, choices: { ...settings.choices, ...CHANGES[action.type](settings.choices, action) } };
}
