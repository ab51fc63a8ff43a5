import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../http/errors.js';
import { MAX_SHEET_CELLS, MAX_SHEETS, MAX_UNPACKED_BYTES } from '../limits.js';
import { notATable, unpacksTooLarge } from '../refusals.js';
import { sharingCellText } from './cells.js';

// Deflate grows at most about a thousandfold, which bounds what one step can unpack.
const STEP_BYTES = 16 * 1024;

const FILLED_CELL = /<(?:\w+:)?c [^>]*?r="([A-Z]{1,3})(\d+)"[^>/]*>/g;
const LONGEST_CELL_TAG = 200;

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Takes a sheet's XML piece by piece and gives its area so far. The reader fills every gap up to the last cell. */
function areaMeter() {
  let [tail, rows, columns] = ['', 0, 0];
  return (chunk) => {
    const text = tail + Buffer.from(chunk).toString('latin1');
    tail = text.slice(-LONGEST_CELL_TAG);
    for (const [, letters, row] of text.matchAll(FILLED_CELL)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
    return rows * columns;
  };
}

const tooManyCells = () =>
  new Refusal(
    413,
    'import_too_large',
    `A sheet spans more than ${MAX_SHEET_CELLS} cells. Look for a stray cell far from the table.`,
  );

/** Counts what really comes out, keeping none of it, since an archive's stated sizes can be wrong. */
function assertUnpacksWithinLimit(bytes) {
  let unpacked = 0;
  let failure = null;
  const unzip = new Unzip((part) => {
    const areaWith = areaMeter();
    part.ondata = (error, chunk) => {
      failure ??= error ?? (areaWith(chunk) > MAX_SHEET_CELLS ? tooManyCells() : null);
      unpacked += chunk?.length ?? 0;
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    unzip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (unpacked > MAX_UNPACKED_BYTES) throw unpacksTooLarge();
    if (failure) throw failure;
  }
}

const DAYS_1900_TO_1904_MS = 1462 * 86_400_000;

/** The reader knows that dates count from 1904 only where the flag is "1", but the format also allows "true". */
function missedDateShift(bytes) {
  const [xml] = Object.values(unzipSync(bytes, { filter: ({ name }) => name === 'xl/workbook.xml' }));
  return xml && /date1904=["']true["']/.test(strFromU8(xml)) ? DAYS_1900_TO_1904_MS : 0;
}

async function openWorkbook(bytes) {
  try {
    assertUnpacksWithinLimit(bytes);
    return { sheets: await readExcelFile(bytes), shift: missedDateShift(bytes) };
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : notATable(`The file is not a workbook that can be read (${error.message.slice(0, 120)}).`);
  }
}

export async function readWorkbook(bytes) {
  const { sheets, shift } = await openWorkbook(bytes);
  if (sheets.length > MAX_SHEETS) {
    throw new Refusal(413, 'import_too_large', `The workbook has more than ${MAX_SHEETS} sheets.`);
  }
  const cellText = sharingCellText();
  const textOf = (cell) => cellText(cell instanceof Date ? new Date(+cell + shift) : cell);
  return sheets.map(({ sheet, data }) => {
    data.forEach((cells, index) => (data[index] = cells.map(textOf)));
    return { name: cellText(sheet), rows: data };
  });
}
