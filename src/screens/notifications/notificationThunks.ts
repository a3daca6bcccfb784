import { t } from 'i18next';

import { api, type NotificationItem } from '../../api';
import { showErrorToast } from '../../components';
import { navigationRef } from '../../navigation';
import { type AppThunk, selectToken } from '../../store';
import { resolveNotificationTarget } from './notificationTarget';

/** A press that launches the app arrives before the navigator has mounted. */
function waitForNavigator(): Promise<void> {
  if (navigationRef.isReady()) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const unsubscribe = navigationRef.addListener('ready', () => {
      unsubscribe();
      resolve();
    });
  });
}

export function markNotificationRead(notificationId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    void services.localNotifications.dismiss(notificationId);
    await dispatch(api.endpoints.markNotificationRead.initiate({ notificationId })).unwrap();
  };
}

export function openNotification(item: NotificationItem): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (item.readAt === null) {
      // After a failure the notification stays unread, which must not keep its subject closed.
      dispatch(markNotificationRead(item.id)).catch(() => undefined);
    }
    const { action, isSubjectUnavailable } = await dispatch(resolveNotificationTarget(item));
    await waitForNavigator();
    if (token !== selectToken(getState())) {
      return;
    }
    navigationRef.dispatch(action);
    if (isSubjectUnavailable) {
      showErrorToast(t('notifications:subjectUnavailable'));
    }
  };
}
