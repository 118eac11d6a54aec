import fc from 'fast-check';
import request from 'supertest';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { readSettings } from './settings';
import { startTestServer } from './testing';
import { entries, entry, getPhoto, signUp } from './testing/api';
import { captureConsole, refusalOf, serverForTest } from './testing/fixture';
import { fullAccount } from './testing/remains';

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
  ['path', 400, 'get', '/%E0', undefined],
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

test('the character NUL fails no request', async () => {
  const record = entry({ photoRemoteKey: 'a\0' });
  await user.push([record]).expect(200, { rejected: [], missingPhotos: [record.id] });
  expect(await user.pullAll()).toContainEqual(record);
  await user.call('get', '/photos/%00/url').expect(404);
  const report = { kind: 'mealPlan', reason: 'other', comment: 'a\0', plan: { note: '\0' } };
  await user.call('post', '/ai/reports').send(report).expect(204);
});

test.each(['/health', '/privacy', '/nowhere'])('%s has the security headers', async (path) => {
  const { headers } = await request(server.url).get(path);
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    'strict-transport-security': 'max-age=31536000',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

test('the browser app may connect to PUBLIC_URL, and to no other server', async () => {
  const { url } = await serverForTest({ settings: { PUBLIC_URL: 'https://example.com/tracker' } });
  await request(url)
    .get('/health')
    .expect('Content-Security-Policy', /connect-src 'self' blob: data: https:\/\/example.com;/);
});

test('the log is JSON, with the pattern of each route and nothing of the user', async () => {
  const printed = captureConsole();
  const logged = await serverForTest({ settings: { LOG_REQUESTS: 'true' } });
  const ada = await fullAccount(logged, 'ada');
  const download = await ada.photoUrl(ada.attached);
  await ada.call('get', `/anything/${ada.email}`).expect(404);
  vi.spyOn(logged.services.photoStore, 'get').mockRejectedValue(new Error(ada.email));
  await getPhoto(download).expect(500);
  await ada.deleteAccount().expect(204);
  await expect.poll(printed).toContain('DELETE /account');

  const lines = printed()
    .split('\n')
    .map((line) => JSON.parse(line));
  for (const line of [
    { level: 'info', route: 'POST /sync/push', status: 200, ms: expect.any(Number) },
    { route: 'GET /photos/:key/url' },
    { route: 'GET (no route)', status: 404 },
    { level: 'error', msg: 'GET /photos/:key failed', error: 'Error' },
  ]) {
    expect(lines).toContainEqual(expect.objectContaining(line));
  }
  const secrets = [
    ...ada.traces,
    ada.token,
    new URL(download).searchParams.get('signature'),
    '127.0.0.1',
  ];
  expect(secrets.filter((secret) => printed().includes(secret))).toEqual([]);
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
  [{ DATABASE_URL: 'mysql://127.0.0.1' }, /DATABASE_URL/],
  [{ S3_BUCKET: 'photos' }, /DATABASE_URL.*S3_ENDPOINT.*S3_ACCESS_KEY_ID.*S3_SECRET/],
  [{ USER_PHOTOS_MB: '0' }, /USER_PHOTOS_MB/],
  [{ LOG_REQUESTS: 'perhaps' }, /LOG_REQUESTS/],
])('the settings %j stop the start', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
