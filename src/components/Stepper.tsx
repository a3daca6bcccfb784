import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Field, type FieldMessages } from './Field';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';

type StepperProps = FieldMessages & {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** Presses move to the next multiple of `step`, within `min` and `max`. */
  step?: number;
  formatValue?: (value: number) => string;
};

export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps) {
  const { t } = useTranslation();
  const lowerValue = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const higherValue = Math.min(max, (Math.floor(value / step) + 1) * step);
  return (
    <Field hint={hint} error={error}>
      <View style={styles.row}>
        <ThemedText variant="bodyStrong" style={styles.label}>
          {label}
        </ThemedText>
        <View style={styles.controls}>
          <IconButton
            variant="soft"
            icon={Minus}
            label={t('actions.decrease', { label })}
            disabled={value <= min}
            onPress={() => onChange(lowerValue)}
          />
          <ThemedText aria-live="polite" variant="heading" align="center" style={styles.value}>
            {formatValue(value)}
          </ThemedText>
          <IconButton
            variant="soft"
            icon={Plus}
            label={t('actions.increase', { label })}
            disabled={value >= max}
            onPress={() => onChange(higherValue)}
          />
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xxs },
  value: { flexShrink: 1, minWidth: 58 },
});
