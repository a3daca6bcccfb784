import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, STATUS_APPEARANCES } from '../../../components';
import { useSession } from '../../../hooks';
import type { MonitorState } from './useMonitor';

const WIDER_SCOPES = { today: 'week', week: 'all' } as const;

type NoResultsProps = { monitor: MonitorState };

/** Names the filter that emptied the list, and offers to widen it. */
export function NoResults({ monitor }: NoResultsProps) {
  const { t } = useTranslation(['manager', 'common']);
  const { isAdmin } = useSession().user;
  const { filters, updateFilters, searchQuery } = monitor;
  const { scope, owner, group } = filters;

  if (group !== null) {
    const { labelKey, icon } = STATUS_APPEARANCES[group];
    return (
      <EmptyState
        icon={icon}
        title={t('noResults.groupTitle', { group: t(`common:${labelKey}`).toLowerCase() })}
        message={t('noResults.groupMessage')}
      >
        <Button
          label={t('monitor.clearFilter')}
          variant="secondary"
          onPress={() => updateFilters({ group: null })}
        />
      </EmptyState>
    );
  }
  if (searchQuery !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('noResults.searchTitle', { searchQuery })}
        message={t('noResults.searchMessage')}
      >
        {isAdmin && owner === 'mine' && (
          <Button
            label={t('noResults.searchEveryone')}
            variant="secondary"
            onPress={() => updateFilters({ owner: 'everyone' })}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={t(`noResults.scopeTitles.${scope}`)}
      message={t('noResults.scopeMessage')}
    >
      {scope !== 'all' && (
        <Button
          label={t(`noResults.showScope.${WIDER_SCOPES[scope]}`)}
          variant="secondary"
          onPress={() => updateFilters({ scope: WIDER_SCOPES[scope] })}
        />
      )}
    </EmptyState>
  );
}
