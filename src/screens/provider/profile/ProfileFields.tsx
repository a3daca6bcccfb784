import Phone from 'lucide-react-native/icons/phone';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileOutput } from '../../../api';
import { Card, FormTextField, ScrollTarget, SelectField } from '../../../components';
import { PROVIDER_TYPES } from '../../common';
import { AvailabilityField } from './AvailabilityField';
import { OTHER_TYPE_CHARACTER_LIMIT } from './profileSchema';
import { ServiceAreaSection } from './ServiceAreaSection';
import { SkillsField } from './SkillsField';
import type { ProfileControl } from './useProfileForm';

/** The sections that start below the first screenful. */
export type ProfileSection = 'serviceArea' | 'availability';

type ProfileFieldsProps = {
  control: ProfileControl;
  savedProfile?: ProviderProfileOutput;
  initialSection?: ProfileSection;
};

export function ProfileFields({ control, savedProfile, initialSection }: ProfileFieldsProps) {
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
      <ScrollTarget isActive={initialSection === 'serviceArea'}>
        <ServiceAreaSection control={control} />
      </ScrollTarget>
      <ScrollTarget isActive={initialSection === 'availability'}>
        <AvailabilityField control={control} />
      </ScrollTarget>
    </>
  );
}
