import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../../api';
import { ThemedText } from '../../../components';
import { colors, radii, sizes, spacing, type Tone, tones } from '../../../theme';
import type { TimelineDetail } from './timelineDetails';

type Marker = { icon: LucideIcon; tone: Tone };

const PROGRESS_MARKER: Marker = { icon: Check, tone: 'success' };
const UNASSIGNED_MARKER: Marker = { icon: Undo2, tone: 'warning' };
const FAILURE_MARKER: Marker = { icon: X, tone: 'danger' };

const MARKERS: Record<Action, Marker> = {
  accept: PROGRESS_MARKER,
  start_travel: PROGRESS_MARKER,
  check_in: PROGRESS_MARKER,
  complete: PROGRESS_MARKER,
  withdraw: UNASSIGNED_MARKER,
  release: UNASSIGNED_MARKER,
  release_deactivated: UNASSIGNED_MARKER,
  mark_missed: FAILURE_MARKER,
  expire: FAILURE_MARKER,
  cancel: { icon: X, tone: 'neutral' },
  reopen: { icon: RotateCcw, tone: 'info' },
};

type TimelineEntryProps = {
  action: Action;
  time: string;
  details: TimelineDetail[];
  isLast: boolean;
};

export function TimelineEntry({ action, time, details, isLast }: TimelineEntryProps) {
  const { t } = useTranslation('manager');
  const { icon: Icon, tone } = MARKERS[action];

  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor: tones[tone].foreground }]}>
          <Icon size={sizes.iconSmall} strokeWidth={2.5} color={colors.textInverse} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentAboveEntry]}>
        <View style={styles.titleRow}>
          <ThemedText variant="bodyStrong" style={styles.title}>
            {t(`timeline.actions.${action}`)}
          </ThemedText>
          <ThemedText variant="secondary" color="textMuted">
            {time}
          </ThemedText>
        </View>
        {details.map(
          (detail, index) =>
            !!detail.text && (
              <ThemedText key={index} variant="secondary" color="textMuted" tone={detail.tone}>
                {detail.text}
              </ThemedText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: spacing.xxs, backgroundColor: colors.border },
  content: { flex: 1 },
  contentAboveEntry: { paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
