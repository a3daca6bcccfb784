import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Visit } from '../../../api';
import { Button, ButtonRow, Card, IconButton, Touchable } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { spacing } from '../../../theme';
import { NextStepButton } from './NextStepButton';
import { PatientContact } from './PatientContact';
import { VisitProgress } from './VisitProgress';
import type { VisitPeriod } from './visitSchedule';
import type { VisitSheetState } from './VisitSheets';
import { VisitSummary } from './VisitSummary';

type VisitCardProps = {
  visit: Visit;
  period: VisitPeriod;
  onOpenSheet: (sheet: VisitSheetState) => void;
};

/** The sooner the visit, the more the card shows. */
export const VisitCard = memo(function VisitCard({ visit, period, onOpenSheet }: VisitCardProps) {
  const { t } = useTranslation('provider');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const openDetail = () => navigation.navigate('VisitDetail', { requestId: visit.id });

  if (period === 'future') {
    return (
      <Card testID="visit" onPress={openDetail} style={styles.card}>
        <VisitSummary visit={visit} />
      </Card>
    );
  }

  // The key resets the button's pending state when the list recycles this card.
  const nextStepButton = (
    <NextStepButton
      key={visit.id}
      visit={visit}
      isPrimary={period === 'current'}
      onOpenSheet={onOpenSheet}
    />
  );

  return (
    <Card testID="visit" style={styles.card}>
      <Touchable onPress={openDetail} style={styles.summary}>
        <VisitSummary visit={visit} isDayShown={period === 'current'} />
      </Touchable>
      {period === 'current' ? (
        <>
          <VisitProgress status={visit.status} />
          <PatientContact visit={visit} />
          <View style={styles.actions}>
            <View style={styles.fill}>{nextStepButton}</View>
            <IconButton
              variant="outlined"
              icon={Ellipsis}
              label={t('visits.more', { patientName: visit.patientName })}
              onPress={() => onOpenSheet({ name: 'more', visit })}
            />
          </View>
        </>
      ) : (
        <ButtonRow>
          <Button
            label={t('withdraw.action')}
            variant="destructive"
            size="compact"
            disabled={!isOnline}
            onPress={() => onOpenSheet({ name: 'withdraw', visit })}
          />
          {nextStepButton}
        </ButtonRow>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  // Extends the touch target without moving the content.
  summary: { marginVertical: -spacing.xs, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
