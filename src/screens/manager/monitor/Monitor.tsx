import { useTranslation } from 'react-i18next';

import { FloatingActionButton } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { QueryView } from '../../common';
import { FirstRequestPrompt } from './FirstRequestPrompt';
import { MonitorList } from './MonitorList';
import { MonitorToolbar } from './MonitorToolbar';
import { useMonitor } from './useMonitor';

export function Monitor() {
  const { t } = useTranslation('manager');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const monitor = useMonitor();
  const { filters, updateFilters, overview } = monitor;
  const isFirstUse =
    overview.data?.hasAnyRequest === false &&
    filters.owner === 'mine' &&
    filters.searchText === null;

  return (
    <>
      <QueryView
        query={overview}
        toolbar={!isFirstUse && <MonitorToolbar filters={filters} onChange={updateFilters} />}
      >
        {(page) =>
          isFirstUse ? (
            <FirstRequestPrompt
              isRefreshing={overview.isRefreshing}
              onRefresh={overview.refresh}
              onShowEveryone={() => updateFilters({ owner: 'everyone' })}
            />
          ) : (
            <MonitorList page={page} monitor={monitor} />
          )
        }
      </QueryView>
      <FloatingActionButton
        label={t('monitor.newRequest')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </>
  );
}
