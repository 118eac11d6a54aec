import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDeferredValue } from 'react';

import type { Thunk } from '@/store/store';

import { useAppDispatch, useAppSelector } from './useStore';

/** Reads the database, and again after each save and each sync. */
export function useLiveRead<Data>(name: string, read: () => Thunk<Data>): UseQueryResult<Data> {
  const dispatch = useAppDispatch();
  const moment = useDeferredValue(useAppSelector(({ sync }) => `${sync.wanted} ${sync.running}`));
  return useQuery({
    queryKey: [name, moment],
    queryFn: () => dispatch(read()),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
