import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Report, ReportDays } from '../../api';
import { Card, EmptyState, ThemedText } from '../../components';
import { spacing } from '../../theme';
import { DailyChart } from './DailyChart';
import { formatRate } from './figures';
import { RateChange } from './RateChange';

type OnTimeCardProps = { report: Report; days: ReportDays };

export function OnTimeCard({ report, days }: OnTimeCardProps) {
  const { t } = useTranslation('reports');

  if (report.onTimeRate === null) {
    return (
      <Card>
        <EmptyState
          icon={ChartColumn}
          title={t('onTime.emptyTitle', { days })}
          message={t('onTime.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <View style={styles.heading}>
        <View accessible>
          <ThemedText variant="secondary" color="textMuted">
            {t('onTime.label')}
          </ThemedText>
          <ThemedText variant="display">{formatRate(report.onTimeRate)}</ThemedText>
        </View>
        <RateChange rate={report.onTimeRate} previousRate={report.previousOnTimeRate} days={days} />
      </View>
      <DailyChart daily={report.daily} days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
