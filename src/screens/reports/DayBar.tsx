import { StyleSheet, View } from 'react-native';

import type { DailyPunctuality } from '../../api';
import { colors, spacing } from '../../theme';

const MAX_HEIGHT = 104;
const MIN_HEIGHT = 2;

type DayBarProps = { day: DailyPunctuality; maxCount: number; radius: number };

/** Late visits sit above on-time visits with a gap, so that the two differ by more than colour. */
export function DayBar({ day, maxCount, radius }: DayBarProps) {
  function renderPart(count: number, backgroundColor: string) {
    const height = Math.max(MIN_HEIGHT, (count / maxCount) * MAX_HEIGHT);
    return <View style={{ height, backgroundColor, borderRadius: radius }} />;
  }

  return (
    <View style={styles.bar}>
      {day.lateCount > 0 && renderPart(day.lateCount, colors.chartNegative)}
      {day.onTimeCount > 0 && renderPart(day.onTimeCount, colors.chartPositive)}
      {day.lateCount + day.onTimeCount === 0 && renderPart(0, colors.border)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: MAX_HEIGHT + spacing.xs, justifyContent: 'flex-end', gap: spacing.xxs },
});
