import { stringify } from 'csv-stringify/sync';
import { sendDownload } from './download.js';

// Excel reads a file as UTF-8 only after a byte order mark, and runs a cell that starts like a formula.
const FOR_SPREADSHEETS = {
  bom: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n;]/,
  escape_formulas: true,
};

function toCsv(rows) {
  return stringify(rows, FOR_SPREADSHEETS);
}

export function sendCsv(reply, filename, rows) {
  return sendDownload(reply, { filename, type: 'text/csv; charset=utf-8', body: toCsv(rows) });
}
