import { createSlice } from '@reduxjs/toolkit';

import { type Account, api } from '../api';
import { sessionStarted } from './sessionSlice';

/** The last `/me` response, which lets a cold start work offline. Null when signed out. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, action) => action.payload.account)
      .addMatcher(api.endpoints.getAccount.matchFulfilled, (_state, action) => action.payload);
  },
});

export const selectAccount = (state: { account: Account | null }): Account | null => state.account;
