import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ThemedText } from '../../components';
import { spacing } from '../../theme';
import { toPercentage } from './figures';

type RateChangeProps = { rate: number; previousRate: number | null; days: number };

export function RateChange({ rate, previousRate, days }: RateChangeProps) {
  const { t } = useTranslation('reports');

  function renderBadge(points: number) {
    const count = Math.abs(points);
    if (points > 0) {
      return <Badge tone="success" icon={TrendingUp} label={t('change.up', { count })} />;
    }
    if (points < 0) {
      return <Badge tone="danger" icon={TrendingDown} label={t('change.down', { count })} />;
    }
    return <Badge label={t('change.none')} />;
  }

  return (
    <View accessible style={styles.change}>
      {previousRate !== null && (
        <View>{renderBadge(toPercentage(rate) - toPercentage(previousRate))}</View>
      )}
      <ThemedText variant="caption" color="textMuted">
        {t(previousRate === null ? 'change.noBaseline' : 'change.baseline', { days })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexShrink: 1, alignItems: 'flex-end', gap: spacing.xs },
});
