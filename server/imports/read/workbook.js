import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { Refusal } from '../../http/errors.js';
import { MAX_SHEETS, MAX_UNPACKED_BYTES } from '../limits.js';
import { notATable, unpacksTooLarge } from '../refusals.js';
import { cellText } from './cells.js';

// Deflate grows at most about a thousandfold, which bounds what one step can unpack.
const STEP_BYTES = 16 * 1024;

/** Counts what really comes out, keeping none of it, since an archive's stated sizes can be wrong. */
function assertUnpacksWithinLimit(bytes) {
  let unpacked = 0;
  let failure = null;
  const unzip = new Unzip((part) => {
    part.ondata = (error, chunk) => {
      failure ??= error;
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

async function openWorkbook(bytes) {
  try {
    assertUnpacksWithinLimit(bytes);
    return await readExcelFile(bytes);
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : notATable(`The file is not a workbook that can be read (${error.message.slice(0, 120)}).`);
  }
}

export async function readWorkbook(bytes) {
  const sheets = await openWorkbook(bytes);
  if (sheets.length > MAX_SHEETS) {
    throw new Refusal(413, 'import_too_large', `The workbook has more than ${MAX_SHEETS} sheets.`);
  }
  return sheets.map(({ sheet, data }) => {
    data.forEach((cells, index) => (data[index] = cells.map(cellText)));
    return { name: cellText(sheet), rows: data };
  });
}
