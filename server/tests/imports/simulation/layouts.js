import { stringify } from 'csv-stringify/sync';
import { groupBy, zip } from 'es-toolkit';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';

// A table is `{header, lines}`, and a line is `{labels, cells}`: `labels` say whose it is, under `labelHeaders`.

function flat({ labelHeaders, header, lines }, repeat = (label) => label) {
  const labelsOf = ({ labels }, index) =>
    labels.map((label, at) => (label && lines[index - 1]?.labels[at] === label ? repeat(label) : label));
  return [
    [...labelHeaders, ...header],
    ...lines.map((line, index) => [...labelsOf(line, index), ...line.cells]),
  ];
}

const blocksOf = (lines) => Object.values(groupBy(lines, ({ labels }) => `=${labels}`));
const headingOf = ([{ labels }], joint) => labels.filter(Boolean).join(joint);

/** A heading for each label that changes. */
function underHeadings({ header, lines }, repeatsHeader) {
  const blocks = blocksOf(lines).flatMap((block, index, all) => {
    const from = block[0].labels.findIndex((label, at) => label !== all[index - 1]?.[0].labels[at]);
    const headings = block[0].labels
      .slice(from)
      .filter(Boolean)
      .map((label) => [label]);
    return [
      ...headings,
      ...(repeatsHeader ? [header] : []),
      ...block.map(({ cells }) => cells),
      ...(repeatsHeader ? [[]] : []),
    ];
  });
  return repeatsHeader ? blocks : [header, ...blocks];
}

function sideBySide({ header, lines }, gap, joint) {
  const columns = blocksOf(lines).map((block) => [
    [headingOf(block, joint)],
    header,
    ...block.map(({ cells }) => cells),
  ]);
  const padded = (cells = []) => Array.from({ length: header.length + gap }, (_, at) => cells[at] ?? '');
  return zip(...columns).map((parts) => parts.flatMap(padded));
}

/** Each way to lay a table out gives sheets, as `{sheet, data}`. */
export const LAYOUTS = {
  columns: (table) => [{ data: flat(table) }],
  'merged cells': (table) => [{ data: flat(table, () => '') }],
  'ditto marks': (table) => [{ data: flat(table, () => '"') }],
  'heading rows': (table) => [{ data: underHeadings(table, false) }],
  'tables under each other': (table) => [{ data: underHeadings(table, true) }],
  'side by side': (table, random) => [
    { data: sideBySide(table, random.between(0, 2), random.pick([' ', ' - '])) },
  ],
  tabs: ({ header, lines }) =>
    blocksOf(lines).map((block) => ({
      sheet: headingOf(block, ' ').slice(0, 31) || 'Sheet1',
      data: [header, ...block.map(({ cells }) => cells)],
    })),
};

/** Saves sheets as a workbook, or one sheet as CSV, and gives `{bytes, encoding?}`. */
export async function save(sheets, random) {
  if (sheets.length > 1 || sheets[0].sheet || random.chance(0.15)) {
    const asCell = (cell) => (/^\d+$/.test(cell) ? Number(cell) : cell || null);
    const workbook = sheets.map(({ sheet = 'Sheet1', data }) => ({
      sheet,
      data: data.map((cells) => cells.map(asCell)),
    }));
    return { bytes: await writeExcelFile(workbook).toBuffer() };
  }
  const [{ data }] = sheets;
  const width = Math.max(...data.map(({ length }) => length));
  const rows = data.map((cells) => Array.from({ length: width }, (_, at) => cells[at] ?? ''));
  const text = stringify(rows, {
    delimiter: random.pick([',', ';', '\t']),
    record_delimiter: random.pick(['unix', 'windows']),
  });
  const encoding = random.pick([...Array(7).fill('utf8'), 'utf16', 'windows-1252', 'macintosh']);
  return { bytes: iconv.encode(text, encoding), encoding, text };
}
