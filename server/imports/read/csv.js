import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { Refusal } from '../../http/errors.js';
import { countKnownHeaders, HEADER_SEARCH_ROWS } from '../layout/vocabulary.js';
import { MAX_COLUMNS, MAX_ROW_LENGTH, MAX_ROWS } from '../limits.js';
import { notATable, tooManyRows } from '../refusals.js';
import { sharingCellText } from './cells.js';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 128 * 1024;
// Only those that are the same in every encoding, since the wrong one must not hide that a file is text.
const UNPRINTABLE = /[^\P{Cc}\s\x80-\x9f]/gu;
const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_error: true,
  ltrim: true,
  // Past the limit on columns, separators join the last cell, so that a row's length bounds its memory.
  ignore_last_delimiters: MAX_COLUMNS + 1,
  max_record_size: MAX_ROW_LENGTH,
};

/** Counted on the bytes, so that a file past the limit is refused before the slow steps. */
function assertFewEnoughLines(bytes) {
  for (const ending of ['\n', '\r']) {
    let lines = 0;
    for (let at = bytes.indexOf(ending); at !== -1; at = bytes.indexOf(ending, at + 1)) {
      if (++lines > MAX_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
    }
  }
}

/** The start of a file shows whether it is a table at all, long before the whole could be decoded. */
function assertLooksLikeRows(sample) {
  const unprintable = sample.match(UNPRINTABLE)?.length ?? 0;
  if (unprintable > 10 + sample.length / 30) throw notATable('The file is not text.');
  if (sample.split(/[\r\n]/).some((line) => line.length > MAX_ROW_LENGTH))
    throw notATable('The file’s lines are too long to be rows.');
}

/** Titles and decimal commas mislead a count of characters, so the header decides. */
function chooseSeparator(sample) {
  const candidates = SEPARATORS.map((delimiter) => {
    const rows = parse(sample, { ...LENIENT, delimiter, to: HEADER_SEARCH_ROWS });
    return {
      delimiter,
      known: Math.max(0, ...rows.map(countKnownHeaders)),
      splitRows: rows.filter((cells) => cells.length > 1).length,
    };
  });
  return candidates.sort((a, b) => b.known - a.known || b.splitRows - a.splitRows)[0].delimiter;
}

/** A download that was cut short loses its last row; a quote left open earlier would lose all that follow. */
function assertOnlyLastRowIsBroken(text, error, row) {
  const afterLastQuote = text.slice(text.lastIndexOf('"')).trimEnd();
  if (error.code === 'CSV_QUOTE_NOT_CLOSED' && !/[\r\n]/.test(afterLastQuote)) return;
  const message = `Row ${row} never ends. If it has a quotation mark that is not closed, remove or close it.`;
  throw new Refusal(422, 'open_quote', message, { row });
}

export function readCsv(bytes, encoding) {
  assertFewEnoughLines(bytes);
  const sample = iconv.decode(bytes.subarray(0, SAMPLE_BYTES), encoding);
  assertLooksLikeRows(sample);
  const text = iconv.decode(bytes, encoding);
  const cellText = sharingCellText();
  const sheet = { name: null, isText: true, cutRow: null };
  sheet.rows = parse(text, {
    ...LENIENT,
    delimiter: chooseSeparator(sample),
    to: MAX_ROWS + HEADER_SEARCH_ROWS + 1,
    on_skip: (error) => {
      sheet.cutRow = error.records + 1;
      assertOnlyLastRowIsBroken(text, error, sheet.cutRow);
    },
  });
  sheet.rows.forEach((cells, index) => (sheet.rows[index] = cells.map(cellText)));
  return [sheet];
}
