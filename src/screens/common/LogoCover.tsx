import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components';
import { colors } from '../../theme';

const LOGO_SIZE = 96;

/** Covers its parent in the likeness of the launch screen. */
export function LogoCover() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
