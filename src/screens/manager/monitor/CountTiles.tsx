import { useTranslation } from 'react-i18next';

import type { GroupCounts, MonitorGroup } from '../../../api';
import { StatTile, StatTileRow, STATUS_APPEARANCES } from '../../../components';

const TILE_GROUPS: MonitorGroup[] = ['late', 'at_risk', 'unfilled', 'on_time'];

type CountTilesProps = {
  counts: GroupCounts;
  selectedGroup: MonitorGroup | null;
  /** Receives null when the selected tile is pressed again. */
  onSelect: (group: MonitorGroup | null) => void;
};

export function CountTiles({ counts, selectedGroup, onSelect }: CountTilesProps) {
  const { t } = useTranslation();
  return (
    <StatTileRow>
      {TILE_GROUPS.map((group) => {
        const { labelKey, tone, icon } = STATUS_APPEARANCES[group];
        return (
          <StatTile
            key={group}
            value={counts[group]}
            label={t(labelKey)}
            tone={counts[group] > 0 ? tone : 'neutral'}
            icon={icon}
            isSelected={group === selectedGroup}
            onPress={() => onSelect(group === selectedGroup ? null : group)}
          />
        );
      })}
    </StatTileRow>
  );
}
