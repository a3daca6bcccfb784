import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { AccessLogItem } from '../../api';
import { useContentPadding } from '../../components';
import { type PagedQueryState, useTimeContext } from '../../hooks';
import { colors, spacing } from '../../theme';
import { formatRelativeDay, formatTime } from '../../utils';
import { EntryRow } from './EntryRow';

type EntryListProps = {
  entries: AccessLogItem[];
  query: PagedQueryState<unknown>;
  emptyState: ReactElement;
  onSelect: (entry: AccessLogItem) => void;
};

export function EntryList({ entries, query, emptyState, onSelect }: EntryListProps) {
  const timeContext = useTimeContext();
  const padding = useContentPadding();

  function formatDayAt(index: number): string | undefined {
    const entry = entries[index];
    return entry && formatRelativeDay(entry.at, timeContext);
  }

  function renderItem({ item, index }: ListRenderItemInfo<AccessLogItem>) {
    const day = formatDayAt(index);
    return (
      <EntryRow
        entry={item}
        time={formatTime(item.at, timeContext)}
        dayHeading={day === formatDayAt(index - 1) ? undefined : day}
        isLastOfDay={day !== formatDayAt(index + 1)}
        onPress={onSelect}
      />
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderItem}
      keyExtractor={({ id }) => String(id)}
      // Holding the position would put new entries above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        query.isLoadingMore ? (
          <ActivityIndicator color={colors.primary} style={styles.spinner} />
        ) : null
      }
      onEndReached={query.loadMore}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
