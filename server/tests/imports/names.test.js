import assert from 'node:assert/strict';
import { test } from 'node:test';
import { csv, openArchive, setUpArchive, skipsOf, snapshot } from './support.js';

const cup = (date, more) => ({ tournament: 'Harbour Mixed Cup', date, ...more });
const medalLine = ({ name, division, gold, silver, bronze }) =>
  `${name} ${division} ${gold}-${silver}-${bronze}`;
const choosing = ({ key, choices }) => ({ decisions: { [key]: choices[0].value } });

test('teams match within their gender division, and recurring events become a series', async (t) => {
  const archive = await openArchive(t);
  const report = await archive.upload(
    csv(
      'Standing,Team,Division,Year',
      "1,Cóndor  Azul,Men's,1998",
      'T3,Otters,MENS,1998',
      '3rd,Herons,MENS,1998',
      '1,CONDOR AZUL,Open,1999',
      '1,Condor Azul,Women,1999',
    ),
    { tournament: 'Nationals' },
  );
  assert.deepEqual([report.added.placings, skipsOf(report)], [5, []]);
  assert.deepEqual((await archive.medals()).map(medalLine), [
    'Cóndor Azul open 2-0-0',
    'Condor Azul women 1-0-0',
    'Herons open 0-0-1',
    'Otters open 0-0-1',
  ]);
  const { series } = await archive.admin.get(`/organizations/${archive.id}`);
  assert.deepEqual(
    series.map(({ name, editions }) => [name, editions]),
    [['Nationals', 2]],
  );
});

test('a near name is new until the admin says otherwise, and the decision is remembered', async (t) => {
  const archive = await openArchive(t);
  await archive.upload(csv('Place,Team', '1,Condors'), cup('2017'));
  const slip = csv('Place,Team', '1,Condros', '2,Condors 2', '3,Texas', '4,Texas State');
  const { doubts, added } = await archive.preview(slip, cup('2018'));
  assert.deepEqual(
    [added.teams, doubts.map(({ name, choices }) => [name, choices[0].name])],
    [4, [['Condros', 'Condors']]],
  );

  await archive.upload(slip, cup('2018', choosing(doubts[0])));
  assert.deepEqual((await archive.upload(slip, cup('2019'))).doubts, []);
  assert.equal(medalLine((await archive.medals())[0]), 'Condors mixed 3-0-0');
});

test('a year in the given name does not join the file’s own years', async (t) => {
  const archive = await openArchive(t);
  const file = csv('Year,Place,Team', '2017,1,Otters', '2018,1,Otters', '2019,1,Otters');
  for (const tournament of ['Nationals 2017-2019', 'Nationals 2018'])
    await archive.upload(file, { tournament, date: '2019' });
  assert.deepEqual(
    (await archive.tournaments()).map(({ name }) => name),
    ['Nationals 2019', 'Nationals 2018', 'Nationals 2017'],
  );
});

test('a renamed team still matches by its former name', async (t) => {
  const archive = await openArchive(t);
  await archive.upload(csv('Place,Team', '1,Otters'), cup('2017'));
  await archive.admin.patch(`/admin/teams/${(await archive.medals())[0].teamId}`, { name: 'River Kings' });
  await archive.upload(csv('Place,Team', '1,Otters'), cup('2016'));
  assert.deepEqual((await archive.medals()).map(medalLine), ['River Kings mixed 2-0-0']);
});

test('players match by email, team or club; the same name elsewhere is one player, with a doubt', async (t) => {
  const archive = await openArchive(t);
  const header = 'Name,Team,Club,Email,No.,Goals';
  await archive.upload(
    csv(
      header,
      'Ana Ruiz,Otters,,,7,10',
      'Bea Soto,Otters,,bea@example.com,8,2.0',
      'Cleo Paz,Herons,Delta,,9,',
      'Dana Gil,Herons,Delta,,1,4',
    ),
    cup('2018'),
  );
  const next = csv(
    header,
    'ana ruíz,Otters,,,7,5',
    'Beatriz S,Lynx,,BEA@example.com,8,1',
    'Cleo Paz,Egrets,Delta,,9,',
    'Dana Gil,Lynx,,,1,3',
  );
  const { added, doubts } = await archive.upload(next, cup('2019'));
  assert.deepEqual(
    [added.players, doubts.map(({ name, choices }) => [name, choices.at(-1).value])],
    [0, [['Dana Gil', 'new']]],
  );

  const leaders = await archive.everyRow(`/organizations/${archive.id}/leaders?stat=goals`);
  assert.deepEqual(leaders.map(({ name, goals }) => `${name} ${goals}`).sort(), [
    'Ana Ruiz 15',
    'Bea Soto 3',
    'Dana Gil 7',
  ]);
  const { user } = await archive.server.signIn('bea@example.com');
  assert.equal((await archive.admin.get(`/players/${user.playerId}`)).totals.goals, 3);
});

test('namesakes in one team are told apart by number, also on a second import', async (t) => {
  const archive = await openArchive(t);
  const roster = csv(
    'Player,Team,#,Goals',
    'Kai Lee,Otters,4,1',
    'Kai Lee,Otters,11,6',
    'Kai Lee,Otters,4,1',
  );
  const report = await archive.upload(roster, cup('2019'));
  assert.deepEqual([report.added.players, skipsOf(report)], [2, ['4 same_player']]);
  assert.deepEqual(skipsOf(await archive.upload(roster, cup('2019'))), [
    '2 already_there',
    '3 already_there',
    '4 same_player',
  ]);
});

test('a player’s rows for games that the archive lacks add up', async (t) => {
  const archive = await openArchive(t);
  await archive.upload(
    csv('Player,Team,Opponent,G,A', 'Ana Ruiz,Otters,Lynx,3,1', 'Ana Ruiz,Otters,Herons,2,'),
    cup('2019'),
  );
  const [{ goals, assists, blocks, gamesPlayed }] = await archive.everyRow(
    `/organizations/${archive.id}/leaders?stat=goals`,
  );
  assert.deepEqual([goals, assists, blocks, gamesPlayed], [5, 1, null, 2]);
});

test('an award goes to the player on that tournament’s roster', async (t) => {
  const archive = await openArchive(t);
  await archive.upload(csv('First name,Last name,Team', 'Ana,Ruiz,Otters'), cup('2019'));
  const awards = csv('Award,Player,Medal', 'MVP,"Ruiz, Ana",Gold', 'Best coach,Eva Sol,');
  const { added } = await archive.upload(awards, cup('2019'));
  assert.deepEqual([added.awards, added.players], [2, 1]);

  const [{ id }] = await archive.tournaments();
  const given = (await archive.admin.get(`/tournaments/${id}/awards`)).awards;
  const { playerId, teamName } = given.find(({ title }) => title === 'MVP');
  const player = await archive.admin.get(`/players/${playerId}`);
  assert.deepEqual([teamName, player.awards.map(({ medal }) => medal)], ['Otters', ['gold']]);
  assert.equal((await archive.upload(awards, cup('2019'))).added.awards, 0);
});

test('the admin can map columns that were not recognized', async (t) => {
  const archive = await openArchive(t);
  const file = csv('Joukkue,Sija', 'Otters,1');
  const { status, body } = await archive.attempt(file, cup('2019'));
  assert.deepEqual(
    [status, body.error.code, body.error.sheets[0].headers],
    [422, 'needs_columns', ['Joukkue', 'Sija']],
  );
  const mapping = { 0: { kind: 'placings', columns: { team: 0, place: 1 } } };
  assert.equal((await archive.upload(file, cup('2019', { mapping }))).added.placings, 1);
});

test('another organization’s records are neither matched nor touched', async (t) => {
  const archive = await openArchive(t);
  const file = csv('Place,Team', '1,Otters');
  const report = await archive.upload(file, cup('2019'));
  const before = await snapshot(archive.server.store.db);
  const stranger = await archive.server.signIn('stranger@example.com');
  const calls = [
    ['POST', archive.path, archive.formOf(file, cup('2020'))],
    ['GET', archive.path],
    ['GET', `/admin/imports/${report.id}`],
    ['POST', `/admin/imports/${report.id}/undo`],
  ];
  for (const call of calls) assert.equal((await stranger.send(...call)).status, 403);
  assert.deepEqual(await snapshot(archive.server.store.db), before);

  const other = await setUpArchive(stranger, 'Other League');
  assert.equal((await other.preview(file, cup('2019'))).added.teams, 1);
  // A team that is pointed at plays there, but its own history waits for its manager.
  const decisions = { 'team:mixed:otters': (await archive.medals())[0].teamId };
  assert.equal((await other.upload(file, cup('2019', { decisions }))).added.teams, 0);
  assert.deepEqual((await archive.admin.get(`/teams/${decisions['team:mixed:otters']}`)).placings.length, 1);
  assert.deepEqual((await archive.medals()).map(medalLine), ['Otters mixed 1-0-0']);
});
