import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes, spacing, typography } from '../theme';
import { ThemedText } from './ThemedText';

type DetailRowProps = {
  icon: LucideIcon;
  text: string;
  /** A muted second line. */
  caption?: string;
};

export function DetailRow({ icon: Icon, text, caption }: DetailRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: typography.body.lineHeight * fontScale }]}>
        <Icon size={sizes.icon} color={colors.textMuted} />
      </View>
      <View style={styles.text}>
        <ThemedText>{text}</ThemedText>
        {!!caption && (
          <ThemedText variant="secondary" color="textMuted">
            {caption}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
