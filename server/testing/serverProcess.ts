import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import { run } from './storage';

const environmentWith = (settings) => ({
  PATH: process.env.PATH,
  PORT: '0',
  AI_MODEL: 'off',
  ...settings,
});

/** The server in a process of its own, for one test. */
export async function serverProcess(settings, script = 'server/main.ts') {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    env: environmentWith(settings),
  });
  const exited = once(child, 'close');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const printed = (pattern) => vi.waitUntil(() => pattern.exec(output), { timeout: 60_000 });
  return {
    url: (await printed(/running at (\S+)/))[1],
    exited,
    printed,
    output: () => output,
    lastCode: (email) =>
      [...output.matchAll(new RegExp(`code for ${email}: (\\d{6})`, 'g'))].at(-1)?.[1],
    kill: (signal = 'SIGKILL') => child.kill(signal),
  };
}

/** Runs an operator's command and returns what it printed. A failure rejects with its message. */
export async function command(settings, ...args) {
  const options = { env: environmentWith(settings), timeout: 120_000 };
  return (await run(process.execPath, ['--import', 'tsx', 'server/main.ts', ...args], options))
    .stdout;
}
