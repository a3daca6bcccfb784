import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TeamMember, useSetAdminFlagMutation } from '../../api';
import { ConfirmSheet, ListRow } from '../../components';
import { useSubmit } from '../../hooks';

type AdminFlagRowProps = { member: TeamMember };

export function AdminFlagRow({ member }: AdminFlagRowProps) {
  const { t } = useTranslation('admin');
  // Fixed when the sheet opens, so that a refetch cannot reverse what the admin is confirming.
  const [pendingChange, setPendingChange] = useState<'grant' | 'revoke' | null>(null);
  const [setAdminFlag] = useSetAdminFlagMutation();
  const name = member.displayName;
  const availableChange = member.isAdmin ? 'revoke' : 'grant';
  const { submit, isSubmitting, isDisabled } = useSubmit(
    (isAdmin: boolean) => setAdminFlag({ userId: member.id, adminFlagInput: { isAdmin } }).unwrap(),
    {
      successMessage: ({ isAdmin }) =>
        t(`adminFlag.${isAdmin ? 'grant' : 'revoke'}.done`, { name }),
      onSuccess: () => setPendingChange(null),
    },
  );

  return (
    <>
      <ListRow
        icon={member.isAdmin ? ShieldOff : ShieldCheck}
        title={t(`adminFlag.${availableChange}.action`)}
        subtitle={t('adminFlag.help')}
        disabled={isDisabled}
        onPress={() => setPendingChange(availableChange)}
      />
      {pendingChange && (
        <ConfirmSheet
          isOpen
          onClose={() => setPendingChange(null)}
          isDestructive={pendingChange === 'revoke'}
          title={t(`adminFlag.${pendingChange}.title`, { name })}
          message={t(`adminFlag.${pendingChange}.message`)}
          confirmLabel={t(`adminFlag.${pendingChange}.confirm`)}
          isLoading={isSubmitting}
          isConfirmDisabled={isDisabled}
          onConfirm={() => submit(pendingChange === 'grant')}
        />
      )}
    </>
  );
}
