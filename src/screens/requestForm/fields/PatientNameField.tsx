import { skipToken } from '@reduxjs/toolkit/query';
import User from 'lucide-react-native/icons/user';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { AutocompleteField } from '../../../components';
import { useCachedQuery, useDebouncedValue, useIsOnline, useSession } from '../../../hooks';
import { formatPhone } from '../../../utils';
import { getPatientValues } from '../formValues';
import type { RequestFormValues } from '../schema';
import { useSetValues } from '../useSetValues';

const MIN_QUERY_LENGTH = 2;

type PatientNameFieldProps = { hasSuggestions: boolean };

/** Offers the case manager's earlier patients. Selecting one fills the whole patient section. */
export function PatientNameField({ hasSuggestions }: PatientNameFieldProps) {
  const { t } = useTranslation('requestForm');
  const { phoneRegion } = useSession().organisation;
  const isOnline = useIsOnline();
  const setValues = useSetValues<RequestFormValues>();
  const { field, fieldState } = useController<RequestFormValues, 'patientName'>({
    name: 'patientName',
  });
  const query = useDebouncedValue(field.value.trim());
  const isEnabled = hasSuggestions && isOnline && query.length >= MIN_QUERY_LENGTH;
  const { data } = useCachedQuery(
    api.endpoints.listEarlierPatients,
    isEnabled ? { q: query } : skipToken,
    { isPersisted: false, isPolled: false },
  );

  return (
    <AutocompleteField
      label={t('patient.name')}
      icon={User}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="next"
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      suggestions={data?.items ?? []}
      getLabel={(patient) => patient.patientName}
      getDescription={(patient) =>
        `${patient.address}\n${formatPhone(patient.patientPhone, phoneRegion)}`
      }
      onSelect={(patient) => setValues(getPatientValues(patient, phoneRegion))}
    />
  );
}
