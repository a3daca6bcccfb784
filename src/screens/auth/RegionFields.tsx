import { useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type SignUpInput, useGetSignUpOptionsQuery } from '../../api';
import { Button, Notice, SelectField } from '../../components';
import { useServices } from '../../services';
import { buildCountryOptions, buildTimezoneOptions } from './regionOptions';

type RegionFieldsProps = { control: Control<SignUpInput> };

export function RegionFields({ control }: RegionFieldsProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { deviceLocale } = useServices();
  const { data, isError, isFetching, refetch } = useGetSignUpOptionsQuery();
  const timezone = useController({ control, name: 'timezone' });
  const phoneRegion = useController({ control, name: 'phoneRegion' });
  const options = useMemo(
    () => ({
      timezones: buildTimezoneOptions(data?.timezones ?? [], deviceLocale.getTimezone()),
      countries: buildCountryOptions(data?.countries, deviceLocale.getRegion()),
    }),
    [data, deviceLocale],
  );

  return (
    <>
      <SelectField
        isSearchable
        label={t('signUp.timezone')}
        hint={t('signUp.timezoneHint')}
        options={options.timezones}
        value={timezone.field.value}
        onChange={timezone.field.onChange}
        error={timezone.fieldState.error?.message}
      />
      <SelectField
        isSearchable
        label={t('signUp.country')}
        hint={t('signUp.countryHint')}
        options={options.countries}
        value={phoneRegion.field.value}
        onChange={phoneRegion.field.onChange}
        error={phoneRegion.fieldState.error?.message}
      />
      {isError && data === undefined && (
        <Notice tone="warning" message={t('signUp.optionsFailed')}>
          <Button
            label={t('common:actions.retry')}
            variant="secondary"
            size="compact"
            isLoading={isFetching}
            onPress={() => void refetch()}
          />
        </Notice>
      )}
    </>
  );
}
