import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Field, type FieldMessages } from './Field';
import { fieldStyles } from './fieldStyles';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldMessages & {
  /** The formatted value; the placeholder shows while it is empty. */
  value?: string | null;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
  disabled?: boolean;
};

/** A field that shows a value and leaves choosing it to the caller's picker. */
export function PickerField({
  value,
  placeholder,
  icon: Icon = CalendarClock,
  onPress,
  disabled = false,
  ...messages
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('fields.select'));
  return (
    <Field {...messages}>
      <Touchable
        aria-label={messages.label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.box,
          fieldStyles.row,
          !!messages.error && fieldStyles.invalid,
          disabled && fieldStyles.disabled,
        ]}
      >
        <Icon size={sizes.icon} color={colors.textMuted} />
        <ThemedText color={value ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </ThemedText>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm },
});
