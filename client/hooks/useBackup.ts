import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Counts } from '@/lib/database/inventory';
import type { Backlog } from '@/lib/database/outbox';
import { loadCounts } from '@/store/exportData';
import type { Thunk } from '@/store/store';
import { loadBacklog } from '@/store/sync/sync';

import { useAppDispatch, useAppSelector } from './useStore';

/** Reads the database again after each save and each sync. */
export function useLiveRead<Data>(name: string, read: () => Thunk<Data>): UseQueryResult<Data> {
  const dispatch = useAppDispatch();
  const moment = useAppSelector(({ sync }) => `${sync.wanted} ${sync.running}`);
  return useQuery({
    queryKey: [name, moment],
    queryFn: () => dispatch(read()),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useBacklog(): Backlog | undefined {
  return useLiveRead('backlog', loadBacklog).data;
}

export function useCounts(): UseQueryResult<Counts> {
  return useLiveRead('counts', loadCounts);
}
