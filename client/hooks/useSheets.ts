import type { UseQueryResult } from '@tanstack/react-query';

import type { WholeSheet } from '@/lib/database/sheets';
import { loadSheets } from '@/store/sheets';

import { useLiveRead } from './useLiveRead';

export function useSheets(): UseQueryResult<WholeSheet[]> {
  return useLiveRead('sheets', ['sheet', 'sheetItem'], loadSheets);
}
