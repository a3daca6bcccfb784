import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { useContentPadding } from '../../components';
import type { PagedQueryState, QueryState } from '../../hooks';
import { colors, spacing } from '../../theme';

type QueryListProps<Item> = FlashListProps<Item> & {
  query: QueryState<unknown> & Partial<PagedQueryState<unknown>>;
  contentContainerStyle?: ViewStyle;
};

/** A padded list that refreshes `query` on a pull and, if it is paged, loads more at the end. */
export function QueryList<Item>({
  query,
  contentContainerStyle,
  ListFooterComponent,
  ...listProps
}: QueryListProps<Item>) {
  const padding = useContentPadding();
  const spinner = <ActivityIndicator color={colors.primary} style={styles.spinner} />;
  return (
    <FlashList
      {...listProps}
      // Holding the position would put a row that arrives at the top above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={query.isLoadingMore ? spinner : ListFooterComponent}
      onEndReached={query.loadMore}
      refreshing={query.isRefreshing}
      onRefresh={query.refresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...padding, ...contentContainerStyle }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
