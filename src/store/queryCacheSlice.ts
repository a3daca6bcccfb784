import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const MAX_CACHE_ENTRY_COUNT = 60;
/** Hex-encoded ciphertext is twice this size, and Android cannot read a row above 2 MB. */
export const MAX_CACHE_JSON_LENGTH = 600_000;

export interface CachedQuery {
  key: string;
  data: unknown;
  /** Server time of the response, in epoch milliseconds. */
  updatedAt: number;
}

interface QueryCacheState {
  /** Most recently stored first. */
  entries: (CachedQuery & { jsonLength: number })[];
}

const initialState: QueryCacheState = { entries: [] };

/** The last good response of each query, shown offline and during a cold start. */
export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState,
  reducers: {
    queryCached(state, { payload }: PayloadAction<CachedQuery>) {
      const candidates = [
        { ...payload, jsonLength: JSON.stringify(payload.data).length },
        ...state.entries.filter((entry) => entry.key !== payload.key),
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
    queryEvicted(state, { payload: key }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.key !== key);
    },
    queryCacheCleared: () => initialState,
  },
  selectors: {
    selectCachedQuery: (state, key: string | null): CachedQuery | undefined =>
      state.entries.find((entry) => entry.key === key),
  },
});

export const { queryCached, queryEvicted, queryCacheCleared } = queryCacheSlice.actions;
export const { selectCachedQuery } = queryCacheSlice.selectors;
