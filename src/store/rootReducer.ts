import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { api, attachmentsApi } from '../api';
import { accountSlice } from './accountSlice';
import { connectionSlice } from './connectionSlice';
import { deniedQueriesSlice } from './deniedQueriesSlice';
import { draftsSlice } from './draftsSlice';
import { queryCacheSlice } from './queryCacheSlice';
import { sessionEnded, sessionSlice, sessionStarted } from './sessionSlice';
import { signedOutTokensSlice } from './signedOutTokensSlice';

const combinedReducer = combineSlices(
  api,
  attachmentsApi,
  accountSlice,
  connectionSlice,
  deniedQueriesSlice,
  draftsSlice,
  queryCacheSlice,
  sessionSlice,
  signedOutTokensSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export const isSessionChange = isAnyOf(sessionStarted, sessionEnded);

/** Resets every slice but `connection` and `signedOutTokens` when a session starts or ends. */
export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  return combinedReducer(
    isSessionChange(action)
      ? { connection: state?.connection, signedOutTokens: state?.signedOutTokens }
      : state,
    action,
  );
}
