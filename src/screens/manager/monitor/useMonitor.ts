import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';

import {
  api,
  type MonitorGroup,
  type MonitorGroupPage,
  type MonitorOwner,
  type MonitorPage,
  type MonitorScope,
} from '../../../api';
import {
  type PagedQueryState,
  type QueryState,
  useCachedQuery,
  useDebouncedValue,
  usePagedQuery,
  useSession,
} from '../../../hooks';

export interface MonitorFilters {
  scope: MonitorScope;
  owner: MonitorOwner;
  /** Null shows every group. */
  group: MonitorGroup | null;
  /** Null while the search field is closed. */
  searchText: string | null;
}

export interface MonitorState {
  filters: MonitorFilters;
  updateFilters: (changes: Partial<MonitorFilters>) => void;
  /** The search that `overview` answers, or an empty string. */
  searchQuery: string;
  /** The first page of every group. */
  overview: QueryState<MonitorPage>;
  /** Has data only when the selected group is longer than its page in `overview`. */
  groupPages: PagedQueryState<MonitorGroupPage>;
}

export function useMonitor(initialScope: MonitorScope): MonitorState {
  const { user } = useSession();
  const [selection, setSelection] = useState<MonitorFilters>({
    scope: initialScope,
    owner: 'mine',
    group: null,
    searchText: null,
  });
  // An admin can be demoted while Everyone is selected.
  const filters: MonitorFilters = user.isAdmin ? selection : { ...selection, owner: 'mine' };
  const { scope, owner, group, searchText } = filters;
  const debouncedText = useDebouncedValue(searchText?.trim() ?? '');
  const searchQuery = searchText === null ? '' : debouncedText;

  const queryArg =
    searchQuery === '' ? { scope, owner } : { scope: 'all' as const, owner, q: searchQuery };
  const overview = useCachedQuery(api.endpoints.listRequests, queryArg, {
    isPersisted: searchQuery === '',
  });
  const isGroupTruncated = overview.data?.groupCursors.some((entry) => entry.group === group);
  const groupPages = usePagedQuery(
    api.endpoints.listGroupRequests,
    group !== null && isGroupTruncated ? { ...queryArg, group } : skipToken,
    { isPersisted: false },
  );

  return {
    filters,
    updateFilters: (changes) => setSelection((current) => ({ ...current, ...changes })),
    searchQuery,
    overview,
    groupPages,
  };
}
