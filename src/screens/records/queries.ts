import {
  api,
  type RecordCounts,
  type RecordDetailRead,
  type RecordPage,
  type RecordStatus,
} from '../../api';
import { type PagedQueryState, useCachedQuery, usePagedQuery } from '../../hooks';
import type { AppThunk } from '../../store';

export type RecordFilter = RecordStatus | 'all';

export function useRecords(filter: RecordFilter = 'all'): PagedQueryState<RecordPage> {
  return usePagedQuery(api.endpoints.listRecords, filter === 'all' ? {} : { status: filter });
}

export function useRecordCounts(): RecordCounts | undefined {
  return useCachedQuery(api.endpoints.getRecordCounts, undefined).data;
}

export function usePendingCount(): number | undefined {
  return useRecordCounts()?.pendingCount;
}

/** Shows a mutation's response at once, ahead of the refetch that the mutation triggers. */
export function cacheRecord(record: RecordDetailRead): AppThunk {
  return (dispatch) => {
    dispatch(api.util.updateQueryData('getRecord', { recordId: record.id }, () => record));
  };
}
