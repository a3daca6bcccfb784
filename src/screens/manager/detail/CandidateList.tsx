import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MatchingProvider, UnmatchedProvider } from '../../../api';
import { Avatar, Button, ListGroup, ThemedText } from '../../../components';
import { spacing } from '../../../theme';
import { formatDistance, joinDetails } from '../../../utils';
import { CallButton } from './CallButton';

const INITIAL_ROW_COUNT = 3;
/** The list is not virtualised and can hold hundreds, so it grows in steps. */
const ROW_COUNT_STEP = 10;

type CandidateListProps<Candidate> = {
  candidates: Candidate[];
  getRemark?: (candidate: Candidate) => string;
  /** Drawn before the call button. */
  renderAction?: (candidate: Candidate) => ReactNode;
};

export function CandidateList<Candidate extends MatchingProvider | UnmatchedProvider>({
  candidates,
  getRemark,
  renderAction,
}: CandidateListProps<Candidate>) {
  const { t } = useTranslation(['manager', 'common']);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(ROW_COUNT_STEP, candidates.length - rowCount);

  return (
    <ListGroup>
      {candidates.slice(0, rowCount).map((candidate) => (
        <View key={candidate.id} testID={`candidate-${candidate.id}`} style={styles.row}>
          <Avatar name={candidate.displayName} />
          <View style={styles.text}>
            <ThemedText variant="bodyStrong">{candidate.displayName}</ThemedText>
            <ThemedText variant="secondary" color="textMuted">
              {joinDetails(
                candidate.otherTypeLabel ?? t(`common:providerTypes.${candidate.providerType}`),
                formatDistance(candidate.distanceKm),
              )}
            </ThemedText>
            {candidate.hasVisitedPatient && (
              <ThemedText variant="label" tone="info">
                {t('candidates.hasVisited')}
              </ThemedText>
            )}
            {getRemark && (
              <ThemedText variant="label" tone="warning">
                {getRemark(candidate)}
              </ThemedText>
            )}
          </View>
          <View style={styles.actions}>
            {renderAction?.(candidate)}
            <CallButton displayName={candidate.displayName} phone={candidate.phone} />
          </View>
        </View>
      ))}
      {nextRowCount > 0 && (
        <Button
          label={t('candidates.showMore', { rowCount: nextRowCount })}
          variant="text"
          size="compact"
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: 'auto' },
});
