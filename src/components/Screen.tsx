import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme';
import { ScreenFooter } from './ScreenFooter';

export type ScreenProps = {
  header?: ReactNode;
  /** Shown under the header, usually an OfflineBanner. */
  banner?: ReactNode;
  /** Pinned to the bottom, usually the primary action. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  children: ReactNode;
};

/** The frame of a screen. Its body neither scrolls nor has padding: put a list or ScrollContent in it. */
export function Screen({
  header,
  banner,
  footer,
  background = 'background',
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        {
          paddingTop: header ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: colors[background],
        },
      ]}
    >
      {header}
      {banner}
      <View style={styles.fill}>{children}</View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
