import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePasswordMutation } from '../../api';
import { FormTextField, ThemedText } from '../../components';
import { useFormSubmit, useSession } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  currentPasswordSchema,
  NEW_PASSWORD_FIELD_PROPS,
  newPasswordSchema,
} from '../auth/fields';
import { ForgotPasswordButton } from '../auth/ForgotPasswordButton';
import { SubmitScreen } from '../common';

const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['account', 'auth']);
  const { user } = useSession();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const [changePassword] = useChangePasswordMutation();
  const submission = useFormSubmit(
    form,
    (changePasswordInput) => changePassword({ changePasswordInput }).unwrap(),
    { successMessage: t('changePassword.done'), onSuccess: () => navigation.goBack() },
  );

  return (
    <SubmitScreen
      title={t('changePassword.title')}
      submitLabel={t('changePassword.submit')}
      submission={submission}
      submitCount={form.formState.submitCount}
    >
      <ThemedText color="textMuted">{t('changePassword.message')}</ThemedText>
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="currentPassword"
        label={t('changePassword.current')}
        returnKeyType="next"
      />
      <ForgotPasswordButton getEmail={() => user.email ?? ''} />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('auth:fields.newPassword')}
        onSubmitEditing={submission.submit}
      />
    </SubmitScreen>
  );
}
