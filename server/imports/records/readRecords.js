import { isEmptyRow } from '../read/cells.js';
import { Skip } from '../skips.js';
import { memoized } from '../values/names.js';
import { contextOf } from './context.js';
import { holdsSpiritSums, READERS } from './readers.js';
import { Row } from './row.js';

const GROUPING_FIELDS = ['tournament', 'season', 'date', 'division', 'level', 'pool'];

/** A merged cell, or a value typed once for the rows under it, leaves most of its column blank. */
function fillDownGroups(rows, { kind, columns }) {
  const filled = rows.filter((cells) => cells.filter(Boolean).length > 1);
  const fields = kind === 'rosters' ? [...GROUPING_FIELDS, 'team'] : GROUPING_FIELDS;
  for (const column of fields.map((field) => columns[field]).filter((index) => index !== undefined)) {
    const written = filled.filter((cells) => cells[column]).length;
    const repeats = filled.some(
      (cells, index) => cells[column] && cells[column] === filled[index - 1]?.[column],
    );
    if (repeats || !filled[0]?.[column] || written * 2 > filled.length) continue;
    filled.forEach((cells, index) => (cells[column] ||= filled[index - 1][column]));
  }
}

function assertIsData(cells, { headers, isText, width }) {
  if (isText && cells.findLastIndex(Boolean) >= width) throw new Skip('extra_cells');
  const isHeading = cells.findIndex(Boolean) === cells.findLastIndex(Boolean) && headers.length > 2;
  const repeatsHeader = cells.every((cell, column) => cell === (headers[column] ?? ''));
  if (isHeading || repeatsHeader) throw new Skip('not_data');
}

function rememberingReaders() {
  const readers = new Map();
  return (read) => readers.get(read) ?? readers.set(read, memoized(read)).get(read);
}

/**
 * Turns the rows under a sheet's header into records, and logs the rest in `skipped`.
 * `source` is the sheet with its layout, `defaults` and `readMoment`.
 */
export function readRecords(source, { skipped, warnings }) {
  const { rows, headerIndex, kind, columns, cutRow } = source;
  const spiritIsSummed = holdsSpiritSums(rows, columns);
  const width = source.headers.length;
  const sheet = {
    ...source,
    width,
    warnings,
    spiritIsSummed,
    events: new Map(),
    remembered: rememberingReaders(),
  };
  fillDownGroups(rows, source);

  const records = [];
  rows.forEach((cells, offset) => {
    // A large file is not held twice, as cells and as records.
    rows[offset] = null;
    if (isEmptyRow(cells)) return;
    const row = new Row(sheet, cells, headerIndex + offset + 2);
    try {
      assertIsData(cells, sheet);
      const found = [READERS[kind](row)].flat();
      const context = contextOf(row);
      for (const record of found) records.push(Object.assign(record, row.position, context));
    } catch (problem) {
      if (!(problem instanceof Skip)) throw problem;
      skipped.add(row.position, problem.code, problem.value);
    }
  });
  if (cutRow) skipped.add({ sheet: source.index, row: cutRow }, 'cut_short');
  return records;
}
