import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProviderPunctuality } from '../../api';
import { Button, Card, Section, ThemedText } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { formatRate, toPercentage } from './figures';

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 40;

type ProviderRateProps = { provider: ProviderPunctuality };

function ProviderRate({ provider }: ProviderRateProps) {
  const { t } = useTranslation('reports');
  const { displayName, onTimeCount, lateCount, onTimeRate } = provider;
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.fill}>
        <ThemedText variant="label">{displayName}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {t('providers.counts', { onTimeCount, count: onTimeCount + lateCount })}
        </ThemedText>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${toPercentage(onTimeRate)}%` }]} />
      </View>
      <ThemedText variant="secondaryStrong" align="right" style={styles.rate}>
        {formatRate(onTimeRate)}
      </ThemedText>
    </View>
  );
}

type ProviderRatesProps = { providers: ProviderPunctuality[] };

export function ProviderRates({ providers }: ProviderRatesProps) {
  const { t } = useTranslation('reports');
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);

  return (
    <Section
      title={t('providers.title')}
      detail={providers.length > 1 ? t('providers.order') : undefined}
    >
      <Card>
        {providers.length === 0 ? (
          <ThemedText variant="secondary" color="textMuted">
            {t('providers.empty')}
          </ThemedText>
        ) : (
          <View role="list" aria-label={t('providers.title')} style={styles.list}>
            {providers.slice(0, visibleCount).map((provider) => (
              <ProviderRate key={provider.providerId} provider={provider} />
            ))}
          </View>
        )}
        {providers.length > visibleCount && (
          <Button
            label={t('providers.showMore')}
            variant="text"
            size="compact"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  track: { flex: 1, height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.track },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  rate: { minWidth: 40 },
});
