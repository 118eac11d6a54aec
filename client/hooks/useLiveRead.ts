import type { Store } from '@reduxjs/toolkit';
import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { State, Thunk } from '@/store/store';
import type { RecordType } from '@shared/records/types';

import { useAppDispatch } from './useStore';

/** What a read depends on: records of a type, or with `backup` how far they have been synced. */
type Source = RecordType | 'backup';

function revisionOf({ revisions, sync }: State, source: Source): unknown {
  return source === 'backup' ? `${sync.wanted} ${sync.running}` : revisions[source];
}

/** Repeats each live read when one of its sources changes. It renders only if its answer differs. */
export function keepReadsLive(store: Store<State>, client: QueryClient): () => void {
  let last = store.getState();
  return store.subscribe(() => {
    const [before, now] = [last, store.getState()];
    last = now;
    if (before.revisions === now.revisions && before.sync === now.sync) return;
    const hasChanged = (source: Source): boolean =>
      revisionOf(before, source) !== revisionOf(now, source);
    void client.invalidateQueries({
      predicate: ({ meta }) => (meta?.sources as Source[] | undefined)?.some(hasChanged) ?? false,
    });
  });
}

/** Reads the database, and again when a source changes. Screens with one name share one read. */
export function useLiveRead<Data>(
  name: string,
  sources: Source[],
  read: () => Thunk<Data>,
): UseQueryResult<Data> {
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: [name],
    queryFn: () => dispatch(read()),
    meta: { sources },
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    // Kept any longer, an outdated answer would flash up when its screen is opened again.
    gcTime: 0,
  });
}
