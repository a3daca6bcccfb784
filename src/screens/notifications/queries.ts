import { api, type NotificationPage } from '../../api';
import { type PagedQueryState, useCachedQuery, usePagedQuery } from '../../hooks';

export function useNotifications(): PagedQueryState<NotificationPage> {
  return usePagedQuery(api.endpoints.listNotifications, {});
}

export function useUnreadCount(): number {
  return useCachedQuery(api.endpoints.getUnreadCount, undefined).data?.unreadCount ?? 0;
}
