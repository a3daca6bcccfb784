import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { ThemedText } from './ThemedText';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next action, usually one Button. */
  children?: ReactNode;
};

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon size={44} strokeWidth={1.75} color={colors.primary} />
      </View>
      <ThemedText role="heading" variant="subtitle" align="center">
        {title}
      </ThemedText>
      {!!message && (
        <ThemedText color="textMuted" align="center" style={styles.message}>
          {message}
        </ThemedText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xl,
  },
  disc: {
    width: 130,
    height: 130,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 13,
    borderColor: colors.track,
    backgroundColor: colors.primarySoft,
  },
  message: { maxWidth: 310 },
  actions: { gap: spacing.sm, minWidth: 160, maxWidth: '100%', marginTop: spacing.md },
});
