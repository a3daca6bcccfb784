import { zodResolver } from '@hookform/resolvers/zod';
import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type DeactivationPreview, getFieldError, useCloseAccountMutation } from '../../api';
import { Card, DetailRow, FormTextField } from '../../components';
import { useSession, useSubmit } from '../../hooks';
import { signOut, useAppDispatch } from '../../store';
import { DeactivationSheet } from '../admin/DeactivationSheet';
import { CURRENT_PASSWORD_FIELD_PROPS, currentPasswordSchema } from '../auth/fields';
import { SubmitScreen } from '../common';

const passwordFormSchema = z.object({ password: currentPasswordSchema });

type CloseAccountFormProps = { preview: DeactivationPreview };

export function CloseAccountForm({ preview }: CloseAccountFormProps) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { user, organisation } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const [closeAccount] = useCloseAccountMutation();
  const closure = useSubmit(
    (successorId: string | null) =>
      closeAccount({ closeAccountInput: { ...form.getValues(), successorId } }).unwrap(),
    {
      successMessage: t('closeAccount.done'),
      onSuccess: () => dispatch(signOut()),
      onError: (error) => {
        const message = getFieldError(error, 'password');
        if (message !== undefined) {
          setIsConfirming(false);
          form.setError('password', { message });
        }
        return message !== undefined;
      },
    },
  );
  const openConfirmation = (): void => void form.handleSubmit(() => setIsConfirming(true))();

  return (
    <SubmitScreen
      title={t('closeAccount.title')}
      submitLabel={t('closeAccount.continue')}
      submission={{ ...closure, submit: openConfirmation }}
      submitCount={form.formState.submitCount}
    >
      <Card>
        <DetailRow icon={LogOut} text={t('closeAccount.access', { name: organisation.name })} />
        <DetailRow icon={Archive} text={t('closeAccount.history')} />
        <DetailRow icon={Mail} text={t('closeAccount.email', { email: user.email })} />
      </Card>
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        hint={t('closeAccount.passwordHint')}
        onSubmitEditing={openConfirmation}
      />
      {isConfirming && (
        <DeactivationSheet
          member={user}
          preview={preview}
          title={t('closeAccount.confirmTitle')}
          message={t('closeAccount.confirmMessage')}
          confirmLabel={t('closeAccount.confirm')}
          submission={closure}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SubmitScreen>
  );
}
