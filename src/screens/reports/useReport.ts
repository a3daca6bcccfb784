import { api, type Report, type ReportDays } from '../../api';
import { type QueryState, useCachedQuery } from '../../hooks';

export const DEFAULT_REPORT_DAYS: ReportDays = 7;

export function useReport(days: ReportDays): QueryState<Report> {
  return useCachedQuery(api.endpoints.getReport, { days });
}

export function usePrefetchReport(): void {
  useCachedQuery(api.endpoints.getReport, { days: DEFAULT_REPORT_DAYS }, { isPolled: false });
}
