import CarFront from 'lucide-react-native/icons/car-front';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../../api';
import { Button } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { useVisitSteps } from './useVisitSteps';
import { getVisitPeriod, isEarlyCheckIn } from './visitSchedule';
import type { VisitSheetState } from './VisitSheets';

type NextStepButtonProps = {
  visit: Visit;
  isPrimary?: boolean;
  onOpenSheet: (sheet: VisitSheetState) => void;
};

export function NextStepButton({ visit, isPrimary = true, onOpenSheet }: NextStepButtonProps) {
  const { t } = useTranslation('provider');
  const timeContext = useTimeContext();
  const { startTravel, checkIn } = useVisitSteps(visit.id);

  function requestTravel(): void {
    if (getVisitPeriod(visit, timeContext) === 'future') {
      onOpenSheet({ name: 'earlyTravel', visit });
    } else {
      startTravel.submit();
    }
  }

  function requestCheckIn(): void {
    if (isEarlyCheckIn(visit, timeContext)) {
      onOpenSheet({ name: 'earlyCheckIn', visit });
    } else {
      checkIn.submit();
    }
  }

  switch (visit.status) {
    case 'accepted':
      return (
        <Button
          label={t('visits.startTravel')}
          icon={CarFront}
          variant={isPrimary ? 'primary' : 'secondary'}
          size={isPrimary ? 'regular' : 'compact'}
          isLoading={startTravel.isSubmitting}
          disabled={startTravel.isDisabled}
          onPress={requestTravel}
        />
      );
    case 'en_route':
      return (
        <Button
          label={t('visits.checkIn')}
          icon={MapPinCheck}
          isLoading={checkIn.isSubmitting}
          disabled={checkIn.isDisabled}
          onPress={requestCheckIn}
        />
      );
    default:
      // Enabled offline, so that the note can be drafted; the sheet's own button is disabled.
      return (
        <Button
          label={t('complete.action')}
          icon={CheckCheck}
          onPress={() => onOpenSheet({ name: 'complete', visit })}
        />
      );
  }
}
