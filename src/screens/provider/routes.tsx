import type { AreaRoutes } from '../../navigation/types';

export type ProviderParamList = {
  VisitDetail: { requestId: string };
};

export const providerRoutes: AreaRoutes<ProviderParamList> = {
  screens: {},
  homeLists: [],
};
