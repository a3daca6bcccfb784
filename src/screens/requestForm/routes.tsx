import type { AreaRoutes } from '../../navigation/types';

export type RequestFormParamList = {
  RequestForm: { requestId?: string } | undefined;
};

export const requestFormRoutes: AreaRoutes<RequestFormParamList> = {
  screens: {},
  homeLists: [],
};
