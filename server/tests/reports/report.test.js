import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { enterResult, serverWithOrganizer, setUpEntrants, setUpPool } from '../competition/support.js';
import { recorder, setUpGame } from '../support/fixtures.js';

const NAMES = ['Ñandúes de Bogotá', 'Долгорукие', '=SUM(A1:A9)', '@Łódź, "B"', '-5', '+one'];
const { organizer, fan } = await serverWithOrganizer();
const { tournament, division, ids } = await setUpEntrants(organizer, NAMES, {
  tournament: { name: 'Кубок "Ñ" / 2026' },
});
const pool = await setUpPool(organizer, division, 'Pool A', Object.values(ids));
for (const game of pool.games.slice(1)) await enterResult(organizer, game, 15, 7);

const download = (file, { id } = tournament) => fan.send('GET', `/tournaments/${id}/${file}`);
const pagesOf = async (...args) => (await extractText(new Uint8Array((await download(...args)).body))).text;

test('the CSV keeps accents for Excel, names as text and numbers as numbers', async () => {
  const { body, headers } = await download('report.csv');
  assert.deepEqual([...body.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.equal(
    decodeURIComponent(headers.get('content-disposition')),
    "attachment; filename*=UTF-8''Кубок-Ñ-2026.csv",
  );

  const cells = parse(body, { bom: true }).flat();
  for (const name of NAMES) assert.ok(cells.includes(/^[=@+-]/.test(name) ? `'${name}` : name), name);
  const startingLikeFormulas = cells.filter((cell) => /^[=@+-]/.test(cell));
  assert.ok(startingLikeFormulas.length > 0);
  for (const cell of startingLikeFormulas) assert.match(cell, /^-\d\d+$|^-8$/);
});

test('the PDF keeps accented and Cyrillic names, in English or Spanish', async () => {
  const [english] = await pagesOf('report.pdf');
  for (const text of [...NAMES, tournament.name, 'Standings', 'Page 1 of 1'])
    assert.ok(english.includes(text), text);
  assert.match(
    (await pagesOf('report.pdf?lang=es'))[0],
    /Informe final.*Colombia[^]*Posiciones[^]*Página 1 de 1/,
  );
  assert.equal((await download('report.pdf?lang=xx')).status, 400);
});

test('the PDF draws Japanese, Chinese, Korean and Thai names, also beside Latin ones', async () => {
  const names = ['文化シヤッター', '上海飞盘队', '臺灣飛盤', '서울 얼티밋', 'ทีมไทย', 'Łódź 東京'];
  const abroad = await setUpEntrants(organizer, names, { tournament: { name: '全日本選手権' } });
  await setUpPool(organizer, abroad.division, 'Pool A', Object.values(abroad.ids));
  // A missing glyph is drawn as a box, which reads back as no letter.
  const text = (await pagesOf('report.pdf', abroad.tournament)).join().replace(/\s/g, '');
  for (const name of [...names, '全日本選手権']) assert.ok(text.includes(name.replace(/\s/g, '')), name);
});

test('a report is provisional until the last result, which it shows at once', async () => {
  assert.match((await pagesOf('report.pdf'))[0], /Provisional[^]*Not played/);
  await enterResult(organizer, pool.games[0], 15, 7);
  assert.doesNotMatch((await pagesOf('report.pdf'))[0], /Provisional|Not played/);
});

test('a long table repeats its heading on every page and loses no row', async () => {
  const league = await setUpEntrants(organizer, [...'ABCDEFGHIJKLMNOP']);
  await setUpPool(organizer, league.division, 'League', Object.values(league.ids));
  const pages = await pagesOf('report.pdf', league.tournament);
  assert.ok(pages.length > 2);
  for (const page of pages) assert.match(page, /Mixed · Results/);
  assert.equal(pages.join().match(/Not played/g).length, 120);
});

test('a draft’s report has its stats, for its organizers alone', async () => {
  const draft = await setUpGame(organizer, { tournament: { status: 'draft' } });
  const { teamA, game } = draft;
  const record = recorder();
  const goal = record('goal', { teamId: teamA.id, scorerId: teamA.women[0], assistId: teamA.men[0] });
  await organizer.post(`/games/${game.id}/events`, { events: [goal, record('end')] });

  const csv = (await organizer.get(`/tournaments/${draft.tournament.id}/report.csv`)).toString();
  assert.match(csv, /^Condors,1,1,0,0,1,0,1,1,0/m);
  assert.match(csv, /^Ana Condors,Condors,1,0,0/m);
  assert.equal((await download('report.csv', draft.tournament)).status, 404);
});

test('a tournament with nothing in it says so', async () => {
  const empty = await setUpEntrants(organizer, []);
  assert.match((await pagesOf('report.pdf', empty.tournament))[0], /No games or results/);
});
