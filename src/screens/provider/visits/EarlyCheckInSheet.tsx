import { useTranslation } from 'react-i18next';

import type { Visit } from '../../../api';
import { ConfirmSheet } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { formatDuration } from '../../../utils';
import { useVisitSteps } from './useVisitSteps';
import { getMinutesUntilWindow } from './visitSchedule';

type EarlyCheckInSheetProps = { visit: Visit; onClose: () => void };

export function EarlyCheckInSheet({ visit, onClose }: EarlyCheckInSheetProps) {
  const { t } = useTranslation('provider');
  const timeContext = useTimeContext();
  const { checkIn } = useVisitSteps(visit.id, onClose);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('earlyCheckIn.title')}
      message={t('earlyCheckIn.message', {
        duration: formatDuration(getMinutesUntilWindow(visit, timeContext)),
      })}
      confirmLabel={t('earlyCheckIn.confirm')}
      isLoading={checkIn.isSubmitting}
      isConfirmDisabled={checkIn.isDisabled}
      onConfirm={checkIn.submit}
    />
  );
}
