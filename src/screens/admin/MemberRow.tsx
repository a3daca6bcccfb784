import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '../../api';
import { ListRow } from '../../components';
import { useSession } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { joinDetails } from '../../utils';
import { MemberBadge } from './MemberBadge';
import { formatMemberRole, getUnverifiedSkills } from './teamLabels';

type MemberRowProps = { member: TeamMember };

export const MemberRow = memo(function MemberRow({ member }: MemberRowProps) {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const { user } = useSession();

  function getSubtitle(): string {
    if (member.role === 'case_manager') {
      return member.id === user.id ? t('team.you') : member.email;
    }
    if (member.radiusKm === null) {
      return t('team.noProfile');
    }
    const detail =
      member.section === 'skills_to_verify'
        ? getUnverifiedSkills(member).join(', ')
        : t('common:distance.kilometres', { value: member.radiusKm });
    return joinDetails(formatMemberRole(member), detail);
  }

  return (
    <ListRow
      avatarName={member.displayName}
      title={member.displayName}
      subtitle={getSubtitle()}
      badge={<MemberBadge member={member} />}
      onPress={() => navigation.navigate('TeamMember', { userId: member.id })}
    />
  );
});
