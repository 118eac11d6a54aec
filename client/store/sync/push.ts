import { hasStatus } from '@/lib/api/apiError';
import { uploadPhoto } from '@/lib/api/photos';
import { syncRecordOf } from '@/lib/database/inventory';
import { markOutcomes, markUploaded, readAwaitingUpload, readBatch } from '@/lib/database/outbox';
import { writeChanges } from '@/lib/database/records';
import { inTransaction, type Sql } from '@/lib/database/sql';
import { readEntry } from '@/lib/database/weightEntries';
import { stampAfter } from '@shared/records/stamp';
import type { PushReply } from '@shared/records/sync';

import { SessionEnded, whileSignedIn } from '../account/owner';
import type { Thunk } from '../store';

/** Queues a photo again that the server lacks, if this device still has it. */
async function queueForUpload(sql: Sql, id: string): Promise<void> {
  const entry = await readEntry(sql, id);
  if (!entry?.photoFile) return;
  const data = { ...entry.data, photoRemoteKey: null };
  const updatedAt = stampAfter(entry.updatedAt, 0);
  await writeChanges(sql, [{ ...entry, type: 'weightEntry', updatedAt, data }]);
}

const pushRecords =
  (token: string): Thunk =>
  async (dispatch, getState, { http }) => {
    for (let after = 0; ;) {
      const batch = await dispatch(whileSignedIn(token, (sql) => readBatch(sql, after)));
      const last = batch.at(-1);
      if (!last) return;
      if (getState().account.deleting) throw new SessionEnded();
      after = last.rowid;

      const data = { records: batch.map(syncRecordOf) };
      const reply = await http<PushReply>('POST', '/sync/push', { token, data });
      const reasons = new Map(reply.rejected.map(({ id, reason }) => [id, reason]));
      const outcomes = batch.map((row) => ({ ...row, rejection: reasons.get(row.id) ?? null }));
      await dispatch(
        whileSignedIn(token, (sql) =>
          inTransaction(sql, async () => {
            await markOutcomes(sql, outcomes);
            for (const id of reply.missingPhotos) await queueForUpload(sql, id);
          }),
        ),
      );
    }
  };

/** Uploads waiting photos, and says whether there were any. */
const uploadPhotos =
  (token: string): Thunk<boolean> =>
  async (dispatch, getState, { http, photos }) => {
    const waiting = await dispatch(whileSignedIn(token, readAwaitingUpload));
    for (const entry of waiting) {
      if (getState().account.deleting) throw new SessionEnded();
      // A photo that can never go must not hold up the others, so it is set aside for the user.
      const setAside = (error: Error): Promise<void> =>
        dispatch(
          whileSignedIn(token, (sql) =>
            markOutcomes(sql, [{ ...entry, rejection: error.message }]),
          ),
        );
      const bytes = await photos.read(entry.photoFile).catch(setAside);
      if (!bytes) continue;
      try {
        const key = await uploadPhoto(http, token, bytes);
        await dispatch(whileSignedIn(token, (sql) => markUploaded(sql, entry.photoFile, key)));
      } catch (error) {
        if (!hasStatus(error, 400, 413, 415)) throw error;
        await setAside(error);
      }
    }
    return waiting.length > 0;
  };

/** Records go before photos, so that a slow or failing upload holds back only its own entry. */
export const push =
  (token: string): Thunk =>
  async (dispatch) => {
    await dispatch(pushRecords(token));
    if (await dispatch(uploadPhotos(token))) await dispatch(pushRecords(token));
  };
