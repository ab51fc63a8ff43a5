import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const formatters = new Map();

/** Building a formatter costs far more than using one, and a schedule formats hundreds of times. */
function formatterFor(locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(locale, options));
  return formatters.get(key);
}

const TWO = '2-digit';
const WALL_CLOCK = { year: 'numeric', month: TWO, day: TWO, hour: TWO, minute: TWO, hourCycle: 'h23' };

function wallClock(instant, timeZone) {
  const parts = formatterFor('en-US', { ...WALL_CLOCK, timeZone: timeZone ?? undefined }).formatToParts(
    new Date(instant),
  );
  return Object.fromEntries(parts.map(({ type, value }) => [type, value]));
}

export function venueDate(instant, timeZone) {
  const { year, month, day } = wallClock(instant, timeZone);
  return `${year}-${month}-${day}`;
}

export function venueTime(instant, timeZone) {
  const { hour, minute } = wallClock(instant, timeZone);
  return `${hour}:${minute}`;
}

export const venueInstant = (date, time, timeZone) => dayjs.tz(`${date} ${time}`, timeZone).toISOString();

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const today = () => venueDate(Date.now());

const DAY = { month: 'short', day: 'numeric' };
const TIME = { hour: 'numeric', minute: TWO };

/** Formatters that take an instant, a calendar date or, for old results, a bare year. */
export function datesIn(locale) {
  const formatWith = (options) => (value, timeZone) => {
    if (!value) return '';
    if (/^\d{4}$/.test(value)) return String(value);
    // A calendar date is the same day everywhere, and parses as midnight UTC.
    const zone = /^\d{4}-\d\d-\d\d$/.test(value) ? 'UTC' : (timeZone ?? undefined);
    return formatterFor(locale, { ...options, timeZone: zone }).format(new Date(value));
  };
  const date = formatWith({ ...DAY, year: 'numeric' });
  const monthDay = formatWith(DAY);
  const time = formatWith(TIME);

  // Hermes has no formatRange.
  function range(start, end) {
    if (!end || start === end) return date(start);
    const sameYear = String(start).slice(0, 4) === String(end).slice(0, 4);
    return `${sameYear ? monthDay(start) : date(start)} – ${date(end)}`;
  }

  return {
    date,
    monthDay,
    range,
    time,
    clock: (hoursAndMinutes) => time(hoursAndMinutes && `2000-01-01T${hoursAndMinutes}:00Z`, 'UTC'),
    month: formatWith({ month: 'short' }),
    day: formatWith({ ...DAY, weekday: 'short' }),
    longDay: formatWith({ weekday: 'long', month: 'long', day: 'numeric' }),
    dateTime: formatWith({ ...DAY, ...TIME, year: 'numeric' }),
  };
}
