import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { openArchive } from '../server/tests/imports/support.js';

const FOLDER = new URL('../../shared/data/sheets/', import.meta.url);
const skip = !existsSync(FOLDER) && 'the untidy sheets are not in ../shared/data/sheets';

const FIELDS = { t: ['tournament', 'Harbour Cup'], y: ['date', '2019'], d: ['division', 'Open'] };
const cup = (year, places, division = 'Open') => `Harbour Cup ${year} ${division}: ${places}`;
const THREE_GAMES = ['Badgers 9-15 Kestrels', 'Otters 13-12 Kestrels', 'Otters 15-11 Herons'];
const ranked = (...names) => ({
  places: [cup(2019, names.map((name, index) => `${index + 1} ${name}`).join(', '))],
});

/**
 * Each kind: the fields sent, the right history, and the doubts that it may raise. A doubt is `[kind, words that
 * name the cause, answer]`, where no answer means that its default must be right.
 */
const KINDS = {
  'side-by-side': [
    'tyd',
    {
      places: [],
      games: [
        'Badgers 12-14 Puffins (B)',
        'Badgers 15-9 Kestrels (B)',
        'Herons 13-10 Marmots (A)',
        'Kestrels 8-15 Puffins (B)',
        'Otters 15-11 Herons (A)',
        'Otters 15-7 Marmots (A)',
      ],
    },
  ],
  'extra-score-column': ['tyd', { games: THREE_GAMES }, ['column', /Score, Score/]],
  'heading-rows': [
    'ty',
    { places: [cup(2019, '1 Otters, 2 Herons'), cup(2019, '1 Kestrels, 2 Puffins', 'Women')] },
  ],
  'heading-rows-years': [
    'tyd',
    { places: [cup(2018, '1 Otters, 2 Herons'), cup(2019, '1 Badgers, 2 Puffins')] },
  ],
  'heading-rows-pools': ['tyd', { places: [], added: { poolRows: 4 } }],
  'tab-per-tournament': [
    'yd',
    { champions: ['Harbour Cup Otters', 'Lantern Classic Kestrels'] },
    ['heading', /Harbour Cup, Lantern Classic/],
  ],
  'winner-column': ['tyd', { games: THREE_GAMES.with(1, 'Otters 12-13 Kestrels') }],
  placeholders: [
    'td',
    {
      places: [cup(2018, '1 Otters, 2 Herons'), cup(2019, '1 Herons'), cup(2022, '1 Otters, 2 Badgers')],
      teams: ['Badgers', 'Herons', 'Otters'],
    },
  ],
  'placeholder-people': ['tyd', { players: ['Mira Quill 9', 'Tobin Vask 6'] }],
  'question-mark': ['td', { added: { tournaments: 3, placings: 7 } }],
  level: ['t', { teams: ['Eastmere', 'Eastmere', 'Northvale Tech', 'Otters'] }],
  'age-groups': ['ty', { teams: ['Otters', 'Otters', 'Otters'], added: { placings: 3 } }],
  'extra-division': [
    'ty',
    { places: [cup(2019, '1 Otters, 2 Herons, 3 Badgers', 'Mixed')], divisions: 1, added: { games: 3 } },
  ],
  'no-header': [
    'tyd',
    { games: ['Badgers 9-15 Kestrels', 'Herons W-L Badgers', ...THREE_GAMES.slice(1)] },
    ['header', /no header/],
  ],
  'text-mac-roman': [
    'tyd',
    ranked('Hérons Pressés', 'Möwenflug', 'Ñandúes'),
    ['encoding', /encoding/, 'macintosh'],
  ],
  'text-windows-1251': ['tyd', ranked('Выдры', 'Цапли', 'Барсуки'), ['encoding', /encoding/, 'windows-1251']],
  'text-iso-8859-15': [
    'tyd',
    ranked('Cœurs Volants', 'Šakaalit', 'Hérons'),
    ['encoding', /encoding/, 'ISO-8859-15'],
  ],
  'text-refused': [
    'tyd',
    { champions: ['Harbour Cup Быстрые Выдры'], added: { placings: 4 } },
    ['encoding', /encoding/, 'windows-1251'],
  ],
  'two-team-columns': [
    'tyd',
    { teams: ['Eastmere Otters', 'Northvale Herons'] },
    ['column', /Team, Team name/],
  ],
  'two-place-columns': ['tyd', ranked('Herons', 'Otters', 'Badgers'), ['column', /Finish, Rank/]],
  'final-round': ['tyd', ranked('Kestrels', 'Otters')],
  'corrected-score': [
    'tyd',
    { games: ['Badgers 10-15 Kestrels', ...THREE_GAMES.slice(1)] },
    ['differs', /Badgers 10–15 Kestrels.*row 3/, 'replace'],
  ],
  namesakes: ['td', { players: ['Jory Pell 3', 'Jory Pell 50', 'Mira Quill 11'] }],
  'changed-team': ['td', { players: ['Mira Quill 21', 'Tobin Vask 11'] }, ['player', /Mira Quill/]],
  'scores-as-dates': ['tyd', { scores: ['15-11', '15-13', '15-9'] }, ['scoreDates', /rows 2, 3/, 'dayFirst']],
  'ditto-marks': [
    't',
    { places: [cup(2018, '1 Kestrels, 2 Puffins', 'Women'), cup(2019, '1 Puffins, 2 Kestrels', 'Women')] },
  ],
  'fill-down': [
    'ty',
    {
      places: [
        cup(2019, '1 Otters, 2 Herons', 'Mixed'),
        cup(2019, '1 Badgers'),
        cup(2019, '1 Kestrels, 2 Puffins', 'Women'),
      ],
    },
  ],
  'typed-name': ['t', { divisions: 3, added: { tournaments: 1 } }],
  'date-1904': ['td', { days: ['2019-06-15', '2019-06-16'] }],
  'other-names': [
    'tyd',
    { teams: ['BADGERS', 'HERONS', 'OTTERS'], added: { games: 3 } },
    ['team', /Eastmere Otters.*OTTERS/],
  ],
  'former-name': ['td', { teams: ['Herons', 'Otters/Riverjacks'] }],
  'former-name-in-brackets': ['td', { teams: ['Herons', 'Otters/Riverjacks'] }],
  'second-table-below': [
    'tyd',
    {
      ...ranked('Otters', 'Herons', 'Badgers'),
      teams: ['Badgers', 'Herons', 'Otters'],
      warning: /Top scorers/,
    },
  ],
  'notes-in-names': ['td', { teams: ['Herons', 'Otters'], added: { placings: 6 } }],
  'two-teams-in-a-cell': [
    'td',
    { teams: ['Badgers', 'Herons', 'Otters', 'Puffins'], added: { placings: 12 } },
  ],
  'two-editions-in-a-year': ['td', { added: { tournaments: 3, placings: 6 } }],
  'v-for-verloren': ['tyd', { games: ['Otters 15-11 Herons', 'Otters 15-6 Puffins', 'Otters 9-15 Badgers'] }],
};

const filesOf = (kind) =>
  readdirSync(FOLDER)
    .filter((name) => name.replace(/(-\d)?\.\w+$/, '') === kind)
    .sort();
const fieldsOf = (letters) => Object.fromEntries([...letters].map((letter) => FIELDS[letter]));
const bytesOf = (name) => readFileSync(new URL(name, FOLDER));

async function outcomeOf(archive, report) {
  const brief = await archive.history();
  const tournaments = await archive.tournaments();
  const games = (await Promise.all(tournaments.map(archive.gamesOf))).flat();
  const { divisions } = await archive.admin.get(`/tournaments/${tournaments[0].id}`);
  return {
    ...brief,
    added: report.added,
    divisions: divisions.length,
    champions: brief.places.map((line) => line.replace(/ \d{4} \w+: 1 ([^,]+).*/, ' $1')),
    scores: games.map(({ scoreA, scoreB }) => `${scoreA}-${scoreB}`).sort(),
    days: [...new Set(games.map(({ day }) => day))].sort(),
  };
}

describe('untidy sheets', { skip }, () => {
  test('every file is covered', () => {
    const covered = [...Object.keys(KINDS), 'renamed-or-deleted-player'].flatMap(filesOf);
    assert.deepEqual([...covered, 'README.md'].sort(), readdirSync(FOLDER).sort());
  });

  for (const [kind, [letters, { added = {}, warning, ...right }, asked]] of Object.entries(KINDS)) {
    test(kind, async (t) => {
      const archive = await openArchive(t);
      const raised = [];
      let report;
      for (const name of filesOf(kind)) {
        const { doubts } = await archive.preview(bytesOf(name), fieldsOf(letters));
        raised.push(...doubts);
        const decisions = Object.fromEntries(asked?.[2] ? doubts.map(({ key }) => [key, asked[2]]) : []);
        report = await archive.upload(bytesOf(name), { ...fieldsOf(letters), decisions });
      }
      assert.deepEqual(
        raised.map((doubt) => doubt.kind),
        asked ? [asked[0]] : [],
        JSON.stringify(raised),
      );
      if (asked) assert.match(raised[0].question, asked[1]);
      if (warning) assert.match(report.warnings[0].reason, warning);
      const outcome = await outcomeOf(archive, report);
      for (const [part, value] of Object.entries(right)) assert.deepEqual(outcome[part], value);
      for (const [count, value] of Object.entries(added)) assert.equal(outcome.added[count], value, count);
    });
  }

  test('renamed-or-deleted-player', async (t) => {
    const archive = await openArchive(t);
    const upload = () => archive.upload(bytesOf('renamed-or-deleted-player.csv'), fieldsOf('tyd'));
    const players = () => archive.everyRow(`/players?organizationId=${archive.id}`, 'players');
    await upload();
    const mira = (await players()).find(({ name }) => name === 'Mira Quill');
    await archive.admin.patch(`/admin/players/${mira.playerId}`, { name: 'Mira Ashdown' });
    await (await archive.server.signIn('jory@example.org')).delete('/me');

    assert.deepEqual(Object.values((await upload()).added).filter(Boolean), []);
    assert.deepEqual(
      (await players()).map(({ name }) => name),
      ['Mira Ashdown', 'Tobin Vask'],
    );
  });
});
