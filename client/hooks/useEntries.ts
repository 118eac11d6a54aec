import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { motion } from '@/constants/motion';
import { ENTRY_PAGE_SIZE, type SavedEntry } from '@/lib/database/weightEntries';
import { photoUri } from '@/store/photos';
import type { Dispatch } from '@/store/store';
import { loadEntryPage } from '@/store/weightEntries';

import { useAppDispatch, useHistory } from './useStore';

interface Entries {
  entries: SavedEntry[];
  failed: boolean;
  loadMore(): void;
  retry(): void;
}

const ENTRIES = ['entries'];

function entriesQuery(dispatch: Dispatch) {
  return infiniteQueryOptions({
    queryKey: ENTRIES,
    queryFn: ({ pageParam }) => dispatch(loadEntryPage(pageParam)),
    initialPageParam: null as SavedEntry | null,
    getNextPageParam: (page) => page[ENTRY_PAGE_SIZE - 1],
    gcTime: Infinity,
  });
}

/** Rereads the listed entries after each change, so that Progress opens with its first rows at hand. */
export function useEntriesKeptFresh(): void {
  const dispatch = useAppDispatch();
  const client = useQueryClient();
  const history = useHistory();
  useEffect(() => {
    const timer = setTimeout(async () => {
      // A read under way may be from before the change.
      await client.cancelQueries({ queryKey: ENTRIES });
      await client.prefetchInfiniteQuery(entriesQuery(dispatch));
    }, motion.settleMs);
    return () => clearTimeout(timer);
  }, [client, dispatch, history]);
}

/** Weight entries with their notes and photos, newest first, read a page at a time. */
export function useEntries(): Entries {
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...entriesQuery(useAppDispatch()),
    staleTime: Infinity,
  });
  return {
    entries: useMemo(() => data?.pages.flat() ?? [], [data]),
    failed: isError,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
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
