import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignInMutation } from '../../api';
import { Button, FormScreen, FormTextField, Logo, Notice, ThemedText } from '../../components';
import { useFormSubmit } from '../../hooks';
import { i18next } from '../../localization';
import { selectSessionEndReason, startSession, useAppDispatch, useAppSelector } from '../../store';
import { ConnectionBanner } from '../common';

const signInSchema = z.object({
  email: z.string().trim().min(1, i18next.t('auth:errors.emailRequired')),
  password: z.string().min(1, i18next.t('auth:errors.passwordRequired')),
});

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const endReason = useAppSelector(selectSessionEndReason);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const [signIn] = useSignInMutation();
  const { submit, isSubmitting, isDisabled } = useFormSubmit(
    form,
    (signInInput) => signIn({ signInInput }).unwrap(),
    {
      onSuccess: (account) => dispatch(startSession(account)),
    },
  );

  return (
    <FormScreen
      background="surface"
      banner={<ConnectionBanner />}
      submitCount={form.formState.submitCount}
    >
      <Logo />
      <ThemedText role="heading" variant="title">
        {t('signIn.title')}
      </ThemedText>
      {endReason && <Notice tone="warning" message={t(`sessionEnded.${endReason}`)} />}
      <FormTextField
        control={form.control}
        name="email"
        label={t('fields.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('fields.password')}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t('signIn.submit')}
        isLoading={isSubmitting}
        disabled={isDisabled}
        onPress={submit}
      />
    </FormScreen>
  );
}
