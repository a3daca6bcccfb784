import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, SectionHeading } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { QueryList, QueryView } from '../../common';
import { useAssignedVisits } from '../queries';
import { VisitCard } from './VisitCard';
import { buildVisitListItems, type VisitListItem } from './visitSchedule';
import { VisitSheets, type VisitSheetState } from './VisitSheets';

export function VisitList() {
  const { t } = useTranslation('provider');
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const query = useAssignedVisits();
  const [sheet, setSheet] = useState<VisitSheetState | null>(null);

  const renderItem = useCallback(
    ({ item }: { item: VisitListItem }) =>
      item.type === 'heading' ? (
        <SectionHeading title={item.title} style={styles.heading} />
      ) : (
        <VisitCard visit={item.visit} period={item.type} onOpenSheet={setSheet} />
      ),
    [],
  );

  const emptyState = (
    <EmptyState
      icon={CalendarCheck}
      title={t('visits.emptyTitle')}
      message={t('visits.emptyMessage')}
    >
      <Button
        label={t('visits.emptyAction')}
        onPress={() => navigation.popTo('Home', { list: 'open' })}
      />
    </EmptyState>
  );

  return (
    <>
      <QueryView query={query}>
        {({ items }) => (
          <QueryList
            query={query}
            data={buildVisitListItems(items, timeContext)}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={renderItem}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
      {sheet && <VisitSheets {...sheet} onChange={setSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xxs, marginBottom: spacing.sm },
});
