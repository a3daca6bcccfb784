import { useTranslation } from 'react-i18next';

import { type ApiError, useEditRequestMutation, type VisitDetail } from '../../api';
import { useFormSubmit } from '../../hooks';
import type { RequestForm } from './useRequestForm';

interface SaveEditOptions {
  onSuccess: (request: VisitDetail) => void;
  onError: (error: ApiError) => boolean;
}

/** Submits `form` as an edit of `target`, which the server refuses if its version is stale. */
export function useSaveEdit(
  form: RequestForm,
  target: Pick<VisitDetail, 'id' | 'version'>,
  options: SaveEditOptions,
) {
  const { t } = useTranslation('requestForm');
  const [editRequest] = useEditRequestMutation();
  return useFormSubmit(
    form,
    ({ request }) =>
      editRequest({
        requestId: target.id,
        requestEditInput: { ...request, version: target.version },
      }).unwrap(),
    { ...options, successMessage: ({ number }) => t('edit.saved', { number }) },
  );
}
