import type { UnknownAction } from '@reduxjs/toolkit';
import type { AxiosResponse } from 'axios';

import type { AppThunk } from '../store';
import { connectionLost, serverResponded } from '../store/connectionSlice';

const HEALTH_CHECK_TIMEOUT_MS = 5_000;

/** Any response, a refusal included, proves the connection and carries the server's time. */
export function recordResponse(response: AxiosResponse<unknown>): UnknownAction {
  const serverTimeMs = Date.parse(String(response.headers['x-server-time']));
  return serverResponded({
    clockOffsetMs: Number.isNaN(serverTimeMs) ? null : serverTimeMs - Date.now(),
  });
}

/** The only path to the offline state: `/health` does not answer. */
export function checkConnection(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const action = await httpClient
      .get<unknown>('/health', { timeout: HEALTH_CHECK_TIMEOUT_MS })
      .then(recordResponse, () => connectionLost());
    dispatch(action);
  };
}
