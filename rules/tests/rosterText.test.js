import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseRosterText } from '../src/rosterText.js';

const ana = { name: 'Ana M Ruíz', gender: 'woman', number: 7, email: 'ana@example.org', captain: true };

for (const line of [
  '7 Ana M Ruíz W ana@example.org (C)',
  'Ana M Ruíz, 7, female, ANA@example.org, captain',
  '#7\tAna M Ruíz\t<ana@example.org>\tF\t(c)',
  '  ana@example.org;Ana M Ruíz;Mujer;07;Capitana ',
]) {
  test(`reads ${JSON.stringify(line)}`, () => {
    assert.deepEqual(parseRosterText(line), { players: [ana], problems: [] });
  });
}

test('passes over a header and blank lines, and names each line that it cannot read', () => {
  const { players, problems } = parseRosterText(
    'Name,Gender\r\n\r\nKai Lee,M\r\nJo Kim\r\n,,\r\n12\r\nAl Wu M al@x',
  );
  assert.deepEqual(players, [{ name: 'Kai Lee', gender: 'man' }]);
  assert.deepEqual(
    problems.map(({ line, code }) => [line, code]),
    [
      [4, 'gender_missing'],
      [6, 'name_missing'],
      [7, 'email_invalid'],
    ],
  );
});

test('a default gender fills in only where none is given', () => {
  const { players } = parseRosterText('Jo Kim\nKai Lee M', { defaultGender: 'woman' });
  assert.deepEqual(
    players.map(({ gender }) => gender),
    ['woman', 'man'],
  );
});
