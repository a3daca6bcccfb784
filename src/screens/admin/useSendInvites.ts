import { z } from 'zod';

import {
  type BulkInviteResult,
  useCreateBulkInvitesMutation,
  useCreateInviteMutation,
} from '../../api';
import { i18next } from '../../localization';

export const INVITE_ROLES = ['provider', 'case_manager', 'admin', 'open'] as const;

const ROLE_INPUTS = {
  provider: { role: 'provider' },
  case_manager: { role: 'case_manager' },
  admin: { role: 'case_manager', isAdmin: true },
  open: { role: null },
} as const;

export const invitesSchema = z.object({
  emails: z.string().trim().min(1, i18next.t('admin:invitePeople.emailsRequired')),
  role: z.enum(INVITE_ROLES),
});

type InviteValues = z.infer<typeof invitesSchema>;

/** One address replaces its earlier invite, which corrects a role. A pasted list skips those already invited. */
export function useSendInvites(): (values: InviteValues) => Promise<BulkInviteResult[]> {
  const [createInvite] = useCreateInviteMutation();
  const [createBulkInvites] = useCreateBulkInvitesMutation();

  return async ({ emails, role }) => {
    if (z.email().safeParse(emails).success) {
      const inviteInput = { email: emails, ...ROLE_INPUTS[role] };
      const { invite } = await createInvite({ inviteInput }).unwrap();
      return [{ email: invite.email, status: 'invited', inviteId: invite.id }];
    }
    const bulkInviteInput = { emails, ...ROLE_INPUTS[role] };
    return (await createBulkInvites({ bulkInviteInput }).unwrap()).items;
  };
}
