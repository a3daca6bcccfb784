import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { AvailabilitySlot } from '../../../api';
import { ThemedText, Touchable } from '../../../components';
import { colors, radii, sizes, spacing } from '../../../theme';
import {
  formatRange,
  getCoveredRanges,
  getDayRanges,
  MINUTES_PER_DAY,
  type Weekday,
} from './availability';

const WEEKDAY_WIDTH = 34;

type DayRowProps = { weekday: Weekday; slots: AvailabilitySlot[]; onPress: () => void };

function toDayPercentage(minutes: number): `${number}%` {
  return `${(minutes / MINUTES_PER_DAY) * 100}%`;
}

export function DayRow({ weekday, slots, onPress }: DayRowProps) {
  const { t } = useTranslation(['provider', 'common']);
  const { fontScale } = useWindowDimensions();
  const ranges = getDayRanges(slots, weekday);
  const labels = ranges.length > 0 ? ranges.map(formatRange) : [t('availability.off')];
  return (
    <Touchable
      aria-label={t('common:fields.labelWithValue', {
        label: t(`common:weekdays.${weekday}`),
        value: labels.join(', '),
      })}
      onPress={onPress}
      style={styles.row}
    >
      <ThemedText variant="secondaryStrong" style={{ minWidth: WEEKDAY_WIDTH * fontScale }}>
        {t(`common:weekdaysShort.${weekday}`)}
      </ThemedText>
      <View style={styles.track}>
        {getCoveredRanges(slots, weekday).map(({ startMinute, endMinute }, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                left: toDayPercentage(startMinute),
                width: toDayPercentage(endMinute - startMinute),
              },
            ]}
          />
        ))}
      </View>
      <ThemedText variant="secondary" color="textMuted" align="right" style={styles.hours}>
        {labels.join('\n')}
      </ThemedText>
      <ChevronRight size={sizes.iconSmall} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
  bar: {
    position: 'absolute',
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  hours: { width: 96 },
});
