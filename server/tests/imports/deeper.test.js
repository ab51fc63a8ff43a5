import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csv, openArchive, skipsOf, snapshot } from './support.js';

const CUP = { tournament: 'Harbour Cup', date: '2019', division: 'Open' };
const GAMES = ['Home,Away,Score', 'Otters,Herons,15-11', 'Otters,Lynx,15-8'];
const LINES = [
  'Team,Player,Opponent,Goals,Assists',
  'Otters,Ana Ruiz,Herons,3,1',
  'Otters,Ana Ruiz,vs Lynx,2,',
];

const playerNamed = async (archive, name) =>
  (await archive.everyRow(`/players?organizationId=${archive.id}`, 'players')).find(
    (player) => player.name === name,
  ).playerId;

async function gameLogOf(archive, name) {
  const games = await archive.everyRow(`/players/${await playerNamed(archive, name)}/games`);
  return games.map(({ goals, assists, blocks }) => [goals, assists, blocks]).sort();
}

test('players’ lines give a game log, from one file or several, and undo leaves nothing', async (t) => {
  const archive = await openArchive(t);
  const records = async () => ({ ...(await snapshot(archive.server.store.db)), import_steps: null });
  const empty = await records();
  const together = await archive.upload(csv(...GAMES, '', ...LINES), CUP);
  assert.deepEqual(await gameLogOf(archive, 'Ana Ruiz'), [
    [2, null, null],
    [3, 1, null],
  ]);

  const before = await records();
  const other = csv(LINES[0], 'Herons,Bea Soto,Otters,4,0', 'Otters,Ana Ruiz,Herons,5,1');
  const later = await archive.upload(other, { ...CUP, decisions: { differs: 'replace' } });
  assert.deepEqual([later.added.gameLines, later.added.corrections], [1, 1]);
  assert.deepEqual(await gameLogOf(archive, 'Ana Ruiz'), [
    [2, null, null],
    [5, 1, null],
  ]);
  assert.deepEqual(await gameLogOf(archive, 'Bea Soto'), [[4, 0, null]]);

  await archive.undo(later);
  assert.deepEqual(await records(), before);
  await archive.undo(together);
  assert.deepEqual(await records(), empty);
});

test('a corrected score is undone, and a person’s correction yields only when the admin says so', async (t) => {
  const archive = await openArchive(t);
  await archive.upload(csv(...GAMES), CUP);
  const [game] = await archive.gamesOf((await archive.tournaments())[0]);
  const events = [{ type: 'result', scoreA: 15, scoreB: 13 }];
  await archive.admin.post(`/games/${game.id}/corrections`, { reason: 'From paper', events });
  const scoreNow = async () => (await archive.admin.get(`/games/${game.id}`)).scoreB;

  const { doubts } = await archive.upload(csv(...GAMES), CUP);
  assert.equal(await scoreNow(), 13);
  const replaced = await archive.upload(csv(...GAMES), { ...CUP, decisions: { [doubts[0].key]: 'replace' } });
  assert.equal(await scoreNow(), game.scoreB);
  await archive.undo(replaced);
  assert.equal(await scoreNow(), 13);
});

test('a club column links teams to clubs, which the federation runs and undo removes', async (t) => {
  const archive = await openArchive(t);
  const before = await snapshot(archive.server.store.db);
  const file = csv(
    'Division,Place,Team,Club',
    'Open,1,Otters,Delta UC',
    'Women,1,Egrets,DELTA UC',
    'Open,2,Lynx,',
  );
  const report = await archive.upload(file, CUP);
  const { affiliations } = await archive.admin.get(`/admin/organizations/${archive.id}/affiliations`);
  assert.deepEqual(
    affiliations.map(({ member, status }) => [member.name, status]),
    [['Delta UC', 'active']],
  );
  const teams = await archive.everyRow(`/admin/organizations/${affiliations[0].member.id}/teams`, 'teams');
  assert.deepEqual(
    teams.map(({ name }) => name),
    ['Egrets', 'Otters'],
  );
  assert.equal((await archive.preview(file, { ...CUP, date: '2020' })).added.clubs, 0);
  await archive.undo(report);
  assert.deepEqual(await snapshot(archive.server.store.db), before);
});

test('a preview shows the podium beside its cells, and rows and names can be changed without the file', async (t) => {
  const archive = await openArchive(t);
  await archive.upload(csv('Team,Player,Goals', 'Otters,Ana Ruiz,4'), { ...CUP, date: '2018' });
  const file = csv(
    'Place,Team',
    '1,Jacks',
    'second,Herons',
    '3,Guests',
    '4,Lynx',
    '',
    'Team,Player,Goals',
    'Jacks,A. R.,3',
  );
  const { preview, cells, teams } = await archive.preview(file, CUP);
  const [{ name, place, source }] = preview[0].divisions[0].teams;
  assert.deepEqual([name, place, cells[`${source.sheet}:${source.row}`]], ['Jacks', 1, ['1', 'Jacks']]);

  const keyOf = (written) => teams.new.find((team) => team.written === written).key;
  const [otters] = await archive.everyRow(`/teams?organizationId=${archive.id}`, 'teams');
  const decisions = { [keyOf('Jacks')]: otters.teamId ?? otters.id, [keyOf('Guests')]: 'nobody' };
  const [{ key }] = (await archive.preview(file, { ...CUP, decisions })).players.new;
  decisions[key] = await playerNamed(archive, 'Ana Ruiz');
  const report = await archive.upload(file, {
    ...CUP,
    decisions,
    edits: { '0:3:0': '2' },
    skipRows: ['0:5'],
  });
  assert.deepEqual(skipsOf(report), ['4 nobody', '5 by_admin']);
  const { places, teams: lasting, players } = await archive.history();
  assert.deepEqual(
    [places, lasting, players],
    [['Harbour Cup 2019 Open: 1 Jacks, 2 Herons'], ['Herons', 'Otters/Jacks'], ['Ana Ruiz 7']],
  );
});

test('an import that needs an answer writes nothing, and is not listed', async (t) => {
  const archive = await openArchive(t);
  for (const background of ['false', 'true']) {
    const { status, body } = await archive.attempt(csv('Place,Team', '1,Otters', '1,Herons', '2,Lynx'), {
      ...CUP,
      background,
    });
    assert.deepEqual([status, body.error.questions], [422, ['decisions']]);
    assert.match(body.error.message, /Otters, Herons \(rows 2, 3\)/);
  }
  assert.deepEqual([(await archive.admin.get(archive.path)).imports, await archive.tournaments()], [[], []]);
});

test('a renamed or erased player is not imported again, nor in a later year', async (t) => {
  const archive = await openArchive(t);
  const roster = csv('Team,Player,Email', 'Otters,Ana Ruiz,', 'Otters,Bea Soto,bea@example.com');
  await archive.upload(roster, CUP);
  await archive.admin.patch(`/admin/players/${await playerNamed(archive, 'Ana Ruiz')}`, { name: 'Ana Vega' });
  await (await archive.server.signIn('bea@example.com')).delete('/me');
  for (const date of ['2019', '2020'])
    assert.equal((await archive.upload(roster, { ...CUP, date })).added.players, 0);
  assert.doesNotMatch(JSON.stringify((await snapshot(archive.server.store.db)).players), /Ruiz|Soto|bea@/);
});

test('organizers alone edit imported totals, and a later file does not undo the edit', async (t) => {
  const archive = await openArchive(t);
  const roster = csv('Team,Player,Goals,Assists', 'Otters,Ana Ruiz,4,2');
  const { tournaments } = await archive.upload(roster, CUP);
  const list = `/admin/tournaments/${tournaments.new[0].id}/imported-totals`;
  const [{ id }] = (await archive.admin.get(list)).rows;
  const edit = [
    'PUT',
    `/admin/roster-entries/${id}/totals`,
    { goals: 6, assists: 2, blocks: null, games: 3 },
  ];

  const stranger = await archive.server.signIn('stranger@example.com');
  for (const call of [edit, ['GET', list]]) assert.equal((await stranger.send(...call)).status, 403);
  assert.equal((await archive.admin.send(...edit)).status, 200);
  assert.deepEqual(skipsOf(await archive.upload(roster, CUP)), ['2 differs']);
  const { totals } = await archive.admin.get(`/players/${await playerNamed(archive, 'Ana Ruiz')}`);
  assert.deepEqual([totals.goals, totals.gamesPlayed], [6, 3]);
});

test('a phone’s percent-encoded file name is shown as it was', async (t) => {
  const archive = await openArchive(t);
  for (const name of ['Bogot%C3%A1%202019.csv', '100% mixed.csv']) {
    const form = archive.formOf(csv(...GAMES), CUP);
    form.set('file', form.get('file'), name);
    await archive.admin.post(archive.path, form);
  }
  const { imports } = await archive.admin.get(archive.path);
  assert.deepEqual(
    imports.map(({ fileName }) => fileName),
    ['100% mixed.csv', 'Bogotá 2019.csv'],
  );
});
