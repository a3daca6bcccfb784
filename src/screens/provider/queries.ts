import { api } from '../../api';
import { useCachedQuery, usePagedQuery } from '../../hooks';

export function useOpenRequests() {
  return usePagedQuery(api.endpoints.listOpenRequests, {});
}

export function useAssignedVisits() {
  return useCachedQuery(api.endpoints.listAssignedVisits, undefined);
}

export function useProviderProfile() {
  return useCachedQuery(api.endpoints.getProviderProfile, undefined, { isPolled: false });
}

export function useTimeOff() {
  return useCachedQuery(api.endpoints.listTimeOff, undefined, { isPolled: false });
}

/** Keeps the visits and the time off cached, so that both open offline. */
export function useSchedulePrefetch(): void {
  useAssignedVisits();
  useTimeOff();
}
