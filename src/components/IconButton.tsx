import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes, tones } from '../theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  subtle: { background: colors.background, border: colors.background, icon: colors.text },
  soft: { background: colors.primarySoft, border: colors.primarySoft, icon: colors.text },
  outlined: { background: colors.surface, border: colors.border, icon: colors.primary },
  success: {
    background: tones.success.background,
    border: tones.success.background,
    icon: tones.success.foreground,
  },
  plain: { background: 'transparent', border: 'transparent', icon: colors.textMuted },
};

type IconButtonProps = {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Shows a red dot, as for unread notifications. */
  hasIndicator?: boolean;
  disabled?: boolean;
};

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'subtle',
  hasIndicator = false,
  disabled = false,
}: IconButtonProps) {
  const { background, border, icon } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.disc, { backgroundColor: background, borderColor: border }]}>
        <Icon size={20} color={icon} />
        {hasIndicator && <View style={styles.indicator} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  indicator: {
    position: 'absolute',
    top: 6,
    right: 7,
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.indicator,
  },
  disabled: { opacity: opacities.disabled },
});
