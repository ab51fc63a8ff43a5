import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { recorder, setUpDivision, setUpTeam } from '../server/tests/support/fixtures.js';
import { correctGame, enterPodium, foundOrganization } from '../server/tests/support/history.js';
import { handsOn } from './support/forms.js';
import { openStage } from './support/stage.js';

const WEEK_MINUTES = 7 * 24 * 60;
const dayFromNow = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** The side that pulls first wins 3–1, with two breaks and a hold. Its first player is on for every point. */
function scoreWithLines(admin, game, [winner, loser]) {
  const record = recorder();
  const point = ({ id, playerIds }) => [
    ...[winner, loser].map((team) =>
      record('line', { teamId: team.id, playerIds: team.playerIds.slice(0, 7) }),
    ),
    record('goal', { teamId: id, scorerId: playerIds[0], assistId: playerIds[1] }),
  ];
  const pull = record('pullStart', { teamId: winner.id });
  const events = [pull, ...[winner, winner, loser, winner].flatMap(point), record('end')];
  return admin.post(`/games/${game.id}/events`, { events });
}

/** A league with two old podiums, and a season of weekly games with return games, of which one is played. */
async function stageLeague(server) {
  const admin = await server.signIn('admin@example.org');
  const league = await foundOrganization(admin, 'league', 'Valley League');
  await enterPodium(admin, league, 2010, { Herons: 1, Lynxes: 2 });
  await enterPodium(admin, league, 2015, { Lynxes: 1, Wasps: 2 });
  const { division } = await setUpDivision(admin, {
    tournament: {
      name: 'Winter Season',
      startDate: dayFromNow(-7),
      endDate: dayFromNow(60),
      organizationId: league.id,
    },
    division: { name: 'Open', type: 'open' },
  });
  const teams = [];
  for (const name of ['Condors', 'Otters', 'Pumas']) teams.push(await setUpTeam(admin, division, name));
  const pool = await admin.post('/admin/pools', {
    divisionId: division.id,
    name: 'A',
    teamIds: teams.map(({ id }) => id),
  });
  const timetable = { startTime: `${dayFromNow(-7)}T19:00`, fields: ['1'], scorekeeperIds: [admin.user.id] };
  await admin.post(`/admin/pools/${pool.id}/round-robin`, {
    ...timetable,
    legs: 2,
    roundMinutes: WEEK_MINUTES,
  });
  const { games } = await admin.get(`/tournaments/${division.tournamentId}/games`);
  const sides = [games[0].teamAId, games[0].teamBId].map((teamId) => teams.find(({ id }) => id === teamId));
  await scoreWithLines(admin, games[0], sides);
  return { admin, league, games, winner: sides[0], loser: sides[1] };
}

for (const [width, options] of Object.entries({ 360: { small: true }, 1366: { laptop: true } })) {
  test(`at ${width} pixels, a fan follows a league, narrows its history and takes the tables away`, async (t) => {
    const stage = await openStage(t);
    const { admin, league, games, winner, loser } = await stageLeague(stage.server);
    const device = await stage.device(options);
    const { page, sees } = device;
    const { tab, choose, select, seesRow } = handsOn(device);
    async function download() {
      const button = page.getByRole('button', { name: 'Download as CSV' });
      const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
      return parse(await readFile(await file.path()), { bom: true, columns: true });
    }
    const cells = (rows, ...headings) => rows.map((row) => headings.map((heading) => row[heading]).join(' '));

    await device.open(`/app/organizations/${league.id}`);
    await seesRow('1', winner.name, '\\+2');
    await sees('Next fixtures');
    await sees('Latest results');
    await device.shot(`league-${width}`);
    await correctGame(admin, games[1], { type: 'result', scoreA: 15, scoreB: 0 });
    await seesRow('15$');
    await tab('Fixtures');
    assert.equal((await download()).length, 4);
    await tab('Standings');
    assert.deepEqual(cells(await download(), 'Rank'), ['1', '2', '3']);

    await tab('Medals');
    await seesRow('Herons');
    await select('From year', 'From 2012');
    await page.getByRole('row').filter({ hasText: 'Herons' }).waitFor({ state: 'detached' });
    assert.deepEqual(cells(await download(), 'Name', 'Gold', 'Silver'), ['Lynxes 1 0', 'Wasps 0 1']);
    await device.shot(`medals-${width}`);
    await tab('Records');
    assert.deepEqual(cells(await download(), 'Record', 'Name').slice(0, 1), ['Most titles Lynxes']);
    await tab('Leaders');
    await choose('Breaks');
    await sees(`Ana ${winner.name}`);
    assert.deepEqual(cells(await download(), 'Breaks'), Array(7).fill('2'));

    await device.open(`/app/players/${winner.playerIds[0]}`);
    await sees(/^3\s*On defence$/);
    await tab('Games');
    if (!options.laptop) await choose('Points played');
    await seesRow(loser.name, '1', '3', '1', '2');
    await device.shot(`game-log-${width}`);
    const points = ['Offence points', 'Defence points', 'Holds', 'Breaks'];
    assert.deepEqual(cells(await download(), ...points), ['1 3 1 2']);

    await device.open(`/app/teams/${winner.id}/against/${loser.id}`);
    assert.deepEqual(cells(await download(), 'Result', ...points), ['Won 1 3 1 2']);
    await select('Games', 'Finals');
    await sees('No games on record');
  });
}
