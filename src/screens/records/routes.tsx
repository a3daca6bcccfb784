import { i18next } from '../../localization';
import type { AreaRoutes } from '../../navigation/types';
import { RecordDetailScreen } from './detail/RecordDetailScreen';
import { RecordRequestFormScreen } from './form/RecordRequestFormScreen';
import { RecordList } from './list/RecordList';
import { usePendingCount, useRecords } from './queries';

export type RecordsParamList = {
  RecordRequestForm: { visitRequestId: string };
  RecordDetail: { recordId: string };
};

const recordList = {
  name: 'records',
  component: RecordList,
  getLabel: () => i18next.t('records:label'),
  usePrefetch: useRecords,
} as const;

export const recordsRoutes: AreaRoutes<RecordsParamList> = {
  screens: {
    RecordRequestForm: { component: RecordRequestFormScreen, audiences: ['manager'] },
    RecordDetail: { component: RecordDetailScreen, audiences: ['manager', 'provider'] },
  },
  homeLists: [
    { ...recordList, audience: 'manager', getTitle: recordList.getLabel },
    {
      ...recordList,
      audience: 'provider',
      getTitle: () => i18next.t('records:inboxTitle'),
      useBadgeCount: usePendingCount,
    },
  ],
};
