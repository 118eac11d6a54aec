import { dropUnsyncedProfiles, mergeDownloaded } from '@/lib/database/inbox';
import { requeueSynced } from '@/lib/database/outbox';
import { checkRecord, type PullReply, type SyncRecord } from '@shared/records/sync';
import type { RecordType } from '@shared/records/types';

import { storeOwner, whileSignedIn } from '../account/owner';
import { writeAndShow } from '../commit';
import { readRecords } from '../mirror';
import { sweepPhotos } from '../photos';
import { typesStored } from '../revisionsSlice';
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
        const { cursor, more, rewoundAt } = page;
        const restored = owner.restored || !more;
        const next = { ...owner, cursor, catchingUp: more, restored, rewoundAt };
        let news: SyncRecord[] = [];
        await dispatch(
          storeOwner(sql, next, async () => {
            if (rewoundAt !== owner.rewoundAt) await requeueSynced(sql);
            news = await mergeDownloaded(sql, records);
            const hasProfile = news.some(({ type, deleted }) => type === 'profile' && !deleted);
            if (hasProfile && !owner.restored) await dropUnsyncedProfiles(sql);
          }),
        );
        for (const { type } of news) changed.add(type);
        if (news.length > 0) dispatch(typesStored(news));
        if (news.length === 0 && !owner.catchingUp) return;

        // Edits are stamped from the records in memory, so those follow every page. The history
        // is long, and is read once at the end.
        const rereadHistory = !more && (changed.has('weightEntry') || owner.catchingUp);
        const shown = await readRecords(
          sql,
          rereadHistory ? undefined : getState().records.history,
        );
        await dispatch(writeAndShow(sql, shown, []));
      }),
    );

/** A transaction rewrites much the same pages of each index, however many records it stores. */
const PAGES_STORED_TOGETHER = 4;

/** Downloads what changed since the stored cursor. Pages are fetched while earlier ones are stored. */
export const pull =
  (token: string): Thunk =>
  async (dispatch, getState, { http }) => {
    /** Up to `count` pages as one. After a failure it gives what it has, and the next call meets it. */
    async function fetchPages(since: string, count: number): Promise<PullReply> {
      const page = await http<PullReply>('GET', '/sync/pull', { token, params: { since } });
      if (!page.more || count === 1) return page;
      const rest = await fetchPages(page.cursor, count - 1).catch(() => null);
      return rest ? { ...rest, records: [...page.records, ...rest.records] } : page;
    }

    const changed = new Set<RecordType>();
    let done = 0;
    let page: PullReply | null = await fetchPages(getState().account.owner?.cursor ?? '', 1);
    while (page) {
      const next: Promise<PullReply> | null = page.more
        ? fetchPages(page.cursor, PAGES_STORED_TOGETHER)
        : null;
      // If storing fails, nobody is left to hear of the next page's failure.
      next?.catch(() => undefined);
      await dispatch(storePage(token, page, changed));
      done += page.records.length;
      dispatch(syncProgressed(page.more ? { done, total: done + page.remaining } : null));
      page = await next;
    }
    if (changed.has('weightEntry')) await dispatch(sweepPhotos());
  };
