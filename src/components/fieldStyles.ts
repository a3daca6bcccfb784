import { StyleSheet } from 'react-native';

import { colors, opacities, radii, sizes, spacing, tones } from '../theme';

/** The box that every kind of field draws, and its states. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.cardPadding,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: tones.danger.foreground },
  disabled: { opacity: opacities.disabled },
});
