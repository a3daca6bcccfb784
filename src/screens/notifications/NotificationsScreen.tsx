import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../components';
import { useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { QueryList, QueryView } from '../common';
import { NotificationRow } from './NotificationRow';
import { useNotifications } from './queries';
import { UnreadSummary } from './UnreadSummary';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const { user } = useSession();
  const query = useNotifications();

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {({ items }) => (
          <QueryList
            query={query}
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <NotificationRow
                item={item}
                isFirst={index === 0}
                isLast={index === items.length - 1}
              />
            )}
            ListHeaderComponent={items.length > 0 ? <UnreadSummary /> : null}
            ListEmptyComponent={
              <EmptyState icon={Bell} title={t('empty.title')} message={t(`empty.${user.role}`)} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
