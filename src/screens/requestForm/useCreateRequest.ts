import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  hasErrorCode,
  useCreateRequestMutation,
  useCreateSeriesMutation,
  type VisitDetail,
} from '../../api';
import { useFormSubmit, useTimeContext } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { formatDateTime, joinDetails } from '../../utils';
import { getNarrowestScope } from '../manager/monitor/scopes';
import type { RequestFormOutput } from './schema';
import type { RequestDraft } from './useRequestDraft';

/** An earlier submission of this draft, with other values, reached the server. */
export interface DraftConflict {
  requestId: string;
  message: string;
}

type SavedVisit = Pick<VisitDetail, 'id' | 'windowStart'>;

interface Creation {
  firstVisit: SavedVisit | undefined;
  /** The confirmation to show. */
  message: string;
}

export function useCreateRequest(draft: RequestDraft) {
  const { t } = useTranslation('requestForm');
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const [createRequest] = useCreateRequestMutation();
  const [createSeries] = useCreateSeriesMutation();
  const [conflict, setConflict] = useState<DraftConflict | null>(null);

  async function sendRequest({ request, recurrence }: RequestFormOutput): Promise<Creation> {
    const requestInput = { ...request, draftId: draft.prepareSubmission() };
    if (recurrence !== null) {
      const seriesInput = { ...requestInput, ...recurrence };
      const { items } = await createSeries({ seriesInput }).unwrap();
      return { firstVisit: items[0], message: t('new.seriesCreated', { count: items.length }) };
    }
    const visit = await createRequest({ requestInput }).unwrap();
    const message = joinDetails(
      t('new.created', { number: visit.number }),
      formatDateTime(visit.windowStart, timeContext),
    );
    return { firstVisit: visit, message };
  }

  function closeForm(visit: SavedVisit | undefined): void {
    setConflict(null);
    draft.clearDraft();
    navigation.popTo('Home', {
      list: 'monitor',
      createdRequestId: visit?.id,
      monitorScope: visit && getNarrowestScope(visit.windowStart, timeContext),
    });
  }

  const submission = useFormSubmit(draft.form, sendRequest, {
    successMessage: ({ message }) => message,
    onSuccess: ({ firstVisit }) => closeForm(firstVisit),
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
