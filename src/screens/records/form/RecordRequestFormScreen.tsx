import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  MultiSelectField,
  ScreenHeader,
  Section,
} from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { ConnectionBanner, DateTimeField } from '../../common';
import { VisitRecords } from '../../manager/detail/VisitRecords';
import { MAX_MESSAGE_LENGTH, MAX_REASON_LENGTH, RECORD_TYPES } from '../schemas';
import { useRecordRequestForm } from './useRecordRequestForm';
import { VisitReference } from './VisitReference';

export function RecordRequestFormScreen({ navigation, route }: ScreenProps<'RecordRequestForm'>) {
  const { t } = useTranslation(['records', 'common']);
  const { visitRequestId } = route.params;
  const { form, minimumDueDate, discardSheet, submit, isSubmitting, isDisabled } =
    useRecordRequestForm(visitRequestId);
  const { control, formState } = form;

  return (
    <FormScreen
      header={<ScreenHeader title={t('form.title')} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner />}
      submitCount={formState.submitCount}
      footer={
        <Button
          label={t('form.submit')}
          onPress={submit}
          isLoading={isSubmitting}
          disabled={isDisabled}
        />
      }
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
    </FormScreen>
  );
}
