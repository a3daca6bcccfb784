import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { AccessLogItem } from '../../api';
import { type PagedQueryState, useTimeContext } from '../../hooks';
import { formatRelativeDay, formatTime } from '../../utils';
import { QueryList } from '../common';
import { EntryRow } from './EntryRow';

type EntryListProps = {
  entries: AccessLogItem[];
  query: PagedQueryState<unknown>;
  emptyState: ReactElement;
  onSelect: (entry: AccessLogItem) => void;
};

export function EntryList({ entries, query, emptyState, onSelect }: EntryListProps) {
  const timeContext = useTimeContext();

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
    <QueryList
      query={query}
      data={entries}
      renderItem={renderItem}
      keyExtractor={({ id }) => String(id)}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingTop: 0 }}
    />
  );
}
