import type { AreaRoutes } from '../../navigation/types';

export type RecordsParamList = {
  RecordRequestForm: { visitRequestId: string };
};

export const recordsRoutes: AreaRoutes<RecordsParamList> = {
  screens: {},
  homeLists: [],
};
