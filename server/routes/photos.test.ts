import { expect, test, vi } from 'vitest';

import { DAY } from '../services/durations';
import { sweep } from '../services/housekeeping';
import { PHOTO_MAX_BYTES } from '../services/photos/photos';
import { URL_LIFE_MS } from '../services/photos/signedUrls';
import { entry, getPhoto, jpeg, later, putPhoto, signUp, tombstone } from '../testing/api';
import { captureConsole, refusalOf, serverForTest } from '../testing/fixture';
import { keysIn } from '../testing/storage';

async function setUp(options) {
  const server = await serverForTest(options);
  return { server, user: await signUp(server), stored: () => keysIn(server.services.photoStore) };
}

test('a photo comes back uncached, to its owner alone', async () => {
  const { server, user } = await setUp();
  const key = await user.upload();
  await getPhoto(await user.photoUrl(key))
    .expect(200, jpeg())
    .expect('Content-Type', 'image/jpeg')
    .expect('Cache-Control', 'no-store');

  const other = await signUp(server);
  const claim = entry({ photoRemoteKey: key });
  await other.push([claim]).expect({ rejected: [], missingPhotos: [claim.id] });
  await other.call('get', `/photos/${key}/url`).expect(404);
  await other.push([tombstone(claim)]);
  await getPhoto(await user.photoUrl(key)).expect(200);
});

test('a URL is bound to its method, key and time', async () => {
  const { server, user } = await setUp();
  const [key, upload] = [await user.upload(), await user.reserve()];
  const download = await user.photoUrl(key);
  await putPhoto(download).expect(403);
  await getPhoto(upload.url).expect(403);
  await getPhoto(download.replace(key, upload.key)).expect(403);
  await getPhoto(download.replace('expires=', 'expires=9')).expect(403);
  await getPhoto(download.split('?')[0]).expect(403);
  await server.restart();
  await getPhoto(download).expect(200);
  server.skip(URL_LIFE_MS);
  await getPhoto(download).expect(403);
  await putPhoto(upload.url).expect(403);
});

test('an upload must be a JPEG within the limit, and never changes', async () => {
  const { user, stored } = await setUp();
  const { key, url } = await user.reserve();
  await putPhoto(url, jpeg(), 'image/png').expect(415);
  await putPhoto(url, Buffer.from('<svg/>')).expect(415);
  await putPhoto(url, Buffer.alloc(0)).expect(415);
  await putPhoto(url, jpeg('x'.repeat(PHOTO_MAX_BYTES))).expect(413);
  await user.call('get', `/photos/${key}/url`).expect(404);
  expect(await stored()).toEqual([]);
  await putPhoto(url).expect(200);
  await putPhoto(url).expect(200);
  await putPhoto(url, jpeg('another')).expect(409);
});

test('a storage fault fails the upload, logs no URL, and can be retried', async () => {
  const printed = captureConsole();
  const { server, user } = await setUp();
  const { key, url } = await user.reserve();
  vi.spyOn(server.services.photoStore, 'put').mockRejectedValueOnce(new Error(key));
  expect(refusalOf(await putPhoto(url))).toEqual([500, 'internal']);
  expect(printed()).not.toContain(key);
  await user.call('get', `/photos/${key}/url`).expect(404);
  await putPhoto(url).expect(200);
});

test('a file goes with the last entry that uses it', async () => {
  const { user, stored } = await setUp();
  const [first, second] = [await user.upload(), await user.upload()];
  const [one, twin] = [entry({ photoRemoteKey: first }), entry({ photoRemoteKey: first })];
  await user.push([one, twin]);
  await user.push([tombstone(twin), tombstone(one, later(-1))]);
  expect(await stored()).toHaveLength(2);
  await user.push([entry({ photoRemoteKey: second }, { id: one.id, updatedAt: later() })]);
  expect(await stored()).toEqual([second]);
  await user.push([tombstone(one, later(2))]);
  expect(await stored()).toEqual([]);
});

test('a missing photo is reported for the current version only', async () => {
  const { user } = await setUp();
  const record = entry({ photoRemoteKey: (await user.reserve()).key });
  const missing = async () => (await user.push([record])).body.missingPhotos;
  expect([await missing(), await missing()]).toEqual([[record.id], [record.id]]);
  await user.push([tombstone(record)]);
  expect(await missing()).toEqual([]);
});

test('a photo that reaches no entry goes after 30 days', async () => {
  const { server, user, stored } = await setUp();
  const [attached] = [await user.upload(), await user.upload()];
  await user.push([entry({ photoRemoteKey: attached })]);
  await sweep(server.services);
  expect(await stored()).toHaveLength(2);
  server.skip(31 * DAY);
  await sweep(server.services);
  expect(await stored()).toEqual([attached]);
});

test('PUBLIC_URL is the base of signed URLs', async () => {
  const { user } = await setUp({ settings: { PUBLIC_URL: 'https://example.com/tracker/' } });
  const { key, url } = await user.reserve();
  expect(url.split('?')[0]).toBe(`https://example.com/tracker/photos/${key}`);
});
