import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { hasErrorCode, useResetPasswordMutation } from '../../api';
import { Button, FormTextField, Notice, ThemedText } from '../../components';
import { useFormSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { startSession, useAppDispatch } from '../../store';
import { SubmitScreen } from '../common';
import {
  linkTokenSchema,
  NEW_PASSWORD_FIELD_PROPS,
  newPasswordSchema,
  VERBATIM_INPUT_PROPS,
} from './fields';
import { SignedInNotice } from './SignedInNotice';

const resetPasswordSchema = z.object({
  resetToken: linkTokenSchema,
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { resetToken = '', sentTo } = route.params ?? {};
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { resetToken, newPassword: '' },
  });
  // A link that opens while this screen is showing replaces the code and keeps the password.
  useEffect(() => form.resetField('resetToken', { defaultValue: resetToken }), [form, resetToken]);
  const [resetPassword] = useResetPasswordMutation();
  const submission = useFormSubmit(
    form,
    (resetPasswordInput) => resetPassword({ resetPasswordInput }).unwrap(),
    {
      successMessage: t('resetPassword.done'),
      onSuccess: (account) => dispatch(startSession(account)),
      onError: (error) => {
        const isTokenInvalid = hasErrorCode(error, 'reset_token_invalid');
        if (isTokenInvalid) {
          form.setError('resetToken', { message: error.message });
        }
        return isTokenInvalid;
      },
    },
  );

  return (
    <SubmitScreen
      title={t('resetPassword.title')}
      submitLabel={t('resetPassword.submit')}
      submission={submission}
      submitCount={form.formState.submitCount}
    >
      {sentTo !== undefined && (
        <Notice
          tone="success"
          icon={MailCheck}
          title={t('resetPassword.sentTitle')}
          message={t('resetPassword.sent', { email: sentTo })}
        />
      )}
      <SignedInNotice />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="resetToken"
        label={t('resetPassword.code')}
        placeholder={t('fields.codePlaceholder')}
        icon={KeyRound}
        returnKeyType="next"
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        onSubmitEditing={submission.submit}
      />
      <ThemedText variant="secondary" color="textMuted">
        {t('resetPassword.consequence')}
      </ThemedText>
      <Button
        label={t('resetPassword.requestAgain')}
        variant="text"
        size="compact"
        onPress={() => navigation.popTo('ForgotPassword')}
      />
    </SubmitScreen>
  );
}
