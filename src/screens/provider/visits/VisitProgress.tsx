import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Status } from '../../../api';
import { colors, radii, spacing, tones } from '../../../theme';

const STEPS: Status[] = ['accepted', 'en_route', 'checked_in', 'completed'];

type VisitProgressProps = { status: Status };

export function VisitProgress({ status }: VisitProgressProps) {
  const { t } = useTranslation('provider');
  const stepIndex = STEPS.indexOf(status);
  return (
    <View
      accessible
      role="img"
      aria-label={t('visits.progress', { step: stepIndex + 1, stepCount: STEPS.length })}
      style={styles.row}
    >
      {STEPS.map((step, index) => (
        <View key={step} style={[styles.step, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: tones.success.foreground },
});
