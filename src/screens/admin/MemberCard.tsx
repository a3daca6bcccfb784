import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { TeamMemberDetail } from '../../api';
import {
  Avatar,
  Card,
  DetailRow,
  Divider,
  IconButton,
  openLink,
  SummaryRow,
} from '../../components';
import { useSession, useTimeContext } from '../../hooks';
import { buildPhoneUrl, formatDate, formatPhone } from '../../utils';
import { MemberBadge } from './MemberBadge';
import { formatMemberRole } from './teamLabels';

type MemberCardProps = { member: TeamMemberDetail };

export function MemberCard({ member }: MemberCardProps) {
  const { t } = useTranslation('admin');
  const { organisation } = useSession();
  const timeContext = useTimeContext();
  const { displayName, phone } = member;

  return (
    <Card>
      <SummaryRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={formatMemberRole(member)}
        badge={(!member.active || member.isAdmin) && <MemberBadge member={member} />}
        trailing={
          phone !== null && (
            <IconButton
              variant="success"
              icon={Phone}
              label={t('member.call', { name: displayName })}
              onPress={() => openLink(buildPhoneUrl(phone))}
            />
          )
        }
      />
      <Divider />
      <DetailRow icon={Mail} text={member.email} />
      {phone !== null && (
        <DetailRow icon={Phone} text={formatPhone(phone, organisation.phoneRegion)} />
      )}
      <DetailRow
        icon={CalendarDays}
        text={t('member.joined', { date: formatDate(member.createdAt, timeContext) })}
      />
    </Card>
  );
}
