import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRequestPasswordResetMutation } from '../../api';
import { Button, FormTextField, ThemedText } from '../../components';
import { useFormSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { SubmitScreen } from '../common';
import { EMAIL_FIELD_PROPS, emailSchema } from './fields';

const forgotPasswordSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const submission = useFormSubmit(
    form,
    async (forgotPasswordInput) => {
      await requestPasswordReset({ forgotPasswordInput }).unwrap();
      return forgotPasswordInput.email;
    },
    { onSuccess: (sentTo) => navigation.navigate('ResetPassword', { sentTo }) },
  );

  return (
    <SubmitScreen
      title={t('forgotPassword.title')}
      submitLabel={t('forgotPassword.submit')}
      submission={submission}
      submitCount={form.formState.submitCount}
    >
      <ThemedText color="textMuted">{t('forgotPassword.message')}</ThemedText>
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('forgotPassword.haveCode')}
        variant="text"
        size="compact"
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </SubmitScreen>
  );
}
