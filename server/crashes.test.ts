import { once } from 'node:events';
import { request as rawRequest } from 'node:http';

import request from 'supertest';
import { expect, test } from 'vitest';

import { MAIL_RETRY_MS } from './services/deletion/confirmationMail';
import { entries, getPhoto, jpeg, putPhoto, signUp } from './testing/api';
import { refusalOf, serverForTest, storageForTest } from './testing/fixture';
import { fullAccount } from './testing/remains';
import { serverProcess } from './testing/serverProcess';

async function doomedServer(CRASH_AT = '') {
  const storage = await storageForTest();
  const server = {
    ...(await serverProcess({ ...storage.settings, CRASH_AT }, 'server/testing/crashingServer.ts')),
    async restartAfterDeath() {
      expect((await server.exited)[1]).toBe('SIGKILL');
      const next = await serverForTest({ storage, now: () => Date.now() + MAIL_RETRY_MS });
      Object.assign(server, { url: next.url, remainsOf: next.remainsOf });
      return next;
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
    expect(await server.remainsOf(user.traces)).toEqual([]);
    expect(refusalOf(await user.pull())).toEqual([401, 'account_deleted']);
    await user.deleteAccount().expect(204);
    await request(server.url).get('/health').expect(200);
  },
);

test('kill -9 before the confirmation is mailed leaves it to the next start', async () => {
  const server = await doomedServer('before the mail');
  const user = await fullAccount(server, 'ada');
  await expect(user.deleteAccount()).rejects.toThrow();
  const { deletionMails } = await server.restartAfterDeath();
  expect(deletionMails).toEqual([user.email]);
  expect(await server.remainsOf(user.traces)).toEqual([]);
});

test('SIGTERM lets a push that has begun finish, takes no new request, and exits cleanly', async () => {
  const storage = await storageForTest();
  const server = await serverProcess(storage.settings);
  const user = await signUp(server);
  const records = entries(5);
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slowPush = rawRequest(`${server.url}/sync/push`, { method: 'POST', headers });
  await once(slowPush, 'continue');
  server.kill('SIGTERM');
  await server.printed(/Stopping/);
  await expect.poll(() => user.pull().catch(String), { timeout: 10_000 }).toMatch('ECONNREFUSED');
  const [reply] = await once(slowPush.end(JSON.stringify({ records })), 'response');
  expect(reply.resume()).toMatchObject({ statusCode: 200, headers: { connection: 'close' } });
  expect(await server.exited).toEqual([0, null]);
  server.url = (await serverForTest({ storage })).url;
  expect(await user.pullAll()).toEqual(records);
});

test('kill -9 in an upload that lands after the deletion leaves no file', async () => {
  const server = await doomedServer('in a late upload');
  const user = await fullAccount(server, 'ada');
  const upload = Promise.allSettled([putPhoto((await user.reserve()).url, jpeg('late pixels'))]);
  await server.printed(/Holding the upload/);
  await Promise.allSettled([user.deleteAccount(), upload]);
  await server.restartAfterDeath();
  expect(await server.remainsOf([...user.traces, 'late pixels'])).toEqual([]);
});
