import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import { FormScrollContext, useFormScroll } from './formScroll';
import { Screen, type ScreenProps } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { useContentPadding } from './useContentPadding';

/** Without a footer, the submit button follows the last field and must clear the keyboard too. */
const INLINE_BUTTON_CLEARANCE = sizes.button + sizes.touchTarget;

type FormScreenProps = ScreenProps & {
  /** react-hook-form's `formState.submitCount`. Each change scrolls to the first invalid field. */
  submitCount?: number;
};

/** A scrolling screen whose focused field and footer stay above the keyboard. */
export function FormScreen({ footer, submitCount = 0, children, ...screenProps }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding({ hasFooter: !!footer });
  const [footerHeight, setFooterHeight] = useState(0);
  const { formScroll, scrollViewRef, contentRef } = useFormScroll(submitCount);
  const keyboardClearance = footer ? footerHeight - insets.bottom : INLINE_BUTTON_CLEARANCE;

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={keyboardClearance + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.container, padding]}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FormScrollContext value={formScroll}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg },
});
