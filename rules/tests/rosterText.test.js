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
    assert.deepEqual(parseRosterText(line), { players: [ana], problems: [], unreadColumns: [] });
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

const kai = { name: 'Kai Lee', gender: 'man', number: '00' };

for (const text of [
  'Number Name Gender\n00 Kai Lee M',
  'Full name\tJersey #\tSex\nKai Lee\t00\tM',
  'Gender;Nº;Player name\nM;00;Kai Lee',
  'Apellidos,Nombre,Dorsal,Género\nLee,Kai,00,H',
  'First name,Last name,No.,Gender,E-mail,Captain\n"Kai",Lee,#00,male,,no',
]) {
  test(`reads the row under the header of ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseRosterText(text, { defaultGender: 'woman' }), {
      players: [kai],
      problems: [],
      unreadColumns: [],
    });
  });
}

test('a column that a roster has no use for is named, and stays out of names and shirts', () => {
  const text = 'Age\tName\tTeam name\tNumber\tCaptain\n19\tKai Lee\tOtters\t00\tyes\n20\tJo Kim\tOtters\tten';
  const { players, problems, unreadColumns } = parseRosterText(text, { defaultGender: 'man' });
  assert.deepEqual(players, [{ ...kai, captain: true }]);
  assert.deepEqual(
    problems.map(({ code }) => code),
    ['number_invalid'],
  );
  assert.deepEqual(unreadColumns, ['Age', 'Team name']);
});

test('two players with one parent’s email are a problem, and not one player', () => {
  const { problems } = parseRosterText('7 Ana Ruiz W mum@example.org\n9 Eva Ruiz W MUM@example.org');
  assert.deepEqual(
    problems.map(({ line, code }) => [line, code]),
    [[2, 'email_repeated']],
  );
});
