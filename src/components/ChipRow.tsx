import { StyleSheet, View, type ViewProps } from 'react-native';

import { CHIP_TOUCH_INSET } from './Chip';

export function ChipRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 6,
    marginVertical: -CHIP_TOUCH_INSET,
  },
});
