import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';

type FloatingActionButtonProps = {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

export function FloatingActionButton({
  label,
  onPress,
  disabled = false,
}: FloatingActionButtonProps) {
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        disabled ? styles.disabled : styles.enabled,
        { bottom: insets.bottom + spacing.gutter },
      ]}
    >
      <Plus size={26} color={colors.textInverse} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  enabled: { backgroundColor: colors.primary, ...shadows.floating },
  disabled: { backgroundColor: colors.disabled },
});
