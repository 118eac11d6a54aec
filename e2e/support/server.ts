import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface RunningServer {
  url: string;
  pid: number;
  dataDir: string;
  /** Everything that it has printed. */
  output(): string;
  /** Runs `request`, and returns the sign-in code that the console then prints for the address. */
  codeFrom(email: string, request: () => Promise<unknown>): Promise<string>;
  stop(): Promise<void>;
}

/** Set under `scripts/with-shared-stores.sh`, whose PostgreSQL and S3 the server then uses. */
const SHARED_STORES = Object.entries(process.env)
  .filter(([name]) => /^TEST_(DATABASE_URL|S3_)/.test(name))
  .map(([name, value]) => [name.replace('TEST_', ''), value]);

/** Starts the real server on a free loopback port, with a new data folder. */
export async function startServer(settings: Record<string, string> = {}): Promise<RunningServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'tracker-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      NODE_ENV: 'test',
      PORT: '0',
      DATA_DIR: dataDir,
      AI_MODEL: 'off',
      ...Object.fromEntries(SHARED_STORES),
      ...settings,
    },
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error(`The server stopped: ${output}`)));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const address = /running at (http\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    });
  });
  return {
    url,
    dataDir,
    pid: child.pid ?? 0,
    output: () => output,
    async codeFrom(email, request) {
      const seen = output.length;
      await request();
      for (;;) {
        const code = output.slice(seen).split(`Sign-in code for ${email}: `)[1]?.slice(0, 6);
        if (code?.length === 6) return code;
        await once(child.stdout, 'data', { signal: AbortSignal.timeout(20_000) });
      }
    },
    async stop() {
      child.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
