import iconv from 'iconv-lite';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import writeExcelFile from 'write-excel-file/node';
import { assertImports, csv, openBareArchive } from './support.js';

const podium =
  (division, year = 2019) =>
  (names) =>
    `Cup ${year} ${division}: ${names
      .split(' ')
      .map((name, index) => `${index + 1} ${name}`)
      .join(', ')}`;
const [open, women] = [podium('Open'), podium('Women')];
const BY_DIVISION = { places: [open('Otters Herons'), women('Lynx Egrets')] };
const BY_YEAR = { places: [podium('Open', 2018)('Otters Herons'), open('Lynx Egrets')] };
const TWO_POOLS = { games: ['Lynx 9-15 Egrets (Pool B)', 'Otters 15-11 Herons (Pool A)'], places: [] };
const TWO_GAMES = ['Lynx 9-15 Egrets', 'Otters 15-11 Herons'];

const CASES = {
  'pools side by side with no gap': [
    'Pool A,,,Pool B,, // Home,Away,Score,Home,Away,Score // Otters,Herons,15-11,Lynx,Egrets,9-15',
    TWO_POOLS,
  ],
  'games side by side that share a time': [
    'Time,Team,Score,Team,Score,Team,Score,Team,Score // 09:00,Otters,15,Herons,11,Lynx,9,Egrets,15',
    { games: TWO_GAMES },
  ],
  'tables that start on different rows': [
    'Open,,,, // Place,Team,,Women, // 1,Otters,,Place,Team // 2,Herons,,1,Lynx // ,,,2,Egrets',
    BY_DIVISION,
  ],
  'games beside placings': [
    'Home,Away,Score,,Rank,Team // Otters,Herons,15-11,,1,Otters // ,,,,2,Herons',
    { games: TWO_GAMES.slice(1), places: [open('Otters Herons')] },
  ],
  'a leaderboard beside placings': [
    'Place,Team,,Rank,Player,Goals // 1,Otters,,1,Ana Ruiz,9 // 2,Herons,,2,Bea Soto,7',
    { places: [open('Otters Herons')], players: [] },
  ],
  'a gap inside one table': [
    'Home,Away,,Home score,Away score // Otters,Herons,,15,11 // Lynx,Egrets,,9,15',
    { games: TWO_GAMES },
  ],
  'a column for each division': ['Place,Open,Women // 1,Otters,Lynx // 2,Herons,Egrets', BY_DIVISION],
  'a column for each year': ['Team,2018,2019 // Otters,1, // Herons,2, // Lynx,,1 // Egrets,,2', BY_YEAR],
  'podiums of two divisions in a row': [
    'Year,Open champion,Open runner-up,Women champion,Women runner-up // 2019,Otters,Herons,Lynx,Egrets',
    BY_DIVISION,
  ],
  'headings in the team column, beside row numbers': [
    'id,Place,Team // 1,,Open // 2,1,Otters // 3,2,Herons // 4,,Women // 5,1,Lynx // 6,2,Egrets',
    BY_DIVISION,
  ],
  'decorated headings': [
    'Place,Team // -- Open --, // 1,Otters // 2,Herons // Division: Women, // 1,Lynx // 2,Egrets',
    BY_DIVISION,
  ],
  'years inside titles': [
    'Cup 2018 results, // Place,Team // 1,Otters // 2,Herons // Cup 2019 results, // Place,Team // 1,Lynx // 2,Egrets',
    BY_YEAR,
  ],
  'seasons as headings, in German': [
    'Platz;Mannschaft // Saison 2018; // 1.;Otters // 2.;Herons // Saison 2019; // 1.;Lynx // 2.;Egrets',
    BY_YEAR,
  ],
  'pool tables and final places under one header': [
    'Pos,Team // Grupo A, // 1,Herons // 2,Otters // Clasificación final, // 1,Otters // 2,Herons',
    { places: [open('Otters Herons')], added: { poolRows: 2 } },
  ],
  'placings after the last pool’s games': [
    'Pool A,, // Home,Away,Score // Otters,Herons,15-11 // Pool B,, // Lynx,Egrets,9-15 // Place,Team, // 1,Otters, // 2,Egrets,',
    { places: [open('Otters Egrets')] },
  ],
  'levels under an unknown header': [
    'Type,Team,Place // Club,Otters,1 // College,Otters,1',
    { teams: ['Otters', 'Otters'] },
  ],
  'rounds under an unknown header': [
    'Game,Home,Away,Score // Semi 1,Otters,Lynx,15-1 // Final,Herons,Otters,3-15',
    { places: [open('Otters Herons')] },
  ],
  'editions beside their year': [
    'Year,Champion // 2019 (spring),Lynx // 2019 (fall),Egrets',
    { added: { tournaments: 2 } },
  ],
  'a loser named beside the score': [
    'Team 1,Team 2,Score,Loser // Otters,Herons,15-11,Herons // Lynx,Egrets,15-9,Lynx',
    { games: TWO_GAMES },
  ],
  'a footnote among placings': [
    'Place,Team // 1,Otters // * after a replay, // 2,Herons',
    { places: [open('Otters Herons')] },
  ],
  'unknown headings': [
    'Place,Team // Elite, // 1,Otters // 2,Herons // Challenger, // 1,Lynx // 2,Egrets',
    {
      asks: ['heading!'],
      answers: { heading: 'division' },
      places: [podium('Challenger')('Lynx Egrets'), podium('Elite')('Otters Herons')],
    },
  ],
  'a second ranking under the same header': [
    'Rank,Name // 1,Otters // 2,Herons // Most valuable, // 1,Ana Ruiz // 2,Bea Soto',
    { asks: ['heading!'], answers: { heading: 'first' }, teams: ['Herons', 'Otters'] },
  ],
  'a spirit ranking under placings': [
    'Place,Team // 1,Otters // 2,Herons // , // Spirit,, // Rank,Team,Spirit // 1,Herons,12.5 // 2,Otters,10',
    { places: [open('Otters Herons')], asks: ['spiritRank'], added: { spiritScores: 2 } },
  ],
  'rosters under their teams': [
    'Player,Goals // Otters, // Ana Ruiz,4 // Herons, // Bea Soto,2',
    { teams: ['Herons', 'Otters'], players: ['Ana Ruiz 4', 'Bea Soto 2'] },
  ],
  'placings with no header': [
    '1st,Otters // 2nd,Herons',
    { asks: ['header'], places: [open('Otters Herons')] },
  ],
  'games with no header under pools': [
    'Pool A,, // Otters,Herons,15-11 // Pool B,, // Lynx,Egrets,9-15',
    { asks: ['header'], ...TWO_POOLS },
  ],
  'games with no header side by side': [
    'Otters,15,Herons,11,,Lynx,9,Egrets,15',
    { asks: ['header', 'header'], games: TWO_GAMES },
  ],
  'a half-time score': [
    'Home,Away,Score,Final score // Otters,Herons,5-8,15-11 // Lynx,Egrets,8-7,9-15',
    { asks: ['column'], games: TWO_GAMES },
  ],
  'final scores beside running ones': [
    'home,away,home_score,away_score,home_final_score,away_final_score // Otters,Herons,0,1,15,11 // Otters,Herons,4,1,15,11',
    { asks: ['column'], games: TWO_GAMES.slice(1) },
  ],
  'web slugs beside names': [
    'place,team,display // 1,east-otters,East Otters // 2,herons-uc,Herons',
    { asks: ['column'], teams: ['East Otters', 'Herons'] },
  ],
  'slugs on both sides of a game': [
    'home_team,home_name,away_team,away_name,score // ott,Otters,her,Herons,15-11 // lyn,Lynx,egr,Egrets,9-15',
    { asks: ['column', 'column'], games: TWO_GAMES },
  ],
  'two ranks that could each be final': [
    'Rank,Team,Position // 1,Herons,2 // 2,Otters,1',
    { asks: ['column!'], answers: { column: 'Position (C)' }, places: [open('Otters Herons')] },
  ],
  'a seed beside the place': [
    'Seed,Team,Place // 1,Herons,2 // 2,Otters,1',
    { places: [open('Otters Herons')] },
  ],
  'a winner and a loser beside both teams': [
    'Home,Away,Score,Winner,Loser // Otters,Herons,15-11,Otters,Herons // Lynx,Egrets,15-9,Egrets,Lynx',
    { games: TWO_GAMES },
  ],
  'the winner’s points first': [
    'Team 1,Team 2,Winner,Winning score,Losing score // Otters,Herons,Otters,15,11 // Lynx,Egrets,Egrets,15,9',
    { games: TWO_GAMES },
  ],
  'V for victoire': [
    'Équipe;Adversaire;Résultat;Score // Otters;Herons;V;15-11 // Lynx;Egrets;D;15-9',
    { games: TWO_GAMES },
  ],
  'V with nothing to explain it': [
    'Mannschaft;Gegner;Ergebnis;Endstand // Lynx;Egrets;V;9:15',
    { games: TWO_GAMES.slice(0, 1) },
  ],
  'a result on one side only': [
    'Home,Score,Away,Score // Otters,L,Herons,15 // Lynx,,Egrets,F',
    { games: ['Lynx W-F Egrets', 'Otters L-W Herons'] },
  ],
  'scores that a spreadsheet saved as days': [
    'Home,Away,Score // Otters,Herons,15-Nov // Lynx,Egrets,9-15',
    { asks: ['scoreDates!'], answers: { scoreDates: 'dayFirst' }, games: TWO_GAMES },
  ],
  'fullwidth letters and full stops': [
    'Ｐｌａｃｅ,Team,Division,Year // １.,Ｏｔｔｅｒｓ,Ｗｏｍｅｎ,2019. // 2,Herons.,Women.,2019',
    { places: [women('Otters Herons')] },
  ],
  'idem and other ditto marks': [
    'Year,Division,Place,Team // 2019,Open,1,Otters // idem,〃,2,Herons // do.,Women,1,Lynx // „,-"-,2,Egrets',
    BY_DIVISION,
  ],
  'a blank among written divisions': [
    'Division,Place,Team // Open,1,Otters // Open,2,Herons // Women,1,Lynx // ,2,Egrets',
    { asks: ['blanks'], ...BY_DIVISION },
  ],
  'divisions in a competition column': [
    'Competition,Champion,Runner-up // Open Elite,Otters,Herons // Women Elite,Lynx,Egrets',
    { asks: ['typedName'], added: { tournaments: 1, placings: 4 } },
  ],
  'editions by their dates': [
    'Date,Champion,Runner-up // 2019-04-13,Otters,Herons // 2019-10-19,Lynx,Egrets',
    { asks: ['champions'], added: { tournaments: 2 } },
  ],
  'editions named with their year': [
    'Season,Champion,Runner-up // Spring 2019,Otters,Herons // Fall 2019,Lynx,Egrets',
    { added: { tournaments: 2 } },
  ],
  'editions as headings': [
    'Place,Team // Spring 2019, // 1,Otters // Fall 2019, // 1,Lynx',
    { places: ['Cup Fall 2019 Open: 1 Lynx', 'Cup Spring 2019 Open: 1 Otters'] },
  ],
};

for (const [name, [file, right]] of Object.entries(CASES)) test(name, () => assertImports(file, right));

test('tabs name tournaments, and scores that Excel took for dates are asked about', async () => {
  const tab = (sheet, champion) => ({
    sheet,
    data: [
      ['Place', 'Team'],
      [1, champion],
    ],
  });
  const tabs = await writeExcelFile([
    tab('Spring Open 2019', 'Otters'),
    tab('Lantern Classic 2019', 'Lynx'),
  ]).toBuffer();
  await assertImports(tabs, {
    asks: ['heading'],
    places: ['Lantern Classic 2019 Open: 1 Lynx', 'Spring Open 2019 Open: 1 Otters'],
  });

  const score = { value: new Date('2019-09-15'), format: 'd-mmm' };
  const dated = await writeExcelFile([
    ['Home', 'Away', 'Score'],
    ['Lynx', 'Egrets', score],
  ]).toBuffer();
  await assertImports(dated, {
    asks: ['scoreDates!'],
    answers: { scoreDates: '9–15' },
    games: TWO_GAMES.slice(0, 1),
  });
});

test('a file that is not Unicode shows its names in each encoding, and `encoding` settles it', async () => {
  const names = {
    macintosh: 'Hérons',
    'windows-1251': 'Выдры',
    'windows-1250': 'Żubry',
    'KOI8-R': 'Цапли',
    Shift_JIS: '東京',
  };
  const archive = await openBareArchive();
  const preview = (bytes, more) =>
    archive.run(bytes, { tournament: 'Cup', date: '2019', division: 'Open', dryRun: true, ...more });
  for (const [encoding, name] of Object.entries(names)) {
    const bytes = iconv.encode(csv('Place,Team', `1,${name}`), encoding);
    const [{ choices }] = (await preview(bytes)).doubts;
    assert.equal(choices.find(({ value }) => value === encoding).name, name);
    const { doubts, teams } = await preview(bytes, { encoding });
    assert.deepEqual([doubts, teams.new[0].name], [[], name]);
  }
  for (const name of ['Hérons Pressés', 'Möwen', 'Ñandúes', 'Cœurs', 'São João', 'Blå Ørne', 'O’Neill']) {
    const { teams, openCount } = await preview(
      iconv.encode(csv('Place,Team', `1,${name}`, '2,Otters'), 'windows-1252'),
    );
    assert.deepEqual([openCount, teams.new.some((team) => team.name === name)], [0, true], name);
  }
  await archive.close();
});

test('each filled cell is read, or is listed with its row or column', async () => {
  const archive = await openBareArchive();
  const file = csv(
    'Kept by Ana,,',
    'Place,Team,Coach',
    '1,Otters,Eva',
    'DNF,Herons,',
    ',,',
    'Weather,,',
    'Day,Field,',
    'Sunny,Dry,',
  );
  const { sheets, skipped, warnings } = await archive.run(file, {
    tournament: 'Cup',
    date: '2019',
    division: 'Open',
  });
  assert.deepEqual(
    skipped.map(({ row, code }) => `${row} ${code}`),
    ['1 not_data', '4 bad_place'],
  );
  assert.deepEqual(
    warnings.map(({ row, value }) => `${row} ${value}`),
    ['8 Weather: Day, Field'],
  );
  assert.deepEqual(
    sheets.map(({ leftOut }) => leftOut.map(({ header, code }) => `${header} ${code}`)),
    [['Coach not_kept'], ['Day unknown_table', 'Field unknown_table']],
  );
  await archive.close();
});
