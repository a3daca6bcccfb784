import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { api, type Page } from '../api';
import type { QueryEndpoint } from './useCachedQuery';
import {
  createCacheKey,
  type QueryOptions,
  type QueryState,
  useQueryState,
  useRefetchOptions,
} from './useQueryState';

export interface PagedQueryState<Data> extends QueryState<Data> {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Does nothing on the last page or during a fetch, so it suits `onEndReached`. */
  loadMore: () => void;
}

function mergePages(pages: Page[]): Page {
  return {
    ...pages[0],
    items: pages.flatMap((page) => page.items),
    nextCursor: pages.at(-1)?.nextCursor,
  };
}

/**
 * `useCachedQuery` for an endpoint that takes a `cursor`. `data` is the first response
 * with the `items` of every loaded page, and a refetch reloads all of those pages.
 */
export function usePagedQuery<Arg extends { cursor?: string | null }, Data extends Page>(
  endpoint: QueryEndpoint<Arg, Data>,
  arg: NoInfer<Omit<Arg, 'cursor'>> | SkipToken,
  options: QueryOptions = {},
): PagedQueryState<Data> {
  const { isPersisted = true } = options;
  const pagesArg = arg === skipToken ? skipToken : { endpointName: endpoint.name, arg };
  const result = api.useListPagesInfiniteQuery(pagesArg, useRefetchOptions(options));
  const pages = result.currentData?.pages;
  const currentData = useMemo(() => pages && (mergePages(pages) as Data), [pages]);
  const cacheKey = isPersisted && arg !== skipToken ? createCacheKey('listPages', pagesArg) : null;

  function loadMore(): void {
    if (result.hasNextPage && !result.isFetching) {
      void result.fetchNextPage();
    }
  }

  return {
    ...useQueryState({ ...result, currentData }, cacheKey),
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore,
  };
}
