import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation';
import { EditRequestForm } from './EditRequestForm';
import { RequestLoader } from './RequestLoader';

export function EditRequestScreen({ route }: ScreenProps<'EditRequest'>) {
  const { t } = useTranslation('requestForm');
  return (
    <RequestLoader requestId={route.params.requestId} title={t('edit.title')}>
      {(request) => <EditRequestForm request={request} />}
    </RequestLoader>
  );
}
