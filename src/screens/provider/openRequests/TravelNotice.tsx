import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { TravelFeasibility } from '../../../api';
import { Notice } from '../../../components';
import { formatDuration } from '../../../utils';

type TravelNoticeProps = { feasibility: TravelFeasibility | undefined; isLoading: boolean };

export function TravelNotice({ feasibility, isLoading }: TravelNoticeProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'travel' });
  if (feasibility === undefined) {
    return <Notice icon={Route} message={t(isLoading ? 'loading' : 'unknown')} />;
  }

  const { isReachable, isInTimeForNextVisit, minutesToNextVisit } = feasibility;
  const inboundTrip = {
    duration: formatDuration(feasibility.minutesFromOrigin),
    origin: t(`origins.${feasibility.origin}`),
  };
  const warnings = [];
  if (!isReachable) {
    warnings.push(t('unreachable', inboundTrip));
  }
  if (!isInTimeForNextVisit && minutesToNextVisit !== null) {
    warnings.push(t('lateForNext', { duration: formatDuration(minutesToNextVisit) }));
  }

  if (warnings.length > 0) {
    return <Notice tone="warning" icon={TriangleAlert} message={warnings.join(' ')} />;
  }
  const messageKey = minutesToNextVisit === null ? 'fits' : 'fitsWithNext';
  return <Notice tone="success" icon={Route} message={t(messageKey, inboundTrip)} />;
}
