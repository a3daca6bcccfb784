import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { TeamMemberDetail } from '../../api';
import { Card, DetailRow, Section } from '../../components';
import { WEEKDAYS } from '../common';
import { formatRange, getDayRanges } from '../provider/profile/availability';

type MemberCoverageProps = { member: TeamMemberDetail };

export function MemberCoverage({ member }: MemberCoverageProps) {
  const { t } = useTranslation(['admin', 'common']);
  const weekdaysByHours = new Map<string, string[]>();
  for (const weekday of WEEKDAYS) {
    const hours = getDayRanges(member.availability, weekday).map(formatRange).join(', ');
    if (hours !== '') {
      const weekdayNames = weekdaysByHours.get(hours) ?? [];
      weekdaysByHours.set(hours, [...weekdayNames, t(`common:weekdaysShort.${weekday}`)]);
    }
  }

  return (
    <Section title={t('member.coverage')}>
      <Card>
        <DetailRow
          icon={MapPin}
          text={t('member.radius', { radiusKm: member.radiusKm })}
          caption={member.baseAddress ?? undefined}
        />
        {[...weekdaysByHours].map(([hours, weekdayNames]) => (
          <DetailRow key={hours} icon={Clock} text={weekdayNames.join(', ')} caption={hours} />
        ))}
        {weekdaysByHours.size === 0 && <DetailRow icon={Clock} text={t('member.noHours')} />}
      </Card>
    </Section>
  );
}
