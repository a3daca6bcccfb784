import { useTranslation } from 'react-i18next';

import type { VisitDetail } from '../../api';
import { Button } from '../../components';
import type { RequestForm } from './useRequestForm';
import { useSaveEdit } from './useSaveEdit';

type SaveAsEditButtonProps = {
  form: RequestForm;
  request: VisitDetail;
  onSaved: (request: VisitDetail) => void;
  onFailed: () => void;
};

export function SaveAsEditButton({ form, request, onSaved, onFailed }: SaveAsEditButtonProps) {
  const { t } = useTranslation('requestForm');
  const { submit, isSubmitting, isDisabled } = useSaveEdit(form, request, {
    onSuccess: onSaved,
    onError: () => {
      onFailed();
      return false;
    },
  });
  return (
    <Button
      label={t('conflict.saveAsEdit', { number: request.number })}
      onPress={submit}
      isLoading={isSubmitting}
      disabled={isDisabled}
    />
  );
}
