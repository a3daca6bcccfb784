import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader, ScrollContent } from '../../../components';
import { useIsOnline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation';
import { QueryView } from '../../common';
import { useTimeOff } from '../queries';
import { AddTimeOffSheet } from './AddTimeOffSheet';
import { TimeOffCard } from './TimeOffCard';

export function TimeOffScreen({ navigation }: ScreenProps<'TimeOff'>) {
  const { t } = useTranslation('provider', { keyPrefix: 'timeOff' });
  const isOnline = useIsOnline();
  const query = useTimeOff();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t('add')}
          icon={Plus}
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryView query={query}>
        {({ items }) => (
          <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
            {items.length === 0 && (
              <EmptyState icon={CalendarOff} title={t('emptyTitle')} message={t('emptyMessage')} />
            )}
            {items.map((period) => (
              <TimeOffCard key={period.id} period={period} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
      {isAdding && <AddTimeOffSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
