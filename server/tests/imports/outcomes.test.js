import { test } from 'node:test';
import { assertImports } from './support.js';

const open = (places, year = 2019) => `Cup ${year} Open: ${places}`;
const GAMES = 'Home,Away,Score // Otters,Herons,15-11 // Otters,Lynx,15-8 // Herons,Lynx,13-10';
const TOP_THREE = 'Place,Team // 1,Otters // 2,Herons // 3,Lynx';
const TWO_LISTS = 'Place,Team // 1,Otters // 2,Herons // 1,Lynx // 2,Egrets';
const LOST_FINAL = [TOP_THREE, 'Round,Home,Away,Score // Final,Otters,Herons,9-15'];
const WEEKEND =
  'Date,Home,Away,Score // 2019-06-15,Otters,Herons,15-1 // 2019-06-15,Otters,Lynx,15-2 // 2019-06-16,Egrets,Lynx,15-3';

const CASES = {
  'two champions are two tournaments': [
    TWO_LISTS,
    {
      asks: ['champions!'],
      answers: { champions: 'editions' },
      places: ['Cup 2019 (2) Open: 1 Lynx, 2 Egrets', open('1 Otters, 2 Herons')],
    },
  ],
  'two champions are two divisions': [
    TWO_LISTS,
    { asks: ['champions!'], answers: { champions: 'divisions' }, added: { tournaments: 1, placings: 4 } },
  ],
  'a marked tie for first is not asked about': [
    'Place,Team // T1,Otters // T1,Herons // 3,Lynx',
    { places: [open('1 Herons, 1 Otters, 3 Lynx')] },
  ],
  'a team in two places has none until one is picked': [
    `${TOP_THREE} // 4,Herons`,
    { asks: ['places'], places: [open('1 Otters, 3 Lynx')] },
  ],
  'a team in two places takes the one picked': [
    `${TOP_THREE} // 4,Herons`,
    { asks: ['places'], answers: { places: '2' }, places: [open('1 Otters, 2 Herons, 3 Lynx')] },
  ],
  'one name placed in two divisions is two teams': [
    'Division,Place,Team // Open Gold,1,Otters // Open Silver,1,Otters',
    { asks: ['placedTwice'], teams: ['Otters', 'Otters'] },
  ],
  'age groups in other words': [
    'Categoría,Edad,Puesto,Equipo // Mixto,Sub-17,1,Otters // Mixto,Sub-20,1,Otters // Mixto,Veteranos,1,Otters',
    { teams: ['Otters', 'Otters', 'Otters'] },
  ],
  'a champion who lost the final': [
    LOST_FINAL,
    { asks: ['final!'], answers: { final: 'final' }, places: [open('1 Herons, 2 Otters, 3 Lynx')] },
  ],
  'published places may overrule a final': [
    LOST_FINAL,
    { asks: ['final!'], answers: { final: 'places' }, places: [open('1 Otters, 2 Herons, 3 Lynx')] },
  ],
  'placement games give places': [
    'Fase,Local,Visitante,Marcador // Semifinal,Otters,Lynx,15-2 // 3º y 4º puesto,Lynx,Egrets,9-15 // Final,Otters,Herons,15-3',
    { places: [open('1 Otters, 2 Herons, 3 Egrets, 4 Lynx')] },
  ],
  'a consolation final gives no gold': [
    'Round,Home,Away,Score // Consolation final,Lynx,Egrets,15-9 // 1/2 final,Otters,Herons,15-3',
    { places: [] },
  ],
  'two finals give none until one is picked': [
    'Round,Home,Away,Score // Final,Lynx,Egrets,15-9 // Final,Otters,Herons,15-3',
    { asks: ['finals'], answers: { finals: 'Otters 15–3 Herons' }, places: [open('1 Otters, 2 Herons')] },
  ],
  'a champion with no games': [
    [GAMES, 'Place,Team // 1,Riverjacks'],
    { asks: ['team'], answers: { team: 'Otters' }, places: [open('1 Otters')] },
  ],
  'a known person is no team': [
    ['Team,Player // Otters,Ana Ruiz', 'Place,Team // 1,Otters // 2,Ana Ruiz'],
    { asks: ['notATeam'], teams: ['Otters'] },
  ],
  'placeholders in other words': [
    'Year,Champion,Runner-up // 2017,Otters,TBC // 2018,No tournament (flood),- // 2019,Otters,Winner of game 3 // 2020,COVID-19,COVID-19',
    { teams: ['Otters'], added: { tournaments: 2 } },
  ],
  'a note in a language that is not known': [
    'Year,Champion,Runner-up // 2017,Otters,Herons // 2018,Ei pelattu, // 2019,Otters,Herons',
    { asks: ['notATeam'], answers: { notATeam: 'nobody' }, added: { tournaments: 2 } },
  ],
  'one unknown word on every step': [
    'Year,Champion,Runner-up // 2017,Otters,Herons // 2018,Peruttu,Peruttu',
    { asks: ['notATeam'], added: { tournaments: 1 } },
  ],
  'one name at two unknown levels': [
    'Level,Place,Team // Corporate,1,Otters // Parish,1,Otters',
    { asks: ['placedTwice'], answers: { placedTwice: 'separate' }, teams: ['Otters', 'Otters'] },
  ],
  'a name with a lost letter is not published': [
    'Place,Team // 1,Otters // 2,H\ufffdrons',
    { teams: ['Otters'] },
  ],
  'people who are nobody': [
    'Team,Player,Goals // Otters,Ana Ruiz,2 // Otters,Unknown player,1 // Otters,Guest,1 // Otters,Totals,5 // Otters,?,0',
    { players: ['Ana Ruiz 2'] },
  ],
  'a rematch stands by default': [
    `${GAMES} // Herons,Otters,15-14`,
    { asks: ['rematch'], added: { games: 4 } },
  ],
  'one round with two scores must be settled': [
    'Round,Home,Away,Score // 1,Otters,Herons,15-11 // 1,Otters,Herons,15-12',
    { asks: ['rematch!'], answers: { rematch: 'last' }, games: ['Otters 15-12 Herons'] },
  ],
  'a running score is not many games': [
    `Home,Away,Score${[1, 2, 3, 4, 5, 6, 7].map((goals) => ` // Otters,Herons,${goals}-1`).join('')}`,
    { asks: Array(6).fill('rematch!'), answers: { rematch: 'last' }, games: ['Otters 7-1 Herons'] },
  ],
  'lines with scores bring their games, rematch and all': [
    'Team,Player,Opponent,Score,Opp score,Goals // Otters,Ana Ruiz,Herons,15,11,3 // Herons,Bea Soto,Otters,11,15,2 // Otters,Ana Ruiz,Herons,9,15,1',
    { asks: ['rematch'], added: { games: 2, gameLines: 3 } },
  ],
  'a score against its winner is left out': [
    'Home,Away,Home score,Away score,Winner // Otters,Herons,15,11,Herons // Otters,Lynx,15,8,Otters',
    { asks: ['verdict'], games: ['Otters 15-8 Lynx'] },
  ],
  'games with no scores': [
    'Winner,Loser,Lopputulos // Otters,Herons,x',
    { asks: ['noScores'], games: ['Otters W-L Herons'] },
  ],
  'a mistyped year makes no tournament': [
    `${WEEKEND} // 2018-06-16,Otters,Egrets,15-4`,
    { asks: ['date'], added: { tournaments: 1, games: 4 } },
  ],
  'a second squad keeps its mark': [
    'Place,Team // 1,Otters // 2,Otters (2)',
    { teams: ['Otters', 'Otters (2)'] },
  ],
  'seeds and notes are no part of a name': [
    'Home,Away,Score // (1) Otters,Herons [4],15-11 // #1 Otters,Lynx (seed 3)†,15-8',
    { teams: ['Herons', 'Lynx', 'Otters'] },
  ],
  'a name with an ampersand stays whole': [
    'Place,Team // 1,Lewis // 2,Lewis & Clark // 3,William and Mary',
    { added: { teams: 3 } },
  ],
  'a shared place in one cell': [
    'Place,Team // 1,Otters // 2,Herons // 3-4,Lynx / Egrets',
    { asks: ['split'], places: [open('1 Otters, 2 Herons, 3 Egrets, 3 Lynx')] },
  ],
  'a renaming in a column of notes': [
    'Year,Place,Team,Notes // 2018,1,Otters,Rain // 2019,1,Jacks,Formerly Otters',
    { teams: ['Otters/Jacks'] },
  ],
  'a renaming told from the old name': [
    'Year,Place,Team,Now known as // 2018,1,Otters,Jacks // 2019,1,Jacks,',
    { teams: ['Otters/Jacks'] },
  ],
  'a later name in brackets': [
    'Year,Champion // 2018,Otters (now Jacks) // 2019,Jacks',
    { teams: ['Otters/Jacks'] },
  ],
  'a renaming of a stored team': [
    ['Year,Champion // 2018,Otters', 'Year,Champion // 2019,Jacks (ex-Otters)'],
    { teams: ['Otters/Jacks'] },
  ],
  'a second source with other names': [
    [TOP_THREE, 'Place,Team // 1,Eastmere Otters // 2,NH // 3,Lynx // 4,Egrets'],
    { asks: ['team', 'team'], teams: ['Egrets', 'Herons', 'Lynx', 'Otters'] },
  ],
  'a second source told by its results': [
    [GAMES, GAMES.replaceAll('Otters', 'Eastmere')],
    { asks: ['team'], added: { games: 0, teams: 0 } },
  ],
  'another pool’s teams are new, unasked': [
    ['Pool,Home,Away,Score // A,Texas,Herons,15-11', 'Pool,Home,Away,Score // B,Texas State,Lynx,15-11'],
    { added: { teams: 2 } },
  ],
  'another order is kept out whole': [
    [TOP_THREE, 'Place,Team // 1,Herons // 2,Otters // 3,Lynx // 4,Egrets'],
    { asks: ['differs'], places: [open('1 Otters, 2 Herons, 3 Lynx, 4 Egrets')] },
  ],
  'another order is taken whole': [
    [TOP_THREE, 'Place,Team // 1,Lynx // 2,Herons'],
    { asks: ['differs'], answers: { differs: 'replace' }, places: [open('1 Lynx, 2 Herons')] },
  ],
  'a score corrected from the other side': [
    [GAMES, GAMES.replace('Otters,Lynx,15-8', 'Lynx,Otters,9-15')],
    {
      asks: ['differs'],
      answers: { differs: 'replace' },
      games: ['Herons 13-10 Lynx', 'Otters 15-11 Herons', 'Otters 15-9 Lynx'],
    },
  ],
  'a lone other score must be settled': [
    [GAMES, 'Home,Away,Score // Otters,Lynx,15-9'],
    { asks: ['differs!'], answers: { differs: 'both' }, added: { games: 1 } },
  ],
  'a playoff is no correction of a pool game': [
    [
      'Pool,Home,Away,Score // A,Otters,Herons,15-11',
      'Round,Home,Away,Score // Semi-final,Otters,Herons,9-15',
    ],
    { added: { games: 1 } },
  ],
  'corrected totals': [
    ['Team,Player,Goals // Otters,Ana Ruiz,2', 'Team,Player,Goals // Otters,Ana Ruiz,5'],
    { asks: ['differs'], answers: { differs: 'replace' }, players: ['Ana Ruiz 5'] },
  ],
  'a division under a longer name': [
    [
      'Division,Place,Team // Mixed,1,Otters // Mixed,2,Herons',
      'Division,Home,Away,Score // Mixed Elite,Otters,Herons,15-3',
    ],
    { asks: ['sameDivision'], added: { teams: 0, games: 1 } },
  ],
  'a weekend months after the stored one': [
    [WEEKEND, WEEKEND.replaceAll('-06-', '-10-')],
    { asks: ['edition'], answers: { edition: 'new' }, added: { tournaments: 1, games: 3 } },
  ],
  'a player who moved can be split': [
    'Year,Team,Player,Goals // 2018,Otters,Ana Ruiz,2 // 2019,Herons,Ana Ruiz,5',
    { asks: ['player'], answers: { player: 'new' }, players: ['Ana Ruiz 2', 'Ana Ruiz 5'] },
  ],
  'a namesake does not take a player who stayed': [
    [
      'Year,Team,Player,Goals // 2018,Otters,Ana Ruiz,2',
      'Year,Team,Player,Goals // 2019,Herons,Ana Ruiz,10 // 2019,Otters,Ana Ruiz,5',
    ],
    { players: ['Ana Ruiz 10', 'Ana Ruiz 7'] },
  ],
  'namesakes with new numbers are asked about': [
    [
      'Year,Team,Player,No.,Goals // 2018,Otters,Kai Lee,4,1 // 2018,Otters,Kai Lee,5,2',
      'Year,Team,Player,No.,Goals // 2019,Otters,Kai Lee,9,10',
    ],
    { asks: ['player'], added: { players: 0 } },
  ],
};

for (const [name, [files, right]] of Object.entries(CASES)) test(name, () => assertImports(files, right));
