import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isAccessDenial } from './deniedQueriesSlice';

export const MAX_CACHE_ENTRY_COUNT = 60;
/** Counted back from the newest response, so nothing expires while the phone is offline. */
export const MAX_CACHE_AGE_MS = 24 * 60 * 60_000;
/** Hex-encoded ciphertext is twice this size, and Android cannot read a row above 2 MB. */
export const MAX_CACHE_JSON_LENGTH = 600_000;

export interface CachedQuery {
  key: string;
  data: unknown;
  /** Server time of the response, in epoch milliseconds. */
  updatedAt: number;
}

export interface QueryCacheState {
  /** Most recently stored first. */
  entries: (CachedQuery & { jsonLength: number })[];
}

const initialState: QueryCacheState = { entries: [] };

/** Returns `state` itself when no key matches, which saves a write to storage. */
function removeEntries(state: QueryCacheState, isMatch: (key: string) => boolean): QueryCacheState {
  const entries = state.entries.filter(({ key }) => !isMatch(key));
  return entries.length === state.entries.length ? state : { entries };
}

/** The last good response of each query, shown offline and during a cold start. */
export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState,
  reducers: {
    queryCached(state, { payload }: PayloadAction<CachedQuery>) {
      const candidates = [
        { ...payload, jsonLength: JSON.stringify(payload.data).length },
        ...state.entries.filter(
          ({ key, updatedAt }) =>
            key !== payload.key && payload.updatedAt - updatedAt <= MAX_CACHE_AGE_MS,
        ),
      ];
      let totalLength = 0;
      state.entries = [];
      for (const entry of candidates.slice(0, MAX_CACHE_ENTRY_COUNT)) {
        if (totalLength + entry.jsonLength <= MAX_CACHE_JSON_LENGTH) {
          totalLength += entry.jsonLength;
          state.entries.push(entry);
        }
      }
    },
    /** Evicts the queries that have `subjectId` among their arguments. */
    subjectChanged(state, { payload: subjectId }: PayloadAction<string>) {
      return removeEntries(state, (key) => key.includes(JSON.stringify(subjectId)));
    },
    queryCacheCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAccessDenial, (state, { meta }) =>
      removeEntries(state, (key) => key === meta.arg.queryCacheKey),
    );
  },
  selectors: {
    selectCachedQuery: (state, key: string | null): CachedQuery | undefined =>
      state.entries.find((entry) => entry.key === key),
  },
});

export const { queryCached, subjectChanged, queryCacheCleared } = queryCacheSlice.actions;
export const { selectCachedQuery } = queryCacheSlice.selectors;
