import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import { SheetBackdrop } from './SheetBackdrop';
import { IsInsideSheetContext } from './sheetContext';
import { ThemedText } from './ThemedText';

type SheetProps = {
  isOpen: boolean;
  /** Called when the user closes the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** False ignores swipes and backdrop taps, which protects typed text. */
  isDismissible?: boolean;
  children: ReactNode;
};

/**
 * A modal bottom sheet as tall as its content. The content renders in a portal at the app's root,
 * so it cannot read contexts that the screen provides.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // An unmounted BottomSheetModal animates out by itself, still showing its last content.
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  badge,
  isDismissible = true,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useAndroidBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // After an unmount this fires late, when onClose could close the next sheet instead.
    if (modalRef.current) {
      onClose();
    }
  }

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} isDismissible={isDismissible} />,
    [isDismissible],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      enablePanDownToClose={isDismissible}
      keyboardBlurBehavior="restore"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.heading}>
            <View style={styles.titleRow}>
              <ThemedText role="heading" variant="title" style={styles.title}>
                {title}
              </ThemedText>
              {badge}
            </View>
            {!!subtitle && <ThemedText color="textMuted">{subtitle}</ThemedText>}
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver out of the screen behind the sheet. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  // Subscribing once keeps the newest sheet's listener first in line.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.borderStrong },
  content: { gap: spacing.cardPadding, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  heading: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
