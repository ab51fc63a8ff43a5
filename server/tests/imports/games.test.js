import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playGame, setUpGame } from '../support/fixtures.js';
import { csv, openArchive, skipsOf, snapshot } from './support.js';

const CUP = { tournament: 'Harbour Cup', date: '2019' };
const HEADER = 'Home,Away,Home score,Away score';
const gamesIn = async (archive) => archive.gamesOf((await archive.tournaments())[0]);

test('scores, draws, forfeits and bare wins go in, and each other row says why not', async (t) => {
  const archive = await openArchive(t);
  const file = csv(
    HEADER,
    'Otters,Condors,15.0,12',
    'Otters,Herons,11,11',
    'Condors,Herons,W,F',
    'Lynx,Otters,L,W',
    'Lynx,Condors,0,0',
    'Lynx,Herons,,',
    'Lynx,BYE,15,0',
    'Lynx,LYNX,15,3',
    'Lynx,Herons,15,lots',
    'Otters, Jr,Herons,15,3',
  );
  const before = await snapshot(archive.server.store.db);
  const preview = await archive.preview(file, CUP);
  assert.deepEqual(await snapshot(archive.server.store.db), before);

  const report = await archive.upload(file, CUP);
  assert.deepEqual([report.added, report.skipped], [preview.added, preview.skipped]);
  assert.deepEqual([report.added.games, report.added.placings, report.added.players], [4, 0, 0]);
  assert.deepEqual(skipsOf(report), [
    '6 unplayed',
    '7 unplayed',
    '8 bye',
    '9 same_team',
    '10 bad_score',
    '11 extra_cells',
  ]);
  assert.match(report.skipped[4].reason, /lots/);

  const summaries = (await gamesIn(archive)).map(({ teamA, teamB, scoreA, scoreB, outcome, winnerId }) => {
    const winner = [teamA, teamB].find(({ id }) => id === winnerId)?.name ?? 'nobody';
    return `${teamA.name} ${scoreA}-${scoreB} ${teamB.name}: ${winner}${outcome === 'forfeit' ? ' by forfeit' : ''}`;
  });
  assert.deepEqual(summaries.sort(), [
    'Condors 0-0 Herons: Condors by forfeit',
    'Lynx 0-0 Otters: Otters',
    'Otters 11-11 Herons: nobody',
    'Otters 15-12 Condors: Otters',
  ]);
});

test('a repeated game counts once unless it is kept, and a rematch is no repeat', async (t) => {
  const archive = await openArchive(t);
  const file = csv(
    `${HEADER},Pool,Time`,
    'Otters,Condors,15,12,A,09:00',
    'Otters,Condors,15,12,A,09:00',
    'Condors,Otters,12,15,A,',
    'Otters,Condors,15,12,A,16:00',
    'Otters,Condors,15,12,Final,',
  );
  const preview = await archive.preview(file, CUP);
  assert.deepEqual([preview.added.games, skipsOf(preview)], [3, ['3 repeated', '4 other_side']]);
  const choices = { ...CUP, keepRows: [preview.skipped[0].keep] };
  assert.equal((await archive.upload(file, choices)).added.games, 4);
  for (const fields of [choices, CUP]) assert.equal((await archive.upload(file, fields)).added.games, 0);
});

test('a timetable and a bare list of the same games agree in either order', async (t) => {
  const results = csv(`${HEADER},Pool`, 'Otters,Condors,15,12,A', 'Herons,Otters,7,15,A');
  const timetable = csv(
    `Time,${HEADER},Pool,Field`,
    '2019-06-01 09:00:00,Otters,Condors,15,12,A,1',
    '2019-06-02 11:00:00,Herons,Otters,7,15,A,2',
  );
  for (const files of [
    [results, timetable],
    [timetable, results],
  ]) {
    const archive = await openArchive(t);
    for (const file of files) await archive.upload(file, CUP);
    const [{ startDate, endDate }, ...others] = await archive.tournaments();
    assert.deepEqual([startDate, endDate, others], ['2019-06-01', '2019-06-02', []]);
    const slots = (await gamesIn(archive)).map(({ day, time, field }) => [day, time, field].join(' '));
    assert.deepEqual(slots, ['2019-06-01 09:00 1', '2019-06-02 11:00 2']);
  }
});

test('a game scored in the app is never overwritten', async (t) => {
  const archive = await openArchive(t);
  const tournament = { organizationId: archive.id, startDate: '2026-03-01', endDate: '2026-03-02' };
  const { game } = await setUpGame(archive.admin, { tournament });
  await playGame(archive.admin, game, 3, 1);
  const scored = await archive.admin.get(`/games/${game.id}`);

  const report = await archive.upload(csv(HEADER, 'otters,CONDORS,15,2'), {
    tournament: 'Harbour Open',
    date: '2026',
  });
  assert.deepEqual([report.added.games, report.added.teams, skipsOf(report)], [0, 0, ['2 scored_in_app']]);
  assert.deepEqual(await archive.admin.get(`/games/${game.id}`), scored);
});

test('a league that runs over new year is one tournament, and its next season another', async (t) => {
  const archive = await openArchive(t);
  const dates = ['2018-11-20', '2019-01-08', '2019-02-12', '2019-11-19', '2020-01-07'];
  await archive.upload(csv(`Date,${HEADER}`, ...dates.map((date) => `${date},Otters,Condors,15,9`)), {
    tournament: 'Winter',
  });
  const editions = await archive.tournaments();
  assert.deepEqual(
    editions.map(({ name, endDate }) => `${name} ${endDate}`),
    ['Winter 2019 2020-01-07', 'Winter 2018 2019-02-12'],
  );
  assert.ok(editions[0].seriesId && editions[0].seriesId === editions[1].seriesId);
});

test('spirit scores join their games, or give an average when there are none', async (t) => {
  const archive = await openArchive(t);
  const sheets = csv(
    'TeamEvaluated,ByTeam,Rules,Fouls,Fair,Positive,Com',
    'Otters,Condors,2,2,3,2,2',
    'Condors,Otters,2,2,5,2,2',
    'Lynx,Herons,2,2,2,2,2',
    'Lynx,Otters,3,3,3,2,2',
  );
  await archive.upload(csv(HEADER, 'Otters,Condors,15,12'), CUP);
  const report = await archive.upload(sheets, CUP);
  assert.deepEqual([skipsOf(report), report.spiritWithoutGame], [['3 bad_spirit'], 2]);

  const [game] = await gamesIn(archive);
  const { scores } = await archive.admin.get(`/games/${game.id}/spirit`);
  assert.deepEqual(
    scores.map(({ toTeamId, total }) => [toTeamId, total]),
    [[game.teamAId, 11]],
  );
  const { rows } = await archive.admin.get(`/tournaments/${game.tournamentId}/team-stats`);
  assert.equal(rows.find(({ name }) => name === 'Lynx').spirit, 11.5);
  assert.equal((await archive.upload(sheets, CUP)).added.spiritScores, 0);
});

test('a published pool table keeps its order, and can be taken as the final places', async (t) => {
  const archive = await openArchive(t);
  await archive.upload(csv(`${HEADER},Pool`, 'Otters,Condors,15,12,Finals', 'Lynx,Otters,1,15,Finals'), CUP);
  const table = csv('Pool,Standing,Team,Wins', 'Finals,1,Condors,1', 'Finals,2,Otters,0');
  assert.deepEqual((await archive.preview(table, CUP)).finalPoolChoices, ['Finals']);
  await archive.upload(table, { ...CUP, finalPools: ['Finals'] });

  const { poolId } = (await gamesIn(archive)).find(({ teamB }) => teamB.name === 'Condors');
  const { rows } = await archive.admin.get(`/pools/${poolId}/standings`);
  assert.deepEqual(
    rows.map(({ name }) => name),
    ['Condors', 'Otters', 'Lynx'],
  );
  assert.equal((await archive.medals()).find(({ gold }) => gold === 1).name, 'Condors');
});

test('a league of one pool gives its medals, and its undo leaves nothing', async (t) => {
  const archive = await openArchive(t);
  const before = await snapshot(archive.server.store.db);
  const file = csv(
    `Pool,${HEADER}`,
    'League,Otters,Condors,15,9',
    'League,Condors,Herons,15,3',
    'League,Herons,Otters,7,15',
  );
  const report = await archive.upload(file, CUP);
  assert.deepEqual(
    (await archive.medals()).map(({ name, gold, silver, bronze }) => [name, gold, silver, bronze]),
    [
      ['Otters', 1, 0, 0],
      ['Condors', 0, 1, 0],
      ['Herons', 0, 0, 1],
    ],
  );
  await archive.undo(report);
  assert.deepEqual(await snapshot(archive.server.store.db), before);
});
