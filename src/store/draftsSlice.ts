import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Drafts are held as JSON, because Immer would freeze the form's own value objects. */
const initialState: Record<string, string> = {};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ key: string; json: string }>) {
      state[payload.key] = payload.json;
    },
    draftCleared(state, { payload: key }: PayloadAction<string>) {
      return Object.fromEntries(Object.entries(state).filter(([draftKey]) => draftKey !== key));
    },
  },
  selectors: {
    selectDraftJson: (state, key: string): string | undefined => state[key],
  },
});

export const { draftSaved, draftCleared } = draftsSlice.actions;
export const { selectDraftJson } = draftsSlice.selectors;
