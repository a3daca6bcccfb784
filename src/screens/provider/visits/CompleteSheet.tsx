import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Visit } from '../../../api';
import { ConfirmSheet, FormTextField } from '../../../components';
import { useDraft, useFormSubmit } from '../../../hooks';
import { VISIT_NOTE_KEY_PREFIX } from '../../../store/draftsSlice';
import { useVisitSteps } from './useVisitSteps';

const NOTE_CHARACTER_LIMIT = 4000;

type CompleteSheetProps = { visit: Visit; onClose: () => void; onSuccess: () => void };

export function CompleteSheet({ visit, onClose, onSuccess }: CompleteSheetProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'complete' });
  const { complete } = useVisitSteps(visit.id);
  const { draft, saveDraft, clearDraft } = useDraft<string>(VISIT_NOTE_KEY_PREFIX + visit.id);

  const schema = z.object({
    visitNote: z
      .string()
      .trim()
      .min(1, t('noteRequired'))
      .max(NOTE_CHARACTER_LIMIT, t('noteTooLong', { limit: NOTE_CHARACTER_LIMIT })),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { visitNote: draft ?? '' },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(values.visitNote),
      }),
    [form, saveDraft],
  );

  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    ({ visitNote }) => complete(visitNote),
    {
      successMessage: t('done'),
      onSuccess: () => {
        clearDraft();
        onSuccess();
      },
    },
  );

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('title')}
      message={visit.patientName}
      confirmLabel={t('confirm')}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
      onConfirm={submit}
    >
      <FormTextField
        control={form.control}
        name="visitNote"
        label={t('note')}
        placeholder={t('placeholder')}
        hint={t(isDisabled ? 'offlineHint' : 'draftHint')}
        characterLimit={NOTE_CHARACTER_LIMIT}
        multiline
      />
    </ConfirmSheet>
  );
}
