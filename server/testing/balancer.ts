import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A load balancer on loopback that gives each new connection to the next of the servers. */
export async function startBalancer(urls: () => string[], port = 0) {
  const sockets = new Set<Socket>();
  let turn = 0;
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    const next = new URL(urls()[turn++ % urls().length]);
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    pipeline(socket, connect(Number(next.port), '127.0.0.1'), socket, () => {});
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      sockets.forEach((socket) => socket.destroy());
      await closed;
    },
  };
}
