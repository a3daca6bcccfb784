import type { AreaRoutes } from '../../navigation/types';

export type AdminParamList = {
  TeamMember: { userId: string };
};

export const adminRoutes: AreaRoutes<AdminParamList> = {
  screens: {},
  homeLists: [],
};
