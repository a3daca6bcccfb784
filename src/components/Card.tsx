import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ onPress, style, ...viewProps }: CardProps) {
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...viewProps} style={[styles.card, style]} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.cardPadding,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
