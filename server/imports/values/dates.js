import { memoize } from 'es-toolkit';
import { LANGUAGES } from './names.js';
import { foldName, nameKey } from '@ultimate-tracker/rules/names';

const LEAP_YEAR = 2000;
const FIRST_YEAR = 1950;
const LAST_YEAR = 2100;
const DAY_MS = 86_400_000;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

const MONTH_NAMES = LANGUAGES.flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => [
    foldName(format.format(Date.UTC(2000, index))),
    index + 1,
  ]);
});

const WEEKDAY_NAMES = LANGUAGES.flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });
  return Array.from({ length: 7 }, (_, index) => foldName(format.format(index * DAY_MS)));
});

const CLOCK =
  /(?:^|[ t,]+)(\d{1,2})(?:[:h](\d{2})(?::\d{2}(?:[.,]\d+)?)?|(?= ?[ap]\.? ?m))(?: ?([ap])\.? ?m\.?)?(?: ?(?:uhr|h|z|[a-z]{1,3}t|utc|[+-]\d{2}(?::?\d{2})?))?$/;
const DOTTED_CLOCK = /^(\d{1,2})\.(\d{2})(?: ?uhr)?$/;
const YEAR = /^(\d{4})(?:[.,]0+)?$/;
const TWO_YEARS = /^(\d{4}) ?[-–/] ?(\d{2}|\d{4})$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})\.?(?: ?[-–/] ?[\d./-]+)?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST =
  /^(?:[a-z]+\.?,? )?(?:(\d{1,2})\.? ?[-–] ?(?=\d+\.))?(\d{1,2})([-/.]) ?(\d{1,2})\3 ?(\d{4}|\d{2})$/;
const DAY_AND_MONTH = /^(?:[a-z]+\.?,? )?(\d{1,2})([-/.]) ?(\d{1,2})\.?$/;
const SHORT_YEAR = /^\d+[^\d]*[a-z][^\d]*(\d{2})$|\d, ?(\d{2})$/;
const SERIAL = /^\d{5}(?:[.,]\d+)?$/;
const DAY_FRACTION = /^0[.,]\d+$/;

const twoDigits = (number) => String(number).padStart(2, '0');
const isPlausibleYear = (year) => year >= FIRST_YEAR && year <= LAST_YEAR;
const fullYear = (digits) => (digits.length === 4 ? +digits : +digits + (+digits >= 60 ? 1900 : 2000));
const yearOnly = (year) => (isPlausibleYear(+year) ? { date: String(year) } : undefined);

function calendarDay(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === +day;
  return exists && isPlausibleYear(+year) ? { date: date.toISOString().slice(0, 10) } : undefined;
}

function dayInAnyYear(month, day) {
  const found = calendarDay(LEAP_YEAR, month, day);
  return found && { monthDay: found.date.slice(5) };
}

function clockOf([, hours, minutes = '00', half]) {
  const hour = half ? (+hours % 12) + (half === 'p' ? 12 : 0) : +hours;
  return hour < 24 && +minutes < 60 ? `${twoDigits(hour)}:${minutes}` : undefined;
}

function spreadsheetMoment(text) {
  const minutes = Math.round(Number(text.replace(',', '.')) * 1440);
  const stamp = new Date(SPREADSHEET_DAY_ZERO + (minutes * DAY_MS) / 1440).toISOString();
  const time = minutes % 1440 ? stamp.slice(11, 16) : undefined;
  if (DAY_FRACTION.test(text)) return { time };
  return isPlausibleYear(+stamp.slice(0, 4)) ? { date: stamp.slice(0, 10), time } : undefined;
}

/** `27 April 2019`, `Apr 27-28, 2019`, `27-Apr-19`, `27 de abril de 2019`; `April 2019` gives the year. */
function spelledDay(text) {
  const months = (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_NAMES.find(([name]) => name.startsWith(word))?.[1])
    .filter(Boolean);
  const numbers = text.match(/\d+/g) ?? [];
  const isWeekday = text.length > 1 && WEEKDAY_NAMES.some((name) => name.startsWith(text.replace('.', '')));
  if (months.length === 0 || numbers.length === 0) return isWeekday ? {} : undefined;
  // In "mar. 30 abril" the first is a weekday; in "30 May - 2 June" the first is the start.
  const month = numbers.length > 2 ? months[0] : months.at(-1);
  const year = numbers.find((digits) => digits.length === 4) ?? SHORT_YEAR.exec(text)?.slice(1).find(Boolean);
  const day = numbers.find((digits) => digits.length <= 2);
  if (!day) return yearOnly(year);
  return year ? calendarDay(fullYear(year), month, day) : dayInAnyYear(month, day);
}

function readDay(text, order) {
  let match;
  if ((match = YEAR.exec(text) ?? TWO_YEARS.exec(text))) return yearOnly(match[1]);
  if ((match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text))) return calendarDay(match[1], match[2], match[3]);
  // Dots are written only where the day comes first.
  const monthAndDay = (first, separator, second) =>
    separator === '.' || order !== 'mdy' ? [second, first] : [first, second];
  if (!(match = YEAR_LAST.exec(text))) {
    match = DAY_AND_MONTH.exec(text);
    return spelledDay(text) ?? (match ? dayInAnyYear(...monthAndDay(...match.slice(1))) : undefined);
  }
  const [, rangeStart, first, separator, second, year] = match;
  return calendarDay(fullYear(year), ...monthAndDay(rangeStart ?? first, separator, second));
}

/**
 * `{date?, time?}` on the venue's clock, where `date` is `YYYY-MM-DD` or a year, or undefined when unreadable.
 * A day with no year gives `monthDay` in place of `date`. `order` (`dmy` or `mdy`) settles `03/04/2019`.
 */
export function readMoment(cell, order) {
  const text = foldName(cell).replace(/(?<=\d{4}|:\d\d|[-/]\d\d)\.$/, '');
  if (SERIAL.test(text) || DAY_FRACTION.test(text)) return spreadsheetMoment(text);
  const clock = CLOCK.exec(text) ?? DOTTED_CLOCK.exec(text);
  if (!clock) return readDay(text, order);
  const time = clockOf(clock);
  if (!time) return undefined;
  if (clock.index === 0) return { time };
  const day = readDay(text.slice(0, clock.index), order);
  // Exports pad a bare date with midnight, when nobody plays.
  return day && (time === '00:00' ? day : { ...day, time });
}

/** The order that these cells prove, or else a cell that could be read either way. */
export function findDateOrder(cells) {
  const proofs = { dmy: 0, mdy: 0 };
  let ambiguous;
  for (const cell of cells) {
    const [dayFirst, monthFirst] = ['dmy', 'mdy'].map((order) => {
      const { date, monthDay } = readMoment(cell, order) ?? {};
      return date ?? monthDay;
    });
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguous ??= cell;
    else proofs[dayFirst ? 'dmy' : 'mdy'] += 1;
  }
  const isProven = proofs.dmy > 0 !== proofs.mdy > 0;
  if (ambiguous && !isProven) return { ambiguous };
  return { order: proofs.mdy > proofs.dmy ? 'mdy' : 'dmy' };
}

export const YEAR_IN_NAME = /(?<!\d)((?:19[5-9]|20\d)\d)(?: ?[-–/] ?(\d{4}|\d{2}))?(?!\d)/;

/** "2018/19" is the season of 2018, but "1979-2019" is no one year. */
export function yearInName(name) {
  const [, year, last] = YEAR_IN_NAME.exec(name) ?? [];
  return last?.length === 4 && last - year > 1 ? undefined : year;
}

/** What the editions of an event have in common: "2019-EUCF" and "EUCF (2018)" give "EUCF". */
export const withoutYear = (name) =>
  name
    .replace(YEAR_IN_NAME, '')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ \-–_,:/]+|[ \-–_,:/]+$/g, '') || name;

export const daysBetween = (earlier, later) => (Date.parse(later) - Date.parse(earlier)) / DAY_MS;

/** The first instant of a day or year. Remembered, so that a day's games share one string. */
export const startOfDay = memoize((date) => new Date(date).toISOString());

/** The two numbers of a score that a spreadsheet took for a date, as `{day, month}`: 15-11 becomes 15 November. */
export function scoreInDate(cell) {
  const { date = '', monthDay = date.slice(5) } = /[a-z]{3}|\d{4}/i.test(cell)
    ? (readMoment(cell) ?? {})
    : {};
  const [month, day] = monthDay.split('-').map(Number);
  // 11-15 can also become the first of November 2015.
  return day ? { month, day: day === 1 && date ? Number(date.slice(2, 4)) : day } : undefined;
}

const EDITION_MARK = / \((\d)\)$/;

/** "Harbour Cup 2019 (2)" is that year's second edition, which is number 1. */
export const editionInName = (name) => Number(EDITION_MARK.exec(name)?.[1] ?? 1) - 1;

export const seriesNameOf = (name) => withoutYear(name.replace(EDITION_MARK, ''));
export const seriesKeyOf = (name) => nameKey(seriesNameOf(name));
