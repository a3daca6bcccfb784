import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, useCreateRequestMutation, useCreateSeriesMutation } from '../../api';
import { useFormSubmit, useTimeContext } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { formatDateTime, joinDetails } from '../../utils';
import type { RequestFormOutput } from './schema';
import type { RequestDraft } from './useRequestDraft';

/** An earlier submission of this draft, with other values, reached the server. */
export interface DraftConflict {
  requestId: string;
  message: string;
}

export function useCreateRequest(draft: RequestDraft) {
  const { t } = useTranslation('requestForm');
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const [createRequest] = useCreateRequestMutation();
  const [createSeries] = useCreateSeriesMutation();
  const [conflict, setConflict] = useState<DraftConflict | null>(null);

  /** Resolves with the confirmation to show. */
  async function sendRequest({ request, recurrence }: RequestFormOutput): Promise<string> {
    const requestInput = { ...request, draftId: draft.prepareSubmission() };
    if (recurrence !== null) {
      const seriesInput = { ...requestInput, ...recurrence };
      const { items } = await createSeries({ seriesInput }).unwrap();
      return t('new.seriesCreated', { count: items.length });
    }
    const { number, windowStart } = await createRequest({ requestInput }).unwrap();
    return joinDetails(t('new.created', { number }), formatDateTime(windowStart, timeContext));
  }

  function closeForm(): void {
    setConflict(null);
    draft.clearDraft();
    navigation.popTo('Home', { list: 'monitor' });
  }

  const submission = useFormSubmit(draft.form, sendRequest, {
    successMessage: (message) => message,
    onSuccess: closeForm,
    onError: (error) => {
      if (!hasErrorCode(error, 'draft_already_submitted') || !error.requestId) {
        return false;
      }
      setConflict({ requestId: error.requestId, message: error.message });
      return true;
    },
  });

  function createSeparately(): void {
    setConflict(null);
    draft.renewDraftId();
    submission.submit();
  }

  return {
    submission,
    conflict,
    dismissConflict: () => setConflict(null),
    createSeparately,
    closeForm,
  };
}
