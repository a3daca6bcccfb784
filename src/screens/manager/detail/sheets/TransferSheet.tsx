import { useTranslation } from 'react-i18next';

import { type Colleague, useTransferRequestMutation } from '../../../../api';
import { useSession, useSubmit } from '../../../../hooks';
import { useAppNavigation } from '../../../../navigation';
import { ColleagueSheet } from '../../../common';
import type { RequestSheetProps } from './types';

export function TransferSheet({ request, onClose }: RequestSheetProps) {
  const { t } = useTranslation('manager');
  const navigation = useAppNavigation();
  const { user } = useSession();
  const [transferRequest] = useTransferRequestMutation();

  async function transferTo(colleague: Colleague): Promise<Colleague> {
    const transferInput = { ownerId: colleague.id };
    await transferRequest({ requestId: request.id, transferInput }).unwrap();
    return colleague;
  }

  const { submit, isSubmitting } = useSubmit(transferTo, {
    successMessage: ({ displayName }) => t('transfer.done', { displayName }),
    onSuccess: () => {
      onClose();
      // Only an admin can still read a colleague's request.
      if (!user.isAdmin) {
        navigation.goBack();
      }
    },
  });

  return (
    <ColleagueSheet
      isOpen
      onClose={onClose}
      title={t('transfer.title')}
      message={t('transfer.message')}
      confirmLabel={t('transfer.confirm')}
      excludedUserId={request.ownerId}
      onConfirm={submit}
      isLoading={isSubmitting}
    />
  );
}
