import { useTranslation } from 'react-i18next';

import { Button, FormScreen, ScreenHeader, ThemedText } from '../../../components';
import { useSession } from '../../../hooks';
import { signOut, useAppDispatch } from '../../../store';
import { ConnectionBanner } from '../../common';
import { ProfileFields } from './ProfileFields';
import { createEmptyValues } from './profileSchema';
import { SaveProfileButton } from './SaveProfileButton';
import { useProfileForm } from './useProfileForm';

/** Saving refetches the account, whose `hasProviderProfile` then switches the stack to Home. */
export function ProfileSetupScreen() {
  const { t } = useTranslation('provider');
  const dispatch = useAppDispatch();
  const { user, organisation } = useSession();
  const form = useProfileForm(createEmptyValues(user.phone, organisation.phoneRegion));
  return (
    <FormScreen
      header={<ScreenHeader title={t('profile.setupTitle')} />}
      banner={<ConnectionBanner />}
      submitCount={form.formState.submitCount}
      footer={<SaveProfileButton form={form} />}
    >
      <ThemedText color="textMuted">{t('profile.setupIntro')}</ThemedText>
      <ProfileFields control={form.control} />
      <Button
        label={t('profile.signOut')}
        variant="text"
        size="compact"
        onPress={() => dispatch(signOut())}
      />
    </FormScreen>
  );
}
