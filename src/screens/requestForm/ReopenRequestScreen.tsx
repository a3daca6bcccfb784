import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation';
import { ReopenRequestForm } from './ReopenRequestForm';
import { RequestLoader } from './RequestLoader';

export function ReopenRequestScreen({ route }: ScreenProps<'ReopenRequest'>) {
  const { t } = useTranslation('requestForm');
  return (
    <RequestLoader requestId={route.params.requestId} title={t('reopen.title')}>
      {(request) => <ReopenRequestForm request={request} />}
    </RequestLoader>
  );
}
