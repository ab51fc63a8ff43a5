import { Refusal } from '../http/errors.js';
import { MAX_COLUMNS, MAX_FILE_BYTES, MAX_ROWS, MAX_UNPACKED_BYTES, MEGABYTE } from './limits.js';

export const notATable = (why) =>
  new Refusal(422, 'not_a_table', `${why} Import a CSV or .xlsx file with a header row.`);

const pastLimit = (code, limit) => new Refusal(413, code, `${limit} Split it into smaller files.`);

export const fileTooLarge = () =>
  pastLimit('import_too_large', `The file is larger than ${MAX_FILE_BYTES / MEGABYTE} MB.`);

export const unpacksTooLarge = () =>
  pastLimit('import_too_large', `The workbook unpacks to more than ${MAX_UNPACKED_BYTES / MEGABYTE} MB.`);

export const needsTooMuchMemory = () => pastLimit('import_too_large', 'The file has too many cells to read.');

export const tooManyRows = () =>
  pastLimit('too_many_rows', `The file has more than ${MAX_ROWS.toLocaleString('en')} rows.`);

export const tooManyColumns = () =>
  new Refusal(413, 'too_many_columns', `The file has more than ${MAX_COLUMNS} columns.`);

export const tooManyNames = (what, limit) =>
  pastLimit('import_too_large', `The file names more than ${limit.toLocaleString('en')} different ${what}.`);
