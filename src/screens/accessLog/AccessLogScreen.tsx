import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccessLogItem, api } from '../../api';
import { Button, EmptyState, Screen, ScreenHeader, SkeletonList } from '../../components';
import { useDebouncedValue, usePagedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { QueryView } from '../common';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { type LogFilters, LogToolbar } from './LogToolbar';

const NO_FILTERS: LogFilters = { searchText: '', category: 'all' };

export function AccessLogScreen({ navigation }: ScreenProps<'AccessLog'>) {
  const { t } = useTranslation('accessLog');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedEntry, setSelectedEntry] = useState<AccessLogItem | null>(null);
  const q = useDebouncedValue(filters.searchText.trim());
  const category = filters.category === 'all' ? undefined : filters.category;
  const isFiltered = q !== '' || category !== undefined;
  const query = usePagedQuery(
    api.endpoints.listAccessLog,
    { q, category },
    { isPersisted: !isFiltered },
  );

  const emptyState = isFiltered ? (
    <EmptyState icon={SearchX} title={t('noResults')} message={t('noResultsHelp')}>
      <Button label={t('showAll')} variant="secondary" onPress={() => setFilters(NO_FILTERS)} />
    </EmptyState>
  ) : (
    <EmptyState icon={ScrollText} title={t('empty')} message={t('emptyHelp')} />
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} onBack={() => navigation.goBack()} />}>
      <QueryView
        query={query}
        toolbar={<LogToolbar filters={filters} onChange={setFilters} />}
        skeleton={<SkeletonList hasAvatar lineCount={0} count={6} />}
      >
        {({ items }) => (
          <EntryList
            // A new filter starts at the top.
            key={[q, category].join()}
            entries={items}
            query={query}
            emptyState={emptyState}
            onSelect={setSelectedEntry}
          />
        )}
      </QueryView>
      {selectedEntry && (
        <EntrySheet
          entry={selectedEntry}
          onSearch={(searchText) => setFilters({ ...NO_FILTERS, searchText })}
          onClose={() => setSelectedEntry(null)}
        />
      )}
    </Screen>
  );
}
