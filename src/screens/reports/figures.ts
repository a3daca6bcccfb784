import type { DailyPunctuality } from '../../api';
import { i18next } from '../../localization';
import { formatDuration } from '../../utils';

type PunctualityCounts = Pick<DailyPunctuality, 'onTimeCount' | 'lateCount'>;

/** Rounds to a whole percentage, but gives 0 and 100 only for exactly none and all. */
export function toPercentage(rate: number): number {
  const percentage = Math.round(rate * 100);
  return rate > 0 && rate < 1 ? Math.min(99, Math.max(1, percentage)) : percentage;
}

export function formatRate(rate: number | null): string {
  return rate === null
    ? i18next.t('reports:noValue')
    : i18next.t('reports:percentage', { value: toPercentage(rate) });
}

export function formatAcceptTime(minutes: number | null): string {
  if (minutes === null) {
    return i18next.t('reports:noValue');
  }
  return minutes < 1 ? i18next.t('reports:underOneMinute') : formatDuration(minutes);
}

export function sumCounts(days: DailyPunctuality[]): PunctualityCounts {
  return {
    onTimeCount: days.reduce((sum, day) => sum + day.onTimeCount, 0),
    lateCount: days.reduce((sum, day) => sum + day.lateCount, 0),
  };
}
