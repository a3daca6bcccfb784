import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../theme';
import { getInitials } from '../utils';
import { ThemedText } from './ThemedText';

const INITIALS_SIZE_RATIO = 0.35;
const ICON_SIZE_RATIO = 0.45;

type AvatarProps = {
  name?: string;
  /** Shown as given, for rows that carry no name. */
  initials?: string;
  icon?: LucideIcon;
  variant?: 'soft' | 'filled';
  size?: number;
};

export function Avatar({
  name = '',
  initials = getInitials(name),
  icon: Icon,
  variant = 'soft',
  size = sizes.avatar,
}: AvatarProps) {
  const color = variant === 'filled' ? 'textInverse' : 'primaryStrong';
  return (
    // Initials taken from `name` would repeat, to a screen reader, the name that is beside them.
    <View
      aria-hidden={name !== ''}
      style={[styles.disc, styles[variant], { width: size, height: size }]}
    >
      {Icon ? (
        <Icon size={size * ICON_SIZE_RATIO} color={colors[color]} />
      ) : (
        <ThemedText
          variant="bodyStrong"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * INITIALS_SIZE_RATIO, lineHeight: size / 2 }}
        >
          {initials}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  soft: { backgroundColor: colors.primarySoft },
  filled: { backgroundColor: colors.primary },
});
