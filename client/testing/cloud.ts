import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll } from 'vitest';

import { ApiError } from '@/lib/api/apiError';
import { createHttp } from '@/lib/api/http';
import { adoptSession, requestCode, verifyCode } from '@/store/account/session';
import { syncNow } from '@/store/sync/sync';
import { saveWeightEntry } from '@/store/weightEntries';

import { startServer } from '../../e2e/support/server';
import { entryDraft, fakeDevice } from './fakeDevice';

/** The real server for one test file, and phones that talk to it. */
export function cloudForTests() {
  let server;
  beforeAll(async () => void (server = await startServer({ RATE_LIMIT_SCALE: '10000' })), 60_000);
  afterAll(() => server.stop());

  async function verify(device, email, intent = 'sign_up') {
    const code = await server.codeFrom(email, () => device.run(requestCode(email)));
    return device.run(verifyCode(email, code, intent));
  }

  return {
    verify,
    newEmail: () => `${randomUUID()}@example.com`,
    phone: (options = {}) => fakeDevice({ ...options, http: createHttp(server.url) }).launch(),
    async signIn(device, email, upload = true) {
      await device.run(adoptSession(await verify(device, email), upload));
      await device.run(syncNow());
      return device;
    },
  };
}

export const log = (device, kg, { note = null, photo, id } = {}) =>
  device.run(
    saveWeightEntry(entryDraft(kg, device.now, note), photo ? { uri: photo } : 'keep', id),
  );

export const weights = (device) => device.state().records.history.map(({ kg }) => kg);

const noAnswer = () => new ApiError(0, 'unreachable', 'No answer');

/** Applies a fault to the device's calls whose name matches, until the returned function is called. */
export function breakCalls(device, pattern, fault) {
  device.intercept = (name, proceed) => (pattern.test(name) ? fault(proceed) : proceed());
  return () => void (device.intercept = (name, proceed) => proceed());
}

export const faults = {
  offline: () => Promise.reject(noAnswer()),
  lostReply: (proceed) => proceed().then(() => Promise.reject(noAnswer())),
  status:
    (status, code = 'failed') =>
    () =>
      Promise.reject(new ApiError(status, code, code)),
};
