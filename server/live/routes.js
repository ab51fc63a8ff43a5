import websocket from '@fastify/websocket';
import { described } from '../http/route.js';
import { LOGS_REWRITTEN } from '../scoring/log.js';
import { createAudiences } from './audiences.js';
import { Follower } from './follower.js';
import { createGreeter } from './greetings.js';
import { Outbox } from './outbox.js';

const MAX_MESSAGE_BYTES = 1024;
const SOCKETS_PER_TURN = 128;
const HEARTBEAT_MS = 30_000;
const MAX_MESSAGES_PER_HEARTBEAT = 600;
const [POLICY_VIOLATION, SERVICE_RESTART] = [1008, 1012];

export default async function liveRoutes(app) {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: 2000 },
    // `ws` has already closed the socket with the reason; a client's fault is not the server's to log.
    errorHandler: () => {},
  });
  const pulses = new Map();
  const turn = app.crowd.lane({ perTurn: SOCKETS_PER_TURN });
  const stage = { audiences: createAudiences(app.hub), greet: createGreeter(app), log: app.log };

  app.get('/live', described('The live WebSocket', {}, { websocket: true }), (socket, request) => {
    const follower = new Follower(stage, new Outbox(socket, request.raw.socket, turn));
    const pulse = { answered: true, messages: 0 };
    pulses.set(socket, pulse);
    socket.on('pong', () => (pulse.answered = true));
    socket.on('message', (data) => {
      if (++pulse.messages > MAX_MESSAGES_PER_HEARTBEAT) socket.close(POLICY_VIOLATION, 'Too many messages');
      else follower.receive(data);
    });
    socket.on('close', () => {
      pulses.delete(socket);
      follower.leave();
    });
  });

  const heartbeat = setInterval(() => {
    for (const [socket, pulse] of pulses) {
      if (pulse.answered) turn().then(() => socket.ping());
      else socket.terminate();
      Object.assign(pulse, { answered: false, messages: 0 });
    }
  }, HEARTBEAT_MS).unref();
  app.addHook('onClose', async () => clearInterval(heartbeat));

  // The notice can come just after its revision, under which a remembered log may have been served.
  app.hub.subscribe(LOGS_REWRITTEN, app.revisions.lapseAll);
  // Clients catch up when they reconnect.
  app.hub.onGap(() => pulses.forEach((_, socket) => socket.close(SERVICE_RESTART)));
}
