import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, MultiSelectField, Section } from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { DateTimeField, SubmitScreen } from '../../common';
import { VisitRecords } from '../../manager/detail/VisitRecords';
import { MAX_MESSAGE_LENGTH, MAX_REASON_LENGTH, RECORD_TYPES } from '../schemas';
import { useRecordRequestForm } from './useRecordRequestForm';
import { VisitReference } from './VisitReference';

export function RecordRequestFormScreen({ route }: ScreenProps<'RecordRequestForm'>) {
  const { t } = useTranslation(['records', 'common']);
  const { visitRequestId } = route.params;
  const { form, minimumDueDate, discardSheet, submission } = useRecordRequestForm(visitRequestId);
  const { control, formState } = form;

  return (
    <SubmitScreen
      title={t('form.title')}
      background="background"
      submitLabel={t('form.submit')}
      submission={submission}
      submitCount={formState.submitCount}
    >
      <VisitReference requestId={visitRequestId} />
      <Section title={t('form.section')}>
        <Card>
          <Controller
            control={control}
            name="recordTypes"
            render={({ field, fieldState }) => (
              <MultiSelectField
                label={t('form.recordTypes')}
                options={RECORD_TYPES.map((value) => ({
                  value,
                  label: t(`common:recordTypes.${value}`),
                }))}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormTextField
            control={control}
            name="reason"
            label={t('common:fields.reason')}
            placeholder={t('form.reasonPlaceholder')}
            characterLimit={MAX_REASON_LENGTH}
          />
          <Controller
            control={control}
            name="dueDate"
            render={({ field, fieldState }) => (
              <DateTimeField
                mode="date"
                label={t('form.dueDate')}
                minimumDate={minimumDueDate}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormTextField
            control={control}
            name="message"
            label={t('form.message')}
            placeholder={t('form.messagePlaceholder')}
            characterLimit={MAX_MESSAGE_LENGTH}
            multiline
          />
        </Card>
      </Section>
      <VisitRecords requestId={visitRequestId} />
      {discardSheet}
    </SubmitScreen>
  );
}
