import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller differences are network latency; applying them would re-render every clock. */
const CLOCK_TOLERANCE_MS = 2_000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, serverClockOffsetMs: 0 },
  reducers: {
    serverResponded(state, action: PayloadAction<{ clockOffsetMs: number | null }>) {
      const { clockOffsetMs } = action.payload;
      state.isOnline = true;
      if (
        clockOffsetMs !== null &&
        Math.abs(clockOffsetMs - state.serverClockOffsetMs) > CLOCK_TOLERANCE_MS
      ) {
        state.serverClockOffsetMs = clockOffsetMs;
      }
    },
    connectionLost(state) {
      state.isOnline = false;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectServerClockOffsetMs: (state) => state.serverClockOffsetMs,
  },
});

export const { serverResponded, connectionLost } = connectionSlice.actions;
export const { selectIsOnline, selectServerClockOffsetMs } = connectionSlice.selectors;
