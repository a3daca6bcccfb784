import Ban from 'lucide-react-native/icons/ban';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type InviteOutput,
  useCreateInviteLinkMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
} from '../../api';
import { ActionSheet, ConfirmSheet } from '../../components';
import { useSession, useSubmit } from '../../hooks';
import { useServices } from '../../services';

export type InviteReference = Pick<InviteOutput, 'id' | 'email'>;

interface InviteActions {
  /** Opens the sheet of actions for one invite. */
  selectInvite: (invite: InviteReference) => void;
  /** Render this anywhere in the screen. */
  inviteSheets: ReactElement;
}

export function useInviteActions(onRevoked?: (inviteId: string) => void): InviteActions {
  const { t } = useTranslation('admin');
  const { externalApps } = useServices();
  const { organisation } = useSession();
  const [selectedInvite, setSelectedInvite] = useState<InviteReference | null>(null);
  const [inviteToRevoke, setInviteToRevoke] = useState<InviteReference | null>(null);
  const [resendInvite] = useResendInviteMutation();
  const [createInviteLink] = useCreateInviteLinkMutation();
  const [revokeInvite] = useRevokeInviteMutation();

  const resend = useSubmit((inviteId: string) => resendInvite({ inviteId }).unwrap(), {
    successMessage: ({ invite }) => t('invites.resent', { email: invite.email }),
  });
  const share = useSubmit(async (inviteId: string) => {
    const { inviteLink } = await createInviteLink({ inviteId }).unwrap();
    await externalApps.shareText(
      t('invites.shareText', { organisation: organisation.name, link: inviteLink }),
    );
  });
  const revoke = useSubmit(
    async (inviteId: string) => {
      await revokeInvite({ inviteId }).unwrap();
      onRevoked?.(inviteId);
    },
    { successMessage: t('invites.revoked'), onSuccess: () => setInviteToRevoke(null) },
  );

  const inviteSheets = (
    <>
      {selectedInvite && (
        <ActionSheet
          isOpen
          onClose={() => setSelectedInvite(null)}
          title={t('invites.sheetTitle')}
          subtitle={selectedInvite.email}
          actions={[
            {
              label: t('invites.resend'),
              description: t('invites.resendHelp'),
              icon: Send,
              disabled: resend.isDisabled,
              onPress: () => resend.submit(selectedInvite.id),
            },
            {
              label: t('invites.share'),
              description: t('invites.shareHelp'),
              icon: Share,
              disabled: share.isDisabled,
              onPress: () => share.submit(selectedInvite.id),
            },
            {
              label: t('invites.revoke'),
              icon: Ban,
              isDestructive: true,
              disabled: revoke.isDisabled,
              onPress: () => setInviteToRevoke(selectedInvite),
            },
          ]}
        />
      )}
      {inviteToRevoke && (
        <ConfirmSheet
          isOpen
          isDestructive
          onClose={() => setInviteToRevoke(null)}
          title={t('invites.revokeTitle')}
          message={t('invites.revokeMessage', { email: inviteToRevoke.email })}
          confirmLabel={t('invites.revokeConfirm')}
          isLoading={revoke.isSubmitting}
          isConfirmDisabled={revoke.isDisabled}
          onConfirm={() => revoke.submit(inviteToRevoke.id)}
        />
      )}
    </>
  );

  return { selectInvite: setSelectedInvite, inviteSheets };
}
