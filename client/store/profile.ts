import { stampAfter } from '@shared/records/stamp';
import type { Profile } from '@shared/records/types';

import { commit } from './commit';
import type { Thunk } from './store';

/** Changes some fields of the profile, creating it if this is the first launch. */
export const saveProfile =
  (fields: Partial<Profile>): Thunk =>
  (dispatch, _getState, { newId, now }) =>
    dispatch(
      commit(({ profile }) => [
        {
          type: 'profile',
          id: profile?.id ?? newId(),
          updatedAt: stampAfter(profile?.updatedAt, now()),
          data: {
            heightCm: null,
            sex: null,
            birthYear: null,
            unit: 'kg',
            disclaimerAcceptedAt: new Date(now()).toISOString(),
            ...profile?.data,
            ...fields,
          },
        },
      ]),
    );
