import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing, tones } from '../theme';
import { ThemedText } from './ThemedText';

type ToastMessageProps = {
  message?: string;
  isVisible: boolean;
  icon: LucideIcon;
  backgroundColor: string;
};

function ToastMessage({ message, isVisible, icon: Icon, backgroundColor }: ToastMessageProps) {
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={[styles.toast, { backgroundColor }]}>
      <Icon size={sizes.iconLarge} color={colors.textInverse} />
      <ThemedText variant="bodyStrong" color="textInverse" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const TOAST_RENDERERS: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastMessage
      message={text1}
      isVisible={isVisible}
      icon={CircleCheck}
      backgroundColor={colors.primaryStrong}
    />
  ),
  error: ({ text1, isVisible }) => (
    <ToastMessage
      message={text1}
      isVisible={isVisible}
      icon={CircleAlert}
      backgroundColor={tones.danger.foreground}
    />
  ),
};

/** Mount once, inside SafeAreaProvider and after BottomSheetModalProvider, so toasts cover sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
});
