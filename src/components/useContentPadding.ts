import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

type ContentPaddingOptions = {
  hasFloatingButton?: boolean;
  hasFooter?: boolean;
};

/** Padding for scrolling content: the gutters, and clearance for the home bar and floating button. */
export function useContentPadding({
  hasFloatingButton = false,
  hasFooter = false,
}: ContentPaddingOptions = {}): ViewStyle {
  const insets = useSafeAreaInsets();
  const homeBarClearance = hasFooter ? 0 : insets.bottom;
  const buttonClearance = hasFloatingButton ? sizes.floatingButton + spacing.md : 0;
  return {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.cardPadding,
    paddingBottom: spacing.gutter + homeBarClearance + buttonClearance,
  };
}
