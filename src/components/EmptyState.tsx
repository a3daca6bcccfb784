import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import { ThemedText } from './ThemedText';
import { useIsCompact } from './useIsCompact';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next action, usually one Button. */
  children?: ReactNode;
};

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.disc, isCompact && styles.compactDisc]}>
        <Icon size={isCompact ? 32 : 44} strokeWidth={1.75} color={colors.primary} />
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
  compactContainer: { paddingTop: spacing.md },
  compactDisc: { width: 92, height: 92, borderWidth: 9 },
  message: { maxWidth: 310 },
  actions: { gap: spacing.sm, minWidth: 180, maxWidth: '100%', marginTop: spacing.md },
});
