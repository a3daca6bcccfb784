import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { SuggestedStart, VisitWindow } from '../../../api';
import { Chip } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatDateTime, formatTime, getDayOffset } from '../../../utils';
import { useSetValues } from '../useSetValues';
import { moveWindow } from '../visitWindow';

type SuggestedStartsProps = {
  starts: SuggestedStart[];
  requestedStart: string;
  /** The weekdays of a series are fixed, so only starts on the requested day apply to it. */
  isSeries: boolean;
};

/** One scrolling row, which keeps the footer short. A press moves the enclosing form's window. */
export function SuggestedStarts({ starts, requestedStart, isSeries }: SuggestedStartsProps) {
  const { t } = useTranslation('requestForm');
  const timeContext = useTimeContext();
  const { getValues } = useFormContext<VisitWindow>();
  const setValues = useSetValues<VisitWindow>();

  function isOnRequestedDay({ windowStart }: SuggestedStart): boolean {
    return getDayOffset(windowStart, { ...timeContext, now: requestedStart }) === 0;
  }

  function formatLabel(start: SuggestedStart): string {
    const formatStart = isOnRequestedDay(start) ? formatTime : formatDateTime;
    const time = formatStart(start.windowStart, timeContext);
    return t('match.suggestion', { time, freeCount: start.freeCount });
  }

  const applicableStarts = isSeries ? starts.filter(isOnRequestedDay) : starts;
  if (applicableStarts.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('match.suggestions')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {applicableStarts.map((start) => (
        <Chip
          key={start.windowStart}
          label={formatLabel(start)}
          onPress={() => setValues(moveWindow(getValues(), start.windowStart))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the notice's right edge, where a cut-off chip shows that the row scrolls.
  scroll: { marginVertical: -spacing.xs, marginRight: -spacing.md },
  row: { gap: spacing.xs, paddingRight: spacing.md },
});
