import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { colors, radii, shadows, sizes, spacing, tones } from '../theme';
import { Button } from './Button';
import { ThemedText } from './ThemedText';
import { hideToast, type ToastAction } from './toasts';

function renderToast({
  type,
  text1: message,
  isVisible,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  if (!isVisible) {
    return null;
  }
  const Icon = type === 'error' ? CircleAlert : CircleCheck;
  return (
    <View style={[styles.toast, type === 'error' && styles.error, !action && styles.passThrough]}>
      <Icon size={sizes.iconLarge} color={colors.textInverse} />
      <ThemedText role="alert" variant="bodyStrong" color="textInverse" style={styles.message}>
        {message}
      </ThemedText>
      {action && (
        <Button
          label={action.label}
          variant="secondary"
          size="compact"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

/** Mount once, inside SafeAreaProvider and after BottomSheetModalProvider, so toasts cover sheets. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_RENDERERS} topOffset={insets.top + spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryStrong,
    ...shadows.floating,
  },
  error: { backgroundColor: tones.danger.foreground },
  // The toast covers the header, whose controls must stay usable.
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1 },
});
