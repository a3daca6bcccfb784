import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, spacing } from '../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

const PILL_HEIGHT = 34;
/** The transparent space above and below the pill that completes its touch target. */
export const CHIP_TOUCH_INSET = (sizes.touchTarget - PILL_HEIGHT) / 2;

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Leaves only the icons. `label` is still the accessible name. */
  isLabelHidden?: boolean;
  /** Shows a spinner in place of `icon`. */
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLabelHidden = false,
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const isCompact = useIsCompact();
  const color = isSelected ? 'textInverse' : 'primary';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.pill, isCompact && styles.narrow, isSelected && styles.selected]}>
        {isLoading && <ActivityIndicator color={colors[color]} />}
        {Icon && !isLoading && <Icon size={sizes.iconSmall} color={colors[color]} />}
        {!isLabelHidden && (
          <ThemedText variant="secondaryStrong" color={color} style={styles.label}>
            {label}
          </ThemedText>
        )}
        {TrailingIcon && <TrailingIcon size={sizes.iconSmall} color={colors[color]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: CHIP_TOUCH_INSET },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  narrow: { paddingHorizontal: spacing.sm },
  selected: { borderColor: colors.primaryStrong, backgroundColor: colors.primaryStrong },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
});
