import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { api } from '../../api';
import { Button, EmptyState, Screen, ScreenHeader, ScrollContent } from '../../components';
import { useCachedQuery } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { QueryView } from '../common';
import { CloseAccountForm } from './CloseAccountForm';

export function CloseAccountScreen({ navigation }: ScreenProps<'CloseAccount'>) {
  const { t } = useTranslation('account');
  const query = useCachedQuery(api.endpoints.previewAccountClosure, undefined, {
    isPersisted: false,
  });

  if (query.data && !query.data.isLastAdmin) {
    return <CloseAccountForm preview={query.data} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('closeAccount.title')} onBack={() => navigation.goBack()} />}
    >
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon={ShieldAlert}
              title={t('closeAccount.lastAdminTitle')}
              message={t('closeAccount.lastAdminMessage')}
            >
              <Button
                label={t('closeAccount.openTeam')}
                onPress={() => navigation.popTo('Home', { list: 'team' })}
              />
            </EmptyState>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
