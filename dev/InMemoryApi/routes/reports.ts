import type { Report } from '../../../src/api';
import { createReport } from '../fixtures/reports';
import type { RegisterRoutes } from '../SessionRouter';

interface ReportsData {
  report: Report;
}

export const registerReportsRoutes: RegisterRoutes<ReportsData> = (router) => {
  const data: ReportsData = { report: createReport() };
  router.on<Report>('GET /reports', () => data.report);
  return data;
};
