import { preferencesChanged, type Preferences } from './preferencesSlice';
import type { Thunk } from './store';

const KEY = 'preferences';

// Losing a preference costs at most a repeated celebration or a form to fill in again, so a
// storage fault here must not block the app or fail a save that has succeeded.

export const loadPreferences =
  (): Thunk =>
  async (dispatch, _getState, { keyValues }) => {
    try {
      const stored = JSON.parse((await keyValues.getItem(KEY)) ?? '{}') as Partial<Preferences>;
      dispatch(preferencesChanged(stored));
    } catch {
      // The defaults stand.
    }
  };

export const savePreferences =
  (changed: Partial<Preferences>): Thunk =>
  async (dispatch, getState, { keyValues }) => {
    dispatch(preferencesChanged(changed));
    await keyValues.setItem(KEY, JSON.stringify(getState().preferences)).catch(() => undefined);
  };
