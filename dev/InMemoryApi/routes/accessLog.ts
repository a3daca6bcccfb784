import type { AccessLogItem, AccessLogPage } from '../../../src/api';
import type { RegisterRoutes } from '../SessionRouter';

interface AccessLogData {
  entries: AccessLogItem[];
}

export const registerAccessLogRoutes: RegisterRoutes<AccessLogData> = (router) => {
  const data: AccessLogData = { entries: [] };
  router.on<AccessLogPage>('GET /access-log', () => ({ items: data.entries, nextCursor: null }));
  return data;
};
