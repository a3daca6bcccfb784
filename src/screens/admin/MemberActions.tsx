import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { type TeamMemberDetail, useReactivateMemberMutation } from '../../api';
import { Button, ListGroup } from '../../components';
import { useSession, useSubmit } from '../../hooks';
import { AdminFlagRow } from './AdminFlagRow';
import { DeactivateButton } from './DeactivateButton';
import { TransferRequestsRow } from './TransferRequestsRow';

type MemberActionsProps = { member: TeamMemberDetail };

export function MemberActions({ member }: MemberActionsProps) {
  const { t } = useTranslation('admin');
  const { user } = useSession();
  const [reactivateMember] = useReactivateMemberMutation();
  const reactivation = useSubmit(() => reactivateMember({ userId: member.id }).unwrap(), {
    successMessage: t('member.reactivated', { name: member.displayName }),
  });

  if (!member.active) {
    return (
      <Button
        label={t('member.reactivate')}
        icon={UserCheck}
        isLoading={reactivation.isSubmitting}
        disabled={reactivation.isDisabled}
        onPress={reactivation.submit}
      />
    );
  }
  return (
    <>
      {member.role === 'case_manager' && (
        <ListGroup>
          <AdminFlagRow member={member} />
          <TransferRequestsRow owner={member} />
        </ListGroup>
      )}
      {/* Admins leave by closing their account, which asks for their password. */}
      {member.id !== user.id && <DeactivateButton member={member} />}
    </>
  );
}
