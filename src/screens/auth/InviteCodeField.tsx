import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components';
import { VERBATIM_INPUT_PROPS } from './fields';
import type { InviteCodeForm } from './useInviteCodeForm';

type InviteCodeFieldProps = { codeForm: InviteCodeForm };

export function InviteCodeField({ codeForm }: InviteCodeFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      {...VERBATIM_INPUT_PROPS}
      control={codeForm.form.control}
      name="inviteToken"
      label={t('invite.code')}
      hint={t('invite.codeHint')}
      placeholder={t('fields.codePlaceholder')}
      icon={KeyRound}
      returnKeyType="go"
      onSubmitEditing={codeForm.submit}
    />
  );
}
