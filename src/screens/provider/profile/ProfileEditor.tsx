import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderProfileOutput } from '../../../api';
import { FormScreen, ListGroup, ListRow } from '../../../components';
import { useDiscardGuard, useSession } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { ConnectionBanner } from '../../common';
import { ProfileFields, type ProfileSection } from './ProfileFields';
import { toProfileValues } from './profileSchema';
import { SaveProfileButton } from './SaveProfileButton';
import { useProfileForm } from './useProfileForm';

type ProfileEditorProps = {
  header: ReactNode;
  profile: ProviderProfileOutput;
  initialSection?: ProfileSection;
  suggestedRadiusKm?: number;
};

export function ProfileEditor({
  header,
  profile,
  initialSection,
  suggestedRadiusKm,
}: ProfileEditorProps) {
  const { t } = useTranslation('provider');
  const navigation = useAppNavigation();
  const { organisation } = useSession();
  const form = useProfileForm(toProfileValues(profile, organisation.phoneRegion));
  const { isDirty, submitCount } = form.formState;
  const { discardSheet, allowExit } = useDiscardGuard(isDirty);

  useEffect(() => {
    if (suggestedRadiusKm !== undefined) {
      form.setValue('radiusKm', suggestedRadiusKm, { shouldDirty: true });
    }
  }, [form, suggestedRadiusKm]);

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
      <ProfileFields
        control={form.control}
        savedProfile={profile}
        initialSection={initialSection}
      />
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
