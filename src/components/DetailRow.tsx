import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, typography } from '../theme';
import { ThemedText } from './ThemedText';

type DetailRowProps = {
  icon: LucideIcon;
  text: string;
  /** A muted second line. */
  caption?: string;
};

export function DetailRow({ icon: Icon, text, caption }: DetailRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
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
  icon: { height: typography.body.lineHeight, justifyContent: 'center' },
  text: { flex: 1 },
});
