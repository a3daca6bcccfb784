import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { toApiError, usePreviewInviteQuery } from '../../api';
import { EmptyState, Screen, ScreenHeader, ScrollContent, SkeletonList } from '../../components';
import { type ScreenProps, useAppNavigation } from '../../navigation';
import { ConnectionBanner, SubmitScreen } from '../common';
import { InviteCodeField } from './InviteCodeField';
import { InviteFailure } from './InviteFailure';
import { JoinForm } from './JoinForm';
import { useInviteCodeForm } from './useInviteCodeForm';

export function AcceptInviteScreen({ navigation, route }: ScreenProps<'AcceptInvite'>) {
  const inviteToken = route.params?.inviteToken;
  const setInviteToken = (token?: string): void => navigation.setParams({ inviteToken: token });

  return inviteToken ? (
    <InviteLookup
      key={inviteToken}
      inviteToken={inviteToken}
      onEnterCode={() => setInviteToken()}
    />
  ) : (
    <InviteCodePrompt onValid={setInviteToken} />
  );
}

type InviteCodePromptProps = { onValid: (inviteToken: string) => void };

function InviteCodePrompt({ onValid }: InviteCodePromptProps) {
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

type InviteLookupProps = { inviteToken: string; onEnterCode: () => void };

function InviteLookup({ inviteToken, onEnterCode }: InviteLookupProps) {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { data, error, isFetching, refetch } = usePreviewInviteQuery(
    { inviteLookupInput: { inviteToken } },
    { refetchOnMountOrArgChange: true },
  );

  if (data) {
    return <JoinForm inviteToken={inviteToken} invite={data} />;
  }
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('invite.title')} onBack={() => navigation.goBack()} />}
      banner={<ConnectionBanner />}
    >
      <ScrollContent>
        {error && !isFetching ? (
          <InviteFailure
            error={toApiError(error)}
            onRetry={() => void refetch()}
            onEnterCode={onEnterCode}
          />
        ) : (
          <SkeletonList count={2} hasAvatar />
        )}
      </ScrollContent>
    </Screen>
  );
}
