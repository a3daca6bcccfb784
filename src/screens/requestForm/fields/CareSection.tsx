import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, MultiSelectField, Section, SelectField } from '../../../components';
import { useSession } from '../../../hooks';
import { PROVIDER_TYPES } from '../../common';
import type { RequestFormValues } from '../schema';

export function CareSection() {
  const { t } = useTranslation(['requestForm', 'common']);
  const { organisation } = useSession();
  const { control } = useFormContext<RequestFormValues>();
  const providerType = useController({ control, name: 'providerType' });
  const skills = useController({ control, name: 'requiredSkills' });
  // A draft or a copy can hold a skill that has left the list. It stays visible, to be removed.
  const skillNames = [...new Set([...organisation.skills, ...skills.field.value])];

  return (
    <Section title={t('care.title')}>
      <Card>
        <SelectField
          label={t('care.providerType')}
          options={PROVIDER_TYPES.map((value) => ({
            value,
            label: t(`common:providerTypes.${value}`),
          }))}
          value={providerType.field.value}
          onChange={providerType.field.onChange}
          error={providerType.fieldState.error?.message}
        />
        <MultiSelectField
          label={t('care.skills')}
          placeholder={t('care.skillsPlaceholder')}
          hint={skillNames.length === 0 ? t('care.noSkills') : undefined}
          disabled={skillNames.length === 0}
          options={skillNames.map((name) => ({ value: name, label: name }))}
          value={skills.field.value}
          onChange={skills.field.onChange}
          error={skills.fieldState.error?.message}
        />
      </Card>
    </Section>
  );
}
