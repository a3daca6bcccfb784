import { useTranslation } from 'react-i18next';

import { toApiError, usePreviewInviteQuery } from '../../api';
import { Screen, ScreenHeader, ScrollContent, SkeletonList } from '../../components';
import { useAppNavigation } from '../../navigation';
import { ConnectionBanner } from '../common';
import { InviteFailure } from './InviteFailure';
import { JoinForm } from './JoinForm';

type InviteLookupProps = { inviteToken: string; onEnterCode: () => void };

export function InviteLookup({ inviteToken, onEnterCode }: InviteLookupProps) {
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
