import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '../../components';
import { signOut, useAppDispatch } from '../../store';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('signOut.action')}
        variant="destructive"
        icon={LogOut}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        isDestructive
        onClose={() => setIsOpen(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}
