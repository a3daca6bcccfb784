import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Role, useSignUpMutation } from '../../api';
import { Divider, FormTextField, Notice } from '../../components';
import { useDiscardGuard, useFormSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation';
import { useServices } from '../../services';
import { startSession, useAppDispatch } from '../../store';
import { SubmitScreen } from '../common';
import { DISPLAY_NAME_FIELD_PROPS, EMAIL_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './fields';
import { InviteCodeField } from './InviteCodeField';
import { RegionFields } from './RegionFields';
import { RoleField } from './RoleField';
import { signUpSchema } from './signUpSchema';
import { useInviteCodeForm } from './useInviteCodeForm';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { deviceLocale } = useServices();
  const [role, setRole] = useState<Role>('case_manager');
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {
      displayName: '',
      email: '',
      password: '',
      organisationName: '',
      timezone: deviceLocale.getTimezone(),
      phoneRegion: deviceLocale.getRegion(),
    },
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  const [signUp] = useSignUpMutation();
  const submission = useFormSubmit(form, (signUpInput) => signUp({ signUpInput }).unwrap(), {
    onSuccess: (account) => dispatch(startSession(account)),
  });
  const codeForm = useInviteCodeForm((inviteToken) =>
    navigation.navigate('AcceptInvite', { inviteToken }),
  );
  const isProvider = role === 'provider';

  return (
    <SubmitScreen
      title={t('signUp.title')}
      submitLabel={t(isProvider ? 'invite.continue' : 'signUp.submit')}
      submission={isProvider ? codeForm : submission}
      submitCount={form.formState.submitCount}
    >
      <RoleField value={role} onChange={setRole} />
      {isProvider ? (
        <>
          <Notice tone="info" message={t('signUp.providerNeedsInvite')} />
          <InviteCodeField codeForm={codeForm} />
        </>
      ) : (
        <>
          <FormTextField {...DISPLAY_NAME_FIELD_PROPS} control={form.control} name="displayName" />
          <FormTextField {...EMAIL_FIELD_PROPS} control={form.control} name="email" />
          <FormTextField
            {...NEW_PASSWORD_FIELD_PROPS}
            control={form.control}
            name="password"
            returnKeyType="next"
          />
          <Divider />
          <FormTextField
            control={form.control}
            name="organisationName"
            label={t('signUp.organisationName')}
            hint={t('signUp.organisationHint')}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <RegionFields control={form.control} />
        </>
      )}
      {discardSheet}
    </SubmitScreen>
  );
}
