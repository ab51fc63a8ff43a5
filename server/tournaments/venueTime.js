import { DateTime } from 'luxon';

/** A game's time columns. A time with no offset is read on the venue's clock. */
export function venueTime(startTime, timeZone) {
  if (!startTime) return { startTime: null, day: null, time: null };
  const start = DateTime.fromISO(startTime, { zone: timeZone });
  return { startTime: start.toUTC().toISO(), day: start.toISODate(), time: start.toFormat('HH:mm') };
}

/** A tournament is over once this passes its last day, in whichever zone it is played. */
export const earliestToday = (now) => new Date(Date.parse(now) - 12 * 3600_000).toISOString().slice(0, 10);

const onPaper = (text) => DateTime.fromISO(text, { zone: 'UTC' });

export const daysBetween = (day, laterDay) => onPaper(laterDay).diff(onPaper(day), 'days').days;
export const dayAfter = (day, days) => onPaper(day).plus({ days }).toISODate();

/**
 * The instant at which the venue's clock shows `{days, minutes}` more, whatever clock change lies between.
 * With a `newZone`, it is that zone's clock that shows it.
 */
export function clockAfter(startTime, timeZone, shift, newZone = timeZone) {
  const start = DateTime.fromISO(startTime, { zone: timeZone });
  const keep = { keepLocalTime: true };
  const stays = !shift.days && !shift.minutes && newZone === timeZone;
  return (stays ? start : start.setZone('UTC', keep).plus(shift).setZone(newZone, keep)).toUTC().toISO();
}
