import { useTranslation } from 'react-i18next';

import { useCancelSeriesMutation } from '../../../../api';
import { ReasonSheet } from '../../../../components';
import { useSubmit } from '../../../../hooks';
import type { RequestSheetProps } from './types';

export function CancelSeriesSheet({ request, onClose }: RequestSheetProps) {
  const { t } = useTranslation('manager');
  const count = request.series?.remainingCount ?? 0;
  const [cancelSeries] = useCancelSeriesMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    (reason: string) => cancelSeries({ requestId: request.id, reasonInput: { reason } }).unwrap(),
    {
      successMessage: ({ cancelledCount }) => t('cancelSeries.done', { count: cancelledCount }),
      onSuccess: onClose,
    },
  );

  return (
    <ReasonSheet
      isOpen
      onClose={onClose}
      title={t('cancelSeries.title')}
      message={t('cancelSeries.message')}
      confirmLabel={t('cancelSeries.confirm', { count })}
      onConfirm={submit}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
    />
  );
}
