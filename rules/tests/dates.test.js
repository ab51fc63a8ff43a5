import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { datesIn, venueDate } from '../src/dates.js';

const SATURDAY_MORNING_IN_AUCKLAND = '2027-01-08T20:00:00.000Z';

test('Saturday 09:00 in Auckland is on Saturday, though it is Friday in Bogotá', () => {
  assert.equal(datesIn('en-US').day(SATURDAY_MORNING_IN_AUCKLAND, 'Pacific/Auckland'), 'Sat, Jan 9');
  assert.equal(venueDate(SATURDAY_MORNING_IN_AUCKLAND, 'America/Bogota'), '2027-01-08');
});

test("a venue's day is the one that the server gives it", () => {
  const zones = fc.constantFrom(
    'Pacific/Auckland',
    'Europe/Berlin',
    'Asia/Kolkata',
    'America/Santiago',
    'UTC',
  );
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2035-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      assert.equal(venueDate(instant, zone), DateTime.fromJSDate(instant, { zone }).toISODate());
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("a zone that the engine does not know gives the device's own time, and says so", () => {
  const instant = SATURDAY_MORNING_IN_AUCKLAND;
  const dates = datesIn('en-US');
  const ownZone = DateTime.fromISO(instant, { locale: 'en-US' }).offsetNameShort;
  assert.equal(venueDate(instant, 'Mars/Olympus'), venueDate(instant));
  assert.equal(dates.day(instant, 'Mars/Olympus'), dates.day(instant));
  assert.equal(dates.time(instant, 'Mars/Olympus'), `${dates.time(instant)} ${ownZone}`);
});

test('a bare year stays a year, and a calendar date ignores time zones', () => {
  const dates = datesIn('es');
  assert.equal(dates.range('1987', '1987'), '1987');
  assert.equal(dates.date('2027-06-05', 'America/Bogota'), '5 jun 2027');
  assert.equal(dates.range('2026-12-30', '2027-01-02'), '30 dic 2026 – 2 ene 2027');
  assert.equal(dates.clock('14:30'), '14:30');
  assert.equal(dates.clock(null), '');
});
