import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Colleague, type UserOutput, useTransferAllRequestsMutation } from '../../api';
import { ListRow } from '../../components';
import { useSession, useSubmit } from '../../hooks';
import { ColleagueSheet } from '../common';

type TransferRequestsRowProps = { owner: Pick<UserOutput, 'id' | 'displayName'> };

export function TransferRequestsRow({ owner }: TransferRequestsRowProps) {
  const { t } = useTranslation('admin');
  const { user } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [transferAllRequests] = useTransferAllRequestsMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    async (colleague: Colleague) => {
      const transferAllInput = { fromUserId: owner.id, ownerId: colleague.id };
      const { transferredCount } = await transferAllRequests({ transferAllInput }).unwrap();
      return { count: transferredCount, name: colleague.displayName };
    },
    { successMessage: (result) => t('transfer.done', result), onSuccess: () => setIsOpen(false) },
  );

  return (
    <>
      <ListRow
        icon={ArrowRightLeft}
        title={t('transfer.action')}
        subtitle={t('transfer.help')}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <ColleagueSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('transfer.action')}
        message={
          owner.id === user.id
            ? t('transfer.ownMessage')
            : t('transfer.colleagueMessage', { name: owner.displayName })
        }
        confirmLabel={t('transfer.confirm')}
        excludedUserId={owner.id}
        isLoading={isSubmitting}
        onConfirm={submit}
      />
    </>
  );
}
