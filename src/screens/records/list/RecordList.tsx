import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, SectionHeading } from '../../../components';
import { spacing } from '../../../theme';
import { QueryList, QueryView } from '../../common';
import { type RecordFilter, useRecordCounts } from '../queries';
import { EmptyRecordList } from './EmptyRecordList';
import { RecordCard } from './RecordCard';
import { buildRecordRows, type RecordRow } from './recordRows';
import { useFilteredRecords } from './useFilteredRecords';

const STATUSES = ['pending', 'fulfilled', 'declined'] as const;

function renderRow({ item }: { item: RecordRow }) {
  return item.type === 'heading' ? (
    <SectionHeading title={item.title} style={styles.heading} />
  ) : (
    <RecordCard record={item.record} />
  );
}

/** The case manager's Records list and the provider's Records Inbox. */
export function RecordList() {
  const { t } = useTranslation(['records', 'common']);
  const [filter, setFilter] = useState<RecordFilter>('all');
  const query = useFilteredRecords(filter);
  const counts = useRecordCounts();
  const hasNoRecords = filter === 'all' && query.data?.items.length === 0;

  const toolbar = (
    <View style={styles.toolbar}>
      <ChipGroup<RecordFilter>
        aria-label={t('list.filter')}
        options={[
          { value: 'all', label: t('list.all') },
          ...STATUSES.map((value) => ({ value, label: t(`common:recordStatuses.${value}`) })),
        ]}
        value={filter}
        onChange={setFilter}
      />
    </View>
  );

  return (
    <QueryView query={query} toolbar={!hasNoRecords && toolbar}>
      {({ items }) => (
        <QueryList
          key={filter}
          query={query}
          data={buildRecordRows(items, counts)}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={renderRow}
          ListEmptyComponent={
            <EmptyRecordList filter={filter} onShowAll={() => setFilter('all')} />
          }
          contentContainerStyle={{ paddingTop: spacing.xs }}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.cardPadding,
    paddingBottom: spacing.sm,
  },
  heading: { marginBottom: spacing.sm },
});
