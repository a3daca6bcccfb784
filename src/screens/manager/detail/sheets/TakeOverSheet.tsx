import { useTranslation } from 'react-i18next';

import { useTransferRequestMutation } from '../../../../api';
import { ConfirmSheet } from '../../../../components';
import { useSession, useSubmit } from '../../../../hooks';
import type { RequestSheetProps } from './types';

export function TakeOverSheet({ request, onClose }: RequestSheetProps) {
  const { t } = useTranslation('manager');
  const { user } = useSession();
  const [transferRequest] = useTransferRequestMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    () => transferRequest({ requestId: request.id, transferInput: { ownerId: user.id } }).unwrap(),
    { successMessage: t('takeOver.done'), onSuccess: onClose },
  );

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('takeOver.title')}
      message={t('takeOver.message', { ownerName: request.ownerName })}
      confirmLabel={t('actions.takeOver')}
      onConfirm={submit}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
    />
  );
}
