import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { createHttp } from '@/lib/api/http';
import { log, weights } from '@/testing/cloud';
import { fakeDevice, jpegOf } from '@/testing/fakeDevice';

import { startServer } from '../../../e2e/support/server';
import { command } from '../../../server/testing/serverProcess';
import { adoptSession, requestCode, verifyCode } from '../account/session';
import { deleteWeightEntry } from '../weightEntries';
import { syncNow } from './sync';

it('makes up for what a server lost when it was restored from an older backup', async () => {
  const shelf = mkdtempSync(join(tmpdir(), 'shelf-'));
  const [backup, DATA_DIR] = [join(shelf, 'monday'), join(shelf, 'restored')];
  let server = await startServer();
  onTestFinished(async () => (await server.stop(), rmSync(shelf, { recursive: true })));
  const pushes = [];
  const http = (method, url, call) => {
    if (url === '/sync/push') pushes.push(call.data);
    return createHttp(server.url)(method, url, call);
  };
  async function signedInPhone() {
    const [phone, email] = [await fakeDevice({ http }).launch(), 'sam@example.com'];
    const code = await server.codeFrom(email, () => phone.run(requestCode(email)));
    await phone.run(adoptSession(await phone.run(verifyCode(email, code, 'sign_up')), true));
    await phone.run(syncNow());
    return phone;
  }

  const phone = await signedInPhone();
  await log(phone, 80);
  await phone.run(syncNow());
  await command({ DATA_DIR: server.dataDir }, 'backup', backup);
  await phone.run(deleteWeightEntry(phone.state().records.history[0].id));
  await log(phone, 79, { photo: 'beach' });
  await phone.run(syncNow());

  await server.stop();
  await command({ DATA_DIR }, 'restore', backup);
  server = await startServer({ DATA_DIR });
  expect(await phone.run(syncNow())).toBe('synced');

  pushes.length = 0;
  const next = await signedInPhone();
  await phone.run(syncNow());
  expect([weights(phone), weights(next), pushes]).toEqual([[79], [79], []]);
  const { photoRemoteKey } = JSON.parse(next.rows('weightEntry').find(({ data }) => data).data);
  const { token } = next.state().account;
  const { url } = await http('GET', `/photos/${photoRemoteKey}/url`, { token });
  expect([...new Uint8Array(await (await fetch(url)).arrayBuffer())]).toEqual([...jpegOf('beach')]);
});
