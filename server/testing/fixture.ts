import { onTestFinished, vi } from 'vitest';

import { newStorage } from './storage';
import { startTestServer } from './testServer';

/** A server that lasts for one test. */
export async function serverForTest(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

export async function storageForTest(options = {}) {
  const storage = await newStorage(options);
  onTestFinished(storage.remove);
  return storage;
}

/** Keeps the console quiet for one test, and returns the way to read what was printed. */
export function captureConsole() {
  const spies = ['log', 'error'].map((level) => vi.spyOn(console, level).mockReturnValue());
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
  return () => spies.flatMap((spy) => spy.mock.calls.flat()).join('\n');
}

export const refusalOf = ({ status, body }) => [status, body.error?.code];
