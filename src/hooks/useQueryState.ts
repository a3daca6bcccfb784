import { useIsFocused } from '@react-navigation/native';
import { defaultSerializeQueryArgs, type SubscriptionOptions } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';

import { type ApiError, toApiError } from '../api';
import { selectServerClockOffsetMs, useAppDispatch, useAppSelector } from '../store';
import { selectDenial } from '../store/deniedQueriesSlice';
import { queryCached, selectCachedQuery } from '../store/queryCacheSlice';

export const POLLING_INTERVAL_MS = 30_000;

export interface QueryOptions {
  /** Set to false for searches and other results that are of no use offline. */
  isPersisted?: boolean;
  isPolled?: boolean;
}

export interface QueryState<Data> {
  /** The latest response, else the last one stored on the device. */
  data: Data | undefined;
  /** Why the latest attempt failed. `data` can still be present. */
  error: ApiError | undefined;
  /** True while there is nothing to show yet. */
  isLoading: boolean;
  /** True only during `refresh`, not during a background refetch. */
  isRefreshing: boolean;
  refresh: () => void;
  /** Server time at which `data` arrived. */
  updatedAt: Date | undefined;
}

/** The fields of an RTK Query hook's result that `useQueryState` reads. */
export interface RawQueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => PromiseLike<unknown>;
}

export type RefetchOptions = SubscriptionOptions & { refetchOnMountOrArgChange: boolean };

/** Polls only while the screen is focused and the app is in the foreground. */
export function useRefetchOptions({ isPolled = true }: QueryOptions): RefetchOptions {
  const isFocused = useIsFocused();
  return {
    pollingInterval: isPolled && isFocused ? POLLING_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
    refetchOnFocus: isFocused,
    refetchOnMountOrArgChange: true,
  };
}

/** The key that RTK Query gives the same query. */
export function createCacheKey(endpointName: string, queryArgs: unknown): string {
  // The serialiser sorts object keys and does not read `endpointDefinition`.
  return defaultSerializeQueryArgs({
    endpointName,
    queryArgs,
    endpointDefinition: undefined as never,
  });
}

/** Converts `deviceTimeMs` once, because a later offset may belong to a changed device clock. */
function useServerTimeMs(deviceTimeMs: number | undefined): number | undefined {
  const clockOffsetMs = useAppSelector(selectServerClockOffsetMs);
  const [reading, setReading] = useState({ deviceTimeMs, clockOffsetMs });
  if (reading.deviceTimeMs !== deviceTimeMs) {
    setReading({ deviceTimeMs, clockOffsetMs });
  }
  return deviceTimeMs === undefined ? undefined : deviceTimeMs + reading.clockOffsetMs;
}

/** Combines a query's result with its stored copy. `cacheKey` is null while the query is skipped. */
export function useQueryState<Data>(
  result: RawQueryResult<Data>,
  cacheKey: string | null,
  { isPersisted = true }: QueryOptions,
): QueryState<Data> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { currentData, fulfilledTimeStamp, isFetching, isUninitialized } = result;
  const fulfilledAtMs = useServerTimeMs(fulfilledTimeStamp);
  const stored = useAppSelector((state) =>
    isPersisted && currentData === undefined ? selectCachedQuery(state, cacheKey) : undefined,
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  const denial = useAppSelector((state) => selectDenial(state, cacheKey));
  const isAccessDenied = denial !== undefined;
  const error = result.error === undefined ? undefined : (denial ?? toApiError(result.error));
  const updatedAtMs =
    currentData !== undefined && fulfilledAtMs !== undefined ? fulfilledAtMs : stored?.updatedAt;

  useEffect(() => {
    if (cacheKey === null || !isPersisted || isAccessDenied) {
      return;
    }
    if (currentData !== undefined && updatedAtMs !== undefined) {
      dispatch(queryCached({ key: cacheKey, data: currentData, updatedAt: updatedAtMs }));
    }
  }, [dispatch, cacheKey, isPersisted, currentData, updatedAtMs, isAccessDenied]);

  const refetchIfIdle = useEffectEvent(() => {
    if (!isUninitialized && !isFetching) {
      void result.refetch();
    }
  });
  useEffect(() => {
    if (isFocused) {
      refetchIfIdle();
    }
  }, [isFocused]);

  function refresh(): void {
    if (!isUninitialized) {
      setIsRefreshing(true);
      void result.refetch().then(() => setIsRefreshing(false));
    }
  }

  const data = isAccessDenied ? undefined : (currentData ?? (stored?.data as Data | undefined));
  return {
    data,
    error,
    isLoading: data === undefined && !isUninitialized && (isRefreshing || error === undefined),
    isRefreshing,
    refresh,
    updatedAt: data === undefined || updatedAtMs === undefined ? undefined : new Date(updatedAtMs),
  };
}
