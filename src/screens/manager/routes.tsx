import type { AreaRoutes } from '../../navigation/types';

export type ManagerParamList = {
  RequestDetail: { requestId: string };
};

export const managerRoutes: AreaRoutes<ManagerParamList> = {
  screens: {},
  homeLists: [],
};
