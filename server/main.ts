import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const { HOST, PORT } = readSettings(process.env);
  const server = createApp().listen(PORT, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  console.log(`Weight Workout Tracker is running at http://${HOST}:${port}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
