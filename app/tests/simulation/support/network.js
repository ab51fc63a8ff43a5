import { once } from 'node:events';
import { setImmediate as settleCallbacks } from 'node:timers/promises';
import WebSocket from 'ws';

const failure = (status, body) => Object.assign(new Error(`Status ${status}`), { status, body });

/** A real socket whose traffic moves only on `pump()`, so that a run repeats exactly. */
function createPumpedSocket(serverUrl, onGone) {
  const outgoing = [];
  const incoming = [];
  let real = null;
  let closed = false;

  function close() {
    closed = true;
    real?.terminate();
    onGone();
  }

  function cut() {
    close();
    socket.onclose?.();
  }

  async function exchange() {
    if (!real) {
      real = new WebSocket(`${serverUrl().replace('http', 'ws')}/live`);
      real.on('message', (data) => incoming.push(String(data)));
      await once(real, 'open');
      socket.onopen?.();
    }
    // The server answers in order, so the pong to one more ping means that everything before it has come.
    const texts = [...outgoing.splice(0), '{"type":"ping"}'];
    const count = (list, word) => list.filter((text) => text.includes(`"${word}"`)).length;
    for (const text of texts) real.send(text);
    while (count(incoming, 'pong') < count(texts, 'ping')) await once(real, 'message');
    for (const data of incoming.splice(0)) if (!closed) socket.onmessage?.({ data });
  }

  const socket = { send: (text) => outgoing.push(text), close, cut, pump: async () => closed || exchange() };
  return socket;
}

/** Carries requests and sockets between devices and a real server, when and how a test says. */
export function createNetwork(serverUrl, send) {
  const requests = [];
  const replies = [];
  const sockets = new Set();

  const perform = ({ link, method, path, body }) => send(link.token, method, path, body);
  const answer = (request, { status, body }) =>
    status < 400 ? request.resolve(body) : request.reject(failure(status, body));

  const FATES = {
    deliver: async (request) => answer(request, await perform(request)),
    drop: (request) => request.reject(failure(0)),
    busy: (request) => request.reject(failure(429, { error: { code: 'rate_limited' } })),
    broken: (request) => request.reject(failure(503, { error: { code: 'unavailable' } })),
    portal: (request) => (request.body ? request.resolve('<html>Log in</html>') : FATES.drop(request)),
    async repeat(request) {
      await perform(request);
      await FATES.deliver(request);
    },
    async loseReply(request) {
      await perform(request);
      FATES.drop(request);
    },
    async delayReply(request) {
      const reply = await perform(request);
      replies.push(() => answer(request, reply));
    },
  };

  async function carry(request, fate) {
    requests.splice(requests.indexOf(request), 1);
    await FATES[request.link.online ? fate : 'drop'](request);
    await settleCallbacks();
  }

  async function pump(socket) {
    await (socket.link.online ? socket.pump() : socket.cut());
    await settleCallbacks();
  }

  /** One device's way onto the network. Set `online` or `token` on it at any time. */
  function link(token) {
    const call = (method, path, body) =>
      new Promise((resolve, reject) => requests.push({ link: own, method, path, body, resolve, reject }));
    const own = {
      token,
      online: true,
      transport: {
        getGame: (gameId) => call('GET', `/games/${gameId}`),
        getEvents: (gameId, afterSeq) => call('GET', `/games/${gameId}/events?afterSeq=${afterSeq}`),
        getAssignedGames: (offset) => call('GET', `/me/games?offset=${offset}`),
        postEvents: (gameId, events) => call('POST', `/games/${gameId}/events`, { events }),
      },
      openSocket() {
        const socket = createPumpedSocket(serverUrl, () => sockets.delete(socket));
        sockets.add(Object.assign(socket, { link: own }));
        return socket;
      },
    };
    return own;
  }

  /** Carries everything until nothing is left. `fateOf(request)` may name another fate than delivery. */
  async function settle(fateOf = () => 'deliver') {
    do {
      for (const reply of replies.splice(0)) reply();
      await settleCallbacks();
      while (requests.length > 0) await carry(requests[0], fateOf(requests[0]));
      for (const socket of [...sockets]) await pump(socket);
    } while (requests.length + replies.length > 0);
  }

  return { requests, replies, sockets, fates: Object.keys(FATES), link, carry, pump, settle };
}
