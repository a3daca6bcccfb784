import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components';
import { colors, radii, sizes, spacing } from '../../../theme';

type RemovePhotoButtonProps = {
  label: string;
  onPress: () => void;
};

export function RemovePhotoButton({ label, onPress }: RemovePhotoButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={styles.disc}>
        <X size={sizes.iconSmall} color={colors.textInverse} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  disc: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.primaryStrong },
});
