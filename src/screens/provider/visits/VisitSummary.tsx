import { StyleSheet, View } from 'react-native';

import type { Visit } from '../../../api';
import { Avatar, StatusBadge, SummaryRow } from '../../../components';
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
        <View style={styles.badges}>
          <StatusBadge status={visit.status} />
          {visit.timeliness === 'late' && <StatusBadge status="late" />}
          {visit.urgency === 'urgent' && <StatusBadge status="urgent" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-start', gap: spacing.xs },
});
