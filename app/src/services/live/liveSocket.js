import { backoffDelay } from './retrier.js';

const PING_AFTER_MS = 25_000;
const ANSWER_WITHIN_MS = 10_000;

const isAbout = (message, topic) =>
  topic.gameId
    ? !message.tournamentId && (message.event ?? message).gameId === topic.gameId
    : message.tournamentId === topic.tournamentId;

const isSameTopic = (a, b) => a.gameId === b.gameId && a.tournamentId === b.tournamentId;

/**
 * One socket for every game and tournament on screen, open only while someone listens.
 * Besides the server's messages, listeners get `{type: 'connected'}` and `{type: 'disconnected'}`.
 */
export function createLiveSocket({ openSocket, timers, extraDelay = () => 0 }) {
  const subscriptions = new Set();
  let socket = null;
  let connected = false;
  let attempts = 0;
  let timer = null;

  const send = (message) => socket.send(JSON.stringify(message));

  function after(delay, action) {
    timers.clearTimeout(timer);
    timer = timers.setTimeout(action, delay);
  }

  function announce({ topic, token, listener }) {
    send({ type: 'sub', ...topic, token: token ?? undefined });
    listener({ type: 'connected' });
  }

  function close() {
    timers.clearTimeout(timer);
    connected = false;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function drop() {
    close();
    attempts += 1;
    after(backoffDelay(attempts) + extraDelay(), connect);
    for (const { listener } of subscriptions) listener({ type: 'disconnected' });
  }

  // A phone that walks out of range gets no close event, so silence has to count as one.
  function probe() {
    send({ type: 'ping' });
    after(ANSWER_WITHIN_MS, drop);
  }

  function receive({ data }) {
    const message = JSON.parse(data);
    attempts = 0;
    after(PING_AFTER_MS, probe);
    for (const { topic, listener } of subscriptions) if (isAbout(message, topic)) listener(message);
  }

  function connect() {
    close();
    socket = openSocket();
    socket.onopen = () => {
      connected = true;
      after(PING_AFTER_MS, probe);
      for (const subscription of [...subscriptions]) announce(subscription);
    };
    socket.onmessage = receive;
    socket.onerror = () => {}; // A close always follows.
    socket.onclose = drop;
    after(ANSWER_WITHIN_MS, drop);
  }

  /** `topic` is `{gameId}` or `{tournamentId}`; a token is needed only for a draft. Returns the way out. */
  function subscribe(topic, listener, token) {
    const subscription = { topic, listener, token };
    subscriptions.add(subscription);
    if (connected) announce(subscription);
    else if (!socket) connect();

    return () => {
      subscriptions.delete(subscription);
      const stillWanted = [...subscriptions].some((other) => isSameTopic(other.topic, topic));
      if (subscriptions.size === 0) close();
      else if (connected && !stillWanted) send({ type: 'unsub', ...topic });
    };
  }

  /** The network or the app has come back: check the socket, or reopen it, without waiting. */
  function wake() {
    if (connected) probe();
    else if (subscriptions.size > 0) connect();
  }

  return { subscribe, wake };
}
