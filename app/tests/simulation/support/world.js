import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { scratchFolder } from '../../../../server/tests/support/database.js';
import { startTestServer } from '../../../../server/tests/support/testServer.js';
import { apiClient } from '../../../../server/tests/support/api.js';
import { followGame } from '../../../src/services/live/followGame.js';
import { createLiveSocket } from '../../../src/services/live/liveSocket.js';
import { createLogMirror } from '../../../src/services/live/logMirror.js';
import { startScoreSync } from '../../../src/services/scoring/scoreSync.js';
import { createDisk } from './disk.js';
import { createNetwork } from './network.js';
import { createVirtualTime } from './virtualTime.js';

const SOCKET_GATHERING_MS = 100;

export const idsOf = (events) => events.map((event) => event.id);

/**
 * The real server and the app's real queue, joined by a network and a clock that the test controls.
 * One that is `inMemory` is quicker, and its server cannot restart.
 */
export async function openWorld({ newId = randomUUID, inMemory } = {}) {
  const folders = [inMemory ? { remove() {} } : await scratchFolder()];
  let server = await startTestServer({ database: folders[0] });
  const time = createVirtualTime();
  const { timers } = time;
  const network = createNetwork(() => server.url, send);

  async function send(token, method, url, payload) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await server.app.inject({ method, url, payload, headers });
    return { status: reply.statusCode, body: reply.json() };
  }

  const read = async (path) => (await send(null, 'GET', path)).body;

  async function whileServerIsDown(work) {
    for (const socket of [...network.sockets]) socket.cut();
    await server.close();
    await work?.();
    server = await startTestServer({ database: folders[0] });
  }

  /** An API client that keeps working when the server restarts on another port. */
  function client(token) {
    const verbs = ['get', 'post', 'patch', 'send'].map((verb) => [
      verb,
      (...call) => apiClient(server.url, token)[verb](...call),
    ]);
    return Object.fromEntries(verbs);
  }

  async function signIn(email) {
    const { token, user } = await server.signIn(email);
    return { ...client(token), token, user };
  }

  /** A phone, or with another's `disk` a second tab. `launch()` kills the app and starts it again. */
  async function addPhone(account, { disk = createDisk(), skewMs = 0, online = true, ids = newId } = {}) {
    const link = Object.assign(network.link(account.token), { online });
    let closers = [];
    const phone = { link, disk, launch, open, kill };

    function kill() {
      phone.storage?.cutPowerAfter(0);
      phone.sync?.stop();
      for (const close of closers) close();
      closers = [];
    }

    async function launch(userId = account.user.id) {
      kill();
      phone.live = createLiveSocket({ openSocket: link.openSocket, timers });
      phone.storage = disk.connect();
      phone.sync = await startScoreSync({
        userId,
        storage: phone.storage,
        dropOtherCaches: async () => disk.items.delete('cache'),
        transport: link.transport,
        live: phone.live,
        timers,
        now: () => time.now() + skewMs,
        newId: ids,
      });
      closers.push(phone.storage.watchOthers(phone.sync.takeWriteFromOtherTab));
    }

    function open(gameId) {
      const sheet = phone.sync.sheet(gameId);
      closers.push(sheet.open(link.token));
      return sheet;
    }

    await launch();
    return phone;
  }

  function addFan(gameId) {
    const link = network.link();
    const fan = { link, log: [], live: createLiveSocket({ openSocket: link.openSocket, timers }) };
    const write = (log) => (fan.log = log);
    const mirror = createLogMirror({ gameId, transport: link.transport, timers, read: () => fan.log, write });
    const unfollow = followGame({ gameId, live: fan.live, mirror, onConnection() {} });
    fan.leave = () => [unfollow, mirror.stop].forEach((stop) => stop());
    return fan;
  }

  /** Lets everything that is under way finish, with next to no time passing. */
  async function settle(fateOf) {
    for (let round = 0; round < 2; round++) {
      await network.settle(fateOf);
      time.advance(SOCKET_GATHERING_MS);
    }
    await network.settle(fateOf);
  }

  return {
    time,
    network,
    signIn,
    addPhone,
    addFan,
    settle,
    read,
    serverGame: (gameId) => read(`/games/${gameId}`),
    serverLog: async (gameId) => (await read(`/games/${gameId}/events`)).events,
    restartServer: () => whileServerIsDown(),
    /** Returns the way to put the server back as it is now. */
    async backUpServer() {
      const backup = await scratchFolder();
      folders.push(backup);
      const copy = (from, to) => whileServerIsDown(() => cp(from.dataDir, to.dataDir, { recursive: true }));
      await copy(folders[0], backup);
      return () => copy(backup, folders[0]);
    },
    async close() {
      for (const socket of [...network.sockets]) socket.close();
      await server.close();
      await Promise.all(folders.map((folder) => folder.remove()));
    },
  };
}
