import type { InviteOutput } from '../../api';
import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';
import type { TeamEntry } from './teamQueries';

type TeamRowProps = { entry: TeamEntry; onSelectInvite: (invite: InviteOutput) => void };

export function TeamRow({ entry, onSelectInvite }: TeamRowProps) {
  return 'section' in entry ? (
    <MemberRow member={entry} />
  ) : (
    <InviteRow invite={entry} onSelect={onSelectInvite} />
  );
}
