import { t } from 'i18next';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type { NotificationItem } from '../../api';
import { colors } from '../../theme';
import { trackPermissionRequest } from '../permissionPrompts';
import type { LocalNotifications } from '../types';

const CHANNEL_ID = 'visits';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call once, from the entry point: Android delivers a background press before any component mounts. */
export function createLocalNotifications(): LocalNotifications {
  let pressListener: ((item: NotificationItem) => void) | null = null;
  let pendingItem: NotificationItem | null = null;
  let lastPressedJson = '';

  function deliverPendingPress(): void {
    if (pressListener !== null && pendingItem !== null) {
      pressListener(pendingItem);
      pendingItem = null;
    }
  }

  function recordPress(notification: Notification | undefined): void {
    const json = notification?.data?.item;
    // The press that launches the app is both an event and the initial notification.
    if (typeof json === 'string' && json !== lastPressedJson) {
      lastPressedJson = json;
      pendingItem = JSON.parse(json) as NotificationItem;
      deliverPendingPress();
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });
  void notifee.getInitialNotification().then((initial) => recordPress(initial?.notification));

  return {
    requestPermission: async () =>
      isAuthorized(await trackPermissionRequest(notifee.requestPermission())),
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()) &&
      !(await notifee.isChannelBlocked(CHANNEL_ID)),
    async show(item) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: t('notifications:channelName'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id: item.id,
        title: item.title,
        body: item.body,
        data: { item: JSON.stringify(item) },
        android: { channelId: CHANNEL_ID, smallIcon: 'ic_notification', color: colors.primary },
        ios: { sound: 'default' },
      });
    },
    dismiss: (notificationId) => notifee.cancelDisplayedNotification(notificationId),
    dismissAll() {
      pendingItem = null;
      return notifee.cancelDisplayedNotifications();
    },
    onPress(listener) {
      pressListener = listener;
      deliverPendingPress();
      return () => {
        pressListener = null;
      };
    },
  };
}
