import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { entries, entry, jpeg, signUp } from './api';

export function filesIn(folder) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(folder, name)).isFile())
    .sort();
}

/** Those of the texts that a byte search finds in the folder's files or their names. */
export function remainsOf(texts, folder) {
  const contents = filesIn(folder).flatMap((name) => [name, readFileSync(join(folder, name))]);
  return texts.filter((text) => contents.some((content) => content.includes(text)));
}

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
