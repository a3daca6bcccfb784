import type { RecordPage } from '../../../api';
import { type PagedQueryState, useIsOnline } from '../../../hooks';
import { type RecordFilter, useRecords } from '../queries';

/** Offline, a filter is applied to the unfiltered list, which is the one that is always cached. */
export function useFilteredRecords(filter: RecordFilter): PagedQueryState<RecordPage> {
  const isOnline = useIsOnline();
  const query = useRecords(isOnline ? filter : 'all');
  if (isOnline || filter === 'all' || query.data === undefined) {
    return query;
  }
  const items = query.data.items.filter((record) => record.status === filter);
  return { ...query, data: { ...query.data, items } };
}
