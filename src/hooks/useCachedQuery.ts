import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';

import {
  createCacheKey,
  type QueryOptions,
  type QueryState,
  type RawQueryResult,
  type RefetchOptions,
  useQueryState,
  useRefetchOptions,
} from './useQueryState';

/** A member of `api.endpoints` that is a query. */
export interface QueryEndpoint<Arg, Data> {
  name: string;
  Types: { QueryArg: Arg; ResultType: Data };
  useQuery: (arg: NoInfer<Arg> | SkipToken, options: RefetchOptions) => unknown;
}

/**
 * Runs a query that stays current (polling, foreground, reconnect) and falls back
 * to its last good response. Pass `skipToken` as `arg` to hold it back.
 */
export function useCachedQuery<Arg, Data>(
  endpoint: QueryEndpoint<Arg, Data>,
  arg: NoInfer<Arg> | SkipToken,
  options: QueryOptions = {},
): QueryState<Data> {
  const result = endpoint.useQuery(arg, useRefetchOptions(options)) as RawQueryResult<Data>;
  const cacheKey = arg === skipToken ? null : createCacheKey(endpoint.name, arg);
  return useQueryState(result, cacheKey, options);
}
