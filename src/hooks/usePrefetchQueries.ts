import type { StartQueryActionCreatorOptions } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';

import { type AppThunk, selectServerClockOffsetMs, useAppDispatch } from '../store';
import { queryCached } from '../store/queryCacheSlice';
import { useIsOnline } from './useIsOnline';
import { createCacheKey } from './useQueryState';

export const PREFETCH_INTERVAL_MS = 10 * 60_000;

/** A member of `api.endpoints` that is a query. */
interface PrefetchEndpoint<Arg> {
  name: string;
  initiate: (
    arg: Arg,
    options: StartQueryActionCreatorOptions,
  ) => AppThunk<Promise<{ data?: unknown; isSuccess: boolean }>>;
}

function prefetchQuery<Arg>(endpoint: PrefetchEndpoint<Arg>, arg: Arg): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data, isSuccess } = await dispatch(
      endpoint.initiate(arg, { subscribe: false, forceRefetch: true }),
    );
    if (isSuccess) {
      const updatedAt = Date.now() + selectServerClockOffsetMs(getState());
      dispatch(queryCached({ key: createCacheKey(endpoint.name, arg), data, updatedAt }));
    }
  };
}

/**
 * Stores the response for each of `args` where `useCachedQuery` finds it offline. It does not
 * subscribe, so live events and saves refetch none of them. `args` is compared by identity.
 */
export function usePrefetchQueries<Arg>(
  endpoint: PrefetchEndpoint<Arg>,
  args: readonly NoInfer<Arg>[],
): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    function prefetchQueries(): void {
      args.forEach((arg) => void dispatch(prefetchQuery(endpoint, arg)));
    }
    prefetchQueries();
    const timer = setInterval(prefetchQueries, PREFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, endpoint, args, isOnline]);
}
