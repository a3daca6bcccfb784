import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities, radii, sizes, spacing, tones } from '../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

const VARIANT_COLORS = {
  primary: {
    background: colors.primary,
    border: colors.primary,
    content: colors.textInverse,
  },
  secondary: {
    background: colors.surface,
    border: colors.borderStrong,
    content: colors.primaryStrong,
  },
  destructive: {
    background: colors.surface,
    border: colors.borderStrong,
    content: tones.danger.foreground,
  },
  destructiveFilled: {
    background: tones.danger.foreground,
    border: tones.danger.foreground,
    content: colors.textInverse,
  },
  text: {
    background: 'transparent',
    border: 'transparent',
    content: colors.primary,
  },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Replaces the icon with a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { background, border, content } = VARIANT_COLORS[variant];
  const isCompact = useIsCompact();
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background, borderColor: border },
        isCompact && styles.narrow,
        variant === 'text' && styles.textOnly,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={content} />
      ) : (
        Icon && <Icon size={sizes.icon} color={content} />
      )}
      <ThemedText
        variant={size === 'regular' ? 'heading' : 'bodyStrong'}
        align="center"
        style={[styles.label, { color: content }]}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderWidth: 1,
  },
  regular: {
    minHeight: sizes.button,
    borderRadius: radii.card,
    paddingHorizontal: spacing.lg,
  },
  compact: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
  },
  narrow: { gap: 6, paddingHorizontal: spacing.sm },
  textOnly: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
});
