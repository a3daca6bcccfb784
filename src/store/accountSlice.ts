import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { type Account, api } from '../api';
import { sessionStarted } from './sessionSlice';

const { getAccount, updateAccount, setOrganisationSkills, updateOrganisation } = api.endpoints;
const isAccountResponse = isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled);
const isOrganisationResponse = isAnyOf(
  setOrganisationSkills.matchFulfilled,
  updateOrganisation.matchFulfilled,
);

/** The last `/me` response, which lets a cold start work offline. Null when signed out. */
export const accountSlice = createSlice({
  name: 'account',
  initialState: null as Account | null,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, action) => action.payload.account)
      .addMatcher(isAccountResponse, (state, action) => state && action.payload)
      .addMatcher(
        isOrganisationResponse,
        (state, action) => state && { ...state, organisation: action.payload },
      );
  },
});

export const selectAccount = (state: { account: Account | null }): Account | null => state.account;
