import { createMonitorRows } from '../../../../dev/InMemoryApi/fixtures/manager';
import { buildOverviewItems, getListItemKey } from './listItems';

function getOverviewKeys(items, groupCounts) {
  return buildOverviewItems({ items, groupCounts }).map(getListItemKey);
}

describe('buildOverviewItems', () => {
  it('orders the groups by how soon they need attention', () => {
    const groups = ['late', 'at_risk', 'unfilled', 'expired', 'on_time', 'completed', 'cancelled'];
    const groupCounts = Object.fromEntries(groups.toReversed().map((group) => [group, 1]));

    const headingKeys = getOverviewKeys([], groupCounts).filter((key) => key.startsWith('heading'));

    expect(headingKeys).toEqual(groups.map((group) => `heading:${group}`));
  });

  it('shows five rows of a group that another group follows', () => {
    const rows = [...createMonitorRows(6, 1, { group: 'late' }), ...createMonitorRows(1, 7)];

    expect(getOverviewKeys(rows, { late: 6, on_time: 1 })).toEqual([
      'heading:late',
      ...[1, 2, 3, 4, 5].map((number) => `request-${number}`),
      'showAll:late',
      'heading:on_time',
      'request-7',
    ]);
  });

  it('shows every loaded row of the last group', () => {
    const keys = getOverviewKeys(createMonitorRows(6, 1), { on_time: 6 });

    expect(keys.at(-1)).toBe('request-6');
  });

  it('links to the rest of a last group that is longer than its page', () => {
    const keys = getOverviewKeys(createMonitorRows(50, 1), { on_time: 51 });

    expect(keys.at(-1)).toBe('showAll:on_time');
  });
});
