const formatters = new Map();

/**
 * An older phone may not know a zone, such as Europe/Kyiv. It then shows its own time,
 * and names its own zone beside any clock time so that nobody takes that for the venue's.
 */
function buildFormatter(locale, options) {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: undefined,
      timeZoneName: options.hour && 'short',
    });
  }
}

/** Building a formatter costs far more than using one, and a schedule formats hundreds of times. */
function formatterFor(locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatters.has(key)) formatters.set(key, buildFormatter(locale, options));
  return formatters.get(key);
}

const TWO = '2-digit';

/** The day at the venue, as YYYY-MM-DD. */
export function venueDate(instant, timeZone) {
  const options = { year: 'numeric', month: TWO, day: TWO, timeZone: timeZone ?? undefined };
  const [month, day, year] = formatterFor('en-US', options).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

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
