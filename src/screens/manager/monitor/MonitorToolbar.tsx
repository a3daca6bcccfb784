import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MonitorOwner, MonitorScope } from '../../../api';
import {
  Button,
  CheckRow,
  Chip,
  ChipGroup,
  IconButton,
  ListGroup,
  SearchField,
  Sheet,
} from '../../../components';
import { useSession } from '../../../hooks';
import { spacing } from '../../../theme';
import type { MonitorFilters } from './useMonitor';

const SCOPES: MonitorScope[] = ['today', 'week', 'all'];
const OWNERS: MonitorOwner[] = ['mine', 'everyone'];
const MAX_SEARCH_LENGTH = 120;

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
          maxLength={MAX_SEARCH_LENGTH}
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

type OwnerPickerProps = { value: MonitorOwner; onChange: (owner: MonitorOwner) => void };

function OwnerPicker({ value, onChange }: OwnerPickerProps) {
  const { t } = useTranslation(['manager', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('monitor.ownerLabel');
  const label = t(`monitor.owners.${value}`);

  function selectOwner(owner: MonitorOwner): void {
    setIsOpen(false);
    onChange(owner);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={t('common:fields.labelWithValue', { label: title, value: label })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <ListGroup>
          {OWNERS.map((owner) => (
            <CheckRow
              key={owner}
              role="radio"
              title={t(`monitor.owners.${owner}`)}
              subtitle={t(`monitor.ownerHints.${owner}`)}
              value={owner === value}
              onChange={() => selectOwner(owner)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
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
