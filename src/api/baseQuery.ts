import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import { AxiosError, type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import type { AppDispatch } from '../store';
import { selectToken, sessionEnded } from '../store/sessionSlice';
import { checkConnection, recordResponse } from './connection';
import { type ApiError, createFailure, createRefusal, type Refusal } from './errors';
import { createAuthorizationHeaders, REQUEST_TIMEOUT_MS, type ThunkExtra } from './httpClient';

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  url: string;
  body?: unknown;
}

type StoreAccess = Pick<BaseQueryApi, 'dispatch' | 'getState'>;

function getToken({ getState }: StoreAccess): string | null {
  return selectToken(getState() as Parameters<typeof selectToken>[0]);
}

/** Ends the session when `refusal` rejects `sentToken` and that token is still the current one. */
export function handleRefusal(
  refusal: Refusal,
  sentToken: string | null,
  store: StoreAccess,
): ApiError {
  const isAccountDisabled = refusal.code === 'account_disabled';
  if (sentToken === null || (refusal.status !== 401 && !isAccountDisabled)) {
    return refusal;
  }
  if (sentToken === getToken(store)) {
    store.dispatch(sessionEnded(isAccountDisabled ? 'accountDisabled' : 'expired'));
  }
  return createFailure('cancelled');
}

async function handleMissingResponse(
  error: unknown,
  deadlineMs: number,
  queryApi: BaseQueryApi,
): Promise<ApiError> {
  if (isCancel(error)) {
    return createFailure('cancelled');
  }
  // Android reports OkHttp's call timeout as a network error, so the deadline also decides.
  if ((isAxiosError(error) && error.code === AxiosError.ETIMEDOUT) || Date.now() >= deadlineMs) {
    return createFailure('timeout');
  }
  // One failed request does not prove the connection lost: suspending the app also breaks it.
  const dispatch = queryApi.dispatch as AppDispatch;
  await dispatch(checkConnection());
  return createFailure('offline');
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...config },
  queryApi,
) => {
  const { httpClient } = queryApi.extra as ThunkExtra;
  const token = getToken(queryApi);
  const deadlineMs = Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
  try {
    const response = await httpClient.request<unknown>({
      ...config,
      data: body,
      headers: createAuthorizationHeaders(token),
      signal: queryApi.signal,
    });
    queryApi.dispatch(recordResponse(response));
    if (response.status < 400) {
      return { data: response.data };
    }
    const refusal = createRefusal(response.status, response.data);
    return { error: handleRefusal(refusal, token, queryApi) };
  } catch (error) {
    return { error: await handleMissingResponse(error, deadlineMs, queryApi) };
  }
};
