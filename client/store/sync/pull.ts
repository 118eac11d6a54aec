import { dropUnsyncedProfiles, mergeDownloaded } from '@/lib/database/inbox';
import { readAll } from '@/lib/database/records';
import { readHistory } from '@/lib/database/weightEntries';
import { checkRecord, type PullReply, type SyncRecord } from '@shared/records/sync';
import type { RecordType } from '@shared/records/types';

import { storeOwner, whileSignedIn } from '../account/owner';
import { writeAndShow } from '../commit';
import { sweepPhotos } from '../photos';
import type { Thunk } from '../store';
import { syncProgressed } from './syncSlice';

/** The backup holds something that this version of the app can't read. Skipping it would lose it. */
export class OutdatedApp extends Error {}

function readable(input: unknown): SyncRecord {
  const result = checkRecord(input);
  if ('reason' in result) throw new OutdatedApp(result.reason);
  return result.record;
}

/** Stores a page with its cursor, and adds the types that changed to `changed`. */
const storePage =
  (token: string, page: PullReply, changed: Set<RecordType>): Thunk =>
  (dispatch, getState) =>
    dispatch(
      whileSignedIn(token, async (sql, owner) => {
        const records = page.records.map(readable);
        const { cursor, more } = page;
        const next = { ...owner, cursor, catchingUp: more, restored: owner.restored || !more };
        let news: SyncRecord[] = [];
        await dispatch(
          storeOwner(sql, next, async () => {
            news = await mergeDownloaded(sql, records);
            const hasProfile = news.some(({ type, deleted }) => type === 'profile' && !deleted);
            if (hasProfile && !owner.restored) await dropUnsyncedProfiles(sql);
          }),
        );
        for (const { type } of news) changed.add(type);
        if (news.length === 0 && !owner.catchingUp) return;

        // Edits are stamped from the goals and profile in memory, so those follow every page. The
        // history is long, and is read once at the end.
        const rereadHistory = !more && (changed.has('weightEntry') || owner.catchingUp);
        const shown = {
          profile: (await readAll(sql, 'profile')).at(-1) ?? null,
          goals: await readAll(sql, 'goal'),
          history: rereadHistory ? await readHistory(sql) : getState().records.history,
        };
        await dispatch(writeAndShow(sql, shown, []));
      }),
    );

/** Downloads what changed since the stored cursor. Each page is fetched while the last is stored. */
export const pull =
  (token: string): Thunk =>
  async (dispatch, getState, { http }) => {
    const fetchPage = (since: string): Promise<PullReply> =>
      http('GET', '/sync/pull', { token, params: { since } });
    const changed = new Set<RecordType>();
    let done = 0;
    let page: PullReply | null = await fetchPage(getState().account.owner?.cursor ?? '');
    while (page) {
      const next: Promise<PullReply> | null = page.more ? fetchPage(page.cursor) : null;
      // If storing fails, nobody is left to hear of the next page's failure.
      next?.catch(() => undefined);
      await dispatch(storePage(token, page, changed));
      done += page.records.length;
      dispatch(syncProgressed(page.more ? { done, total: done + page.remaining } : null));
      page = await next;
    }
    if (changed.has('weightEntry')) await dispatch(sweepPhotos());
  };
