import { supersedes, type Version } from '@shared/records/merge';
import { checkRecord, type PushReply, type SyncRecord } from '@shared/records/sync';

import type { Db, Tables } from '../../database/tables';
import { lockUser, setCursor } from '../accounts/users';
import { uploadedAmong } from '../photos/photos';
import { disownIfUnused } from '../photos/removal';
import { accountDeleted } from '../refusal';
import type { Services } from '../services';
import { groupCommits } from './groupCommits';

type Row = Tables['records'];
type Content = Pick<Row, 'type' | 'id' | 'updated_at' | 'json' | 'photo_key'>;

const identityOf = ({ type, id }: Content): string => `${type} ${id}`;

const photoKeysOf = (contents: Content[]): string[] =>
  contents.flatMap(({ photo_key }) => photo_key ?? []);

function contentOf(record: SyncRecord): Content {
  return {
    type: record.type,
    id: record.id,
    updated_at: Date.parse(record.updatedAt),
    json: record.data && JSON.stringify(record.data),
    photo_key: record.type === 'weightEntry' ? (record.data?.photoRemoteKey ?? null) : null,
  };
}

function versionOf({ updated_at, json }: Content): Version {
  return { updatedAt: new Date(updated_at).toISOString(), json };
}

function beats(incoming: Content, held: Content | undefined): boolean {
  return !held || supersedes(versionOf(incoming), versionOf(held));
}

/** Checks each record, and keeps the winning version of any that is sent twice. */
function sortOut(inputs: unknown[]): { valid: Content[]; rejected: PushReply['rejected'] } {
  const valid = new Map<string, Content>();
  const rejected: PushReply['rejected'] = [];
  for (const input of inputs) {
    const checked = checkRecord(input);
    if ('reason' in checked) {
      const { id } = Object(input) as { id?: unknown };
      rejected.push({ id: typeof id === 'string' ? id : '', reason: checked.reason });
      continue;
    }
    const content = contentOf(checked.record);
    const identity = identityOf(content);
    if (beats(content, valid.get(identity))) valid.set(identity, content);
  }
  return { valid: [...valid.values()], rejected };
}

async function heldVersions(db: Db, userId: string, ids: string[]): Promise<Map<string, Content>> {
  if (ids.length === 0) return new Map();
  const held = await db
    .selectFrom('records')
    .select(['type', 'id', 'updated_at', 'json', 'photo_key'])
    .where('user_id', '=', userId)
    .where('id', 'in', ids)
    .execute();
  return new Map(held.map((content) => [identityOf(content), content]));
}

async function write(db: Db, userId: string, cursor: number, winners: Content[]): Promise<void> {
  if (winners.length === 0) return;
  const rows = winners.map((content, index) => ({
    ...content,
    user_id: userId,
    position: cursor + index + 1,
    bytes: Buffer.byteLength(content.json ?? ''),
  }));
  await db
    .insertInto('records')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'id', 'type']).doUpdateSet(({ ref }) => ({
        position: ref('excluded.position'),
        updated_at: ref('excluded.updated_at'),
        photo_key: ref('excluded.photo_key'),
        bytes: ref('excluded.bytes'),
        json: ref('excluded.json'),
      })),
    )
    .execute();
  await setCursor(db, userId, cursor + winners.length);
}

async function merge(
  transaction: Db,
  userId: string,
  incoming: Content[],
): Promise<{ missingPhotos: string[]; disownedPhotos: number }> {
  const user = await lockUser(transaction, userId);
  if (!user) throw accountDeleted();
  const ids = incoming.map(({ id }) => id);
  const held = await heldVersions(transaction, userId, ids);
  const heldFor = (content: Content): Content | undefined => held.get(identityOf(content));

  const winners = incoming.filter((content) => beats(content, heldFor(content)));
  await write(transaction, userId, user.cursor, winners);
  const replacedKeys = photoKeysOf(winners.flatMap((content) => heldFor(content) ?? []));
  const disownedPhotos = await disownIfUnused(transaction, userId, replacedKeys);

  // A repeat counts, since the first reply may have been lost. An outdated version doesn't: the
  // phone would upload its photo again, and so bring back an entry that was changed or deleted.
  const withPhotos = incoming.filter((content) => {
    if (content.photo_key === null) return false;
    const rival = heldFor(content);
    return !rival || !beats(rival, content);
  });
  const uploaded = await uploadedAmong(transaction, userId, photoKeysOf(withPhotos));
  const missing = withPhotos.filter(({ photo_key }) => !uploaded.has(photo_key ?? ''));
  return { missingPhotos: missing.map(({ id }) => id), disownedPhotos };
}

export type Push = (userId: string, records: unknown[]) => Promise<PushReply>;

/** A push resolves only after its records are on disk. */
export function createPush(services: Services): Push {
  const commit = groupCommits(services.db);
  return async (userId, records) => {
    const { valid, rejected } = sortOut(records);
    const { missingPhotos, disownedPhotos } = await commit((db) => merge(db, userId, valid));
    if (disownedPhotos > 0) await services.cleanUp();
    return { rejected, missingPhotos };
  };
}
