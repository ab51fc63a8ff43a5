import { readPastedRoster } from '../../src/helpers/pastedRoster.helper';

test('pasting a list again adds only newcomers, and a namesake with another number is one', () => {
  const roster = [{ name: 'Ana Ruíz', number: 7 }];
  const text = 'ana ruiz\n7 Ana Ruiz\n21 Ana Ruiz\nBea Toro';
  const { players, listed } = readPastedRoster({ text, defaultGender: 'woman' }, roster);
  expect(players.map(({ name, number }) => [name, number])).toEqual([
    ['Ana Ruiz', 21],
    ['Bea Toro', undefined],
  ]);
  expect(listed).toHaveLength(2);
});
