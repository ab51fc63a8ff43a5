import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { MAX_ROWS, MAX_UNPACKED_BYTES } from '../../imports/limits.js';
import { readFile } from '../../imports/records/readFile.js';
import { csv } from './support.js';

const GIVEN = { tournament: 'Harbour Cup', date: '2019' };
const read = (content, options = GIVEN) => readFile(Buffer.from(content), options);
const refusalOf = (content, options) => read(content, options).then(assert.fail, (error) => error);
const gameOf = ({ teamA, teamB, result }) => [teamA, teamB, result.scoreA, result.scoreB].join(' ');

test('games are found under the headers that people use', async () => {
  const sheets = [
    ['Team_1,Team_2,Score_1,Score_2', 'Otters,Condors,15,12'],
    ['away_team,home_team,home_score,away_score', 'Condors,Otters,15,12'],
    ['Opp Score,Opponent,Score,Team,Ds', '12,Condors,15,Otters,4'],
    ['Team,Score,Team,Score', 'Otters,15,Condors,12'],
    ['Home,Score,Away', 'Otters,15-12,Condors'],
    ['Winner,Loser,Score', 'Otters,Condors,12-15'],
    ['Team,Opponent,Result,Score', 'Otters,Condors,W,15-12'],
    ['Team,Opponent,Result,For,Against', 'Otters,Condors,W,15,12'],
    ['Local,Visitante,Puntos local,Puntos visitante', 'Otters,Condors,15,12'],
    ['Home,Team,Opponent,Score,Opp score,Winner', 'no,Otters,Condors,15,12,Otters'],
    ['Heim,Gast,Ergebnis', 'Otters,Condors,15:12'],
    ['Équipe A,Score A,Score B,Équipe B', 'Otters,15,12,Condors'],
    ['Home,,Away,', 'Team,Points,Team,Points', 'Otters,15,Condors,12'],
  ];
  for (const lines of sheets) {
    assert.deepEqual((await read(csv(...lines))).records.map(gameOf), ['Otters Condors 15 12'], lines[0]);
  }
});

test('the kind of sheet follows from its columns', async () => {
  const sheets = [
    ['placings', 'placement,team', '1,Otters'],
    ['placings', 'Puesto;Equipo;Año', '1º;Otters;2019'],
    ['placings', 'Team,Pool,Final place', 'Otters,A,1', 'Condors,B,2', 'Herons,C,3'],
    ['placings', 'Team,Spirit,Score', 'Otters,11.5,2', 'Condors,10,1'],
    ['placings', 'Rank,Name,Club', '1,Otters A,Otters'],
    ['games', 'Name,Team,Opponent,Score', 'Final,Otters,Condors,15-3'],
    ['rosters', 'Rank,Name,Team,Goals', '1,Ana Ruiz,Otters,31'],
    ['teams', 'Team,Spirit,Score', 'Otters,11.5,74', 'Condors,10,61'],
    ['podiums', 'Year,Champion,Runner-up', '2019,Otters,Condors'],
    ['tables', 'Gruppe,Platz,Mannschaft,Siege', 'A,1,Otters,3'],
    ['rosters', 'Vorname,Name,Verein', 'Ana,Ruiz,Otters'],
    ['awards', 'Premio,Jugadora', 'MVP,Ana Ruiz'],
    ['awards', 'Year,Award,Winner,Team', '2018,MVP,Ana Ruiz,Otters'],
    ['podiums', 'Year,Title,Winner', '2018,Nationals,Otters'],
    ['spirit', 'Team,Opponent,Spirit', 'Otters,Condors,11'],
  ];
  for (const [kind, ...lines] of sheets)
    assert.equal((await read(csv(...lines))).sheets[0].kind, kind, lines[0]);
});

test('separator, encoding, line ending, case, titles and empty rows change nothing', async () => {
  const rows = [
    ['Mañana Después', 'Frühsport 0,2', '15', '12'],
    ['Les Hérons', 'Mañana Después', '9', '15'],
  ];
  const savings = fc.record({
    separator: fc.constantFrom(',', ';', '\t', '|'),
    encoding: fc.constantFrom('utf8', 'utf16', 'windows-1252'),
    ending: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
    header: fc.constantFrom(
      ['Home', 'Away', 'Home score', 'Away score'],
      ['HOME', 'AWAY', 'HOMESCORE', 'AWAY_SCORE'],
    ),
    above: fc.constantFrom([], ['Results, as of June; final'], ['sep=;'], ['', 'Home games', '']),
  });
  await fc.assert(
    fc.asyncProperty(savings, async ({ separator, encoding, ending, header, above }) => {
      const lines = [header, ...rows].map((cells) => cells.map((cell) => `"${cell}"`).join(separator));
      const { records } = await read(iconv.encode([...above, ...lines].join(ending), encoding));
      assert.deepEqual(
        records.map(gameOf),
        rows.map((cells) => cells.join(' ')),
      );
    }),
    { seed: 4, numRuns: 80 },
  );
});

test('a workbook gives its date cells, and each sheet its own kind and year', async () => {
  const noon = { value: new Date('2019-04-03T12:10Z'), format: 'mm/dd/yyyy hh:mm' };
  const workbook = await writeExcelFile([
    { sheet: 'Notes', data: [['Kept by the secretary']] },
    {
      sheet: 'Games',
      data: [['Results'], [], ['Date', 'Home', 'Away', 'Score'], [noon, 'Otters', 'Condors', '15-9']],
    },
    ...['2017', '2018'].map((sheet) => ({
      sheet,
      data: [
        ['Place', 'Team'],
        [1, 'Otters'],
      ],
    })),
  ]).toBuffer();
  const { sheets, records } = await read(workbook, { tournament: 'Harbour Cup' });
  assert.deepEqual(
    sheets.map(({ kind }) => kind),
    [null, 'games', 'placings', 'placings'],
  );
  assert.deepEqual(
    records.map(({ row, event, time }) => [row, event.date, time]),
    [
      [4, '2019-04-03', '12:10'],
      [2, '2017', null],
      [2, '2018', null],
    ],
  );
});

test('a year written once stands for the rows under it, and a school year is no season', async () => {
  const grouped = csv('Year,Place,Team', '2017,1,Otters', ',2,Condors', '2018,1,Condors', ',2,Otters');
  assert.deepEqual(
    (await read(grouped)).records.map(({ event }) => event.date),
    ['2017', '2017', '2018', '2018'],
  );
  const roster = await read(csv('Name,Team,Year,Height', 'Ana Ruiz,Otters,2022,170'));
  assert.equal(roster.records[0].event.date, '2019');
});

test('a day with no year takes the year that was given', async () => {
  const schedule = csv(
    'Date,Home,Away,Score',
    'Sat 12 June,Otters,Condors,15-9',
    'Sunday,Otters,Herons,15-2',
  );
  assert.deepEqual(
    (await read(schedule)).records.map(({ day }) => day),
    ['2019-06-12', null],
  );
  assert.deepEqual((await refusalOf(schedule, { tournament: 'Cup' })).extra.questions, ['date']);
});

test('a sheet with no header can be mapped without losing its first row', async () => {
  const mapping = { 0: { kind: 'placings', headerRow: 0, columns: { place: 0, team: 1 } } };
  const { records } = await read(csv('1,Otters', '2,Condors'), { ...GIVEN, mapping });
  assert.deepEqual(
    records.map(({ row, team }) => [row, team]),
    [
      [1, 'Otters'],
      [2, 'Condors'],
    ],
  );
});

test('it asks only for what the file lacks', async () => {
  const questionsOf = async (...lines) => (await refusalOf(csv(...lines), {})).extra.questions;
  assert.deepEqual(await questionsOf('Place,Team', '1,Otters'), ['tournament', 'date']);
  assert.deepEqual(await questionsOf('Place,Team,Year', '1,Otters,1999'), ['tournament']);
  assert.deepEqual(await questionsOf('Event,Date,Place,Team', 'Cup,03/04/2019,1,Otters'), ['dateOrder']);
  assert.deepEqual(await questionsOf('Joukkue,Sija', 'Otters,1'), ['columns']);
  const { records } = await read(csv('Event,Date,Place,Team', 'Cup,03/04/2019,1,Otters'), {
    dateOrder: 'mdy',
  });
  assert.equal(records[0].event.date, '2019-03-04');
});

test('a file cut short loses its last row, and an earlier open quote is refused', async () => {
  const { records, skipped } = await read('"Place","Team"\n"1","Otters"\n"2","Cond');
  assert.deepEqual([records.length, skipped.sorted()[0].row], [1, 3]);
  const refusal = await refusalOf(csv('Place,Team', '1,"Otters', '2,Condors', '3,Herons'));
  assert.deepEqual([refusal.code, refusal.extra.row], ['open_quote', 2]);
});

test('what is not a table, or is past a limit, is refused', async () => {
  const files = [
    ['not_a_table', ''],
    ['not_a_table', '%PDF-1.7\n1 0 obj'],
    ['not_a_table', 'Minutes of the meeting\nWe met.\n'],
    ['not_a_table', 'Place,Team\n'],
    ['not_a_table', Buffer.from(Array.from({ length: 4000 }, (_, index) => (index * index * 31 + 7) % 256))],
    ['not_a_table', zipSync({ 'notes.txt': strToU8('Place,Team') })],
    ['not_a_table', `Place,Team\n1,a${','.repeat(1_000_000)}`],
    ['too_many_rows', `Place,Team\n${'1,a\n'.repeat(MAX_ROWS + 100)}`],
    ['too_many_columns', `Place,Team${',x'.repeat(300)}\n1,Otters`],
    ['import_too_large', zipSync({ 'xl/sheet.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 })],
    ['import_too_large', zipSync({ 'xl/sheet.xml': strToU8('<c r="XFD1048576"><v>1</v></c>') })],
  ];
  for (const [index, [code, content]] of files.entries()) {
    assert.equal((await refusalOf(content)).code, code, `file ${index}`);
  }
});
