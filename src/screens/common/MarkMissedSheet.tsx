import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type MissedReasonCode, useMarkVisitMissedMutation } from '../../api';
import { ChipGroup, ConfirmSheet, Field, FormTextField } from '../../components';
import { useFormSubmit } from '../../hooks';

const REASON_CODES: MissedReasonCode[] = ['not_home', 'refused', 'hospitalised', 'unsafe', 'other'];
const NOTE_CHARACTER_LIMIT = 500;

type MarkMissedSheetProps = {
  requestId: string;
  /** Names the consequence, which differs between the provider and the case manager. */
  message: string;
  onClose: () => void;
  /** Called after `onClose`, once the visit is marked. */
  onSuccess?: () => void;
};

/** Ends an en-route or checked-in visit as missed. It is open for as long as it is mounted. */
export function MarkMissedSheet({ requestId, message, onClose, onSuccess }: MarkMissedSheetProps) {
  const { t } = useTranslation(['manager', 'common']);
  const schema = z.object({
    reasonCode: z.enum(REASON_CODES, t('markMissed.reasonRequired')),
    note: z
      .string()
      .trim()
      .max(NOTE_CHARACTER_LIMIT, t('markMissed.noteTooLong', { limit: NOTE_CHARACTER_LIMIT })),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '' } });
  const [markVisitMissed] = useMarkVisitMissedMutation();
  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    (markMissedInput) => markVisitMissed({ requestId, markMissedInput }).unwrap(),
    {
      successMessage: t('markMissed.done'),
      onSuccess: () => {
        onClose();
        onSuccess?.();
      },
    },
  );

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('markMissed.title')}
      message={message}
      confirmLabel={t('actions.markMissed')}
      onConfirm={submit}
      isDestructive
      isDismissible={!form.formState.dirtyFields.note}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
    >
      <Controller
        control={form.control}
        name="reasonCode"
        render={({ field, fieldState }) => (
          <Field label={t('markMissed.reason')} error={fieldState.error?.message}>
            <ChipGroup
              aria-label={t('markMissed.reason')}
              options={REASON_CODES.map((value) => ({
                value,
                label: t(`common:missedReasons.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('markMissed.note')}
        characterLimit={NOTE_CHARACTER_LIMIT}
        multiline
      />
    </ConfirmSheet>
  );
}
