import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, Notice, Section } from '../../components';
import { useSession } from '../../hooks';
import { useServices } from '../../services';
import { PreferenceSwitch } from './PreferenceSwitch';
import { useNotificationPermission } from './useNotificationPermission';

/** The Notifications section of Settings. */
export function NotificationPreferences() {
  const { t } = useTranslation('notifications');
  const { externalApps } = useServices();
  const { user } = useSession();
  const { isRefused } = useNotificationPermission();

  return (
    <Section title={t('title')}>
      <ListGroup>
        <PreferenceSwitch
          preference="pushEnabled"
          icon={Bell}
          title={t('preferences.push')}
          subtitle={t('preferences.pushHint')}
        />
        <PreferenceSwitch
          preference="emailEnabled"
          icon={Mail}
          title={t('preferences.email')}
          subtitle={t('preferences.emailHint')}
        />
      </ListGroup>
      {isRefused && user.pushEnabled && (
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('preferences.permissionTitle')}
          message={t('preferences.permissionMessage')}
        >
          <Button
            label={t('preferences.openSettings')}
            variant="secondary"
            size="compact"
            onPress={() => void externalApps.openSystemSettings()}
          />
        </Notice>
      )}
      {!user.pushEnabled && !user.emailEnabled && (
        <Notice tone="warning" icon={BellOff} message={t('preferences.allOff')} />
      )}
    </Section>
  );
}
