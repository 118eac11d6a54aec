import { supersedes, type Version } from '@shared/records/merge';
import { checkRecord, type PushReply, type SyncRecord } from '@shared/records/sync';

import { storableText } from '../../database/storableText';
import type { Db } from '../../database/tables';
import { lockUser } from '../accounts/users';
import { uploadedAmong } from '../photos/photos';
import { disownIfUnused } from '../photos/removal';
import { accountDeleted } from '../refusal';
import type { Services } from '../services';
import { ROW_BYTES, storageFull, storageLimit } from '../storageLimits';
import { type Content, type Held, readHeld, replaceRecords } from './recordRows';

/** A version that was pushed, and the one that the backup holds. */
interface Change {
  content: Content;
  held: Held | undefined;
}

interface Merged {
  overLimit: string[];
  missingPhotos: string[];
  disownedPhotos: number;
}

const identityOf = ({ type, id }: Content): string => `${type} ${id}`;

const photoKeysOf = (contents: Content[]): string[] =>
  contents.flatMap(({ photo_key }) => photo_key ?? []);

function contentOf(record: SyncRecord): Content {
  const json = record.data && JSON.stringify(record.data);
  const photoKey = record.type === 'weightEntry' && record.data?.photoRemoteKey;
  return {
    type: record.type,
    id: record.id,
    updated_at: Date.parse(record.updatedAt),
    json,
    bytes: Buffer.byteLength(json ?? ''),
    photo_key: photoKey ? storableText(photoKey) : null,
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

function growthOf({ content, held }: Change): number {
  return content.bytes + (held ? -held.bytes : ROW_BYTES);
}

/** A change that frees room always fits, and frees it for the rest of its push. */
function fitWithin(
  limit: number,
  before: number,
  changes: Change[],
): { unfit: Set<Change>; usedBytes: number } {
  let usedBytes = changes.reduce((sum, change) => sum + Math.min(0, growthOf(change)), before);
  const unfit = new Set<Change>();
  for (const change of changes) {
    const growth = growthOf(change);
    if (growth <= 0) continue;
    if (usedBytes + growth <= limit) usedBytes += growth;
    else unfit.add(change);
  }
  return { unfit, usedBytes };
}

/**
 * A repeat counts, since the first reply may have been lost. An outdated version doesn't: the
 * phone would upload its photo again, and so bring back an entry that was changed or deleted.
 */
async function lackingTheirPhoto(db: Db, userId: string, changes: Change[]): Promise<string[]> {
  const withPhotos = changes
    .filter(({ content, held }) => content.photo_key !== null && !(held && beats(held, content)))
    .map(({ content }) => content);
  const uploaded = await uploadedAmong(db, userId, photoKeysOf(withPhotos));
  return withPhotos.filter(({ photo_key }) => !uploaded.has(photo_key ?? '')).map(({ id }) => id);
}

async function merge(
  transaction: Db,
  userId: string,
  incoming: Content[],
  limit: number,
): Promise<Merged> {
  const user = await lockUser(transaction, userId);
  if (!user) throw accountDeleted();
  const rows = await readHeld(
    transaction,
    userId,
    incoming.map(({ id }) => id),
  );
  const byIdentity = new Map(rows.map((row) => [identityOf(row), row]));
  const changes = incoming.map((content) => ({
    content,
    held: byIdentity.get(identityOf(content)),
  }));

  const winners = changes.filter(({ content, held }) => beats(content, held));
  const { unfit, usedBytes } = fitWithin(limit, user.record_bytes, winners);
  const fits = (change: Change): boolean => !unfit.has(change);
  const contents = winners.filter(fits).map(({ content }) => content);
  const replaced = winners.filter(fits).flatMap(({ held }) => held ?? []);
  await replaceRecords(transaction, user, { contents, replaced, usedBytes });
  return {
    // A tombstone needs room only for a record that was never held, and then it can go unsaid.
    overLimit: [...unfit].flatMap(({ content }) => (content.json === null ? [] : content.id)),
    disownedPhotos: await disownIfUnused(transaction, userId, photoKeysOf(replaced)),
    missingPhotos: await lackingTheirPhoto(transaction, userId, changes.filter(fits)),
  };
}

/** Resolves only after the records are on disk. */
export async function push(
  services: Services,
  userId: string,
  records: unknown[],
): Promise<PushReply> {
  const { settings, commit } = services;
  const { valid, rejected } = sortOut(records);
  const { overLimit, missingPhotos, disownedPhotos } = await commit((transaction) =>
    merge(transaction, userId, valid, storageLimit(settings, 'records')),
  );
  if (disownedPhotos > 0) await services.cleanUp();
  for (const id of overLimit) rejected.push({ id, reason: storageFull(settings, 'records') });
  return { rejected, missingPhotos };
}
