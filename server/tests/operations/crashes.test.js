import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../../database.js';
import { apiClient } from '../support/api.js';
import { scratchDatabase } from '../support/database.js';
import { gameInHand, idsOf } from '../support/scoring.js';
import { eventually, runCli, spawnServer } from '../support/serverProcess.js';

// CI asks for 100.
const CRASHES = Number(process.env.CRASHES ?? 4);
const GAMES_PER_IMPORT = 2000;
const MAX_GOALS_PER_LIFE = 400;
const msUntilKill = fc.sample(fc.noBias(fc.integer({ min: 0, max: 700 })), { seed: 9, numRuns: CRASHES });

function resultsFile() {
  const rows = Array.from({ length: GAMES_PER_IMPORT }, (_, row) => {
    const cup = Math.floor(row / 100);
    return `Cup ${cup},${1990 + cup}-06-01,North ${row % 10},South ${Math.floor(row / 10) % 10},15,${row % 14}`;
  });
  const form = new FormData();
  form.append('background', 'true');
  form.append(
    'file',
    new Blob([['Tournament,Date,Home,Away,Home score,Away score', ...rows].join('\n')]),
    'results.csv',
  );
  return form;
}

/** Uploads goals until the server dies, and gives those that it acknowledged. */
async function scoreUntilCut({ teamA, goals, upload }) {
  const acknowledged = [];
  while (acknowledged.length < MAX_GOALS_PER_LIFE) {
    const reply = await upload(goals(teamA, 2)).catch(() => null);
    if (!reply) break;
    assert.equal(reply.status, 200);
    acknowledged.push(...reply.body.accepted);
  }
  return acknowledged;
}

async function rowsOf(db, organizationId) {
  const count = async (query) =>
    (await query.select((row) => row.fn.countAll().as('count')).executeTakeFirst()).count;
  const own = (table) => db.selectFrom(table).where('organizationId', '=', organizationId);
  return {
    teams: await count(own('teams')),
    tournaments: await count(own('tournaments')),
    games: await count(own('tournaments').innerJoin('games', 'games.tournamentId', 'tournaments.id')),
  };
}

test(`${CRASHES} kills during uploads and imports lose no acknowledged event and leave no half import`, async (t) => {
  const database = await scratchDatabase();
  let server = await spawnServer(database);
  const store = await openDatabase(database);
  t.after(() => Promise.all([server.stop(), store.close()]).then(database.remove));
  const { token, user } = await server.signIn('organizer@example.org');
  const organizer = () => ({ ...apiClient(server.url, token), user });
  const tally = { acknowledged: 0, done: 0, failed: 0, failedAfterWriting: 0 };

  for (const delay of msUntilKill) {
    const game = await gameInHand(organizer(), { division: { pointCap: 999 } });
    const league = await organizer().post('/admin/organizations', {
      kind: 'league',
      name: 'League',
      country: 'CO',
    });
    const started = await organizer().post(`/admin/organizations/${league.id}/imports`, resultsFile());
    const scoring = scoreUntilCut(game);
    await sleep(delay);
    await server.stop('SIGKILL');
    const acknowledged = await scoring;
    const writtenAtKill = await rowsOf(store.db, league.id);
    server = await spawnServer(database);

    const { events, total } = await server.fan.get(`${game.path}/events`);
    assert.deepEqual(idsOf(events).slice(0, acknowledged.length), acknowledged);
    assert.deepEqual([total % 2, (await server.fan.get(game.path)).scoreA], [0, total]);

    const status = await eventually(async () => {
      const { status } = await organizer().get(`/admin/imports/${started.id}`);
      return ['done', 'failed'].includes(status) && status;
    });
    const whole = { teams: 20, tournaments: 20, games: GAMES_PER_IMPORT };
    assert.deepEqual(
      await rowsOf(store.db, league.id),
      status === 'done' ? whole : { teams: 0, tournaments: 0, games: 0 },
    );
    tally.acknowledged += acknowledged.length;
    tally[status] += 1;
    if (status === 'failed' && writtenAtKill.teams > 0) tally.failedAfterWriting += 1;
  }

  t.diagnostic(JSON.stringify(tally));
  assert.ok(tally.acknowledged > 0);
  const rebuild = await runCli(database, ['rebuild', '--check']);
  assert.equal(rebuild.code, 0, rebuild.stdout + rebuild.stderr);
});
