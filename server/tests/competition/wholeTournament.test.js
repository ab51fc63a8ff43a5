import { parse } from 'csv-parse/sync';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recorder, setUpDivision, setUpTeam } from '../support/fixtures.js';
import {
  correct,
  enterResult,
  pairing,
  placesOf,
  serverWithOrganizer,
  setUpPool,
  slotsOf,
} from './support.js';

// Strongest first. The stronger team wins every game as it is first recorded.
const NAMES = [
  'Águilas',
  'Бриз',
  'Cóndores',
  'Düsenjäger',
  'Erizos',
  'Fénix',
  'Garzas',
  'Halcones',
  'Iguanas',
  'Jaguares',
  'Koalas',
  'Łosie',
  'Mantas',
  'Ñandúes',
  'Orcas',
  'Pumas',
];

const TO_DO = [
  'needsReview',
  'unassigned',
  'refusedEvents',
  'clashes',
  'missingSpirit',
  'flaggedSlots',
  'stalledSlots',
  'unsettledPools',
];

const { organizer, fan } = await serverWithOrganizer();
const federation = await organizer.post('/admin/organizations', {
  kind: 'federation',
  name: 'Federación',
  country: 'CO',
});
const { tournament, division } = await setUpDivision(organizer, {
  tournament: { name: 'Campeonato Nacional', organizationId: federation.id, timeZone: 'America/Bogota' },
});
const teams = [];
for (const name of NAMES) teams.push(await setUpTeam(organizer, division, name));
const team = Object.fromEntries(teams.map((each) => [each.name, each]));

/** 15–9 to the stronger team. Each side's first woman scores every goal, from its first man. */
async function play(game) {
  const [winner, loser] = teams.filter(({ id }) => id === game.teamAId || id === game.teamBId);
  const record = recorder();
  const lineOf = ({ id, women, men }) =>
    record('line', { teamId: id, playerIds: [...women.slice(0, 4), ...men.slice(0, 3)] });
  const goals = ({ id, women, men }, count) =>
    Array.from({ length: count }, () => record('goal', { teamId: id, scorerId: women[0], assistId: men[0] }));
  const events = [
    record('pullStart', { teamId: loser.id, ratio: 'W4' }),
    lineOf(winner),
    lineOf(loser),
    record('block', { teamId: loser.id, playerIds: [loser.women[1]] }),
    ...goals(loser, 9),
    ...goals(winner, 15),
  ];
  await organizer.post(`/games/${game.id}/events`, { events });

  for (const [from, to] of [
    [winner, loser],
    [loser, winner],
  ]) {
    const marks = { rules: 2, fouls: 2, fairness: 2, attitude: to === team.Orcas ? 4 : 2, communication: 2 };
    await organizer.post(`/games/${game.id}/spirit`, {
      fromTeamId: from.id,
      ...marks,
      comment: 'In confidence',
    });
  }
}

const inRound = async (round) => (await slotsOf(fan, tournament)).filter((slot) => slot.round === round);

test('four pools play out, with one forfeit, and fill the quarter-finals', async () => {
  const pools = [];
  for (const [index, letter] of [...'ABCD'].entries()) {
    const teamIds = teams.filter((_, strength) => strength % 4 === index).map(({ id }) => id);
    pools.push(await setUpPool(organizer, division, `Pool ${letter}`, teamIds));
  }
  await organizer.post(`/tournaments/${tournament.id}/bracket/seed`, {
    advancePerPool: 2,
    placement: 'third',
    startTime: '2026-06-07T09:00',
    fields: ['1', '2', '3', '4'],
    scorekeeperIds: [organizer.user.id],
  });

  for (const game of pools.flatMap(({ games }) => games)) {
    const givenUp = [team.Pumas, team.Łosie].every(({ id }) => [game.teamAId, game.teamBId].includes(id));
    await (givenUp ? correct(organizer, game, { type: 'forfeit', teamId: team.Pumas.id }) : play(game));
  }
  const { rows } = await fan.get(`/pools/${pools[3].id}/standings`);
  assert.deepEqual(
    rows.map((row) => [row.name, row.wins, row.losses, row.pointsFor]),
    [
      ['Düsenjäger', 3, 0, 45],
      ['Halcones', 2, 1, 39],
      ['Łosie', 1, 2, 18],
      ['Pumas', 0, 3, 18],
    ],
  );
  assert.deepEqual((await inRound(1)).map(pairing), [
    'Águilas v Fénix',
    'Düsenjäger v Garzas',
    'Бриз v Erizos',
    'Cóndores v Halcones',
  ]);
});

test('a corrected quarter-final changes a semi-final, and the bracket gives every place', async () => {
  const quarterFinals = await inRound(1);
  for (const { game } of quarterFinals) await play(game);
  assert.deepEqual((await inRound(2)).map(pairing), ['Águilas v Düsenjäger', 'Бриз v Cóndores']);
  await enterResult(organizer, quarterFinals[3].game, 14, 15);
  assert.deepEqual((await inRound(2)).map(pairing), ['Águilas v Düsenjäger', 'Бриз v Halcones']);

  for (const round of [2, 3]) for (const { game } of await inRound(round)) await play(game);
  assert.deepEqual(await placesOf(fan, tournament), [
    '1 Águilas',
    '2 Бриз',
    '3 Düsenjäger',
    '4 Halcones',
    ...['Cóndores', 'Erizos', 'Fénix', 'Garzas'].map((name) => `5 ${name}`),
    ...['Iguanas', 'Jaguares', 'Koalas', 'Łosie'].map((name) => `9 ${name}`),
    ...['Mantas', 'Ñandúes', 'Orcas', 'Pumas'].map((name) => `13 ${name}`),
  ]);

  await organizer.post('/admin/awards', {
    tournamentId: tournament.id,
    playerId: team.Águilas.women[0],
    title: 'MVP',
    medal: 'gold',
  });
  await organizer.patch(`/admin/tournaments/${tournament.id}`, { status: 'finished' });
  const { counts, ...dashboard } = await organizer.get(`/admin/tournaments/${tournament.id}/dashboard`);
  assert.deepEqual(counts, { scheduled: 0, live: 0, final: 32, cancelled: 0 });
  assert.deepEqual(
    TO_DO.flatMap((list) => dashboard[list]),
    [],
  );
});

test('the report holds the results, standings, placings, stats, spirit and awards', async () => {
  const csv = await fan.get(`/tournaments/${tournament.id}/report.csv`);
  const lines = parse(csv, { bom: true }).map((cells) => cells.join('|').replace(/\|+$/, ''));
  const firstRowOf = (title) => lines[lines.indexOf(title) + 2];

  assert.equal(firstRowOf('Mixed · Final placings'), '1|Águilas');
  assert.equal(firstRowOf('Mixed · Pool B · Standings'), '1|Бриз|3|3|0|0|45|27|18');
  assert.equal(firstRowOf('Mixed · Spirit of the Game'), '1|Orcas|3|2|2|2|4|2|12');
  assert.equal(firstRowOf('Mixed · Team stats'), 'Águilas|6|6|0|0|90|54|36|90|0');
  assert.equal(firstRowOf('Mixed · Player stats'), 'Ana Águilas|Águilas|90|0|0|6');
  assert.equal(firstRowOf('Awards'), 'MVP|Gold|Ana Águilas|Águilas');
  assert.ok(lines.includes('2026-06-07 09:00|4|Quarter-final|Cóndores|14|15|Halcones'));
  assert.ok(lines.includes('2026-06-07 12:00|1|Final|Águilas|15|9|Бриз'));
  assert.equal(lines.filter((line) => line.endsWith('|Forfeited by Pumas')).length, 1);
  assert.doesNotMatch(csv.toString(), /In confidence|Provisional/);

  const pdf = await fan.get(`/tournaments/${tournament.id}/report.pdf`);
  assert.equal(pdf.subarray(0, 5).toString(), '%PDF-');
});

test('the history pages tell the same story', async () => {
  const medals = await fan.get(`/organizations/${federation.id}/medals`);
  assert.deepEqual(
    medals.rows.map(({ name, gold, silver, bronze }) => [name, gold, silver, bronze]),
    [
      ['Águilas', 1, 0, 0],
      ['Бриз', 0, 1, 0],
      ['Düsenjäger', 0, 0, 1],
    ],
  );
  const [edition] = (await fan.get(`/organizations/${federation.id}/tournaments`)).tournaments;
  assert.deepEqual(
    edition.podium.map(({ name }) => name),
    ['Águilas', 'Бриз', 'Düsenjäger'],
  );

  const recordOf = async ({ id }) => {
    const { games, wins, losses, spirit } = (await fan.get(`/teams/${id}`)).totals;
    return [games, wins, losses, spirit];
  };
  assert.deepEqual(await recordOf(team.Cóndores), [4, 3, 1, 10]);
  assert.deepEqual(await recordOf(team.Pumas), [3, 0, 3, 10]);
  assert.deepEqual(await recordOf(team.Orcas), [3, 0, 3, 12]);

  const player = await fan.get(`/players/${team.Águilas.women[0]}`);
  assert.deepEqual(player.totals, { goals: 90, assists: 0, blocks: 0, gamesPlayed: 6 });
  assert.deepEqual(
    player.awards.map(({ title, tournamentName }) => [title, tournamentName]),
    [['MVP', 'Campeonato Nacional']],
  );
  const leaders = await fan.get(`/organizations/${federation.id}/leaders?stat=assists`);
  assert.deepEqual([leaders.rows[0].name, leaders.rows[0].assists], ['Hugo Águilas', 90]);
});
