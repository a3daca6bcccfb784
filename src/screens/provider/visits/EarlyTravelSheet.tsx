import { useTranslation } from 'react-i18next';

import type { Visit } from '../../../api';
import { ConfirmSheet } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { formatDayWindow } from '../../../utils';
import { useVisitSteps } from './useVisitSteps';

type EarlyTravelSheetProps = { visit: Visit; onClose: () => void };

/** Starting travel cannot be undone, so a visit on a later day asks first. */
export function EarlyTravelSheet({ visit, onClose }: EarlyTravelSheetProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'earlyTravel' });
  const dayWindow = formatDayWindow(visit.windowStart, visit.windowEnd, useTimeContext());
  const { startTravel } = useVisitSteps(visit.id, onClose);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('title')}
      message={t('message', { window: dayWindow })}
      confirmLabel={t('confirm')}
      isLoading={startTravel.isSubmitting}
      isConfirmDisabled={startTravel.isDisabled}
      onConfirm={startTravel.submit}
    />
  );
}
