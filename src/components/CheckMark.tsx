import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../theme';

type CheckMarkProps = {
  isChecked: boolean;
  shape: 'checkbox' | 'radio';
};

export function CheckMark({ isChecked, shape }: CheckMarkProps) {
  return (
    <View style={[styles.mark, styles[shape], isChecked && styles.checked]}>
      {isChecked && <Check size={sizes.iconSmall} strokeWidth={3} color={colors.textInverse} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
