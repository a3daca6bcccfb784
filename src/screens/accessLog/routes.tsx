import type { AreaRoutes } from '../../navigation/types';
import { AccessLogScreen } from './AccessLogScreen';

export type AccessLogParamList = { AccessLog: undefined };

export const accessLogRoutes: AreaRoutes<AccessLogParamList> = {
  screens: { AccessLog: { component: AccessLogScreen, audiences: ['admin'] } },
  homeLists: [],
};
