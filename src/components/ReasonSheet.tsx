import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';
import { FormTextField } from './FormTextField';

const DEFAULT_CHARACTER_LIMIT = 500;

type ReasonSheetProps = Omit<ConfirmSheetProps, 'onConfirm' | 'isDismissible'> & {
  /** Receives the trimmed reason. The sheet keeps it until `isOpen` is false, so a failed call loses nothing. */
  onConfirm: (reason: string) => void;
  placeholder?: string;
  characterLimit?: number;
};

export function ReasonSheet(props: ReasonSheetProps) {
  // Unmounting the form gives each opening an empty reason.
  return props.isOpen ? <ReasonForm {...props} /> : null;
}

function ReasonForm({
  onConfirm,
  placeholder,
  characterLimit = DEFAULT_CHARACTER_LIMIT,
  isDestructive = true,
  children,
  ...sheetProps
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const schema = z.object({
    reason: z
      .string()
      .trim()
      .min(1, t('fields.reasonRequired'))
      .max(characterLimit, t('fields.reasonTooLong', { limit: characterLimit })),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  });
  const submitReason = handleSubmit(({ reason }) => onConfirm(reason));

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive={isDestructive}
      isDismissible={!formState.isDirty}
      onConfirm={() => void submitReason()}
    >
      {children}
      <FormTextField
        control={control}
        name="reason"
        label={t('fields.reason')}
        placeholder={placeholder}
        characterLimit={characterLimit}
        multiline
      />
    </ConfirmSheet>
  );
}
