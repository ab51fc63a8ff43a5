import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLiveSocket } from '../../src/services/live/liveSocket.js';
import { nextBatch } from '../../src/services/scoring/batch.js';
import { createVirtualTime } from './support/virtualTime.js';

/** A queue of goals in which each `true` undoes the latest one still standing. */
function queueOf(steps) {
  const standing = [];
  return steps.map((undoes, id) => {
    if (undoes && standing.length > 0) return { id, type: 'undo', targetEventId: standing.pop() };
    standing.push(id);
    return { id, type: 'goal' };
  });
}

test('batches empty any queue, at most 500 at a time, and never part a goal from its undo', () => {
  const steps = fc.array(fc.boolean(), { minLength: 400, maxLength: 1600, size: 'max' });
  const property = fc.property(steps.map(queueOf), (queue) => {
    for (let pending = queue; pending.length > 0;) {
      const batch = nextBatch(pending);
      const sentIds = new Set(batch.map(({ id }) => id));
      assert.ok(batch.length <= 500 && batch[0] === pending[0]);
      for (const undo of pending.filter(({ type }) => type === 'undo')) {
        assert.equal(sentIds.has(undo.id), sentIds.has(undo.targetEventId));
      }
      pending = pending.filter(({ id }) => !sentIds.has(id));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});

function socketBench() {
  const time = createVirtualTime();
  const sockets = [];
  function openSocket() {
    const socket = {
      sent: [],
      send: (text) => socket.sent.push(JSON.parse(text)),
      close: () => (socket.closed = true),
    };
    sockets.push(socket);
    return socket;
  }
  return { time, sockets, live: createLiveSocket({ openSocket, timers: time.timers }) };
}

test('one socket serves every listener, each hearing only its own subject, and closes after the last', () => {
  const { live, sockets } = socketBench();
  const heard = { game: [], tournament: [] };
  const leaveGame = live.subscribe({ gameId: 'g' }, ({ type }) => heard.game.push(type));
  const leaveTournament = live.subscribe({ tournamentId: 't' }, ({ type }) => heard.tournament.push(type));
  const [socket] = sockets;
  socket.onopen();
  for (const message of [
    { type: 'event', event: { gameId: 'g' } },
    { type: 'state', gameId: 'other' },
    { type: 'game', gameId: 'g', tournamentId: 't' },
  ]) {
    socket.onmessage({ data: JSON.stringify(message) });
  }
  assert.deepEqual(heard, { game: ['connected', 'event'], tournament: ['connected', 'game'] });

  leaveGame();
  assert.deepEqual([socket.sent.at(-1), socket.closed], [{ type: 'unsub', gameId: 'g' }, undefined]);
  leaveTournament();
  assert.deepEqual([sockets.length, socket.closed], [1, true]);
});

test('a socket that goes silent is replaced, and the new one subscribes again', () => {
  const { live, sockets, time } = socketBench();
  live.subscribe({ gameId: 'g' }, () => {}, 'token');
  sockets[0].onopen();
  time.advance(25_000 + 10_000 + 1_999);
  assert.deepEqual([sockets.length, sockets[0].closed], [1, true]);
  time.advance(1);
  sockets[1].onopen();
  assert.deepEqual(sockets[1].sent, [{ type: 'sub', gameId: 'g', token: 'token' }]);
});
