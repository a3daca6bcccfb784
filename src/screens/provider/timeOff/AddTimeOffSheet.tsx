import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAddTimeOffMutation } from '../../../api';
import { Button, Sheet } from '../../../components';
import { useFormSubmit, useTimeContext } from '../../../hooks';
import { toZonedDateTime } from '../../../utils';
import { DateTimeField } from '../../common';

const FIELD_NAMES = ['startDate', 'endDate'] as const;

type AddTimeOffSheetProps = { onClose: () => void };

export function AddTimeOffSheet({ onClose }: AddTimeOffSheetProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'timeOff' });
  const { timezone, now } = useTimeContext();
  const [addTimeOff] = useAddTimeOffMutation();

  const dateSchema = z.string().min(1, t('dateRequired'));
  const schema = z
    .object({ startDate: dateSchema, endDate: dateSchema })
    .refine(({ startDate, endDate }) => endDate >= startDate, {
      path: ['endDate'],
      error: t('endBeforeStart'),
    });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { startDate: '', endDate: '' },
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    (timeOffInput) => addTimeOff({ timeOffInput }).unwrap(),
    { successMessage: t('saved'), onSuccess: onClose },
  );

  return (
    <Sheet isOpen onClose={onClose} title={t('add')} subtitle={t('description')}>
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label={t(name)}
              initialValue={startDate}
              minimumDate={toZonedDateTime(now, timezone).startOf('day').toJSDate()}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      ))}
      <Button label={t('save')} isLoading={isSubmitting} disabled={isDisabled} onPress={submit} />
    </Sheet>
  );
}
