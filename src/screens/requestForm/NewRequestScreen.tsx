import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VisitDetail } from '../../api';
import { useSession, useTimeContext } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { createEmptyValues, getRequestValues } from './formValues';
import { NewRequestForm } from './NewRequestForm';
import { RequestLoader } from './RequestLoader';
import type { RequestFormValues } from './schema';
import { getNextOccurrence } from './visitWindow';

export function NewRequestScreen({ route }: ScreenProps<'NewRequest'>) {
  const { t } = useTranslation('requestForm');
  const timeContext = useTimeContext();
  const { phoneRegion } = useSession().organisation;
  const [resetCount, setResetCount] = useState(0);
  const sourceId = route.params?.copyFromRequestId;

  function renderForm(draftKey: string, initialValues: RequestFormValues) {
    return (
      <NewRequestForm
        key={`${draftKey}:${resetCount}`}
        draftKey={draftKey}
        initialValues={initialValues}
        onReset={() => setResetCount(resetCount + 1)}
      />
    );
  }

  // A copy has a draft of its own, so that it never replaces another patient's.
  function renderCopy(source: VisitDetail) {
    return renderForm(`newRequest:${source.id}`, {
      ...getRequestValues(source, phoneRegion),
      ...getNextOccurrence(source, timeContext),
    });
  }

  return sourceId === undefined ? (
    renderForm('newRequest', createEmptyValues(timeContext))
  ) : (
    <RequestLoader requestId={sourceId} title={t('new.title')}>
      {renderCopy}
    </RequestLoader>
  );
}
