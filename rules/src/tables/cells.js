export const UNKNOWN = '–';

/** Number formatters for a language. Each shows a missing value as unknown, never as zero. */
export function figuresIn(language) {
  const formatter = (options) => {
    const { format } = new Intl.NumberFormat(language, options);
    return (value) => (value == null ? UNKNOWN : format(value));
  };
  const whole = formatter();
  return {
    whole,
    signed: (value) => (value ? `${value > 0 ? '+' : '−'}${whole(Math.abs(value))}` : whole(value)),
    decimal: formatter({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    percent: formatter({ style: 'percent' }),
  };
}

const asIs = (value) => value;
const translated = (value, { t }, { terms }) => t(`${terms}.${value}`);
const yes = (_, { t }) => t('history.yes');

// How each kind of value reads on a page, and in a file where that differs from the bare value.
const KINDS = {
  text: { shown: String, isWords: true },
  term: { shown: translated, filed: translated, isWords: true },
  date: { shown: (value, { date = asIs }) => date(value), isWords: true },
  flag: { shown: yes, filed: yes },
  score: { shown: asIs },
  count: { shown: (value, { whole }) => whole(value) },
  signed: { shown: (value, { signed }) => signed(value) },
  decimal: { shown: (value, { decimal }) => decimal(value), filed: (value) => Number(value.toFixed(2)) },
  place: { shown: (count, { t }) => t('history.place', { count, ordinal: true }) },
};

/** Words sit at the left of a column that can grow; figures are narrow. */
export const holdsWords = (column) => Boolean(KINDS[column.kind].isWords);

export const valueOf = (column, row) => (column.value ? column.value(row) : row[column.key]) ?? null;

/** What a page shows. `formats` is `{t, ...figuresIn(language)}`, and may have a `date` formatter. */
export function cellText(column, row, formats) {
  const value = valueOf(column, row);
  if (value === null) return holdsWords(column) || column.kind === 'flag' ? '' : UNKNOWN;
  const shown = KINDS[column.kind].shown(value, formats, column);
  return column.marked && row.imported ? `${shown}*` : shown;
}

/** What a file holds: numbers and dates stay bare, so that a spreadsheet can work with them. */
export function cellForFile(column, row, t) {
  const value = valueOf(column, row);
  return value === null ? null : (KINDS[column.kind].filed ?? asIs)(value, { t }, column);
}

const LEFT_OUT = { narrow: ['wide', 'file'], wide: ['narrow', 'file'], file: ['narrow'] };

/** The columns for a `narrow` screen, a `wide` one or a `file`. Given `lines`, empty optional ones go too. */
export const columnsFor = (table, medium, lines) =>
  table.columns.filter(
    (column) =>
      !LEFT_OUT[medium].includes(column.only) &&
      !(column.optional && lines?.every((line) => valueOf(column, line) === null)),
  );

/** The lines of a table, from the rows that were read. */
export const linesFrom = (table, rows) => (table.lines ? table.lines(rows) : rows);

/** The lines of a table, from one reply of its path. */
export const linesOf = (table, reply) => linesFrom(table, table.field ? reply[table.field] : reply);
