import { MAX_IMPORT_MEGABYTES } from '@ultimate-tracker/rules/imports';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = MAX_IMPORT_MEGABYTES * MEGABYTE;
export const MAX_UNPACKED_BYTES = 120 * MEGABYTE;
export const MAX_ROWS = 200_000;
/** Different names in one file. Each costs far more memory than a row. */
export const MAX_NAMES = { players: 60_000, teams: 15_000, tournaments: 15_000 };
export const MAX_COLUMNS = 250;
export const MAX_ROW_LENGTH = 50_000;
export const MAX_SHEET_CELLS = 10_000_000;
export const MAX_SHEETS = 200;
export const MAX_WORKER_HEAP_MEGABYTES = 512;
export const IMPORTS_AT_ONCE = 2;
export const MAX_IMPORTS_WAITING = 20;
export const MAX_TABLES = 200;
