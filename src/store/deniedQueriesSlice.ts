import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiError, Refusal } from '../api';

const ACCESS_DENIED_STATUSES = [403, 404];

interface QueryAction<Payload> extends UnknownAction {
  payload: Payload;
  meta: { arg: { queryCacheKey: string } };
}

function isQueryAction(action: UnknownAction): action is QueryAction<unknown> {
  return action.type.startsWith('api/executeQuery/');
}

export function isAccessDenial(action: UnknownAction): action is QueryAction<Refusal> {
  if (!isQueryAction(action) || !isRejectedWithValue(action)) {
    return false;
  }
  const error = action.payload as ApiError;
  return error.kind === 'refused' && ACCESS_DENIED_STATUSES.includes(error.status);
}

function isQuerySuccess(action: UnknownAction): action is QueryAction<unknown> {
  return isQueryAction(action) && isFulfilled(action);
}

const initialState: Record<string, Refusal | undefined> = {};

/**
 * The 403 or 404 of each query that has not succeeded since. RTK Query keeps a refused
 * query's earlier data, and its next error, such as going offline, would reveal that data.
 */
export const deniedQueriesSlice = createSlice({
  name: 'deniedQueries',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addMatcher(isAccessDenial, (state, { meta, payload }) => {
        state[meta.arg.queryCacheKey] = payload;
      })
      .addMatcher(isQuerySuccess, (state, { meta }) => {
        if (state[meta.arg.queryCacheKey] !== undefined) {
          state[meta.arg.queryCacheKey] = undefined;
        }
      });
  },
  selectors: {
    selectDenial: (state, key: string | null): Refusal | undefined =>
      key === null ? undefined : state[key],
  },
});

export const { selectDenial } = deniedQueriesSlice.selectors;
