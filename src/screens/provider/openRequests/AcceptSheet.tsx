import { HttpStatusCode } from 'axios';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { api, hasErrorStatus, type OpenRequest } from '../../../api';
import { Button, Notice, Sheet, StatusBadge } from '../../../components';
import { useCachedQuery, useTimeContext } from '../../../hooks';
import { formatRelativeDay, formatWindow } from '../../../utils';
import { RequestFacts } from './RequestFacts';
import { TravelNotice } from './TravelNotice';
import { UnavailableNotice } from './UnavailableNotice';
import { type AcceptanceCallbacks, useAcceptance } from './useAcceptance';

type AcceptSheetProps = AcceptanceCallbacks & {
  /** Shown until the detail arrives, so that accepting never waits for it. */
  listedRequest: OpenRequest;
};

export function AcceptSheet({ listedRequest, ...callbacks }: AcceptSheetProps) {
  const { t } = useTranslation(['provider', 'common']);
  const timeContext = useTimeContext();
  const {
    data: detail,
    error,
    isLoading,
  } = useCachedQuery(
    api.endpoints.getOpenRequest,
    { requestId: listedRequest.id },
    { isPersisted: false },
  );
  const request = detail ?? listedRequest;
  const { single, series } = useAcceptance(request, callbacks);
  const isSubmitting = single.isSubmitting || series.isSubmitting;
  const isSeries = request.seriesSize > 1;
  // The provider's own acceptance also makes the detail answer 404.
  const isUnavailable = hasErrorStatus(error, HttpStatusCode.NotFound) && !isSubmitting;

  const title =
    request.providerType === 'other'
      ? t('accept.otherTypeTitle')
      : t('accept.title', { providerType: t(`common:providerTypes.${request.providerType}`) });

  return (
    <Sheet
      isOpen
      onClose={callbacks.onClose}
      isDismissible={!isSubmitting}
      title={title}
      subtitle={t('accept.window', {
        day: formatRelativeDay(request.windowStart, timeContext),
        window: formatWindow(request.windowStart, request.windowEnd, timeContext),
      })}
      badge={request.urgency === 'urgent' && <StatusBadge status="urgent" />}
    >
      <RequestFacts request={request} />
      {isUnavailable ? (
        <UnavailableNotice requestId={request.id} onClose={callbacks.onClose} />
      ) : (
        <>
          <TravelNotice feasibility={detail?.travelFeasibility} isLoading={isLoading} />
          <Notice icon={Lock} message={t('accept.privacy')} />
          {isSeries && (
            <Button
              label={t('accept.allAction')}
              isLoading={series.isSubmitting}
              disabled={series.isDisabled || single.isSubmitting}
              onPress={series.submit}
            />
          )}
          <Button
            label={t(isSeries ? 'accept.firstAction' : 'accept.action')}
            variant={isSeries ? 'secondary' : 'primary'}
            isLoading={single.isSubmitting}
            disabled={single.isDisabled || series.isSubmitting}
            onPress={single.submit}
          />
        </>
      )}
    </Sheet>
  );
}
