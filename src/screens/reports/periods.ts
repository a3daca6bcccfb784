import type { ReportDays } from '../../api';

export const PERIODS: ReportDays[] = [7, 30, 90];

export const DEFAULT_PERIOD: ReportDays = 7;
