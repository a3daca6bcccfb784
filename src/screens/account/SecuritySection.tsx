import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOutEverywhereMutation } from '../../api';
import { ConfirmSheet, ListGroup, ListRow, Section } from '../../components';
import { useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { signOut, useAppDispatch } from '../../store';

export function SecuritySection() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [signOutEverywhere] = useSignOutEverywhereMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(() => signOutEverywhere().unwrap(), {
    successMessage: t('signOutEverywhere.done'),
    onSuccess: () => dispatch(signOut()),
  });

  return (
    <Section title={t('settings.account')}>
      <ListGroup>
        <ListRow
          icon={KeyRound}
          title={t('changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={MonitorSmartphone}
          title={t('signOutEverywhere.action')}
          subtitle={t('signOutEverywhere.help')}
          disabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon={UserX}
          title={t('closeAccount.title')}
          disabled={isDisabled}
          onPress={() => navigation.navigate('CloseAccount')}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        onClose={() => setIsConfirming(false)}
        title={t('signOutEverywhere.title')}
        message={t('signOutEverywhere.message')}
        confirmLabel={t('signOutEverywhere.confirm')}
        isLoading={isSubmitting}
        isConfirmDisabled={isDisabled}
        onConfirm={submit}
      />
    </Section>
  );
}
