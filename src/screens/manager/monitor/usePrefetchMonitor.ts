import { api, type ListRequestsApiArg } from '../../../api';
import { useCachedQuery, usePrefetchQueries, useSession } from '../../../hooks';

const MANAGER_QUERY_ARGS: ListRequestsApiArg[] = [
  { scope: 'week', owner: 'mine' },
  { scope: 'all', owner: 'mine' },
];

// Everyone's longer scopes could fill the cache, so they are stored only once they are opened.
const ADMIN_QUERY_ARGS: ListRequestsApiArg[] = [
  ...MANAGER_QUERY_ARGS,
  { scope: 'today', owner: 'everyone' },
];

/** Keeps the default list current, and stores the other scopes for offline use. */
export function usePrefetchMonitor(): void {
  const { isAdmin } = useSession().user;
  useCachedQuery(api.endpoints.listRequests, { scope: 'today', owner: 'mine' });
  usePrefetchQueries(api.endpoints.listRequests, isAdmin ? ADMIN_QUERY_ARGS : MANAGER_QUERY_ARGS);
}
