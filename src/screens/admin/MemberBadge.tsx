import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamMember } from '../../api';
import { Badge } from '../../components';

type MemberBadgeProps = { member: TeamMember };

export function MemberBadge({ member }: MemberBadgeProps) {
  const { t } = useTranslation(['admin', 'common']);
  const verifiedCount = member.verifiedSkills.length;

  if (!member.active) {
    return <Badge label={t('team.disabled')} />;
  }
  if (member.isAdmin) {
    return <Badge tone="info" label={t('common:roles.admin')} />;
  }
  if (member.section === 'skills_to_verify') {
    return <Badge tone="warning" label={t('team.review')} />;
  }
  return (
    verifiedCount > 0 && (
      <View accessible role="img" aria-label={t('team.verifiedCount', { count: verifiedCount })}>
        <Badge tone="success" icon={CircleCheck} label={String(verifiedCount)} />
      </View>
    )
  );
}
