import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PROJECTIONS } from '../../history/projection/tables.js';
import { rebuildHistory } from '../../rebuild/rebuild.js';
import { recorder } from '../support/fixtures.js';
import {
  correctGame,
  foundOrganization,
  foundTeam,
  holdEdition,
  registerPlayer,
  winThrough,
} from '../support/history.js';
import { runCli } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const { db } = server.store;
const admin = await server.signIn('admin@example.org');
const several = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function newWorld() {
  const federation = await foundOrganization(admin);
  const clubs = await several(2, () => foundOrganization(admin, 'club'));
  return {
    clubs,
    editions: await several(3, (index) => holdEdition(admin, federation, 2010 + index)),
    teams: await several(6, (index) => foundTeam(admin, `Team ${index}`, { clubId: clubs[index]?.id })),
    players: await several(8, (index) => registerPlayer(admin, `Player ${index}`)),
    games: [],
    merges: [],
  };
}

const at = (list, number) => list[number % list.length];
const onGame = (change) => (world, a, b) => world.games.length > 0 && change(at(world.games, a), b);
const mergeOf = (kind) => async (world, a, b) => {
  const [keepId, mergeId] = [a, b].map((number) => at(world[`${kind}s`], number).id);
  world.merges.push(await admin.post('/admin/merges', { kind, keepId, mergeId }));
};
const playing = (end) => async (world, a, b, c) => {
  const sides = [at(world.teams, a), at(world.teams, b)];
  const credit = { scorer: at(world.players, a + c), thrower: at(world.players, b), goals: c % 4, end };
  world.games.push(await winThrough(admin, at(world.editions, c).division, sides, credit));
};

const STEPS = {
  finishGame: playing(true),
  finishAnother: playing(true),
  startGame: playing(false),
  undo: onGame((game, number) => {
    const undo = recorder('phone', 100 + number)('undo', { targetEventId: at(game.events, number).id });
    return admin.post(`/games/${game.id}/events`, { events: [undo] });
  }),
  overlap: onGame((game) =>
    admin.post(`/games/${game.id}/events`, { events: [recorder('other')('goal', { teamId: game.teamBId })] }),
  ),
  voidEvent: onGame((game, number) =>
    correctGame(admin, game, { type: 'undo', targetEventId: at(game.events, number).id }),
  ),
  rule: onGame((game, number) => {
    const verdicts = [
      { type: 'result', scoreA: 3, scoreB: number % 6 },
      { type: 'forfeit', teamId: game.teamAId },
      { type: 'cancel' },
      { type: 'end' },
    ];
    return correctGame(admin, game, at(verdicts, number));
  }),
  place: (world, a, b) => {
    const game = at(world.games, a);
    const places = [{ teamId: game?.teamAId, place: 1 + (b % 3) }];
    return game && admin.put(`/admin/divisions/${game.divisionId}/placings`, { places });
  },
  refile: (world, a, b) =>
    admin.patch(
      `/admin/tournaments/${at(world.editions, a).tournament.id}`,
      at(
        [
          { status: 'draft' },
          { status: 'live' },
          { status: 'finished' },
          { season: '2010' },
          { seriesName: 'Cup' },
        ],
        b,
      ),
    ),
  moveTeam: (world, a, b) =>
    admin.patch(`/admin/teams/${at(world.teams, a).id}`, { clubId: at(world.clubs, b).id }),
  mergePlayers: mergeOf('player'),
  mergeTeams: mergeOf('team'),
  unmerge: (world, a) =>
    world.merges.length > 0 &&
    admin.delete(`/admin/merges/${world.merges.splice(a % world.merges.length, 1)[0].id}`),
};

test('after any games, undos, corrections, merges and unmerges, the stored totals equal a full rebuild', async () => {
  const succeeded = new Set();
  const number = fc.noBias(fc.nat(99));
  const step = fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(STEPS))), number, number, number);
  const property = fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
    const world = await newWorld();
    for (const [name, ...numbers] of steps) {
      try {
        if ((await STEPS[name](world, ...numbers)) !== false) succeeded.add(name);
      } catch (error) {
        // A refusal is one of the sequences under test.
        if (![400, 409].includes(error.status)) throw error;
      }
    }
    assert.deepEqual(await rebuildHistory(server.store), { differences: {}, examples: [] });
  });
  await fc.assert(property, { seed: 3, numRuns: Number(process.env.REBUILD_RUNS ?? 10), endOnFailure: true });
  assert.deepEqual([...succeeded].sort(), Object.keys(STEPS).sort());
});

test('the rebuild command reports damage in every layer, and repairs it', async () => {
  const world = await newWorld();
  await STEPS.finishGame(world, 0, 1, 3);
  const everything = () =>
    Promise.all(
      PROJECTIONS.map(({ name, key }) =>
        key.reduce((query, column) => query.orderBy(column), db.selectFrom(name).selectAll()).execute(),
      ),
    );
  const sound = await everything();

  await db.updateTable('games').set({ scoreA: 40 }).where('id', '=', world.games[0].id).execute();
  await db.deleteFrom('game_lines').where('gameId', '=', world.games[0].id).execute();
  for (const { name } of PROJECTIONS) await db.deleteFrom(name).execute();
  await db.insertInto('leader_totals').values({ scope: 'gone', playerId: 'nobody', goals: 9 }).execute();

  const checked = await runCli(server.database, ['rebuild', '--check']);
  assert.equal(checked.code, 1);
  assert.match(checked.stdout, /games: 1\n\s+game_lines: 4\n[^]*leader_totals: 1\n/);
  assert.match((await runCli(server.database, ['rebuild'])).stdout, /were put right/);
  assert.deepEqual(await everything(), sound);
  assert.match((await runCli(server.database, ['rebuild', '--check'])).stdout, /Every total matches/);
});
