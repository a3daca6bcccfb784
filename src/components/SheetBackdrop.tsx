import { useBottomSheet, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../theme';

const OPEN_OPACITY = 0.5;

type SheetBackdropProps = BottomSheetBackdropProps & { isDismissible: boolean };

/** Dims the screen behind a sheet and blocks its touches for as long as the sheet is visible. */
export function SheetBackdrop({ animatedIndex, style, isDismissible }: SheetBackdropProps) {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: interpolate(animatedIndex.get(), [-1, 0], [0, OPEN_OPACITY], 'clamp') }),
    [animatedIndex],
  );
  return (
    <Animated.View style={[style, styles.backdrop, fadeStyle]}>
      {isDismissible && (
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          onPress={() => close()}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});
