import { api } from '../../api';
import { usePrefetchQueries } from '../../hooks';
import { PERIODS } from './periods';

const QUERY_ARGS = PERIODS.map((days) => ({ days }));

export function usePrefetchReports(): void {
  usePrefetchQueries(api.endpoints.getReport, QUERY_ARGS);
}
