import { FlashList } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonList,
  useContentPadding,
} from '../../components';
import { useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { QueryView } from '../common';
import { NotificationRow } from './NotificationRow';
import { useNotifications } from './queries';
import { UnreadSummary } from './UnreadSummary';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation('notifications');
  const { user } = useSession();
  const padding = useContentPadding();
  const query = useNotifications();

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={() => navigation.goBack()} />}>
      <QueryView query={query}>
        {({ items }) => (
          <FlashList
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
            ListFooterComponent={query.isLoadingMore ? <SkeletonList count={1} /> : null}
            // A new notification is inserted at the top, where it must be seen.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={query.loadMore}
            refreshing={query.isRefreshing}
            onRefresh={query.refresh}
            contentContainerStyle={padding}
          />
        )}
      </QueryView>
    </Screen>
  );
}
