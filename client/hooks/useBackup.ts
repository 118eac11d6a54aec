import type { UseQueryResult } from '@tanstack/react-query';

import type { Counts } from '@/lib/database/inventory';
import type { Backlog } from '@/lib/database/outbox';
import { loadCounts } from '@/store/exportData';
import { loadBacklog } from '@/store/sync/sync';
import type { RecordType } from '@shared/records/types';

import { useLiveRead } from './useLiveRead';

export function useBacklog(): Backlog | undefined {
  return useLiveRead('backlog', ['backup'], loadBacklog).data;
}

export function useCounts(types: RecordType[]): UseQueryResult<Counts> {
  return useLiveRead(`counts ${types.join()}`, types, () => loadCounts(types));
}
