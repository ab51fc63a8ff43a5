import fc from 'fast-check';
import { i18next } from '../../src/config/i18n';
import { describeChange } from '../../src/helpers/audit.helper';
import { placeAxis, thinTo, unbrokenRuns, yearOf } from '../../src/helpers/chart.helper';
import { figuresIn, recordText } from '../../src/helpers/figures.helper';
import { nextPlace, toPastTournament } from '../../src/helpers/pastTournament.helper';

test('an unknown figure is a dash, and a zero is a zero', () => {
  const { whole, signed } = figuresIn('en');
  expect([whole(null), whole(0), signed(null), signed(0), signed(-1200), signed(3)]).toEqual([
    '–',
    '0',
    '–',
    '0',
    '−1,200',
    '+3',
  ]);
  expect([recordText({ games: 0 }), recordText({ games: 6, wins: 3, losses: 2, draws: 1 })]).toEqual([
    '–',
    '3–2–1',
  ]);
});

test('every place is drawn inside the chart, and a better one higher', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 512 }), { minLength: 1 }), (places) => {
      const heights = places.sort((a, b) => a - b).map(placeAxis(places, [10, 150]).y);
      expect(
        heights.every((y, index) => y >= 10 && y <= 150 && (index === 0 || y > heights[index - 1])),
      ).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a date stays within its year, and missed seasons break the line', () => {
  const years = ['1998', '1999-01-01', '2004-12-31'].map(yearOf);
  expect(years.map(Math.floor)).toEqual([1998, 1999, 2004]);
  expect(unbrokenRuns(years.map((year) => ({ year }))).map((run) => run.length)).toEqual([2, 1]);
  expect(thinTo([1, 2, 3, 4, 5, 6], 3)).toEqual([2, 4, 6]);
});

test('two thirds are followed by a fifth', () => {
  expect(nextPlace([1, 2, 3, 3].map((place) => ({ place })))).toBe(5);
});

test('an old podium drops its blank last rows, and a picked team whose name was typed over', () => {
  const placings = [
    { place: 1, name: 'Fury', picked: { teamId: 'fury', name: 'Fury' } },
    { place: 2, name: 'Riot', picked: { teamId: 'brute', name: 'Brute Squad' } },
    { place: 3, name: ' ' },
  ];
  const typed = { startDate: ' 1998', divisions: [{ type: 'women', name: '', placings }] };
  expect(toPastTournament(typed, () => 'Women')).toEqual({
    startDate: '1998',
    divisions: [
      {
        type: 'women',
        name: 'Women',
        placings: [
          { place: 1, teamId: 'fury' },
          { place: 2, name: 'Riot' },
        ],
      },
    ],
  });
});

test('an audit row reads as a sentence, with no ids in it', () => {
  const details = { name: { from: 'Marea', to: 'Aguacero' }, clubId: { from: null, to: 'x1' } };
  expect(
    describeChange({ action: 'team.update', subjectName: 'Aguacero', user: null, details }, i18next.t),
  ).toEqual({
    sentence: 'Someone edited the team Aguacero',
    lines: ['Name: Marea → Aguacero', 'Club changed'],
  });
});
