import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconButton, Notice } from '../../components';
import { DraftConflictSheet } from './DraftConflictSheet';
import { useSeriesPreview } from './preview/useSeriesPreview';
import { RequestFormLayout } from './RequestFormLayout';
import type { RequestFormValues } from './schema';
import { useCreateRequest } from './useCreateRequest';
import { useRequestDraft } from './useRequestDraft';

type NewRequestFormProps = {
  draftKey: string;
  /** Used when no draft is stored under `draftKey`. */
  initialValues: RequestFormValues;
  /** Called after the draft is discarded; it must remount the form. */
  onReset: () => void;
};

export function NewRequestForm({ draftKey, initialValues, onReset }: NewRequestFormProps) {
  const { t } = useTranslation('requestForm');
  const draft = useRequestDraft(draftKey, initialValues);
  const creation = useCreateRequest(draft);
  const visitCount = useSeriesPreview(draft.form.control).data?.items.length ?? 1;
  const [isDiscarding, setIsDiscarding] = useState(false);

  function discardDraft(): void {
    draft.clearDraft();
    onReset();
  }

  const discardButton = draft.isStored && (
    <IconButton icon={Trash} label={t('draft.discard')} onPress={() => setIsDiscarding(true)} />
  );

  return (
    <RequestFormLayout
      isNew
      form={draft.form}
      title={t('new.title')}
      headerAction={discardButton}
      submitLabel={t('new.submit', { count: visitCount })}
      submission={creation.submission}
    >
      {draft.isRestored && (
        <Notice
          tone="info"
          icon={FilePen}
          title={t('draft.restored')}
          message={t('draft.restoredHelp')}
        />
      )}
      <ConfirmSheet
        isOpen={isDiscarding}
        isDestructive
        title={t('draft.discardTitle')}
        message={t('draft.discardMessage')}
        confirmLabel={t('draft.confirmDiscard')}
        onConfirm={discardDraft}
        onClose={() => setIsDiscarding(false)}
      />
      {creation.conflict && (
        <DraftConflictSheet
          {...creation.conflict}
          form={draft.form}
          onClose={creation.dismissConflict}
          onSaved={creation.closeForm}
          onCreateSeparately={creation.createSeparately}
        />
      )}
    </RequestFormLayout>
  );
}
