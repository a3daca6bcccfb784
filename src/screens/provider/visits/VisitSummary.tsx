import { StyleSheet, View } from 'react-native';

import type { Visit } from '../../../api';
import { Avatar, StatusBadge, SummaryRow, useIsCompact } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { spacing } from '../../../theme';
import {
  formatDayWindow,
  formatDuration,
  formatWindow,
  getDayOffset,
  joinDetails,
} from '../../../utils';

type VisitSummaryProps = {
  visit: Visit;
  /** Names the window's day unless it is today, for use where no heading does. */
  isDayShown?: boolean;
};

export function VisitSummary({ visit, isDayShown = false }: VisitSummaryProps) {
  const isCompact = useIsCompact();
  const timeContext = useTimeContext();
  const { windowStart, windowEnd } = visit;
  const formatArrival =
    isDayShown && getDayOffset(windowStart, timeContext) !== 0 ? formatDayWindow : formatWindow;

  return (
    <SummaryRow
      leading={<Avatar name={visit.patientName} />}
      title={visit.patientName}
      subtitle={joinDetails(
        formatArrival(windowStart, windowEnd, timeContext),
        formatDuration(visit.durationMin),
      )}
      badge={
        <View style={[styles.badges, isCompact ? styles.row : styles.column]}>
          <StatusBadge status={visit.status} />
          {visit.timeliness === 'late' && <StatusBadge status="late" />}
          {visit.urgency === 'urgent' && <StatusBadge status="urgent" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: { gap: spacing.xs },
  column: { alignItems: 'flex-end' },
  // On a compact screen the badges wrap under the text, where there is width for a row.
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
