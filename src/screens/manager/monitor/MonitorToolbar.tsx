import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ChipGroup, IconButton, SearchField } from '../../../components';
import { useSession } from '../../../hooks';
import { spacing } from '../../../theme';
import { OwnerPicker } from './OwnerPicker';
import { SCOPES } from './scopes';
import type { MonitorFilters } from './useMonitor';

type MonitorToolbarProps = {
  filters: MonitorFilters;
  onChange: (changes: Partial<MonitorFilters>) => void;
};

export function MonitorToolbar({ filters, onChange }: MonitorToolbarProps) {
  const { t } = useTranslation(['manager', 'common']);
  const { isAdmin } = useSession().user;

  if (filters.searchText !== null) {
    return (
      <View style={styles.toolbar}>
        <SearchField
          value={filters.searchText}
          onChange={(searchText) => onChange({ searchText })}
          placeholder={t('monitor.searchPlaceholder')}
          autoFocus
          style={styles.searchField}
        />
        <Button
          label={t('common:actions.cancel')}
          variant="text"
          size="compact"
          onPress={() => onChange({ searchText: null, group: null })}
        />
      </View>
    );
  }
  return (
    <View style={[styles.toolbar, styles.wrapping]}>
      <ChipGroup
        aria-label={t('monitor.scopeLabel')}
        options={SCOPES.map((value) => ({ value, label: t(`monitor.scopes.${value}`) }))}
        value={filters.scope}
        onChange={(scope) => onChange({ scope })}
      />
      <View style={styles.trailing}>
        {isAdmin && <OwnerPicker value={filters.owner} onChange={(owner) => onChange({ owner })} />}
        <IconButton
          variant="outlined"
          icon={Search}
          label={t('common:actions.search')}
          onPress={() => onChange({ searchText: '', group: null })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  wrapping: { flexWrap: 'wrap' },
  searchField: { flex: 1, marginRight: spacing.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, marginLeft: 'auto' },
});
