import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { api, hasErrorCode, type VisitDetail } from '../../api';
import { Notice } from '../../components';
import { useDiscardGuard, useSession } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { getChangedValues, getRequestValues } from './formValues';
import { RequestFormLayout } from './RequestFormLayout';
import { useRequestForm } from './useRequestForm';
import { useSaveEdit } from './useSaveEdit';

type EditRequestFormProps = {
  /** The latest known state, which can be newer than the one that the form started from. */
  request: VisitDetail;
};

export function EditRequestForm({ request }: EditRequestFormProps) {
  const { t } = useTranslation('requestForm');
  const navigation = useAppNavigation();
  const { phoneRegion } = useSession().organisation;
  const [fetchRequest] = api.endpoints.getRequest.useLazyQuery();
  const [base, setBase] = useState({ request, isRebased: false });
  const baseValues = getRequestValues(base.request, phoneRegion);
  const form = useRequestForm(baseValues, base.request.windowStart);
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);

  /** Moves the form to the server's version, keeping every field that the user changed. */
  async function rebaseForm(): Promise<void> {
    const { data: latest } = await fetchRequest({ requestId: request.id });
    if (latest !== undefined) {
      const changedValues = getChangedValues(form.getValues(), baseValues);
      const latestValues = getRequestValues(latest, phoneRegion);
      form.reset(latestValues);
      form.reset({ ...latestValues, ...changedValues }, { keepDefaultValues: true });
      setBase({ request: latest, isRebased: true });
    }
  }

  const submission = useSaveEdit(form, base.request, {
    onSuccess: () => {
      allowExit();
      navigation.goBack();
    },
    onError: (error) => {
      if (hasErrorCode(error, 'stale_version')) {
        void rebaseForm();
      }
      return false;
    },
  });

  return (
    <RequestFormLayout
      form={form}
      title={t('edit.title')}
      submitLabel={t('edit.submit')}
      submission={submission}
    >
      {!request.canEdit && (
        <Notice tone="warning" icon={TriangleAlert} message={t('edit.locked')} />
      )}
      {request.canEdit && base.isRebased && (
        <Notice tone="warning" icon={TriangleAlert} message={t('edit.rebased')} />
      )}
      {request.series && <Notice icon={Repeat} message={t('edit.series', request.series)} />}
      {discardSheet}
    </RequestFormLayout>
  );
}
