import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

type SectionProps = Omit<SectionHeadingProps, 'style'> & { children: ReactNode };

export function Section({ children, ...headingProps }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
