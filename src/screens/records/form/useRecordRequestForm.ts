import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateRecordMutation } from '../../../api';
import { type Submission, useDiscardGuard, useFormSubmit, useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { toZonedDateTime } from '../../../utils';
import { createRecordRequestSchema, type RecordRequestValues } from '../schemas';

const DEFAULT_DUE_IN_DAYS = 3;
const DATE_FORMAT = 'yyyy-MM-dd';

interface RecordRequestForm {
  submission: Submission<() => void>;
  form: UseFormReturn<RecordRequestValues>;
  minimumDueDate: Date;
  discardSheet: ReactElement;
}

export function useRecordRequestForm(visitRequestId: string): RecordRequestForm {
  const { t } = useTranslation('records');
  const navigation = useAppNavigation();
  const { now, timezone } = useTimeContext();
  const today = toZonedDateTime(now, timezone).startOf('day');
  const form = useForm<RecordRequestValues>({
    resolver: zodResolver(createRecordRequestSchema(today.toFormat(DATE_FORMAT))),
    defaultValues: {
      recordTypes: [],
      reason: '',
      dueDate: today.plus({ days: DEFAULT_DUE_IN_DAYS }).toFormat(DATE_FORMAT),
      message: '',
    },
  });
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const [createRecord] = useCreateRecordMutation();
  const submission = useFormSubmit(
    form,
    (values) => createRecord({ recordInput: { ...values, visitRequestId } }).unwrap(),
    {
      successMessage: t('form.sent'),
      onSuccess: (record) => {
        allowExit();
        navigation.replace('RecordDetail', { recordId: record.id });
      },
    },
  );

  return { submission, form, minimumDueDate: today.toJSDate(), discardSheet };
}
