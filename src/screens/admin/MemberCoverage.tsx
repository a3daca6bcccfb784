import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { TeamMemberDetail } from '../../api';
import { Card, DetailRow, Section } from '../../components';
import { formatMinuteRange } from '../../utils';

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

type MemberCoverageProps = { member: TeamMemberDetail };

export function MemberCoverage({ member }: MemberCoverageProps) {
  const { t } = useTranslation(['admin', 'common']);
  const weekdaysByHours = new Map<string, string[]>();
  for (const weekday of WEEKDAYS_FROM_MONDAY) {
    const hours = member.availability
      .filter((slot) => slot.weekday === weekday)
      .map((slot) => formatMinuteRange(slot.startMinute, slot.endMinute))
      .join(', ');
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
