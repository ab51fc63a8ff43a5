const MINUTE = 60_000;
// Spreadsheets store a time of day as a moment on their day zero, in 1899 or 1904.
const LAST_DAY_ZERO_YEAR = 1904;
// Longer than any name or email, and it bounds the work done on each cell.
const LONGEST_CELL = 400;
const NEEDS_CLEANING = /[^\x21-\x7e ]| {2}|^ | $/;

function dateText(date) {
  if (Number.isNaN(date.getTime())) return '';
  const stamp = new Date(Math.round(date / MINUTE) * MINUTE).toISOString();
  const [day, time] = [stamp.slice(0, 10), stamp.slice(11, 16)];
  if (date.getUTCFullYear() <= LAST_DAY_ZERO_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

/** Any cell as one line of trimmed text, so that CSV and workbooks read alike from here on. */
export function cellText(cell) {
  if (cell == null) return '';
  if (cell instanceof Date) return dateText(cell);
  const text = String(cell).slice(0, LONGEST_CELL);
  if (!NEEDS_CLEANING.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

export const isEmptyRow = (cells) => cells.every((cell) => cell === '');
