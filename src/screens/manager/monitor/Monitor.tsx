import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MonitorScope } from '../../../api';
import { FloatingActionButton } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { type ScreenProps, useAppNavigation } from '../../../navigation';
import { QueryView } from '../../common';
import { FirstRequestPrompt } from './FirstRequestPrompt';
import { MonitorList } from './MonitorList';
import { MonitorSkeleton } from './MonitorSkeleton';
import { MonitorToolbar } from './MonitorToolbar';
import { useMonitor } from './useMonitor';

export function Monitor() {
  const { params } = useRoute<ScreenProps<'Home'>['route']>();
  return (
    <FilteredMonitor
      key={params?.createdRequestId}
      initialScope={params?.monitorScope ?? 'today'}
    />
  );
}

type FilteredMonitorProps = { initialScope: MonitorScope };

function FilteredMonitor({ initialScope }: FilteredMonitorProps) {
  const { t } = useTranslation('manager');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const monitor = useMonitor(initialScope);
  const { filters, updateFilters, overview } = monitor;
  const isFirstUse =
    overview.data?.hasAnyRequest === false &&
    filters.owner === 'mine' &&
    filters.searchText === null;

  return (
    <>
      <QueryView
        query={overview}
        skeleton={<MonitorSkeleton />}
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
