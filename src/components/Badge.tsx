import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { CHROME_MAX_FONT_SCALE, radii, sizes, spacing, tones, type Tone } from '../theme';
import { ThemedText } from './ThemedText';

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
};

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  trailingIcon: TrailingIcon,
}: BadgeProps) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {Icon && <Icon size={sizes.iconSmall} color={foreground} />}
      <ThemedText
        variant="badge"
        tone={tone}
        maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {TrailingIcon && <TrailingIcon size={sizes.iconSmall} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
