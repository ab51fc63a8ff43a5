import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A way to the server that can be cut. The browser is not told, as on a sideline with one bar of signal. */
export async function signalTo(test, serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let isCut = false;
  const relay = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    return pipeline(socket, connect(port, hostname), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  test.after(() => {
    cut();
    relay.close();
  });
  return { url: `http://127.0.0.1:${relay.address().port}`, cut, restore: () => (isCut = false) };
}
