import {
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api, attachmentsApi, createHttpClient, type ThunkExtra } from '../api';
import type { Services } from '../services';
import { createPersistenceMiddleware, loadPersistedState } from './persistence';
import { isSessionChange, rootReducer, type RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Aborts the previous session's requests, so that no late response enters the next one. */
const apiResetMiddleware: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (isSessionChange(action)) {
    store.dispatch(api.util.resetApiState());
    store.dispatch(attachmentsApi.util.resetApiState());
  }
  return result;
};

/** Creates the store with the session that the device has stored, if any. */
export async function createAppStore(services: Services): Promise<AppStore> {
  const extraArgument: ThunkExtra = { services, httpClient: createHttpClient(services) };
  return configureStore({
    reducer: rootReducer,
    preloadedState: await loadPersistedState(services),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk every cached list on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        api.middleware,
        attachmentsApi.middleware,
        apiResetMiddleware,
        createPersistenceMiddleware(services),
      ),
    devTools: __DEV__,
  });
}
