import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/lib/services';

import { preferencesSlice } from './preferencesSlice';
import { recordsSlice } from './recordsSlice';
import { toastsSlice } from './toastsSlice';

const reducer = combineSlices(recordsSlice, preferencesSlice, toastsSlice);

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Promise<Result>, State, Services, UnknownAction>;
export type AppStore = Store<State> & { dispatch: Dispatch };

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
