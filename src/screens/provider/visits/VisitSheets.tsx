import { useTranslation } from 'react-i18next';

import type { Visit } from '../../../api';
import { MarkMissedSheet } from '../../common';
import { CompleteSheet } from './CompleteSheet';
import { EarlyCheckInSheet } from './EarlyCheckInSheet';
import { EarlyTravelSheet } from './EarlyTravelSheet';
import { MoreSheet } from './MoreSheet';
import { WithdrawSheet } from './WithdrawSheet';

export interface VisitSheetState {
  name: 'more' | 'earlyTravel' | 'earlyCheckIn' | 'complete' | 'withdraw' | 'markMissed';
  visit: Visit;
}

type VisitSheetsProps = VisitSheetState & {
  onChange: (sheet: VisitSheetState | null) => void;
  /** Called once an action has taken the visit off the provider's list. */
  onVisitEnd?: () => void;
};

/** Rendered outside the list, whose rows are recycled and would lose an open sheet. */
export function VisitSheets({ name, visit, onChange, onVisitEnd }: VisitSheetsProps) {
  const { t } = useTranslation('provider');
  const closeSheet = () => onChange(null);

  function endVisit(): void {
    closeSheet();
    onVisitEnd?.();
  }

  switch (name) {
    case 'more':
      return <MoreSheet visit={visit} onClose={closeSheet} onOpenSheet={onChange} />;
    case 'earlyTravel':
      return <EarlyTravelSheet visit={visit} onClose={closeSheet} />;
    case 'earlyCheckIn':
      return <EarlyCheckInSheet visit={visit} onClose={closeSheet} />;
    case 'complete':
      return <CompleteSheet visit={visit} onClose={closeSheet} onSuccess={endVisit} />;
    case 'withdraw':
      return <WithdrawSheet visit={visit} onClose={closeSheet} onSuccess={endVisit} />;
    case 'markMissed':
      return (
        <MarkMissedSheet
          requestId={visit.id}
          message={t('visits.markMissedMessage', { patientName: visit.patientName })}
          onClose={closeSheet}
          onSuccess={onVisitEnd}
        />
      );
  }
}
