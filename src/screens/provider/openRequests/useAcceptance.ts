import { HttpStatusCode } from 'axios';
import { useTranslation } from 'react-i18next';

import {
  type ApiError,
  hasErrorStatus,
  type OpenRequest,
  type SeriesAcceptance,
  useAcceptRequestMutation,
  useAcceptSeriesMutation,
} from '../../../api';
import { showSuccessToast } from '../../../components';
import { useSubmit } from '../../../hooks';

export interface AcceptanceCallbacks {
  onClose: () => void;
  /** Called when some visits of a series were skipped. */
  onPartialAcceptance: (acceptance: SeriesAcceptance) => void;
}

export function useAcceptance(
  { id: requestId, version }: OpenRequest,
  { onClose, onPartialAcceptance }: AcceptanceCallbacks,
) {
  const { t } = useTranslation('provider');
  const [acceptRequest] = useAcceptRequestMutation();
  const [acceptSeries] = useAcceptSeriesMutation();

  /** A conflict is final: its message is toasted and the refetched list drops the row. */
  function closeOnConflict(error: ApiError): boolean {
    if (hasErrorStatus(error, HttpStatusCode.Conflict)) {
      onClose();
    }
    return false;
  }

  function reportSeriesAcceptance(acceptance: SeriesAcceptance): void {
    onClose();
    if (acceptance.skipped.length > 0) {
      onPartialAcceptance(acceptance);
    } else {
      showSuccessToast(t('accept.acceptedCount', { count: acceptance.accepted.length }));
    }
  }

  const single = useSubmit(() => acceptRequest({ requestId, acceptInput: { version } }).unwrap(), {
    successMessage: t('accept.accepted'),
    onSuccess: onClose,
    onError: closeOnConflict,
  });
  const series = useSubmit(() => acceptSeries({ requestId }).unwrap(), {
    onSuccess: reportSeriesAcceptance,
    onError: closeOnConflict,
  });
  return { single, series };
}
