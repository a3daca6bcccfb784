import { useTranslation } from 'react-i18next';

import { useCancelRequestMutation } from '../../../../api';
import { ReasonSheet } from '../../../../components';
import { useSubmit } from '../../../../hooks';
import type { RequestSheetProps } from './types';

export function CancelSheet({ request, onClose }: RequestSheetProps) {
  const { t } = useTranslation('manager');
  const { id: requestId, providerName } = request;
  const [cancelRequest] = useCancelRequestMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    (reason: string) => cancelRequest({ requestId, reasonInput: { reason } }).unwrap(),
    { successMessage: t('cancel.done'), onSuccess: onClose },
  );

  return (
    <ReasonSheet
      isOpen
      onClose={onClose}
      title={t('cancel.title')}
      message={providerName ? t('cancel.assignedMessage', { providerName }) : t('cancel.message')}
      confirmLabel={t('actions.cancel')}
      cancelLabel={t('cancel.keep')}
      onConfirm={submit}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
    />
  );
}
