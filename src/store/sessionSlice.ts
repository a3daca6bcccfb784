import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '../api';

export interface Credentials {
  token: string;
  /** Hex key of this session's stored data. A later session cannot read that data. */
  encryptionKey: string;
}

export type SessionEndReason = 'expired' | 'accountDisabled';

interface SessionState {
  credentials: Credentials | null;
  /** Why the server ended the last session; null after a voluntary sign-out. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { credentials: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      action: PayloadAction<{ credentials: Credentials; account: Account }>,
    ) => ({
      credentials: action.payload.credentials,
      endReason: null,
    }),
    sessionEnded: (_state, action: PayloadAction<SessionEndReason | null>) => ({
      credentials: null,
      endReason: action.payload,
    }),
  },
  selectors: {
    selectToken: (state) => state.credentials?.token ?? null,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectToken, selectSessionEndReason } = sessionSlice.selectors;
