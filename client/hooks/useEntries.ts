import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import { ENTRY_PAGE_SIZE, type SavedEntry } from '@/lib/database/weightEntries';
import { photoUri } from '@/store/photos';
import { loadEntryPage } from '@/store/weightEntries';

import { useAppDispatch, useHistory } from './useStore';

interface Entries {
  entries: SavedEntry[];
  failed: boolean;
  loadMore(): void;
  retry(): void;
}

/** Weight entries with their notes and photos, newest first, read a page at a time. */
export function useEntries(): Entries {
  const dispatch = useAppDispatch();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['entries'],
    queryFn: ({ pageParam }) => dispatch(loadEntryPage(pageParam)),
    initialPageParam: null as SavedEntry | null,
    getNextPageParam: (page) => page[ENTRY_PAGE_SIZE - 1],
  });

  const history = useHistory();
  const listed = useRef(history);
  useEffect(() => {
    if (listed.current !== history) void refetch();
    listed.current = history;
  }, [history, refetch]);

  return {
    entries: useMemo(() => data?.pages.flat() ?? [], [data]),
    failed: isError,
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    retry: () => void refetch(),
  };
}

interface EntryPhoto {
  exists: boolean;
  /** Undefined while it downloads, or if it can't. */
  uri?: string;
  failed: boolean;
}

export function useEntryPhoto(entry: SavedEntry | undefined): EntryPhoto {
  const dispatch = useAppDispatch();
  const identity = entry?.photoFile ?? entry?.data.photoRemoteKey;
  const { data, isError } = useQuery({
    queryKey: ['photo', identity],
    queryFn: () => dispatch(photoUri(entry?.id ?? '')),
    enabled: Boolean(identity),
  });
  return { exists: Boolean(identity), uri: data, failed: isError };
}
