import { zodResolver } from '@hookform/resolvers/zod';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { hasErrorCode, useSignInMutation } from '../../api';
import { Button, FormScreen, FormTextField, Logo, Notice, ThemedText } from '../../components';
import { useFormSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { selectSessionEndReason, startSession, useAppDispatch, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { ConnectionBanner } from '../common';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  currentPasswordSchema,
  EMAIL_FIELD_PROPS,
  emailSchema,
} from './fields';
import { ForgotPasswordButton } from './ForgotPasswordButton';

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const [endReason, setEndReason] = useState(useAppSelector(selectSessionEndReason));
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
      onError: (error) => {
        const isAccountDisabled = hasErrorCode(error, 'account_disabled');
        setEndReason(isAccountDisabled ? 'accountDisabled' : null);
        return isAccountDisabled;
      },
    },
  );

  return (
    <FormScreen
      background="surface"
      banner={<ConnectionBanner />}
      submitCount={form.formState.submitCount}
    >
      <View style={styles.brand}>
        <Logo />
        <ThemedText role="heading" variant="display" style={styles.appName}>
          {t('common:appName')}
        </ThemedText>
        <ThemedText color="textMuted">{t('signIn.tagline')}</ThemedText>
      </View>
      {endReason && (
        <Notice
          tone="warning"
          title={t(`sessionEnded.${endReason}.title`)}
          message={t(`sessionEnded.${endReason}.message`)}
        />
      )}
      <FormTextField {...EMAIL_FIELD_PROPS} control={form.control} name="email" />
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        placeholder={t('fields.passwordPlaceholder')}
        onSubmitEditing={submit}
      />
      <ForgotPasswordButton getEmail={() => form.getValues('email')} />
      <Button
        label={t('signIn.submit')}
        isLoading={isSubmitting}
        disabled={isDisabled}
        onPress={submit}
      />
      <View style={styles.alternatives}>
        <Button
          label={t('signIn.haveInvite')}
          variant="secondary"
          icon={MailOpen}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        <View style={styles.signUpRow}>
          <ThemedText color="textMuted">{t('signIn.newAgency')}</ThemedText>
          <Button
            label={t('signIn.createOrganisation')}
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('SignUp')}
          />
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.xs, marginTop: spacing.xxl, marginBottom: spacing.md },
  appName: { marginTop: spacing.lg },
  alternatives: { gap: spacing.xs, marginTop: 'auto', paddingTop: spacing.lg },
  signUpRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
