import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useNotifications, useUnreadCount } from './queries';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount();
  // Keeps the list cached, so that it opens offline before its first visit.
  useNotifications();

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('bellUnread', { count: unreadCount }) : t('title')}
      hasIndicator={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
