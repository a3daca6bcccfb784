import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Tokens that the user signed out of and that the server has not revoked yet. */
export const signedOutTokensSlice = createSlice({
  name: 'signedOutTokens',
  initialState: [] as string[],
  reducers: {
    tokenSignedOut: (state, { payload }: PayloadAction<string>) => [...state, payload],
    tokenRevoked: (state, { payload }: PayloadAction<string>) =>
      state.filter((token) => token !== payload),
  },
});

export const { tokenSignedOut, tokenRevoked } = signedOutTokensSlice.actions;
