import { HttpStatusCode } from 'axios';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { type ApiError, hasErrorCode } from '../../api';
import { Button, EmptyState, ErrorState } from '../../components';
import { useAppNavigation } from '../../navigation';
import { selectAccount, useAppSelector } from '../../store';

const UNUSABLE_INVITE_STATUSES: number[] = [
  HttpStatusCode.NotFound,
  HttpStatusCode.Conflict,
  HttpStatusCode.UnprocessableContent,
];

type InviteFailureProps = {
  error: ApiError;
  onRetry: () => void;
  onEnterCode: () => void;
};

export function InviteFailure({ error, onRetry, onEnterCode }: InviteFailureProps) {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const isSignedOut = useAppSelector(selectAccount) === null;
  const isUsed = hasErrorCode(error, 'invite_used');

  if (error.kind !== 'refused' || !UNUSABLE_INVITE_STATUSES.includes(error.status)) {
    return <ErrorState message={error.message} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={MailX}
      title={t('invite.unusable')}
      message={error.fieldErrors?.inviteToken ?? error.message}
    >
      {isUsed && isSignedOut && (
        <Button label={t('invite.goToSignIn')} onPress={() => navigation.popTo('SignIn')} />
      )}
      <Button label={t('invite.enterAnotherCode')} variant="secondary" onPress={onEnterCode} />
    </EmptyState>
  );
}
