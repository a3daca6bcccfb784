import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateOrganisationMutation } from '../../api';
import { ConfirmSheet, Stepper } from '../../components';
import { useSession, useSubmit } from '../../hooks';
import { formatMetres } from '../../utils';

const RADIUS_RANGE_M = { min: 50, max: 5000 };
const METRES_PER_KILOMETRE = 1000;

type CheckInRadiusSheetProps = { onClose: () => void };

export function CheckInRadiusSheet({ onClose }: CheckInRadiusSheetProps) {
  const { t } = useTranslation(['admin', 'common']);
  const { organisation } = useSession();
  const [checkInRadiusM, setCheckInRadiusM] = useState(organisation.checkInRadiusM);
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    () => updateOrganisation({ organisationInput: { checkInRadiusM } }).unwrap(),
    { successMessage: t('checkInRadius.saved'), onSuccess: onClose },
  );

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('checkInRadius.title')}
      message={t('checkInRadius.message')}
      confirmLabel={t('common:actions.save')}
      isLoading={isSubmitting}
      isConfirmDisabled={isDisabled}
      onConfirm={submit}
    >
      <Stepper
        {...RADIUS_RANGE_M}
        label={t('checkInRadius.label')}
        step={checkInRadiusM < METRES_PER_KILOMETRE ? 50 : 100}
        value={checkInRadiusM}
        onChange={setCheckInRadiusM}
        formatValue={formatMetres}
      />
    </ConfirmSheet>
  );
}
