import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type BadgeRowProps = { children: ReactNode };

export function BadgeRow({ children }: BadgeRowProps) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: 6 },
});
