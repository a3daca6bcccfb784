import { i18next } from '../../localization';
import type { AreaRoutes } from '../../navigation/types';
import { Reports } from './Reports';
import { usePrefetchReports } from './usePrefetchReports';

export type ReportsParamList = object;

export const reportsRoutes: AreaRoutes<ReportsParamList> = {
  screens: {},
  homeLists: [
    {
      name: 'reports',
      audience: 'manager',
      component: Reports,
      getLabel: () => i18next.t('reports:title'),
      getTitle: () => i18next.t('reports:title'),
      usePrefetch: usePrefetchReports,
    },
  ],
};
