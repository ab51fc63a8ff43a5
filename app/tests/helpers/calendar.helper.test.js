import fc from 'fast-check';
import { datesIn, venueDate, venueInstant, venueTime } from '../../src/helpers/calendar.helper';

test('Saturday 09:00 in Auckland is on Saturday, though it is Friday in Bogotá', () => {
  const start = venueInstant('2027-01-09', '09:00', 'Pacific/Auckland');
  expect(start).toBe('2027-01-08T20:00:00.000Z');
  expect(datesIn('en-US').day(start, 'Pacific/Auckland')).toBe('Sat, Jan 9');
  expect(venueDate(start, 'America/Bogota')).toBe('2027-01-08');
});

test("a venue's day and time survive the trip through an instant", () => {
  const zones = fc.constantFrom(
    'Pacific/Auckland',
    'America/Bogota',
    'Europe/Berlin',
    'Asia/Kolkata',
    'America/Santiago',
    'UTC',
  );
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  const wallClock = (instant, zone) => [venueDate(instant, zone), venueTime(instant, zone)];
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const shown = wallClock(instant, zone);
      expect(wallClock(venueInstant(...shown, zone), zone)).toEqual(shown);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a bare year stays a year, and a calendar date ignores time zones', () => {
  const dates = datesIn('es');
  expect(dates.range('1987', '1987')).toBe('1987');
  expect(dates.date('2027-06-05', 'America/Bogota')).toBe('5 jun 2027');
  expect(dates.range('2026-12-30', '2027-01-02')).toBe('30 dic 2026 – 2 ene 2027');
  expect(dates.clock('14:30')).toBe('14:30');
  expect(dates.clock(null)).toBe('');
});
