import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createEngine, NO_MODEL } from '../services/languageModel';
import { readSettings } from '../settings';
import { type Overrides, start } from '../start';

interface Options extends Overrides {
  /** Environment variables. With SMTP_URL, mail is really sent and not recorded. */
  settings?: Record<string, string>;
}

/**
 * The real server in this process, on a loopback port with a new data folder. For a fault, spy on
 * a part of `services`, or pass in a clock, a mailer or a photo store.
 */
export async function startTestServer({ settings = {}, now = Date.now, ...parts }: Options = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'tracker-'));
  const codes = new Map<string, string>();
  const deletionMails: string[] = [];
  const recorder = {
    sendCode: async (address: string, code: string) => void codes.set(address, code),
    confirmDeletion: async (address: string) => void deletionMails.push(address),
  };
  let skippedMs = 0;
  const startOn = (PORT: string) =>
    start(readSettings({ PORT, DATA_DIR: dataDir, RATE_LIMIT_SCALE: '100', ...settings }), {
      now: () => now() + skippedMs,
      mailer: settings.SMTP_URL ? undefined : recorder,
      engine: createEngine(NO_MODEL),
      ...parts,
    });
  let running = await startOn('0');
  const { url } = running;
  return {
    url,
    dataDir,
    /** The addresses that were told of their account's deletion. */
    deletionMails,
    get services() {
      return running.services;
    },
    lastCode: (address: string) => codes.get(address.trim().toLowerCase()),
    /** Moves the server's clock on. */
    skip: (ms: number) => void (skippedMs += ms),
    /** Keeps the port and the data. */
    async restart() {
      await running.stop();
      running = await startOn(new URL(url).port);
    },
    async stop() {
      await running.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
