import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type InvitePreview, useAcceptInviteMutation } from '../../api';
import { FormTextField, ListGroup, ListRow, ThemedText } from '../../components';
import { useDiscardGuard, useFormSubmit } from '../../hooks';
import { i18next } from '../../localization';
import { startSession, useAppDispatch } from '../../store';
import { joinDetails } from '../../utils';
import { SubmitScreen } from '../common';
import {
  DISPLAY_NAME_FIELD_PROPS,
  displayNameSchema,
  NEW_PASSWORD_FIELD_PROPS,
  newPasswordSchema,
} from './fields';
import { ROLE_ICONS, RoleField } from './RoleField';
import { SignedInNotice } from './SignedInNotice';

const joinSchema = z.object({
  role: z
    .enum(['case_manager', 'provider'])
    .nullable()
    .refine((role) => role !== null, i18next.t('auth:errors.roleRequired')),
  displayName: displayNameSchema,
  password: newPasswordSchema,
});

type JoinFormProps = { inviteToken: string; invite: InvitePreview };

export function JoinForm({ inviteToken, invite }: JoinFormProps) {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { role: invite.role, displayName: '', password: '' },
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  const [acceptInvite] = useAcceptInviteMutation();
  const submission = useFormSubmit(
    form,
    (values) => acceptInvite({ acceptInviteInput: { ...values, inviteToken } }).unwrap(),
    { onSuccess: (account) => dispatch(startSession(account)) },
  );

  return (
    <SubmitScreen
      title={t('invite.title')}
      submitLabel={t('invite.submit')}
      submission={submission}
      submitCount={form.formState.submitCount}
    >
      <ThemedText role="heading" variant="title">
        {t('invite.heading', { organisation: invite.organisationName })}
      </ThemedText>
      <SignedInNotice />
      <ListGroup>
        <ListRow icon={Mail} title={invite.email} subtitle={t('invite.emailCaption')} />
        {invite.role && (
          <ListRow
            icon={ROLE_ICONS[invite.role]}
            title={joinDetails(
              t(`common:roles.${invite.role}`),
              invite.isAdmin && t('common:roles.admin'),
            )}
            subtitle={t('invite.roleCaption')}
          />
        )}
      </ListGroup>
      {invite.role === null && (
        <Controller
          control={form.control}
          name="role"
          render={({ field, fieldState }) => (
            <RoleField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormTextField {...DISPLAY_NAME_FIELD_PROPS} control={form.control} name="displayName" />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        onSubmitEditing={submission.submit}
      />
      {discardSheet}
    </SubmitScreen>
  );
}
