import Mail from 'lucide-react-native/icons/mail';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { InviteOutput } from '../../api';
import { Badge, ListRow } from '../../components';
import { useTimeContext } from '../../hooks';
import { formatInviteDetails } from './teamLabels';

type InviteRowProps = { invite: InviteOutput; onSelect: (invite: InviteOutput) => void };

export const InviteRow = memo(function InviteRow({ invite, onSelect }: InviteRowProps) {
  const { t } = useTranslation('admin');
  const timeContext = useTimeContext();
  return (
    <ListRow
      icon={Mail}
      title={invite.email}
      subtitle={formatInviteDetails(invite, timeContext)}
      badge={invite.status === 'expired' && <Badge tone="warning" label={t('invites.expired')} />}
      onPress={() => onSelect(invite)}
    />
  );
});
