import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

const MIN_BUTTON_WIDTH = 132;

type ButtonRowProps = { children: ReactNode };

/** Places buttons side by side at equal widths, and stacks them when the text size is large. */
export function ButtonRow({ children }: ButtonRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
