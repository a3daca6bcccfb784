import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { ThemedText } from './ThemedText';

/** Below this text width the badge wraps under the text instead of squeezing it. */
const MIN_TEXT_WIDTH = 148;

export type SummaryRowProps = {
  title: string;
  subtitle?: string;
  titleVariant?: 'heading' | 'bodyStrong';
  titleTone?: Tone;
  /** Usually an Avatar. */
  leading?: ReactNode;
  badge?: ReactNode;
  /** A control or chevron, which stays on the right. */
  trailing?: ReactNode;
};

/** The first line of a card or list row: avatar, title over subtitle, and badge. */
export function SummaryRow({
  title,
  subtitle,
  titleVariant = 'heading',
  titleTone,
  leading,
  badge,
  trailing,
}: SummaryRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <ThemedText variant={titleVariant} tone={titleTone}>
            {title}
          </ThemedText>
          {!!subtitle && (
            <ThemedText variant="secondary" color="textMuted">
              {subtitle}
            </ThemedText>
          )}
        </View>
        {badge}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xxs },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  text: { flexGrow: 1, flexShrink: 1 },
});
