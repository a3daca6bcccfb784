import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { QueryView } from '../../common';
import { useProviderProfile } from '../queries';
import { ProfileEditor } from './ProfileEditor';

export function ProviderProfileScreen({ navigation, route }: ScreenProps<'ProviderProfile'>) {
  const { t } = useTranslation('provider');
  const query = useProviderProfile();
  const header = <ScreenHeader title={t('profile.title')} onBack={navigation.goBack} />;

  if (query.data === undefined) {
    return (
      <Screen header={header}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <ProfileEditor header={header} profile={query.data} {...route.params} />;
}
