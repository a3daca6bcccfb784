import type { ScreenProps } from '../../navigation';
import { InviteCodePrompt } from './InviteCodePrompt';
import { InviteLookup } from './InviteLookup';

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
