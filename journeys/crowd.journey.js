import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { WebSocket } from 'ws';
import { createLiveSocket } from '../app/src/services/live/liveSocket.js';
import { createRevisionWatch } from '../app/src/services/live/revisionWatch.js';
import { addressOf, readerFor } from '../bench/crowd/phone.js';
import { openScreen, SCREENS, timers } from '../bench/crowd/screens.js';
import { recorder } from '../server/tests/support/fixtures.js';
import { eventually } from '../server/tests/support/serverProcess.js';
import { gameBetween, setUpTeams } from './support/pools.js';
import { openStage } from './support/stage.js';

const QUIET_MS = 1500;
const ignore = () => {};

function canonical(address) {
  const url = new URL(address, 'http://server');
  url.searchParams.sort();
  return url.pathname + url.search;
}

async function browserFan({ device }, account, { screen, tournamentId, gameId }) {
  const phone = await device({ account, serviceWorkers: 'block' });
  const reads = [];
  phone.page.on('request', (request) => {
    const address = canonical(request.url());
    if (/^\/(tournaments|games)\//.test(address)) reads.push(address);
  });
  await phone.open(
    screen === 'game' ? `/app/games/${gameId}` : `/app/tournaments/${tournamentId}?tab=${screen}`,
  );
  await phone.settled();
  return reads;
}

async function benchmarkFan(t, url, seat) {
  const reads = [];
  const revisionWatch = createRevisionWatch();
  const read = readerFor({ url, revisionWatch, count: ignore });
  const getJson = (path, query) => reads.push(canonical(addressOf(path, query))) && read(path, query);
  const socket = createLiveSocket({
    openSocket: () => new WebSocket(`${url.replace('http', 'ws')}/live`),
    timers,
  });
  const live = { subscribe: (...subscription) => t.after(socket.subscribe(...subscription)) };
  // This taste is the stats tab as it opens: points, in every division.
  const fan = { ...seat, taste: 6, getJson, live, revisionWatch };
  await openScreen({ ...fan, saw: ignore, greeted: ignore, fail: assert.ifError });
  return reads;
}

test('the crowd benchmark’s fans make the requests that the app makes in a browser', async (t) => {
  const stage = await openStage(t);
  const organizer = await stage.server.signIn('olga@example.org');
  const { tournament, division, teams } = await setUpTeams(organizer, ['Condors', 'Otters', 'Wolves']);
  const teamIds = Object.values(teams).map(({ id }) => id);
  const pool = await organizer.post('/admin/pools', { divisionId: division.id, name: 'Pool A', teamIds });
  await organizer.post(`/admin/pools/${pool.id}/round-robin`, {
    startTime: new Date().toISOString(),
    fields: ['1'],
    roundMinutes: 900,
    scorekeeperIds: [organizer.user.id],
  });
  const { id: gameId } = await gameBetween(organizer, tournament, 'Condors', 'Otters');
  const record = recorder();
  const upload = (...event) => organizer.post(`/games/${gameId}/events`, { events: [record(...event)] });
  await upload('pullStart', { teamId: teams.Otters.id, ratio: 'W4' });

  // Signed in, so that no read is answered from the page that the server sent.
  const account = await stage.server.signIn('fan@example.org');
  const [real, simulated] = [{}, {}];
  for (const screen of SCREENS) {
    const seat = { screen, tournamentId: tournament.id, gameId };
    real[screen] = await browserFan(stage, account, seat);
    simulated[screen] = await benchmarkFan(t, stage.server.url, seat);
  }

  const listed = (fans) =>
    Object.entries(fans)
      .flatMap(([screen, reads]) => reads.map((read) => `${screen} ${read}`))
      .sort();
  async function readsAfter(write) {
    await write();
    await sleep(QUIET_MS);
    await eventually(() => isDeepStrictEqual(listed(simulated), listed(real))).catch(ignore);
    const reads = listed(real);
    assert.deepEqual(listed(simulated), reads);
    for (const held of [real, simulated].flatMap(Object.values)) held.length = 0;
    return reads.map((read) => read.replace(/ .*\/(\w+).*/, ' $1'));
  }
  await readsAfter(ignore);
  assert.deepEqual(await readsAfter(() => upload('goal', { teamId: teams.Condors.id })), ['stats leaders']);
  const afterResult = await readsAfter(() => upload('end'));
  assert.deepEqual(
    afterResult.filter((read) => !read.startsWith('game')),
    ['bracket bracket', 'pools standings', 'stats leaders'],
  );
});
