import { pick } from 'es-toolkit';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { scheduleGame } from '../support/fixtures.js';
import {
  correctGame,
  enterPodium,
  foundOrganization,
  foundTeam,
  holdEdition,
  listOnRoster,
  registerPlayer,
  winThrough,
} from '../support/history.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { fan } = server;
const admin = await server.signIn('admin@example.org');
const cells = (rows, ...columns) => rows.map((row) => columns.map((column) => row[column]).join(' '));
const rowsAt = async (path, ...columns) => cells((await fan.get(path)).rows, ...columns);
const totalsOf = async (player) => Object.values((await fan.get(`/players/${player.id}`)).totals);

/** Ana scores 10 from Bea in 2016 and 5 in 2017, both times for the Condors against the Otters. */
async function twoSeasons() {
  const federation = await foundOrganization(admin);
  const club = await foundOrganization(admin, 'club', 'Condor Club');
  const teams = [await foundTeam(admin, 'Condors', { clubId: club.id }), await foundTeam(admin, 'Otters')];
  const [ana, bea] = [await registerPlayer(admin, 'Ana'), await registerPlayer(admin, 'Bea')];
  const editions = [await holdEdition(admin, federation, 2016), await holdEdition(admin, federation, 2017)];
  const games = [
    await winThrough(admin, editions[0].division, teams, { scorer: ana, thrower: bea, goals: 10 }),
    await winThrough(admin, editions[1].division, teams, { scorer: ana, goals: 5 }),
  ];
  return { federation, club, teams, ana, bea, editions, games, home: `/organizations/${federation.id}` };
}

test('results become careers, leaders, records and head-to-heads by themselves', async () => {
  const { club, teams, ana, editions, home } = await twoSeasons();
  const player = await fan.get(`/players/${ana.id}`);
  assert.deepEqual(
    [player.totals, player.rates.goals],
    [{ goals: 15, assists: 0, blocks: 0, gamesPlayed: 2 }, 7.5],
  );
  assert.deepEqual(cells(player.seasons, 'season', 'goals'), ['2016 10', '2017 5']);
  assert.deepEqual(await rowsAt(`/players/${ana.id}/partners`, 'name', 'assistsFrom'), ['Bea 10']);
  assert.deepEqual(await rowsAt(`${home}/leaders?stat=assists`, 'name', 'assists'), ['Bea 10']);
  assert.deepEqual(await rowsAt(`${home}/leaders?season=2017&division=open`, 'name', 'goals'), ['Ana 5']);
  assert.deepEqual(await rowsAt(`${home}/leaders?division=mixed`, 'name'), []);
  assert.deepEqual(await rowsAt(`/teams/${teams[1].id}/opponents`, 'name', 'losses', 'pointsAgainst'), [
    'Condors 2 15',
  ]);
  assert.deepEqual(await rowsAt(`/organizations/${club.id}/players`, 'name', 'firstYear', 'lastYear'), [
    'Ana 2016 2017',
    'Bea 2016 2016',
  ]);
  const { longestRuns, biggestWins } = await fan.get(`${home}/records`);
  assert.deepEqual(cells([...longestRuns, ...biggestWins], 'name', 'value'), [
    'Condors 2',
    'Condors 10',
    'Condors 5',
  ]);
  assert.equal(
    (await fan.get(`/tournaments/${editions[0].tournament.id}/editions`)).next.name,
    'Nationals 2017',
  );
});

test('a new team of the club is offered the club’s players, most recent first', async () => {
  const { club, editions } = await twoSeasons();
  const { id: teamId } = await foundTeam(admin, 'Chicks', { clubId: club.id });
  const query = new URLSearchParams({ tournamentId: editions[1].tournament.id, teamId });
  const { lastRoster, clubPlayers } = await admin.get(`/admin/rosters/suggestions?${query}`);
  assert.deepEqual([lastRoster, cells(clubPlayers, 'name')], [null, ['Ana', 'Bea']]);
});

test('a correction years later, or a game in progress, changes the totals at once', async () => {
  const { teams, ana, bea, editions, games, home } = await twoSeasons();
  await correctGame(admin, games[0], {
    type: 'amend',
    targetEventId: games[0].events[1].id,
    scorerId: bea.id,
  });
  assert.deepEqual(await rowsAt(`${home}/leaders`, 'name', 'goals'), ['Ana 14', 'Bea 1']);
  await correctGame(admin, games[1], { type: 'forfeit', teamId: teams[0].id });
  const { totals } = await fan.get(`/teams/${teams[0].id}`);
  assert.deepEqual(pick(totals, ['wins', 'losses', 'pointsFor', 'goals']), {
    wins: 1,
    losses: 1,
    pointsFor: 10,
    goals: 10,
  });

  await winThrough(admin, editions[1].division, teams, { scorer: ana, goals: 2, end: false });
  assert.deepEqual(await totalsOf(ana), [11, 0, 0, 2]);
  assert.deepEqual(await rowsAt(`/tournaments/${editions[1].tournament.id}/leaders`, 'name', 'goals'), [
    'Ana 2',
  ]);
});

test('a draft, and a game that needs review, count for nothing until they change', async () => {
  const { teams, ana, editions } = await twoSeasons();
  const setStatus = (status) => admin.patch(`/admin/tournaments/${editions[0].tournament.id}`, { status });
  await setStatus('draft');
  assert.deepEqual(await totalsOf(ana), [5, 0, 0, 1]);
  await setStatus('finished');
  const game = await winThrough(admin, editions[0].division, teams, { scorer: ana, goals: 3, end: false });
  const copies = game.events.map((event) => ({
    ...event,
    id: crypto.randomUUID(),
    deviceId: 'second phone',
  }));
  await admin.post(`/games/${game.id}/events`, { events: copies });
  assert.deepEqual(await totalsOf(ana), [15, 0, 0, 2]);
});

test('a result with no play-by-play gives the team a game and its players nothing', async () => {
  const { division } = await holdEdition(admin, await foundOrganization(admin), 2001);
  const teams = [await foundTeam(admin, 'Condors'), await foundTeam(admin, 'Otters')];
  const ana = await registerPlayer(admin, 'Ana');
  await listOnRoster(admin, division, teams[0], ana);
  await correctGame(admin, await scheduleGame(admin, division, ...teams), {
    type: 'result',
    scoreA: 15,
    scoreB: 8,
  });
  const { totals } = await fan.get(`/teams/${teams[0].id}`);
  assert.deepEqual([totals.games, totals.pointsFor, totals.goals], [1, 15, null]);
  const { tournaments, unknown } = await fan.get(`/players/${ana.id}`);
  assert.deepEqual([tournaments, unknown], [1, ['goals', 'assists', 'blocks', 'gamesPlayed']]);
});

test('a renamed team keeps one history, and a move leaves its past with the old club', async () => {
  const { club, teams, games } = await twoSeasons();
  const newClub = await foundOrganization(admin, 'club', 'Eagle Club');
  await admin.patch(`/admin/teams/${teams[0].id}`, { name: 'Eagles', clubId: newClub.id });
  const team = await fan.get(`/teams/${teams[0].id}`);
  assert.deepEqual([team.name, team.totals.wins, team.club.name], ['Eagles', 2, 'Eagle Club']);
  assert.deepEqual(team.formerNames, [{ name: 'Condors', firstYear: 2016, lastYear: 2017 }]);
  assert.equal((await fan.get(`/games/${games[0].id}`)).teamA.name, 'Condors');
  assert.deepEqual(await rowsAt(`/organizations/${club.id}/players`, 'name'), ['Ana', 'Bea']);
  assert.deepEqual(await rowsAt(`/organizations/${newClub.id}/players`, 'name'), []);
});

test('podiums alone fill the medal table, with shared places and ranks, across pages and as CSV', async () => {
  const federation = await foundOrganization(admin);
  await enterPodium(admin, federation, 1990, { Pumas: 1, Águilas: 2, '=Zorros': 3, Lobos: 3 });
  await enterPodium(admin, federation, 1991, { ' aguilas': 1, PUMAS: 3 });
  await enterPodium(admin, federation, 1991, { Pumas: 2 }, 'women');
  const medals = `/organizations/${federation.id}/medals`;
  assert.deepEqual(await rowsAt(medals, 'rank', 'name', 'division', 'gold', 'silver', 'bronze'), [
    '1 Águilas open 1 1 0',
    '2 Pumas open 1 0 1',
    '3 Pumas women 0 1 0',
    '4 =Zorros open 0 0 1',
    '4 Lobos open 0 0 1',
  ]);
  assert.deepEqual(await rowsAt(`${medals}?offset=4`, 'rank'), ['4']);
  assert.deepEqual(
    await rowsAt(`/organizations/${federation.id}/season-table?season=1991&division=open`, 'name', 'points'),
    ['Águilas 25', 'Pumas 16'],
  );
  assert.match(
    String(await fan.get(`${medals}?format=csv&lang=es`)),
    /Posición,Nombre[^]*Águilas[^]*'=Zorros/,
  );
  assert.deepEqual(cells((await fan.get(`/teams?organizationId=${federation.id}&letter=a`)).teams, 'name'), [
    'Águilas',
  ]);
});

test('a player takes a wrong entry off their own career, and the team’s result stands', async () => {
  const { teams, ana } = await twoSeasons();
  await admin.patch(`/admin/players/${ana.id}`, { email: 'ana@example.org' });
  const herself = await server.signIn('ana@example.org');
  const [latest] = (await herself.get('/me/entries')).entries;
  const path = `/me/entries/${latest.rosterEntryId}`;
  await assert.rejects(admin.put(path, { disowned: true }), { status: 404 });
  await herself.put(path, { disowned: true });
  assert.deepEqual(await totalsOf(ana), [10, 0, 0, 1]);
  assert.equal((await fan.get(`/teams/${teams[0].id}`)).totals.pointsFor, 15);
  await herself.put(path, { disowned: false });
  assert.deepEqual(await totalsOf(ana), [15, 0, 0, 2]);
});
