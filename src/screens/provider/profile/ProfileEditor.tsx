import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileOutput } from '../../../api';
import { FormScreen, ListGroup, ListRow } from '../../../components';
import { useDiscardGuard, useSession } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { ConnectionBanner } from '../../common';
import { ProfileFields } from './ProfileFields';
import { toProfileValues } from './profileSchema';
import { SaveProfileButton } from './SaveProfileButton';
import { useProfileForm } from './useProfileForm';

type ProfileEditorProps = {
  header: ReactNode;
  profile: ProviderProfileOutput;
  suggestedRadiusKm?: number;
};

export function ProfileEditor({ header, profile, suggestedRadiusKm }: ProfileEditorProps) {
  const { t } = useTranslation('provider');
  const navigation = useAppNavigation();
  const { organisation } = useSession();
  const savedValues = toProfileValues(profile, organisation.phoneRegion);
  const form = useProfileForm(savedValues);
  const { isDirty, submitCount } = form.formState;
  const { discardSheet, allowExit } = useDiscardGuard(isDirty);

  // The form can open on a cached profile; a newer one replaces it unless the user has edited.
  const loadProfile = useEffectEvent(() => {
    if (!isDirty) {
      form.reset(savedValues);
      form.setValue('radiusKm', suggestedRadiusKm ?? profile.radiusKm, { shouldDirty: true });
    }
  });
  useEffect(() => loadProfile(), [profile]);

  function closeScreen(): void {
    allowExit();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={header}
      banner={<ConnectionBanner />}
      submitCount={submitCount}
      footer={<SaveProfileButton form={form} onSuccess={closeScreen} />}
    >
      <ProfileFields control={form.control} savedProfile={profile} />
      <ListGroup>
        <ListRow
          icon={CalendarOff}
          title={t('timeOff.title')}
          subtitle={t('timeOff.description')}
          onPress={() => navigation.navigate('TimeOff')}
        />
      </ListGroup>
      {discardSheet}
    </FormScreen>
  );
}
