import type { AreaRoutes } from '../../navigation/types';

export type ReportsParamList = object;

export const reportsRoutes: AreaRoutes<ReportsParamList> = {
  screens: {},
  homeLists: [],
};
