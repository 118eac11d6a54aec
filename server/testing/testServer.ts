import { createEngine, NO_MODEL } from '../services/languageModel';
import { readSettings } from '../settings';
import { type Overrides, start } from '../start';
import { startBalancer } from './balancer';
import { newStorage } from './storage';

interface Options extends Overrides {
  /** Environment variables. With SMTP_URL, mail is really sent and not recorded. */
  settings?: Record<string, string>;
  /** Data that exists already, and that the caller removes. */
  storage?: Awaited<ReturnType<typeof newStorage>>;
}

/**
 * The real server in this process, on a loopback port with new storage. On PostgreSQL it is two
 * servers that take requests in turn. For a fault, spy on the mailer or photo store in `services`,
 * or pass in your own.
 */
export async function startTestServer(options: Options = {}) {
  const { settings = {}, now = Date.now, storage: given, ...parts } = options;
  const storage = given ?? (await newStorage());
  const codes = new Map<string, string>();
  const deletionMails: string[] = [];
  const recorder = {
    sendCode: async (address: string, code: string) => void codes.set(address, code),
    confirmDeletion: async (address: string) => void deletionMails.push(address),
  };
  let skippedMs = 0;
  const startOn = (PORT: string, shared: Overrides = {}) =>
    start(readSettings({ PORT, ...storage.settings, RATE_LIMIT_SCALE: '100', ...settings }), {
      now: () => now() + skippedMs,
      mailer: settings.SMTP_URL ? undefined : recorder,
      engine: createEngine(NO_MODEL),
      ...shared,
      ...parts,
    });

  let running = [];
  const settled = () => Promise.all(running.map(({ services }) => services.background.idle()));
  const stopAll = () => Promise.all(running.splice(0).map(({ stop }) => stop()));
  const balancer =
    storage.databaseName && (await startBalancer(() => running.map(({ url }) => url)));
  async function startAll(port: string) {
    running = [await startOn(balancer ? '0' : port)];
    if (balancer) running.push(await startOn('0', { photoStore: running[0].services.photoStore }));
    await settled();
  }
  await startAll('0');
  const { url } = balancer || running[0];
  return {
    url,
    storage,
    dataDir: storage.dataDir,
    /** The addresses that were told of their account's deletion. */
    deletionMails,
    get services() {
      return running[0].services;
    },
    lastCode: (address: string) => codes.get(address.trim().toLowerCase()),
    /** Moves the server's clock on. */
    skip: (ms: number) => void (skippedMs += ms),
    /** Waits for the work that follows a reply. */
    settled,
    remainsOf: (texts: string[]) => settled().then(() => storage.remainsOf(texts)),
    /** Keeps the port and the data. */
    async restart() {
      await stopAll();
      await startAll(new URL(url).port);
    },
    async stop() {
      await stopAll();
      if (balancer) await balancer.stop();
      if (!given) await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
