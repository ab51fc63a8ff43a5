import { fileTypeFromBuffer } from 'file-type';
import { HEADER_SEARCH_ROWS } from '../layout/vocabulary.js';
import { MAX_COLUMNS, MAX_FILE_BYTES, MAX_ROWS } from '../limits.js';
import { fileTooLarge, notATable, tooManyColumns, tooManyRows } from '../refusals.js';
import { cellText, isEmptyRow } from './cells.js';
import { readCsv } from './csv.js';
import { encodingOf } from './encoding.js';
import { readWorkbook } from './workbook.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');
// Some formats have a signature of two or three letters, which a header can begin with too.
const NEVER_TEXT = new Set(['pdf', 'png', 'jpg', 'webp', 'heic', 'mp4', 'cfb', 'gz', 'sqlite', 'xml', 'rtf']);

async function readAnyFormat(bytes, chooseEncoding) {
  if (bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)) return readWorkbook(bytes);
  const type = await fileTypeFromBuffer(bytes);
  if (type?.ext === 'cfb') throw notATable('This is an old .xls file, or one locked with a password.');
  if (NEVER_TEXT.has(type?.ext)) throw notATable(`This is a .${type.ext} file.`);
  return readCsv(bytes, chooseEncoding());
}

/** The admin's fixes take the place of cells before anything is made of them. */
function applyEdits(sheets, edits) {
  for (const [address, text] of Object.entries(edits)) {
    const [sheet, row, column] = address.split(':').map(Number);
    const cells = sheets[sheet]?.rows[row - 1];
    if (!cells || column >= MAX_COLUMNS) continue;
    while (cells.length < column) cells.push('');
    cells[column] = cellText(text);
  }
}

/** The sheets of a CSV or .xlsx file, as rows of text. Row 1 of the file is `rows[0]`. */
export async function readSheets(bytes, { encoding, edits = {} }, doubts) {
  if (bytes.length > MAX_FILE_BYTES) throw fileTooLarge();
  if (bytes.length === 0) throw notATable('The file is empty.');
  const sheets = await readAnyFormat(bytes, () => encodingOf(bytes, encoding, doubts));
  applyEdits(sheets, edits);

  let filledRows = 0;
  for (const cells of sheets.flatMap((sheet) => sheet.rows)) {
    if (cells.findLastIndex(Boolean) >= MAX_COLUMNS) throw tooManyColumns();
    if (!isEmptyRow(cells)) filledRows += 1;
  }
  if (filledRows > MAX_ROWS + HEADER_SEARCH_ROWS) throw tooManyRows();
  if (filledRows === 0) throw notATable('The file is empty.');
  return sheets.map((sheet, index) => ({ ...sheet, index }));
}
