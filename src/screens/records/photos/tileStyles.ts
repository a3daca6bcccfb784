import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme';

const TILE_SIZE = 100;

export const tileStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + spacing.xxs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
