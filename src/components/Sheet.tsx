import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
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
  /** False ignores swipes, backdrop taps and Android's back button, which protects typed text. */
  isDismissible?: boolean;
  children: ReactNode;
};

/**
 * A modal bottom sheet as tall as its content. The content renders in a portal at the app's root,
 * so it cannot read contexts that the screen provides.
 */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // An unmounted BottomSheetModal animates out by itself, still showing its last content.
  return isOpen ? <OpenSheet {...props} /> : null;
}

/** The portal is above every screen, so the sheet hides while a link or notification covers its own. */
function OpenSheet(props: Omit<SheetProps, 'isOpen'>) {
  const navigation = useContext(NavigationContext);
  const [isScreenCovered, setIsScreenCovered] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsScreenCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsScreenCovered(false)), [navigation]);
  return isScreenCovered ? null : <PresentedSheet {...props} />;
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
  useAndroidBackButton(closeIfDismissible);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function closeIfDismissible(): void {
    if (isDismissible) {
      onClose();
    }
  }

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
          onAccessibilityEscape={closeIfDismissible}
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
