import { groupGames, openingDay, UNDATED } from '../../src/helpers/timetable.helper';

const on = (day, status = 'scheduled') => ({ day, status });

test('the schedule opens where play is, else on the next day with games, else on the last', () => {
  const weekend = [on('2027-06-05'), on('2027-06-07'), on(null)];
  expect(openingDay(weekend, '2027-06-01')).toBe('2027-06-05');
  expect(openingDay(weekend, '2027-06-06')).toBe('2027-06-07');
  expect(openingDay(weekend, '2028-01-01')).toBe('2027-06-07');
  expect(openingDay([on('2027-06-05', 'live'), on('2027-06-06')], '2027-06-06')).toBe('2027-06-05');
  expect(openingDay([on(null)], '2027-06-06')).toBe(UNDATED);
});

test('live games lead, field 10 follows field 9, and games with no field come last', () => {
  const games = [
    { field: null },
    { field: '10' },
    { field: '9' },
    { field: '9', status: 'live' },
    { field: '' },
  ];
  const groups = groupGames(games, 'field').map(({ live, value, data }) => [
    live ? 'live' : value,
    data.length,
  ]);
  expect(groups).toEqual([
    ['live', 1],
    ['9', 1],
    ['10', 1],
    [null, 2],
  ]);
});
