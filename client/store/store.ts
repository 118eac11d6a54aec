import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';

import { accountSlice, eraseBegan } from './account/accountSlice';
import { preferencesSlice } from './preferencesSlice';
import { recordsSlice } from './recordsSlice';
import { revisionsSlice } from './revisionsSlice';
import { syncSlice } from './sync/syncSlice';
import { toastsSlice } from './toastsSlice';

const slices = combineSlices(
  recordsSlice,
  revisionsSlice,
  preferencesSlice,
  toastsSlice,
  accountSlice,
  syncSlice,
);

export type State = ReturnType<typeof slices>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Promise<Result>, State, Services, UnknownAction>;
export type AppStore = Store<State> & { dispatch: Dispatch };

/** Erasing starts every slice afresh, so a new one can't be forgotten. */
function reducer(state: State | undefined, action: UnknownAction): State {
  return slices(eraseBegan.match(action) ? undefined : state, action);
}

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer,
    // A browser extension has no business reading health data.
    devTools: false,
    middleware: (defaults) =>
      // The two development checks walk the whole history on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
