import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
} from '../../components';
import { useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { sizes } from '../../theme';
import { joinDetails } from '../../utils';
import { OrganisationSection } from '../admin/OrganisationSection';
import { TransferRequestsRow } from '../admin/TransferRequestsRow';
import { ConnectionBanner } from '../common';
import { NotificationPreferences } from '../notifications/NotificationPreferences';
import { SecuritySection } from './SecuritySection';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['account', 'common']);
  const { user, organisation } = useSession();
  const roleLabel = t(`common:roles.${user.isAdmin ? 'admin' : user.role}`);

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner />}
    >
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.displayName} variant="filled" size={sizes.button} />}
            title={user.displayName}
            subtitle={`${user.email ?? ''}\n${joinDetails(roleLabel, organisation.name)}`}
            onPress={() => navigation.navigate('AccountDetails')}
          />
        </ListGroup>
        {user.role === 'case_manager' && (
          <Section title={t('settings.work')}>
            <ListGroup>
              <TransferRequestsRow owner={user} />
            </ListGroup>
          </Section>
        )}
        {user.role === 'provider' && (
          <Section title={t('settings.work')}>
            <ListGroup>
              <ListRow
                icon={Stethoscope}
                title={t('settings.providerProfile')}
                subtitle={t('settings.providerProfileHelp')}
                onPress={() => navigation.navigate('ProviderProfile')}
              />
              <ListRow
                icon={CalendarOff}
                title={t('settings.timeOff')}
                subtitle={t('settings.timeOffHelp')}
                onPress={() => navigation.navigate('TimeOff')}
              />
            </ListGroup>
          </Section>
        )}
        <NotificationPreferences />
        {user.isAdmin && <OrganisationSection />}
        <SecuritySection />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
