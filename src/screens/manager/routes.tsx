import { i18next } from '../../localization';
import type { AreaRoutes } from '../../navigation/types';
import { RequestDetailScreen } from './detail/RequestDetailScreen';
import { Monitor } from './monitor/Monitor';
import { usePrefetchMonitor } from './monitor/usePrefetchMonitor';

export type ManagerParamList = {
  RequestDetail: { requestId: string };
};

export const managerRoutes: AreaRoutes<ManagerParamList> = {
  screens: { RequestDetail: { component: RequestDetailScreen, audiences: ['manager'] } },
  homeLists: [
    {
      name: 'monitor',
      audience: 'manager',
      component: Monitor,
      getLabel: () => i18next.t('manager:monitor.title'),
      getTitle: () => i18next.t('manager:monitor.title'),
      usePrefetch: usePrefetchMonitor,
    },
  ],
};
