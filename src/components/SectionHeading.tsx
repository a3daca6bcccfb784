import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../theme';
import { ThemedText } from './ThemedText';

export type SectionHeadingProps = {
  title: string;
  /** Right-hand text, such as a timezone. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
};

export function SectionHeading({ title, detail, style }: SectionHeadingProps) {
  return (
    <View style={[styles.row, style]}>
      <ThemedText role="heading" variant="secondaryStrong" color="textMuted" style={styles.text}>
        {title}
      </ThemedText>
      {!!detail && (
        <ThemedText variant="secondaryStrong" color="textMuted" style={styles.text}>
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
