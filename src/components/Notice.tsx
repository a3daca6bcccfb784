import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '../theme';
import { ThemedText } from './ThemedText';

type NoticeProps = {
  /** A bold lead-in on the same line as the message. */
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  maxFontSizeMultiplier?: number;
  /** Actions shown under the text. */
  children?: ReactNode;
};

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon: Icon = Info,
  maxFontSizeMultiplier,
  children,
}: NoticeProps) {
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: tones[tone].background },
        tone === 'neutral' && styles.outlined,
      ]}
    >
      <Icon size={sizes.icon} color={tones[tone].foreground} />
      <View style={styles.content}>
        <ThemedText variant="label" tone={tone} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {!!title && (
            <ThemedText
              variant="secondaryStrong"
              tone={tone}
              maxFontSizeMultiplier={maxFontSizeMultiplier}
            >
              {title}{' '}
            </ThemedText>
          )}
          {message}
        </ThemedText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm + spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  // The neutral tint is too close to the screen's background to show on it.
  outlined: { borderWidth: 1, borderColor: colors.border },
  content: { flex: 1, gap: spacing.sm },
});
