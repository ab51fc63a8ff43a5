import { pick } from 'es-toolkit';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newId } from '../../storage/ids.js';
import { insertRow } from '../../storage/queries.js';
import { touch } from '../../storage/touched.js';
import { recorder, scheduleGame } from '../support/fixtures.js';
import {
  correctGame,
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
const rowsAt = async (path, ...columns) =>
  (await fan.get(path)).rows.map((row) => columns.map((column) => row[column]).join(' '));
const careerOf = (player) => fan.get(`/players/${player.id}`);
const totalsOf = async (team) => (await fan.get(`/teams/${team.id}`)).totals;

/** The Condors, with Ana on their roster, and the Otters. `play(build)` records one game between them. */
async function nationals() {
  const federation = await foundOrganization(admin);
  const { tournament, division } = await holdEdition(admin, federation, 2020);
  const [condors, otters] = [await foundTeam(admin, 'Condors'), await foundTeam(admin, 'Otters')];
  const ana = await registerPlayer(admin, 'Ana');
  for (const team of [condors, otters])
    await admin.post('/admin/entries', { divisionId: division.id, teamId: team.id });
  await listOnRoster(admin, division, condors, ana);
  async function play(build) {
    const game = await scheduleGame(admin, division, condors, otters);
    const record = recorder();
    const line = (team, ...players) =>
      record('line', { teamId: team.id, playerIds: players.map(({ id }) => id) });
    const goal = (team, scorer) => record('goal', { teamId: team.id, scorerId: scorer?.id });
    await admin.post(`/games/${game.id}/events`, {
      events: [...build({ record, line, goal }), record('end')],
    });
    return game;
  }
  return {
    federation,
    tournament,
    division,
    condors,
    otters,
    ana,
    play,
    home: `/organizations/${federation.id}`,
  };
}

test('a team’s goals include those of an unknown scorer, a stranger, and a player who says “Not me”', async () => {
  const { tournament, division, condors, ana, play } = await nationals();
  const stranger = await registerPlayer(admin, 'Bea');
  await play(({ goal }) => [goal(condors), goal(condors, ana), goal(condors, stranger)]);
  await admin.patch(`/admin/players/${ana.id}`, { email: 'ana@example.org' });
  const herself = await server.signIn('ana@example.org');
  const [listing] = (await herself.get('/me/entries')).entries;
  await herself.put(`/me/entries/${listing.rosterEntryId}`, { disowned: true });

  assert.equal((await totalsOf(condors)).goals, 3);
  assert.deepEqual(await rowsAt(`/tournaments/${tournament.id}/team-stats`, 'name', 'goals'), [
    'Condors 3',
    'Otters 0',
  ]);
  assert.deepEqual(await rowsAt(`/teams/${condors.id}/leaders`, 'name', 'goals'), []);
  await listOnRoster(admin, division, condors, stranger);
  assert.deepEqual(await rowsAt(`/teams/${condors.id}/leaders`, 'name', 'goals'), ['Bea 1']);
});

test('an entry in next year’s tournament counts from its first point', async () => {
  const { federation, condors, otters, ana, play, home } = await nationals();
  await play(({ goal }) => [goal(condors, ana)]);
  const { division } = await holdEdition(admin, federation, new Date().getFullYear() + 1);
  await admin.post('/admin/entries', { divisionId: division.id, teamId: condors.id });
  await listOnRoster(admin, division, condors, ana);
  const counts = async () => [
    (await totalsOf(condors)).tournaments,
    (await careerOf(ana)).tournaments,
    (await careerOf(ana)).seasons.length,
    (await fan.get(`${home}/leaders`)).rows[0].tournaments,
  ];
  assert.deepEqual(await counts(), [1, 1, 1, 1]);
  await winThrough(admin, division, [condors, otters], { scorer: ana, goals: 1, end: false });
  assert.deepEqual(await counts(), [2, 2, 2, 2]);
});

test('goals from games with no lines give no rate, and no count of games', async () => {
  const { condors, ana, play } = await nationals();
  const twoGoals = ({ goal }) => [goal(condors, ana), goal(condors, ana)];
  await play(twoGoals);
  assert.deepEqual((await careerOf(ana)).unknown, ['gamesPlayed']);
  await play(twoGoals);
  await play((sheet) => [sheet.line(condors, ana), ...twoGoals(sheet)]);
  const { totals, rates } = await careerOf(ana);
  assert.deepEqual([totals.goals, totals.gamesPlayed, rates.goals], [6, 1, null]);
});

test('a player on both sides of a game has played one game and one tournament', async () => {
  const { tournament, division, condors, otters, ana, play, home } = await nationals();
  await listOnRoster(admin, division, otters, ana);
  await play(({ line, goal }) => [
    line(condors, ana),
    goal(condors, ana),
    line(otters, ana),
    goal(otters, ana),
  ]);
  assert.equal((await careerOf(ana)).totals.gamesPlayed, 1);
  for (const path of [`${home}/leaders`, `/tournaments/${tournament.id}/leaders`]) {
    assert.deepEqual(await rowsAt(path, 'goals', 'gamesPlayed', 'tournaments'), ['2 1 1']);
  }
});

test('a team stored in two divisions gives each player her own side’s medal, or none', async () => {
  const { tournament, division, condors, ana, play, home } = await nationals();
  const bea = await registerPlayer(admin, 'Bea');
  await listOnRoster(admin, division, condors, bea);
  await play(({ goal }) => [goal(condors, ana)]);
  await admin.put(`/admin/divisions/${division.id}/placings`, { places: [{ teamId: condors.id, place: 2 }] });
  const masters = await admin.post('/admin/divisions', {
    tournamentId: tournament.id,
    name: 'Masters',
    type: 'open',
  });
  // The API refuses a second entry, but an older database or an archive can hold one.
  await server.store.write(async (tx) => {
    const entry = { id: newId(), tournamentId: tournament.id, divisionId: masters.id, teamId: condors.id };
    touch(tx, 'entry', (await insertRow(tx, 'entries', { ...entry, name: 'Condors', place: 1 })).id);
  });

  const placesOf = async (player) => (await careerOf(player)).finishes.map(({ place }) => place);
  assert.deepEqual([await placesOf(ana), await placesOf(bea)], [[2], []]);
  assert.deepEqual([(await totalsOf(condors)).tournaments, (await careerOf(bea)).tournaments], [1, 1]);
  assert.equal(
    (await rowsAt(`${home}/season-table?season=2020`, 'name', 'tournaments', 'points'))[0],
    'Condors 1 45',
  );
});

test('holds and breaks follow the pull and half time, and are unknown for players with no lines', async () => {
  const { division, condors, otters, ana, play } = await nationals();
  const bea = await registerPlayer(admin, 'Bea');
  await listOnRoster(admin, division, otters, bea);
  await play(({ record, line, goal }) => [
    ...[record('pullStart', { teamId: otters.id }), line(condors, ana), goal(condors)],
    ...[line(condors, ana), goal(condors), line(condors, ana), goal(otters, bea), record('half')],
    ...[line(condors, ana), goal(otters)],
  ]);
  const points = ['offencePoints', 'holds', 'defencePoints', 'breaks'];
  const inOrder = (figures) => Object.values(pick(figures, points));
  assert.deepEqual(inOrder(await totalsOf(condors)), [1, 1, 3, 1]);
  assert.deepEqual(inOrder(await totalsOf(otters)), [3, 2, 1, 0]);
  assert.deepEqual(inOrder((await careerOf(ana)).pointsPlayed), [1, 1, 3, 1]);
  assert.deepEqual(inOrder((await careerOf(bea)).pointsPlayed), [null, null, null, null]);

  await play(({ record, line, goal }) => [
    record('pullStart', { teamId: otters.id }),
    line(condors, ana),
    goal(condors),
    goal(condors, ana),
  ]);
  assert.deepEqual(await rowsAt(`/players/${ana.id}/games?limit=1`, 'goals', 'offencePoints'), ['1 ']);
});

test('box scores give a game log, and a tournament’s imported totals are not added to them', async () => {
  const { tournament, division, condors, otters, ana } = await nationals();
  await correctGame(
    admin,
    await scheduleGame(admin, division, condors, otters),
    { type: 'result', scoreA: 15, scoreB: 8 },
    {
      type: 'boxScore',
      lines: [{ teamId: condors.id, playerId: ana.id, goals: 4, assists: 2, blocks: null }],
    },
  );
  assert.deepEqual(await rowsAt(`/players/${ana.id}/games`, 'goals', 'blocks', 'imported'), ['4  true']);
  await server.store.write(async (tx) => {
    await tx
      .updateTable('roster_entries')
      .set({ importedGoals: 20 })
      .where('playerId', '=', ana.id)
      .execute();
    for (const { id } of await tx
      .selectFrom('entries')
      .select('id')
      .where('tournamentId', '=', tournament.id)
      .execute())
      touch(tx, 'entry', id);
  });
  const { totals, unknown, rates } = await careerOf(ana);
  assert.deepEqual([totals.goals, totals.assists, unknown, rates.goals], [20, 2, ['blocks'], null]);
});

test('a filter that is not a year or a stage is refused', async () => {
  const { condors, home } = await nationals();
  for (const path of [
    `${home}/medals?fromYear=soon`,
    `${home}/records?toYear=10000`,
    `/teams/${condors.id}/games?stage=pool`,
  ]) {
    await assert.rejects(fan.get(path), { status: 400 });
  }
  assert.deepEqual(await rowsAt(`${home}/medals?fromYear=2021&toYear=2019`, 'name'), []);
});
