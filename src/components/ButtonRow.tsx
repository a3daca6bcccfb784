import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { useIsCompact } from './useIsCompact';

const MIN_BUTTON_WIDTH = 132;

type ButtonRowProps = { children: ReactNode };

/** Equal widths where there is room. Otherwise each fits its label, and they stack if they must. */
export function ButtonRow({ children }: ButtonRowProps) {
  const flexBasis = useIsCompact() ? 'auto' : MIN_BUTTON_WIDTH;
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={[styles.cell, { flexBasis }]}>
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
