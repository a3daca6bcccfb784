import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DailyPunctuality, ReportDays } from '../../api';
import { Badge, BadgeRow, ThemedText, Touchable } from '../../components';
import { useTimeContext } from '../../hooks';
import { CHROME_MAX_FONT_SCALE, opacities, spacing } from '../../theme';
import { formatDate, formatWeekdayDate, toZonedDateTime } from '../../utils';
import { DayBar } from './DayBar';
import { sumCounts } from './figures';

/** Days are grouped into at most 7 segments: each is one axis label and one touch target. */
const LAYOUTS: Record<ReportDays, { segmentDays: number; gap: number; radius: number }> = {
  7: { segmentDays: 1, gap: 10, radius: 4 },
  30: { segmentDays: 6, gap: 3, radius: 2 },
  90: { segmentDays: 18, gap: 1, radius: 1 },
};

type DailyChartProps = { daily: DailyPunctuality[]; days: ReportDays };

export function DailyChart({ daily, days }: DailyChartProps) {
  const { t } = useTranslation('reports');
  const timeContext = useTimeContext();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { segmentDays, gap, radius } = LAYOUTS[days];
  const maxCount = Math.max(1, ...daily.map((day) => day.onTimeCount + day.lateCount));
  const segments = daily.flatMap(({ date }, index) =>
    index % segmentDays === 0 ? { date, bars: daily.slice(index, index + segmentDays) } : [],
  );
  const selected = segments.find(({ date }) => date === selectedDate);
  const counts = sumCounts(selected?.bars ?? daily);

  function formatAxisLabel(date: string): string {
    return toZonedDateTime(date, timeContext.timezone).toFormat(
      segmentDays === 1 ? 'ccc' : 'LLL d',
    );
  }

  function formatDates(bars: DailyPunctuality[]): string {
    const formatDay = bars.length === 1 ? formatWeekdayDate : formatDate;
    return bars
      .filter((_day, index) => index === 0 || index === bars.length - 1)
      .map(({ date }) => formatDay(date, timeContext))
      .join(' – ');
  }

  return (
    <>
      <View role="group" aria-label={t('chart.label')} style={[styles.row, { gap }]}>
        {segments.map(({ date, bars }) => (
          <Touchable
            key={date}
            aria-label={t('chart.segment', { dates: formatDates(bars), ...sumCounts(bars) })}
            aria-selected={date === selectedDate}
            onPress={() => setSelectedDate(date === selectedDate ? null : date)}
            style={styles.segment}
          >
            <View style={[styles.row, { gap }, selected && date !== selectedDate && styles.dimmed]}>
              {bars.map((day) => (
                <DayBar key={day.date} day={day} maxCount={maxCount} radius={radius} />
              ))}
            </View>
            <ThemedText
              variant="caption"
              color="textMuted"
              align={segmentDays === 1 ? 'center' : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            >
              {formatAxisLabel(date)}
            </ThemedText>
          </Touchable>
        ))}
      </View>
      <View style={styles.legend}>
        <BadgeRow>
          <Badge tone="success" label={t('chart.onTime', counts)} />
          <Badge tone="danger" label={t('chart.late', counts)} />
        </BadgeRow>
        <ThemedText variant="caption" color="textMuted">
          {formatDates(selected?.bars ?? daily)}
        </ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  segment: { flex: 1, gap: spacing.sm },
  dimmed: { opacity: opacities.disabled },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
