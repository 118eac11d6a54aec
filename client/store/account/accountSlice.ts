import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EraseReason, Owner } from '@/lib/database/deviceState';

interface AccountState {
  owner: Owner | null;
  /** Null unless signed in. Work that began with another token may no longer write. */
  token: string | null;
  /** True while a call to delete the account or its backup is out. */
  deleting: boolean;
  /** Why this device has just been erased, for onboarding to confirm. */
  erased: EraseReason | null;
}

const initialState: AccountState = { owner: null, token: null, deleting: false, erased: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountChanged: (state, { payload }: PayloadAction<Partial<AccountState>>) => ({
      ...state,
      ...payload,
    }),
    eraseBegan: (_state, { payload }: PayloadAction<EraseReason>) => ({
      ...initialState,
      erased: payload,
    }),
  },
});

export const { accountChanged, eraseBegan } = accountSlice.actions;
