import { useTranslation } from 'react-i18next';

import { useWithdrawFromVisitMutation, type Visit } from '../../../api';
import { ReasonSheet } from '../../../components';
import { useSubmit } from '../../../hooks';

type WithdrawSheetProps = { visit: Visit; onClose: () => void; onSuccess: () => void };

export function WithdrawSheet({ visit, onClose, onSuccess }: WithdrawSheetProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'withdraw' });
  const [withdrawFromVisit] = useWithdrawFromVisitMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    (reason: string) =>
      withdrawFromVisit({ requestId: visit.id, reasonInput: { reason } }).unwrap(),
    { successMessage: t('done'), onSuccess },
  );
  return (
    <ReasonSheet
      isOpen
      onClose={onClose}
      title={t('title')}
      message={t('message', { patientName: visit.patientName })}
      placeholder={t('placeholder')}
      confirmLabel={t('confirm')}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
      onConfirm={submit}
    />
  );
}
