import { groupGames } from '../../src/helpers/timetable.helper';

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
