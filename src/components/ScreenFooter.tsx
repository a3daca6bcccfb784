import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';

type ScreenFooterProps = Pick<ViewProps, 'children' | 'onLayout'>;

export function ScreenFooter(props: ScreenFooterProps) {
  const insets = useSafeAreaInsets();
  return <View {...props} style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
