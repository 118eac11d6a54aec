import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import request from 'supertest';

export const STAMP = '2026-06-15T10:00:00.000Z';
export const later = (ms = 1) => new Date(Date.parse(STAMP) + ms).toISOString();

export function entry(data = {}, envelope = {}) {
  return {
    type: 'weightEntry',
    id: randomUUID(),
    updatedAt: STAMP,
    deleted: false,
    data: {
      weightKg: 80,
      takenAt: STAMP,
      utcOffsetMin: 0,
      note: null,
      photoRemoteKey: null,
      createdAt: STAMP,
      ...data,
    },
    ...envelope,
  };
}

export const entries = (count, data = {}) => Array.from({ length: count }, () => entry(data));

export function tombstone({ type, id }, updatedAt = later()) {
  return { type, id, updatedAt, deleted: true, data: null };
}

export function jpeg(content = 'pixels') {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.from(content)]);
}

export const putPhoto = (url, bytes = jpeg(), type = 'image/jpeg') =>
  request(url).put('').type(type).send(bytes);

export const getPhoto = (url) => request(url).get('');

export const askForCode = (server, email) => request(server.url).post('/auth/code').send({ email });

export const verify = (server, email, intent = 'sign_up', code = server.lastCode(email)) =>
  request(server.url).post('/auth/verify').send({ email, code, intent });

/** A new account's device. `server` needs only `url` and `lastCode`. */
export async function signUp(server, email = `${randomUUID()}@example.com`) {
  await askForCode(server, email).expect(204);
  // A server in another process prints its code, which can arrive after the reply.
  for (let tries = 0; tries < 500 && !server.lastCode(email); tries++) await sleep(10);
  const { token, userId } = (await verify(server, email).expect(200)).body;
  return { ...deviceWith(server, token), email, userId };
}

/** The API as one signed-in device sees it. */
export function deviceWith(server, token) {
  const call = (method, path) => request(server.url)[method](path).auth(token, { type: 'bearer' });
  const user = {
    token,
    call,
    push: (records) => call('post', '/sync/push').send({ records }),
    pull: (since = '') => call('get', `/sync/pull?since=${since}`),
    async pullAll(since = '') {
      const { records, cursor, more } = (await user.pull(since).expect(200)).body;
      return more ? [...records, ...(await user.pullAll(cursor))] : records;
    },
    reserve: async () => (await call('post', '/photos/upload-url').send({}).expect(200)).body,
    async upload(bytes = jpeg()) {
      const { key, url } = await user.reserve();
      await putPhoto(url, bytes).expect(200);
      return key;
    },
    photoUrl: async (key) => (await call('get', `/photos/${key}/url`).expect(200)).body.url,
    deleteAccount: () => call('delete', '/account'),
  };
  return user;
}
