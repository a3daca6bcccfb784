import { useTranslation } from 'react-i18next';

import { api, type VisitDetail } from '../../api';
import { Button, Sheet, SummaryRow } from '../../components';
import { useCachedQuery, useIsOnline, useTimeContext } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { formatDayWindow } from '../../utils';
import { SaveAsEditButton } from './SaveAsEditButton';
import type { DraftConflict } from './useCreateRequest';
import type { RequestForm } from './useRequestForm';

type DraftConflictSheetProps = DraftConflict & {
  form: RequestForm;
  onClose: () => void;
  onSaved: (request: VisitDetail) => void;
  onCreateSeparately: () => void;
};

export function DraftConflictSheet({
  requestId,
  message,
  form,
  onClose,
  onSaved,
  onCreateSeparately,
}: DraftConflictSheetProps) {
  const { t } = useTranslation('requestForm');
  const navigation = useAppNavigation();
  const timeContext = useTimeContext();
  const isOnline = useIsOnline();
  const { data: request } = useCachedQuery(api.endpoints.getRequest, { requestId });
  // An edit changes one visit, so it cannot apply changes to a series or create one.
  const canSaveAsEdit = request?.canEdit && !request.series && !form.getValues('isRepeating');

  function openRequest(): void {
    onClose();
    navigation.navigate('RequestDetail', { requestId });
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('conflict.title')} subtitle={message}>
      {request && (
        <SummaryRow
          title={request.patientName}
          subtitle={formatDayWindow(request.windowStart, request.windowEnd, timeContext)}
        />
      )}
      {canSaveAsEdit && (
        <SaveAsEditButton form={form} request={request} onSaved={onSaved} onFailed={onClose} />
      )}
      <Button label={t('conflict.open')} variant="secondary" onPress={openRequest} />
      <Button
        label={t('conflict.createSeparately')}
        variant="secondary"
        disabled={!isOnline}
        onPress={onCreateSeparately}
      />
    </Sheet>
  );
}
