import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Urgency } from '../../../api';
import { Card, FormTextField, Section, SelectField } from '../../../components';
import { MAX_NOTES_LENGTH, type RequestFormValues } from '../schema';

const URGENCIES: Urgency[] = ['routine', 'urgent'];

export function DetailsSection() {
  const { t } = useTranslation(['requestForm', 'common']);
  const { control } = useFormContext<RequestFormValues>();
  const { field } = useController({ control, name: 'urgency' });

  return (
    <Section title={t('details.title')}>
      <Card>
        <SelectField
          label={t('details.urgency')}
          options={URGENCIES.map((value) => ({ value, label: t(`common:urgency.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('details.notes')}
          placeholder={t('details.notesPlaceholder')}
          characterLimit={MAX_NOTES_LENGTH}
          multiline
        />
      </Card>
    </Section>
  );
}
