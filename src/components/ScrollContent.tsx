import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';
import { useContentPadding } from './useContentPadding';

type ScrollContentProps = {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  isRefreshing?: boolean;
  hasFloatingButton?: boolean;
};

export function ScrollContent({
  children,
  onRefresh,
  isRefreshing = false,
  hasFloatingButton,
}: ScrollContentProps) {
  const padding = useContentPadding({ hasFloatingButton });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, padding]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        )
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardPadding },
});
