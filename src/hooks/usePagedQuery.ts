import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useRef } from 'react';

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
  /** Suits `onEndReached`: does nothing on the last page, and waits for a running refetch. */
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
  const pagesArg = arg === skipToken ? skipToken : { endpointName: endpoint.name, arg };
  const result = api.useListPagesInfiniteQuery(pagesArg, useRefetchOptions(options));
  const pages = result.currentData?.pages;
  const currentData = useMemo(() => pages && (mergePages(pages) as Data), [pages]);
  const cacheKey = arg === skipToken ? null : createCacheKey('listPages', pagesArg);

  const { hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = result;
  // A list reports its end only once, so a call during a refetch must not be dropped.
  const isLoadDeferred = useRef(false);

  useEffect(() => {
    if (isLoadDeferred.current && !isFetching) {
      isLoadDeferred.current = false;
      void fetchNextPage();
    }
  }, [isFetching, fetchNextPage]);

  function loadMore(): void {
    if (!hasNextPage || isFetchingNextPage) {
      return;
    }
    if (isFetching) {
      isLoadDeferred.current = true;
    } else {
      void fetchNextPage();
    }
  }

  return {
    ...useQueryState({ ...result, currentData }, cacheKey, options),
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore,
  };
}
