import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MonitorGroup, MonitorPage } from '../../../api';
import { Button, STATUS_APPEARANCES, useContentPadding } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { CountTiles } from './CountTiles';
import { GroupHeading } from './GroupHeading';
import { buildGroupItems, buildOverviewItems, getListItemKey, type ListItem } from './listItems';
import { NextPageFooter } from './NextPageFooter';
import { NoResults } from './NoResults';
import { RequestCard } from './RequestCard';
import { buildRequestCardContent } from './requestCardContent';
import type { MonitorState } from './useMonitor';

type MonitorListProps = { page: MonitorPage; monitor: MonitorState };

export function MonitorList({ page, monitor }: MonitorListProps) {
  const { t } = useTranslation(['manager', 'common']);
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const padding = useContentPadding({ hasFloatingButton: true });
  const { filters, updateFilters, searchQuery, overview, groupPages } = monitor;
  const { group } = filters;
  const isSearch = searchQuery !== '';
  const groupRows = (groupPages.data ?? page).items;
  const items = useMemo(
    () =>
      group === null
        ? buildOverviewItems(page)
        : buildGroupItems({ ...page, items: groupRows }, group),
    [page, groupRows, group],
  );
  const openRequest = useCallback(
    (requestId: string) => navigation.navigate('RequestDetail', { requestId }),
    [navigation],
  );

  function selectGroup(selectedGroup: MonitorGroup | null): void {
    updateFilters({ group: selectedGroup });
  }

  function refresh(): void {
    overview.refresh();
    groupPages.refresh();
  }

  function renderItem({ item }: ListRenderItemInfo<ListItem>) {
    if (item.type === 'row') {
      const content = buildRequestCardContent(item.row, { timeContext, isNumberShown: isSearch });
      return <RequestCard {...content} onPress={openRequest} />;
    }
    const label = t(`common:${STATUS_APPEARANCES[item.group].labelKey}`);
    if (item.type === 'heading') {
      const onClear = group === null ? undefined : () => selectGroup(null);
      return <GroupHeading label={label} count={item.count} onClear={onClear} />;
    }
    return (
      <Button
        label={t('monitor.showAll', { rowCount: item.count, group: label.toLowerCase() })}
        variant="secondary"
        size="compact"
        onPress={() => selectGroup(item.group)}
        style={styles.showAll}
      />
    );
  }

  return (
    <FlashList
      // A new filter starts at the top.
      key={[filters.scope, filters.owner, group, searchQuery].join()}
      data={items}
      renderItem={renderItem}
      keyExtractor={getListItemKey}
      getItemType={(item) => item.type}
      // Holding the position would put a visit that has just become late above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        isSearch ? null : (
          <CountTiles counts={page.groupCounts} selectedGroup={group} onSelect={selectGroup} />
        )
      }
      ListEmptyComponent={<NoResults monitor={monitor} />}
      ListFooterComponent={<NextPageFooter pages={groupPages} />}
      onEndReached={groupPages.loadMore}
      refreshing={overview.isRefreshing}
      onRefresh={refresh}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...padding, paddingTop: spacing.xs }}
    />
  );
}

const styles = StyleSheet.create({
  showAll: { marginTop: spacing.sm },
});
