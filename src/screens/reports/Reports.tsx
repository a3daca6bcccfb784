import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type ReportDays } from '../../api';
import { ScrollContent, Skeleton, StatTile, StatTileRow } from '../../components';
import { useCachedQuery } from '../../hooks';
import { radii, spacing } from '../../theme';
import { QueryView } from '../common';
import { FigureDefinitions } from './FigureDefinitions';
import { formatAcceptTime, formatRate } from './figures';
import { OnTimeCard } from './OnTimeCard';
import { DEFAULT_PERIOD } from './periods';
import { ProviderRates } from './ProviderRates';
import { ReportToolbar } from './ReportToolbar';

const SKELETON_HEIGHTS = [260, 66, 110];

export function Reports() {
  const { t } = useTranslation('reports');
  const [days, setDays] = useState<ReportDays>(DEFAULT_PERIOD);
  const query = useCachedQuery(api.endpoints.getReport, { days });

  const skeleton = (
    <View role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
      {SKELETON_HEIGHTS.map((height) => (
        <Skeleton key={height} height={height} radius={radii.card} />
      ))}
    </View>
  );

  return (
    <QueryView
      query={query}
      toolbar={<ReportToolbar days={days} onChangeDays={setDays} />}
      skeleton={skeleton}
    >
      {(report) => (
        <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
          <OnTimeCard key={days} report={report} days={days} />
          <StatTileRow>
            <StatTile value={formatRate(report.fillRate)} label={t('filled.label')} />
            <StatTile
              value={formatAcceptTime(report.medianAcceptMinutes)}
              label={t('acceptTime.label')}
            />
            <StatTile value={report.missedCount} label={t('missed.label')} />
          </StatTileRow>
          <ProviderRates providers={report.providers} />
          <FigureDefinitions report={report} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.cardPadding },
});
