import { savePreferences } from './preferences';
import type { Rest } from './preferencesSlice';
import type { Thunk } from './store';

const setRest =
  (rest: Rest | null): Thunk =>
  async (dispatch, _getState, { alerts }) => {
    // The countdown works without its notification, so a failure there is not reported.
    void (rest ? alerts.scheduleRestEnd(rest.endsAt) : alerts.clear()).catch(() => undefined);
    await dispatch(savePreferences({ rest }));
  };

/** Starts a rest, or with no seconds ends it. Only its end is stored, so it runs while the app does not. */
export const restFor =
  (seconds: number): Thunk =>
  (dispatch, _getState, { now }) =>
    dispatch(setRest(seconds > 0 ? { startedAt: now(), endsAt: now() + seconds * 1000 } : null));

export const extendRest =
  (seconds: number): Thunk =>
  async (dispatch, getState, { now }) => {
    const { rest } = getState().preferences;
    if (!rest) return;
    const endsAt = rest.endsAt + seconds * 1000;
    await dispatch(setRest(endsAt > now() ? { ...rest, endsAt } : null));
  };
