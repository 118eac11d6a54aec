import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import { TOKEN_LIFE_MS } from '../services/accounts/tokens';
import { DAY, MINUTE } from '../services/durations';
import { sweep } from '../services/housekeeping';
import { askForCode, signUp, verify } from '../testing/api';
import { captureConsole, refusalOf, serverForTest } from '../testing/fixture';

const ADA = 'ada@example.com';
const INVALID = [400, 'invalid_code'];
const wrongCode = (server) => (server.lastCode(ADA) === '000000' ? '111111' : '000000');

async function withCode(options) {
  const server = await serverForTest(options);
  await askForCode(server, ADA).expect(204);
  return server;
}

test('an address ignores case and spaces, and signing up twice signs in', async () => {
  const server = await serverForTest();
  const first = await signUp(server, ADA);
  const second = await signUp(server, '  Ada@Example.COM ');
  expect(second.userId).toBe(first.userId);
  expect(second.token).not.toBe(first.token);
});

test('only a right code learns that there is no account, and it stays usable once', async () => {
  const server = await withCode();
  expect(refusalOf(await verify(server, ADA, 'sign_in', wrongCode(server)))).toEqual(INVALID);
  for (let tries = 0; tries < 6; tries++) {
    expect(refusalOf(await verify(server, ADA, 'sign_in'))).toEqual([404, 'unknown_user']);
  }
  const replies = await Promise.all([verify(server, ADA), verify(server, ADA)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (count, status) => {
  const server = await withCode();
  const guess = () => verify(server, ADA, 'sign_up', wrongCode(server)).expect(400);
  await Promise.all(Array.from({ length: count }, guess));
  await verify(server, ADA).expect(status);
});

test.each([
  [10 * MINUTE - 1, 200],
  [10 * MINUTE, 400],
])('after %i ms a code gets %i', async (ms, status) => {
  const server = await withCode({ now: () => 1e12 });
  server.skip(ms);
  await verify(server, ADA).expect(status);
});

test('a code serves only its own address', async () => {
  const server = await withCode();
  const reply = await verify(server, 'bob@example.com', 'sign_up', server.lastCode(ADA));
  expect(refusalOf(reply)).toEqual(INVALID);
});

test('codes are limited by address, across a restart, until the window ends', async () => {
  const server = await serverForTest({ now: () => 1e12, settings: { RATE_LIMIT_SCALE: '1' } });
  for (let count = 0; count < 5; count++) await askForCode(server, ADA).expect(204);
  await server.restart();
  const reply = await askForCode(server, ADA.toUpperCase()).expect('Retry-After', '900');
  expect(refusalOf(reply)).toEqual([429, 'rate_limited']);
  await askForCode(server, 'bob@example.com').expect(204);
  server.skip(15 * MINUTE);
  await askForCode(server, ADA).expect(204);
});

test.each([
  ['0', ['192.0.2.1', '192.0.2.2'], 429],
  ['1', ['192.0.2.1', '192.0.2.2'], 204],
  ['1', ['192.0.2.1', '::ffff:192.0.2.1'], 429],
  ['1', ['2001:db8::1', '2001:db8::2'], 429],
])('with TRUST_PROXY=%s, the second of %j gets %i', async (TRUST_PROXY, [one, other], status) => {
  const server = await serverForTest({ settings: { RATE_LIMIT_SCALE: '0.01', TRUST_PROXY } });
  await askForCode(server, ADA).set('X-Forwarded-For', one).expect(204);
  await askForCode(server, 'bob@example.com').set('X-Forwarded-For', other).expect(status);
});

test('signing out ends one device only', async () => {
  const server = await serverForTest();
  const [phone, tablet] = [await signUp(server, ADA), await signUp(server, ADA)];
  await phone.call('post', '/auth/signout').expect(204);
  expect(refusalOf(await phone.deleteAccount())).toEqual([401, 'unauthorized']);
  await tablet.pull().expect(200);
});

test('a token ends after a year without use, and is then swept', async () => {
  const server = await serverForTest();
  const [phone, drawer] = [await signUp(server, ADA), await signUp(server, ADA)];
  server.skip(TOKEN_LIFE_MS - DAY);
  await phone.pull().expect(200);
  await askForCode(server, ADA);
  server.skip(DAY);
  expect(refusalOf(await drawer.pull())).toEqual([401, 'unauthorized']);
  await phone.pull().expect(200);
  await sweep(server.services);
  const rowsOf = (table) => server.services.db.selectFrom(table).selectAll().execute();
  expect(await rowsOf('tokens')).toHaveLength(1);
  expect(await rowsOf('sign_in_codes')).toEqual([]);
});

test('the code and the confirmation go through a real SMTP server', async () => {
  const printed = captureConsole();
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(address === ADA ? null : new Error(address)),
    async onData(stream, _session, done) {
      mails.push(await text(stream));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const { url } = await serverForTest({ settings: { SMTP_URL, MAIL_FROM: 'app@example.com' } });

  const user = await signUp({ url, lastCode: () => /code is (\d{6})/.exec(mails[0])[1] }, ADA);
  await user.deleteAccount().expect(204);
  await expect.poll(() => mails[1], { timeout: 20_000 }).toMatch(/Subject: .*has been deleted/);
  expect(mails[1]).toContain(`To: ${ADA}`);

  const refused = await request(url).post('/auth/code').send({ email: 'bob@example.com' });
  expect(refusalOf(refused)).toEqual([503, 'mail_unavailable']);
  expect(printed()).toContain('Mailing a code failed');
  expect(printed()).not.toContain('@example.com');
});
