import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inBrief, storedHistory } from '../server/tests/imports/storedHistory.js';
import { csv, setUpArchive } from '../server/tests/imports/support.js';
import { openStage } from './support/stage.js';

async function chooseFile({ page }, button, name, content) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await choosing).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const press = ({ page }, name) =>
  page
    .getByRole('button', { name })
    .or(page.getByRole('link', { name }))
    .filter({ visible: true })
    .last()
    .click();

test('an archivist uploads a file, fixes a doubtful name, imports, reads the result and undoes it', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'archivist@example.com' });
  const { page, sees, shot } = phone;
  const archive = await setUpArchive(phone.api);
  await archive.upload(csv('Place,Team,Division', '1,Condors,Women', '2,Otters,Women'), {
    tournament: 'Nationals',
    date: '1997',
  });
  const golds = async () => (await archive.medals()).map(({ name, gold }) => `${name} ${gold}`);

  await phone.open(`/app/organizations/${archive.id}/import`);
  await sees('Earlier imports');
  await shot('import-start');
  const placings = [
    '1st;Condros;Women',
    '2nd;OTTERS;Women',
    'T3;Herons;Women',
    'T3;Lynx;Women',
    'DNF;Egrets;Women',
  ];
  await chooseFile(
    phone,
    'Choose a file',
    'nationals-1998.csv',
    csv('Final standings', 'Standing;Team;Division', ...placings),
  );
  await page.getByRole('textbox', { name: 'Tournament' }).fill('Nationals');
  await page.getByRole('textbox', { name: 'Date or year' }).fill('1998');
  await shot('import-questions');
  await press(phone, 'Continue');

  await sees('1 thing to check');
  await shot('import-preview');
  await page.getByText('How it will look').evaluate((heading) => heading.scrollIntoView());
  await shot('import-outcome');
  await press(phone, /Unreadable place/);
  await sees('Row 7');
  await press(phone, 'Close');
  await page.getByRole('radio', { name: /Same as Condors/ }).click();
  await sees('2 matched · 2 new');
  assert.deepEqual(await golds(), ['Condors 1', 'Otters 0']);

  await press(phone, /^Import$/);
  await sees('The file is in the history. 1 row was left out.');
  await shot('import-result');
  assert.deepEqual(await golds(), ['Condors 2', 'Otters 0', 'Herons 0', 'Lynx 0']);
  await press(phone, /Nationals/);
  await sees('Herons');
  await shot('import-tournament');

  await page.goBack();
  await press(phone, 'Undo this import');
  await press(phone, /^Undo$/);
  await sees('Everything it added is gone.');
  await shot('import-undone');
  await press(phone, 'Import a file');
  await sees(/^Undone$/);
  assert.deepEqual(await golds(), ['Condors 1', 'Otters 0']);
});

test('in Spanish, an archivist is refused a PDF, maps unknown columns and keeps a repeated game', async (t) => {
  const stage = await openStage(t);
  const phone = await stage.device({ email: 'archivist@example.com', locale: 'es', small: true });
  const { page, sees, shot } = phone;
  const archive = await setUpArchive(phone.api);
  const choose = (name) => page.getByRole('radio', { name, exact: true }).click();

  await phone.open(`/app/organizations/${archive.id}/import`);
  await sees('Trae una hoja de cálculo');
  await shot('import-es-empty');
  await chooseFile(phone, 'Elegir un archivo', 'acta.pdf', '%PDF-1.7');
  await sees('No es una tabla');
  await shot('import-es-refused');
  await press(phone, 'Elegir otro archivo');

  const game = 'Copa Mixta,03/04/2019,Cóndores,Nutrias,15-12';
  await chooseFile(
    phone,
    'Elegir un archivo',
    'copa.csv',
    csv('Torneo,Fecha,Local,Vieras,Resultado', game, game),
  );
  await press(phone, /La tabla contiene/);
  await choose('Resultados de partidos');
  await sees('Falta la columna de: Segundo equipo.');
  await shot('import-es-columns');
  await press(phone, /Vieras/);
  await choose('Segundo equipo');
  await choose('Primero el día');
  await shot('import-es-order');
  await press(phone, 'Continuar');

  await press(phone, /Repite otra fila/);
  await shot('import-es-repeats');
  await press(phone, 'Conservar ambos');
  await sees('Se conserva tal cual');
  await shot('import-es-preview');
  await press(phone, /^Importar$/);
  await sees('El archivo ya está en el historial.');
  const games = await archive.gamesOf((await archive.tournaments())[0]);
  assert.deepEqual(
    games.map(({ day }) => day),
    ['2019-04-03', '2019-04-03'],
  );
});

test('on a laptop, an archivist settles an untidy sheet against the archive, and then edits a total', async (t) => {
  const stage = await openStage(t);
  const laptop = await stage.device({ email: 'archivist@example.com', laptop: true });
  const { page, sees, shot } = laptop;
  const archive = await setUpArchive(laptop.api);
  const cup = { tournament: 'Harbour Cup', division: 'Open' };
  await archive.upload(csv('Place,Team', '1,Riverjacks'), { ...cup, date: '2018' });
  await archive.upload(csv('Home,Away,Score,Pool', 'Otters,Herons,15-10,A', 'Otters,Lynx,15-7,A'), {
    ...cup,
    date: '2019',
  });
  const choose = (name) => page.getByRole('radio', { name }).click();

  await laptop.open(`/app/organizations/${archive.id}/import`);
  const sheet = csv(
    'Harbour Cup 2019 - Open,,,,,,',
    'Pool A,,,,Pool B,,',
    'Home,Away,Score,,Home,Away,Score',
    'Otters,Herons,15-11,,Jacks,Puffins,15-9',
    'Otters,Lynx,15-7,,Jacks,Egrets,fifteen',
    'Final,,,,,,',
    'Otters,Jacks,12-13,,,,',
    ',,,,,,',
    'Place,Team,,,,,',
    '1,Otters,,,,,',
    '2,Jacks,,,,,',
    '3,Visitors,,,,,',
    ',,,,,,',
    'Team,Player,Goals,,,,',
    'Otters,Ana Ruiz,9,,,,',
  );
  await chooseFile(laptop, 'Choose a file', 'harbour-2019.csv', sheet);
  await sees('Answer 1 question first');
  await shot('import-laptop-questions');
  await choose('The final');
  await choose('Use the file’s');
  await sees('Corrects it');

  await press(laptop, /^Jacks$/);
  await shot('import-laptop-point');
  await press(laptop, 'A team in the archive');
  await shot('import-laptop-pick');
  await press(laptop, /Riverjacks/);
  await press(laptop, /^Visitors$/);
  await press(laptop, /Nobody/);
  await press(laptop, /Unreadable score/);
  await press(laptop, /^Row 5/);
  await page.getByRole('textbox', { name: 'Score' }).fill('15-4');
  await shot('import-laptop-fix');
  await press(laptop, 'Use these cells');
  await sees('15–4');
  await page.getByText('How it will look').evaluate((heading) => heading.scrollIntoView());
  await shot('import-laptop-outcome');
  await page.getByText('Tables and columns').scrollIntoViewIfNeeded();
  await shot('import-laptop-tables');
  await press(laptop, /^Import$/);
  await sees(/The file is in the history/);

  const { games, places, teams } = inBrief(await storedHistory(stage.server.store.db, archive.id));
  assert.deepEqual(places.at(-1), 'Harbour Cup 2019 Open: 1 Jacks, 2 Otters');
  assert.deepEqual(teams, ['Egrets', 'Herons', 'Lynx', 'Otters', 'Puffins', 'Riverjacks/Jacks']);
  assert.deepEqual(games, [
    'Jacks 15-4 Egrets (Pool B)',
    'Jacks 15-9 Puffins (Pool B)',
    'Otters 12-13 Jacks',
    'Otters 15-11 Herons (A)',
    'Otters 15-7 Lynx (A)',
  ]);

  await press(laptop, 'Edit totals');
  await press(laptop, /Ana Ruiz/);
  await page.getByRole('textbox', { name: 'Goals' }).fill('11');
  await shot('import-totals-edit');
  await press(laptop, 'Save');
  await sees('Goals 11');
  await shot('import-totals');
  const [leader] = await archive.everyRow(`/organizations/${archive.id}/leaders?stat=goals`);
  assert.deepEqual([leader.goals, leader.assists], [11, null]);
});
