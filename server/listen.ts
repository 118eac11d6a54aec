import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { waitAtMost } from './services/background';
import type { Settings } from './settings';

/** Long enough for a plan by the model, and within the 30 s that supervisors tend to allow. */
const DRAIN_MS = 20_000;
/** Beyond the 60 s for which load balancers tend to reuse a connection. */
const KEEP_ALIVE_MS = 65_000;

export interface Listening {
  url: string;
  /** Takes no more connections, and lets the requests that have begun finish. */
  close(): Promise<void>;
}

export async function listen(app: RequestListener, { PORT, HOST }: Settings): Promise<Listening> {
  const unanswered = new Set<ServerResponse>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    if (!server.listening) response.shouldKeepAlive = false;
    unanswered.add(response.once('close', () => unanswered.delete(response)));
    app(request, response);
  });
  await once(server.listen(PORT, HOST), 'listening');

  async function drain(): Promise<void> {
    for (const response of unanswered) response.shouldKeepAlive = false;
    for (const response of unanswered) await new Promise((done) => response.once('close', done));
  }
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      await waitAtMost(DRAIN_MS, drain());
      server.closeAllConnections();
      await closed;
    },
  };
}
