import type { AreaRoutes } from '../../navigation/types';

export type RecordsParamList = {
  RecordRequestForm: { visitRequestId: string };
  RecordDetail: { recordId: string };
};

export const recordsRoutes: AreaRoutes<RecordsParamList> = {
  screens: {},
  homeLists: [],
};
