import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDateOrder, readMoment, withoutYear } from '../../imports/values/dates.js';
import { divisionTypeOf } from '../../imports/values/divisions.js';
import { personName } from '../../imports/values/names.js';
import { readCount, readPlace } from '../../imports/values/numbers.js';
import { readSide, resultOf, splitScore } from '../../imports/values/results.js';
import { nameKey } from '@ultimate-tracker/rules/names';

const SEEDED = { seed: 4, numRuns: 200 };

test('a day reads the same however it is spelt', () => {
  const days = fc.date({ min: new Date('1970-01-01'), max: new Date('2050-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(days, (moment) => {
      const date = moment.toISOString().slice(0, 10);
      const written = (locale, dateStyle) =>
        moment.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
      const serial = String(Math.floor(moment / 86_400_000) + 25_569);
      const spelt = ['en-US', 'en-GB', 'es', 'de', 'fr'].flatMap((locale) =>
        ['medium', 'long', 'full'].map((style) => written(locale, style)),
      );
      for (const text of [date, date.replaceAll('-', '/'), serial, written('en-GB', 'short'), ...spelt]) {
        assert.equal(readMoment(text, 'dmy')?.date, date, text);
      }
      assert.equal(readMoment(written('en-US', 'short'), 'mdy').date, date);
    }),
    SEEDED,
  );
});

test('times, years and ranges are read, and impossible dates are not', () => {
  const afternoon = { date: '2019-04-27', time: '13:30' };
  for (const text of [
    '2019-04-27T13:30:00+02:00',
    '27.04.2019 13:30 Uhr',
    'Apr 27, 2019 1:30 PM',
    '43582.5625',
  ]) {
    assert.deepEqual(readMoment(text), afternoon, text);
  }
  for (const text of ['June 12-14', 'Sat 12 June', '12.06.', '12/6'])
    assert.deepEqual(readMoment(text), { monthDay: '06-12' }, text);
  assert.deepEqual(readMoment('June 3-4'), { monthDay: '06-03' });
  assert.equal(readMoment('12-Jun-19').date, '2019-06-12');
  assert.deepEqual(readMoment('9am'), { time: '09:00' });
  for (const text of ['2018', '2018.0', '2018/19', 'July 2018'])
    assert.deepEqual(readMoment(text), { date: '2018' });
  for (const text of ['12-14 July 2019', 'July 12-14, 2019', '12.-14.07.2019']) {
    assert.equal(readMoment(text).date, '2019-07-12', text);
  }
  for (const text of ['2019-02-30', '31/13/2019', 'soon', '12'])
    assert.equal(readMoment(text), undefined, text);
});

test('one date settles the order of day and month for the rest', () => {
  assert.deepEqual(findDateOrder(['03/04/2019', '04/25/2019']), { order: 'mdy' });
  assert.deepEqual(findDateOrder(['03/04/2019', '25/04/2019']), { order: 'dmy' });
  assert.deepEqual(findDateOrder(['03/04/2019', '05/05/2019']), { ambiguous: '03/04/2019' });
  assert.deepEqual(findDateOrder(['03/04/2019', '25/04/2019', '04/25/2019']), { ambiguous: '03/04/2019' });
});

test('shared places and spreadsheet counts', () => {
  const thirds = ['3', 'T3', 'T-3', '3T', '3rd', '=3', '3.', '3º', '3e', '3-4', '3rd (tie)', '3.0', 'Bronze'];
  for (const text of thirds) assert.equal(readPlace(text), 3, text);
  for (const text of ['0', 'DNF', '3.5', '-3', '2019']) assert.equal(readPlace(text), undefined, text);
  assert.deepEqual(['2.0', '2,0', '2.5', '-2', '2.000'].map(readCount), [
    2,
    2,
    undefined,
    undefined,
    undefined,
  ]);
});

test('results with and without a score', () => {
  const result = (a, b) => resultOf({ a: readSide(a), b: readSide(b) });
  assert.deepEqual(result('12', '12'), { scoreA: 12, scoreB: 12 });
  assert.deepEqual(result('0', '15'), { scoreA: 0, scoreB: 15 });
  assert.deepEqual(result('W', 'F'), { forfeit: 'B' });
  assert.deepEqual(result('F', 'F'), { forfeit: 'both' });
  assert.deepEqual(result('L', 'W'), { winner: 'B' });
  for (const blank of ['', '0', '-']) assert.deepEqual(result(blank, blank), { unplayed: true });
  for (const [a, b] of [
    ['15', ''],
    ['W', 'W'],
    ['ten', '3'],
  ])
    assert.equal(result(a, b), undefined);
  assert.deepEqual(splitScore('L 15–12'), { a: 15, b: 12, verdict: 'loss' });
  for (const sides of [
    ['L', '15'],
    ['9', 'W'],
    ['L', ''],
  ])
    assert.deepEqual(result(...sides), { winner: 'B' });
});

test('names match whatever their case, accents or spacing', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zéñüø][a-zéñüø ]{0,20}$/), (name) => {
      const retyped = ` ${name.toUpperCase().normalize('NFD').replaceAll(' ', '\u00a0 ')}`;
      assert.equal(nameKey(retyped), nameKey(name));
    }),
    SEEDED,
  );
  assert.notEqual(nameKey('東京'), nameKey('大阪'));
  assert.equal(personName({ firstName: '', lastName: '', player: 'Ruiz, Ana' }), 'Ana Ruiz');
  assert.equal(personName({ firstName: 'Ana', lastName: '', player: 'Ruiz' }), 'Ana Ruiz');
  assert.equal(withoutYear('2019-Harbour Cup'), withoutYear('Harbour Cup (2018)'));
});

test('a division says who plays in it', () => {
  const names = ["D-I Women's", 'Damen 2. Liga', 'Women Open', 'MENS', 'Mixto', 'U20 Féminin', 'U17'];
  assert.deepEqual(names.map(divisionTypeOf), [
    'women',
    'women',
    'women',
    'open',
    'mixed',
    'women',
    undefined,
  ]);
});
