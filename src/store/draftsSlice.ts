import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '../api';

/** A draft's key is one of these followed by the id of its visit or record request. */
export const VISIT_NOTE_KEY_PREFIX = 'visitNote:';
export const RECORD_REPLY_KEY_PREFIX = 'recordReply:';

type Drafts = Record<string, string>;

/** Drafts are held as JSON, because Immer would freeze the form's own value objects. */
const initialState: Drafts = {};

/** Returns `drafts` itself when no key is stale, so that nothing is written to the device. */
function omitDrafts(drafts: Drafts, isStale: (key: string) => boolean): Drafts {
  return Object.keys(drafts).some(isStale)
    ? Object.fromEntries(Object.entries(drafts).filter(([key]) => !isStale(key)))
    : drafts;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ key: string; json: string }>) {
      state[payload.key] = payload.json;
    },
    draftCleared(state, { payload: key }: PayloadAction<string>) {
      return omitDrafts(state, (draftKey) => draftKey === key);
    },
  },
  // A draft holds patient data, so it goes once the server says that it can no longer be sent.
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.listAssignedVisits.matchFulfilled, (state, { payload }) => {
        const currentKeys = payload.items.map(({ id }) => VISIT_NOTE_KEY_PREFIX + id);
        return omitDrafts(
          state,
          (key) => key.startsWith(VISIT_NOTE_KEY_PREFIX) && !currentKeys.includes(key),
        );
      })
      .addMatcher(api.endpoints.getRecordCounts.matchFulfilled, (state, { payload }) =>
        omitDrafts(
          state,
          (key) => key.startsWith(RECORD_REPLY_KEY_PREFIX) && payload.pendingCount === 0,
        ),
      ),
  selectors: {
    selectDraftJson: (state, key: string): string | undefined => state[key],
  },
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
export const { selectDraftJson } = draftsSlice.selectors;
