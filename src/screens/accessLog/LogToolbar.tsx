import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AccessCategory } from '../../api';
import { ChipGroup, SearchField } from '../../components';
import { spacing } from '../../theme';

export interface LogFilters {
  searchText: string;
  category: AccessCategory | 'all';
}

const CATEGORIES: LogFilters['category'][] = ['all', 'patient_data', 'sign_in', 'admin'];

type LogToolbarProps = { filters: LogFilters; onChange: (filters: LogFilters) => void };

export function LogToolbar({ filters, onChange }: LogToolbarProps) {
  const { t } = useTranslation('accessLog');
  return (
    <View style={styles.toolbar}>
      <SearchField
        value={filters.searchText}
        onChange={(searchText) => onChange({ ...filters, searchText })}
        placeholder={t('search')}
      />
      <ChipGroup
        aria-label={t('categoryLabel')}
        options={CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.cardPadding,
    paddingBottom: spacing.xxs,
  },
});
