import Phone from 'lucide-react-native/icons/phone';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileOutput } from '../../../api';
import { Card, FormTextField, Section, SelectField, Stepper } from '../../../components';
import { formatDistance } from '../../../utils';
import { AddressField, PROVIDER_TYPES } from '../../common';
import { AvailabilityField } from './AvailabilityField';
import { MAX_RADIUS_KM, MIN_RADIUS_KM, OTHER_TYPE_CHARACTER_LIMIT } from './profileSchema';
import { SkillsField } from './SkillsField';
import type { ProfileControl } from './useProfileForm';

const RADIUS_STEP_KM = 5;

type ProfileFieldsProps = { control: ProfileControl; savedProfile?: ProviderProfileOutput };

export function ProfileFields({ control, savedProfile }: ProfileFieldsProps) {
  const { t } = useTranslation(['provider', 'common']);
  const providerType = useWatch({ control, name: 'providerType' });
  const typeOptions = PROVIDER_TYPES.map((value) => ({
    value,
    label: t(`common:providerTypes.${value}`),
  }));

  return (
    <>
      <Card>
        <Controller
          control={control}
          name="providerType"
          render={({ field, fieldState }) => (
            <SelectField
              label={t('profile.providerType')}
              options={typeOptions}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {providerType === 'other' && (
          <FormTextField
            control={control}
            name="otherTypeLabel"
            label={t('profile.otherTypeLabel')}
            placeholder={t('profile.otherTypePlaceholder')}
            maxLength={OTHER_TYPE_CHARACTER_LIMIT}
            returnKeyType="next"
          />
        )}
        <FormTextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          icon={Phone}
          inputMode="tel"
          autoComplete="tel"
        />
        <SkillsField control={control} savedProfile={savedProfile} />
      </Card>
      <Section title={t('profile.serviceArea')}>
        <Card>
          <Controller
            control={control}
            name="baseAddress"
            render={({ field, fieldState }) => (
              <AddressField
                label={t('profile.baseAddress')}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <Controller
            control={control}
            name="radiusKm"
            render={({ field, fieldState }) => (
              <Stepper
                label={t('profile.radius')}
                min={MIN_RADIUS_KM}
                max={MAX_RADIUS_KM}
                step={RADIUS_STEP_KM}
                formatValue={formatDistance}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
      </Section>
      <Controller
        control={control}
        name="availability"
        render={({ field, fieldState }) => (
          <AvailabilityField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
