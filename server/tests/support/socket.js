import { once } from 'node:events';
import { WebSocket } from 'ws';
import { eventually } from './serverProcess.js';

/** Opens the live socket, subscribes, and resolves once the server has answered. `messages` grows as they come. */
export async function follow(url, subscription) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'sub', ...subscription }));
  await once(socket, 'message');
  return {
    socket,
    messages,
    seen: (matches) => eventually(() => messages.find(matches), matches.toString()),
  };
}
