import fc from 'fast-check';
import request from 'supertest';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { readSettings } from './settings';
import { startTestServer } from './testing';
import { entries, entry, signUp } from './testing/api';
import { refusalOf } from './testing/fixture';

let server, user;
beforeAll(async () => {
  server = await startTestServer();
  user = await signUp(server);
});
afterAll(() => server.stop());

const email = 'ada@example.com';

test.each([
  ['email', 400, 'post', '/auth/code', { email: 'ada' }],
  ['email', 400, 'post', '/auth/code', { email: `${email}\nBcc: bob@example.com` }],
  ['body', 400, 'post', '/auth/code', '{"email":'],
  ['body', 400, 'post', '/auth/code', []],
  ['body', 413, 'post', '/auth/code', { email: 'a'.repeat(5000) }],
  ['code', 400, 'post', '/auth/verify', { email, code: 123456, intent: 'sign_in' }],
  ['intent', 400, 'post', '/auth/verify', { email, code: '123456' }],
  ['records', 400, 'post', '/sync/push', { records: {} }],
  ['records', 400, 'post', '/sync/push', { records: entries(1001) }],
  ['body', 413, 'post', '/sync/push', { records: ['x'.repeat(9_000_000)] }],
  ['since', 400, 'get', '/sync/pull?since=-1', undefined],
  ['since', 400, 'get', '/sync/pull?since=1&since=2', undefined],
  ['path', 400, 'get', '/photos/%E0/url', undefined],
])('a bad %s gets %i from %s %s', async (field, status, method, path, body) => {
  const reply = await user.call(method, path).type('json').send(body).expect(status);
  expect(reply.body.error.message).toMatch(new RegExp(`^${field}: `));
  expect(reply.headers['cache-control']).toBe('no-store');
});

test('no value in any field of a record fails a push', async () => {
  const { data, ...envelope } = entry();
  const broken = fc
    .tuple(fc.constantFrom(...Object.keys({ ...data, ...envelope }), 'data'), fc.jsonValue())
    .map(([name, value]) =>
      name in data ? entry({ [name]: value }) : entry({}, { [name]: value }),
    );
  await user.push(fc.sample(broken, { seed: 1, numRuns: 1000 })).expect(200);
  await user.pull().expect(200);
});

test.each([
  ['post', '/auth/signout'],
  ['delete', '/account'],
  ['delete', '/backup'],
  ['post', '/sync/push'],
  ['get', '/sync/pull'],
  ['post', '/photos/upload-url'],
  ['get', '/photos/key/url'],
])('%s %s needs a token', async (method, path) => {
  const call = () => request(server.url)[method](path);
  for (const reply of [await call(), await call().auth('wrong', { type: 'bearer' })]) {
    expect(refusalOf(reply)).toEqual([401, 'unauthorized']);
  }
});

test('an app on another origin may call', async () => {
  await request(server.url)
    .options('/account')
    .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Headers': 'authorization' })
    .expect(204)
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Access-Control-Allow-Methods', /DELETE/)
    .expect('Access-Control-Allow-Headers', 'authorization');
});

test('the deletion page escapes what it echoes', async () => {
  const form = request(server.url).post('/delete-account').type('form');
  const { text } = await form.send({ email: '"><b>' }).expect(400);
  expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test.each([
  [{ PORT: 'eighty' }, /PORT/],
  [{ RATE_LIMIT_SCALE: '0' }, /RATE_LIMIT_SCALE/],
  [{ PUBLIC_URL: 'example.com' }, /PUBLIC_URL/],
  [{ NODE_ENV: 'production' }, /SMTP_URL.*MAIL_FROM/],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, /MAIL_FROM/],
  [{ DATABASE_URL: 'postgres://127.0.0.1' }, /DATABASE_URL: Not supported/],
  [{ S3_BUCKET: 'photos' }, /S3_BUCKET: Not supported/],
])('the settings %j stop the start', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
