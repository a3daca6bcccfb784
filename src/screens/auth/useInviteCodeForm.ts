import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { api, type InviteLookupInput } from '../../api';
import { type Submission, useFormSubmit } from '../../hooks';
import { linkTokenSchema } from './fields';

const inviteCodeSchema = z.object({ inviteToken: linkTokenSchema });

export interface InviteCodeForm extends Submission<() => void> {
  form: UseFormReturn<InviteLookupInput>;
}

/** Checks a pasted code with the server, and calls `onValid` only for a usable invite. */
export function useInviteCodeForm(onValid: (inviteToken: string) => void): InviteCodeForm {
  const form = useForm({
    resolver: zodResolver(inviteCodeSchema),
    defaultValues: { inviteToken: '' },
  });
  const [previewInvite] = api.endpoints.previewInvite.useLazyQuery();
  const submission = useFormSubmit(
    form,
    async (inviteLookupInput) => {
      await previewInvite({ inviteLookupInput }).unwrap();
      return inviteLookupInput.inviteToken;
    },
    {
      onSuccess: onValid,
      onError: (error) => {
        if (error.kind !== 'refused') {
          return false;
        }
        form.setError('inviteToken', { message: error.fieldErrors?.inviteToken ?? error.message });
        return true;
      },
    },
  );
  return { form, ...submission };
}
