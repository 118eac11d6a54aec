import type { PullReply, SyncRecord } from '@shared/records/sync';

import type { Db } from '../../database/tables';
import { accountDeleted } from '../refusal';
import type { Services } from '../services';

const PAGE_RECORDS = 1000;
const PAGE_BYTES = 2 * 1024 * 1024;

/** The position of the last record that fits, found without loading any content. */
async function endOfPage(db: Db, userId: string, start: number): Promise<number> {
  const sizes = await db
    .selectFrom('records')
    .select(['position', 'bytes'])
    .where('user_id', '=', userId)
    .where('position', '>', start)
    .orderBy('position')
    .limit(PAGE_RECORDS)
    .execute();
  let end = start;
  let total = 0;
  for (const { position, bytes } of sizes) {
    total += bytes;
    if (total > PAGE_BYTES && end > start) break;
    end = position;
  }
  return end;
}

async function readPage(db: Db, userId: string, since: number): Promise<PullReply> {
  const user = await db
    .selectFrom('users')
    .select(['cursor', 'rewound_at'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) throw accountDeleted();
  // A cursor that this account never issued would hide records, so start again.
  const start = since > user.cursor ? 0 : since;
  const end = await endOfPage(db, userId, start);
  const own = db.selectFrom('records').where('user_id', '=', userId);
  const rows = await own
    .select(['type', 'id', 'updated_at', 'json'])
    .where('position', '>', start)
    .where('position', '<=', end)
    .orderBy('position')
    .execute();
  const { remaining } = await own
    .select(({ fn }) => fn.countAll<number>().as('remaining'))
    .where('position', '>', end)
    .executeTakeFirstOrThrow();
  const records = rows.map(({ type, id, updated_at, json }): SyncRecord => ({
    type,
    id,
    updatedAt: new Date(updated_at).toISOString(),
    deleted: json === null,
    data: json === null ? null : JSON.parse(json),
  }));
  const rewoundAt = user.rewound_at ?? undefined;
  return { records, cursor: String(end), more: remaining > 0, remaining, rewoundAt };
}

/** The next page of records changed after the position `since`, oldest change first. */
export function pull({ db }: Services, userId: string, since: number): Promise<PullReply> {
  return db.transaction().execute((transaction) => readPage(transaction, userId, since));
}
