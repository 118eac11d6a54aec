import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import request from 'supertest';
import { expect, onTestFinished, test, vi } from 'vitest';

import { entries, getPhoto, jpeg, putPhoto, signUp } from './testing/api';
import { refusalOf, serverForTest } from './testing/fixture';
import { fullAccount, remainsOf } from './testing/remains';

async function doomedServer(CRASH_AT = '') {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'tracker-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/testing/crashingServer.ts'], {
    env: { PATH: process.env.PATH, PORT: '0', AI_MODEL: 'off', DATA_DIR, CRASH_AT },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
    rmSync(DATA_DIR, { recursive: true });
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const printed = (pattern) => vi.waitUntil(() => pattern.exec(output), { timeout: 30_000 });
  const server = {
    url: (await printed(/running at (\S+)/))[1],
    dataDir: DATA_DIR,
    printed,
    lastCode: (email) => output.match(new RegExp(`Sign-in code for ${email}: (\\d{6})`))?.[1],
    kill: () => child.kill('SIGKILL'),
    async restartAfterDeath() {
      expect((await exited)[1]).toBe('SIGKILL');
      server.url = (await serverForTest({ settings: { DATA_DIR } })).url;
    },
  };
  return server;
}

test('every acknowledged push and upload survives kill -9', async () => {
  const server = await doomedServer();
  const user = await signUp(server);
  const key = await user.upload();
  const acknowledged = [];
  async function keepPushing() {
    for (let round = 0; round < 50; round++) {
      const records = entries(21);
      await user.push(records).expect(200);
      if (acknowledged.push(...records) > 1000) server.kill();
    }
  }
  await Promise.allSettled(Array.from({ length: 8 }, keepPushing));
  await server.restartAfterDeath();
  const stored = new Set((await user.pullAll()).map(({ id }) => id));
  expect(acknowledged.filter(({ id }) => !stored.has(id))).toEqual([]);
  expect(stored.size % 21).toBe(0);
  await getPhoto(await user.photoUrl(key)).expect(200, jpeg());
});

test('kill -9 before the commit leaves a whole account', async () => {
  const server = await doomedServer('before the commit');
  const user = await fullAccount(server, 'ada');
  await expect(user.deleteAccount()).rejects.toThrow();
  await server.restartAfterDeath();
  expect(await user.pullAll()).toEqual(user.records);
  await getPhoto(await user.photoUrl(user.attached)).expect(200);
});

test.each(['after the commit', 'among the photos', 'before the scrub'])(
  'kill -9 %s leaves a deletion that finishes by itself',
  async (step) => {
    const server = await doomedServer(step);
    const user = await fullAccount(server, 'ada');
    await expect(user.deleteAccount()).rejects.toThrow();
    await server.restartAfterDeath();
    expect(remainsOf(user.traces, server.dataDir)).toEqual([]);
    expect(refusalOf(await user.pull())).toEqual([401, 'account_deleted']);
    await user.deleteAccount().expect(204);
    await request(server.url).get('/health').expect(200);
  },
);

test('kill -9 in an upload that lands after the deletion leaves no file', async () => {
  const server = await doomedServer('in a late upload');
  const user = await fullAccount(server, 'ada');
  const upload = Promise.allSettled([putPhoto((await user.reserve()).url, jpeg('late pixels'))]);
  await server.printed(/Holding the upload/);
  await Promise.allSettled([user.deleteAccount(), upload]);
  await server.restartAfterDeath();
  expect(remainsOf([...user.traces, 'late pixels'], server.dataDir)).toEqual([]);
});
