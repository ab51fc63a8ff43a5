const MINUTE = 60_000;
// Spreadsheets store a time of day as a moment on their day zero, in 1899 or 1904.
const LAST_DAY_ZERO_YEAR = 1904;
// Longer than any name or email, and it bounds the work done on each cell.
const LONGEST_CELL = 400;
// "St." and "F.C." keep theirs.
const FULL_STOP = /(?<=\p{L}{4}|\.[a-z]{2,3})\. ?$/u;
const FULLWIDTH = /[\uff01-\uff5e]+/g;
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
  const text = String(cell).slice(0, LONGEST_CELL).replace(FULL_STOP, '');
  if (!NEEDS_CLEANING.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(FULLWIDTH, (letters) => letters.normalize('NFKC'))
    .replace(/[\s\p{Cc}\u200b\ufeff]+/gu, ' ')
    .trim();
}

export const isEmptyRow = (cells) => cells.every((cell) => cell === '');

export const letterOf = (column) =>
  (column >= 26 ? letterOf(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));

const MOST_SHARED = 50_000;

/** Like `cellText`, but equal cells share one string, which is most of what a large file weighs. */
export function sharingCellText() {
  const known = new Map();
  return (cell) => {
    let text = known.get(cell);
    if (text !== undefined) return text;
    if (known.size >= MOST_SHARED) known.clear();
    known.set(cell, (text = cellText(cell)));
    return text;
  };
}
