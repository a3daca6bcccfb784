import type { AreaRoutes } from '../../navigation/types';

export type AccountParamList = {
  ProfileSetup: undefined;
  Settings: undefined;
};

export const accountRoutes: AreaRoutes<AccountParamList> = {
  screens: {},
  homeLists: [],
};
