import { expect, test } from 'vitest';

import { ROW_BYTES } from '../services/storageLimits';
import { entries, entry, jpeg, later, putPhoto, signUp, tombstone } from '../testing/api';
import { refusalOf, serverForTest, storageForTest } from '../testing/fixture';

const ENTRY_BYTES = JSON.stringify(entry().data).length + ROW_BYTES;
const ACCEPTED = { rejected: [], missingPhotos: [] };
const PHOTO = jpeg('x'.repeat(996));
/** Room for ten entries and three photos. */
const settings = { USER_RECORDS_MB: String((10.1 * ENTRY_BYTES) / 1e6), USER_PHOTOS_MB: '0.0035' };

test('records past the limit are rejected with a reason, for that user alone', async () => {
  const server = await serverForTest({ settings });
  const [ada, bob] = [await signUp(server), await signUp(server)];
  const records = entries(12);
  const { body } = await ada.push(records).expect(200);
  const reason = expect.stringMatching(/^Your backup is full.* MB of records/);
  expect(body.rejected).toEqual(records.slice(10).map(({ id }) => ({ id, reason })));
  expect(await ada.pullAll()).toEqual(records.slice(0, 10));
  await ada.push(records.slice(0, 10)).expect(ACCEPTED);
  await bob.push(entries(10)).expect(ACCEPTED);
});

test('deleting frees room, for the same push too', async () => {
  const user = await signUp(await serverForTest({ settings }));
  const records = entries(10);
  await user.push(records);
  await user
    .push([entry(), ...records.slice(0, 3).map((record) => tombstone(record))])
    .expect(ACCEPTED);
  expect((await user.push([entry()])).body.rejected).toHaveLength(1);
  await user.call('delete', '/backup').expect(204);
  await user.push(entries(3)).expect(ACCEPTED);
});

test('pushes and uploads at once cannot pass the limits together', async () => {
  const user = await signUp(await serverForTest({ settings }));
  await Promise.all(Array.from({ length: 8 }, () => user.push(entries(3)).expect(200)));
  expect(await user.pullAll()).toHaveLength(10);
  const uploads = await Promise.all(Array.from({ length: 8 }, user.reserve));
  const replies = await Promise.all(uploads.map(({ url }) => putPhoto(url, PHOTO)));
  const refused = replies.filter(({ status }) => status !== 200).map(refusalOf);
  expect(refused).toEqual(Array(5).fill([413, 'storage_full']));
});

test('a deleted photo frees its room, and a repeated upload takes none', async () => {
  const user = await signUp(await serverForTest({ settings }));
  const record = entry({ photoRemoteKey: await user.upload(PHOTO) });
  await user.push([record]);
  const { url } = await user.reserve();
  for (let count = 0; count < 3; count++) await putPhoto(url, PHOTO).expect(200);
  await user.upload(PHOTO);
  const fourth = await user.reserve();
  await putPhoto(fourth.url, PHOTO).expect(413);
  await user.push([tombstone(record)]);
  await putPhoto(fourth.url, PHOTO).expect(200);
});

test('far over a lowered limit, everything but growing still works', async () => {
  const storage = await storageForTest();
  const server = { ...(await serverForTest({ storage })) };
  const user = await signUp(server);
  const [gone, edited, ...rest] = entries(50, { note: 'long' });
  await user.push([gone, edited, ...rest]);
  await user.upload(jpeg('x'.repeat(9000)));
  server.url = (await serverForTest({ storage, settings })).url;

  expect(refusalOf(await user.call('post', '/photos/upload-url'))).toEqual([413, 'storage_full']);
  const shorter = entry({}, { id: edited.id, updatedAt: later() });
  await user.push([tombstone(gone), shorter, tombstone(entry())]).expect(ACCEPTED);
  expect(await user.pullAll()).toEqual([...rest, tombstone(gone), shorter]);
  await user.call('delete', '/backup').expect(204);
  await user.upload(PHOTO);
  await user.deleteAccount().expect(204);
});
