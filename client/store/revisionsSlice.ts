import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordType } from '@shared/records/types';

/** A count for each type that rises when records of it are stored, here or by a download. */
export const revisionsSlice = createSlice({
  name: 'revisions',
  initialState: {} as Partial<Record<RecordType, number>>,
  reducers: {
    typesStored: {
      prepare: (records: readonly { type: RecordType }[]) => ({
        payload: [...new Set(records.map(({ type }) => type))],
      }),
      reducer(revisions, { payload }: PayloadAction<RecordType[]>) {
        for (const type of payload) revisions[type] = (revisions[type] ?? 0) + 1;
      },
    },
  },
});

export const { typesStored } = revisionsSlice.actions;
