import Phone from 'lucide-react-native/icons/phone';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormTextField, Section } from '../../../components';
import { AddressField, type AddressValue } from '../../common';
import type { RequestFormValues } from '../schema';
import { PatientNameField } from './PatientNameField';

type PatientSectionProps = { hasSuggestions: boolean };

export function PatientSection({ hasSuggestions }: PatientSectionProps) {
  const { t } = useTranslation('requestForm');
  const { control, setValue } = useFormContext<RequestFormValues>();
  const address = useController({ control, name: 'address' });

  function changeAddress(value: AddressValue): void {
    address.field.onChange(value);
    if (value.place?.addressUnit) {
      setValue('addressUnit', value.place.addressUnit, { shouldDirty: true });
    }
  }

  // Autofill is off because it would offer the case manager's own details.
  return (
    <Section title={t('patient.title')}>
      <Card>
        <PatientNameField hasSuggestions={hasSuggestions} />
        <FormTextField
          control={control}
          name="patientPhone"
          label={t('patient.phone')}
          icon={Phone}
          keyboardType="phone-pad"
          autoComplete="off"
          returnKeyType="next"
        />
        <AddressField
          label={t('patient.address')}
          value={address.field.value}
          onChange={changeAddress}
          error={address.fieldState.error?.message}
        />
        <FormTextField
          control={control}
          name="addressUnit"
          label={t('patient.unit')}
          placeholder={t('optional')}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
        />
        <FormTextField
          control={control}
          name="accessNotes"
          label={t('patient.accessNotes')}
          placeholder={t('patient.accessNotesPlaceholder')}
          hint={t('patient.privacyHint')}
          multiline
        />
      </Card>
    </Section>
  );
}
