import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonList, StatTileRow } from '../../../components';
import { radii } from '../../../theme';

const TILE_COUNT = 4;
const TILE_HEIGHT = 68;

export function MonitorSkeleton() {
  return (
    <>
      <StatTileRow>
        {Array.from({ length: TILE_COUNT }, (_tile, index) => (
          <View key={index} style={styles.tile}>
            <Skeleton height={TILE_HEIGHT} radius={radii.control} />
          </View>
        ))}
      </StatTileRow>
      <SkeletonList />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
