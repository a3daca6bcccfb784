import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';
import { SubmitScreen } from '../common';
import { InviteCodeField } from './InviteCodeField';
import { useInviteCodeForm } from './useInviteCodeForm';

type InviteCodePromptProps = { onValid: (inviteToken: string) => void };

export function InviteCodePrompt({ onValid }: InviteCodePromptProps) {
  const { t } = useTranslation('auth');
  const codeForm = useInviteCodeForm(onValid);
  return (
    <SubmitScreen
      title={t('invite.title')}
      submitLabel={t('invite.continue')}
      submission={codeForm}
      submitCount={codeForm.form.formState.submitCount}
    >
      <EmptyState icon={MailOpen} title={t('invite.promptTitle')} message={t('invite.prompt')} />
      <InviteCodeField codeForm={codeForm} />
    </SubmitScreen>
  );
}
