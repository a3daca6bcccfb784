import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkInviteResult, BulkInviteStatus } from '../../api';
import { Badge, ListRow } from '../../components';
import type { Tone } from '../../theme';
import type { InviteReference } from './useInviteActions';

const STATUS_TONES: Record<BulkInviteStatus | 'revoked', Tone> = {
  invited: 'success',
  already_invited: 'info',
  already_member: 'neutral',
  deactivated_member: 'warning',
  invalid: 'danger',
  revoked: 'neutral',
};

type InviteResultRowProps = {
  result: BulkInviteResult;
  isRevoked: boolean;
  onSelect: (invite: InviteReference) => void;
};

export const InviteResultRow = memo(function InviteResultRow({
  result: { email, status, inviteId },
  isRevoked,
  onSelect,
}: InviteResultRowProps) {
  const { t } = useTranslation('admin');
  const currentStatus = isRevoked ? 'revoked' : status;
  return (
    <ListRow
      title={email}
      subtitle={status === 'deactivated_member' ? t('invitePeople.reactivateHelp') : undefined}
      badge={
        <Badge
          tone={STATUS_TONES[currentStatus]}
          label={t(`invitePeople.statuses.${currentStatus}`)}
        />
      }
      onPress={inviteId && !isRevoked ? () => onSelect({ id: inviteId, email }) : undefined}
    />
  );
});
