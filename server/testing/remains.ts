import { expect } from 'vitest';

import { entries, entry, getPhoto, jpeg, signUp } from './api';

/** An account with something in every table, and the texts that would betray it. */
export async function fullAccount(server, name) {
  const user = await signUp(server, `${name}@example.com`);
  const [note, pixels] = [`note by ${name}`, `pixels of ${name}`];
  const attached = await user.upload(jpeg(pixels));
  const unattached = await user.upload(jpeg(pixels));
  const records = [entry({ note, photoRemoteKey: attached }), ...entries(50, { note })];
  await user.push(records).expect(200);
  const content = [note, pixels, attached, unattached];
  const traces = [...content, user.email, user.userId, records[0].id];
  return { ...user, records, attached, content, traces };
}

/** Checks an account from `fullAccount`. */
export async function expectWhole(user) {
  expect(await user.pullAll()).toEqual(user.records);
  await getPhoto(await user.photoUrl(user.attached)).expect(200, jpeg(user.content[1]));
}
