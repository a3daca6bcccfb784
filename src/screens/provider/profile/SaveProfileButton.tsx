import { useTranslation } from 'react-i18next';

import { useSaveProviderProfileMutation } from '../../../api';
import { Button } from '../../../components';
import { useFormSubmit } from '../../../hooks';
import type { ProfileForm } from './useProfileForm';

type SaveProfileButtonProps = { form: ProfileForm; onSuccess?: () => void };

export function SaveProfileButton({ form, onSuccess }: SaveProfileButtonProps) {
  const { t } = useTranslation('provider');
  const [saveProfile] = useSaveProviderProfileMutation();
  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    (providerProfileInput) => saveProfile({ providerProfileInput }).unwrap(),
    { successMessage: t('profile.saved'), onSuccess },
  );
  return (
    <Button
      label={t('profile.save')}
      isLoading={isSubmitting}
      disabled={isDisabled}
      onPress={submit}
    />
  );
}
