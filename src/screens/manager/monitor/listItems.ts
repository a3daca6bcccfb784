import type { MonitorGroup, MonitorPage, MonitorRow } from '../../../api';

const GROUP_ORDER: MonitorGroup[] = [
  'late',
  'at_risk',
  'unfilled',
  'expired',
  'on_time',
  'completed',
  'cancelled',
];

/** The most rows that a group shows when another group follows it. */
const GROUP_PREVIEW_ROW_COUNT = 5;

export type ListItem =
  | { type: 'heading' | 'showAll'; group: MonitorGroup; count: number }
  | { type: 'row'; row: MonitorRow };

export function getListItemKey(item: ListItem): string {
  return item.type === 'row' ? item.row.id : `${item.type}:${item.group}`;
}

function buildRowItems({ items }: MonitorPage, group: MonitorGroup): ListItem[] {
  return items.filter((row) => row.group === group).map((row) => ({ type: 'row', row }));
}

/** Every group that has rows, each truncated so that a long group cannot hide the later ones. */
export function buildOverviewItems(page: MonitorPage): ListItem[] {
  const groups = GROUP_ORDER.filter((group) => page.groupCounts[group] > 0);
  return groups.flatMap((group) => {
    const count = page.groupCounts[group];
    const rowLimit = group === groups.at(-1) ? count : GROUP_PREVIEW_ROW_COUNT;
    const rowItems = buildRowItems(page, group).slice(0, rowLimit);
    const showAllItems: ListItem[] =
      rowItems.length < count ? [{ type: 'showAll', group, count }] : [];
    return [{ type: 'heading', group, count }, ...rowItems, ...showAllItems];
  });
}

export function buildGroupItems(page: MonitorPage, group: MonitorGroup): ListItem[] {
  const count = page.groupCounts[group];
  return count === 0 ? [] : [{ type: 'heading', group, count }, ...buildRowItems(page, group)];
}
