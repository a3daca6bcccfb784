import BadgePlus from 'lucide-react-native/icons/badge-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radar from 'lucide-react-native/icons/radar';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../../api';
import { ListGroup, ListRow, Section } from '../../../components';
import { useCachedQuery } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { formatDistance } from '../../../utils';

type HintRow = ComponentProps<typeof ListRow>;

function useHintRows(): HintRow[] {
  const { t } = useTranslation('provider', { keyPrefix: 'hints' });
  const navigation = useAppNavigation();
  const { data: hints } = useCachedQuery(api.endpoints.getMatchHints, undefined, {
    isPersisted: false,
  });
  if (hints === undefined) {
    return [];
  }

  const { widerRadius, missingSkills, outsideAvailabilityCount, timeOffCount, overlapCount } =
    hints;
  const rows: (HintRow | false)[] = [
    widerRadius !== null && {
      icon: Radar,
      title: t('radius', {
        count: widerRadius.requestCount,
        distance: formatDistance(widerRadius.radiusKm),
      }),
      subtitle: t('radiusFix'),
      onPress: () =>
        navigation.navigate('ProviderProfile', {
          initialSection: 'serviceArea',
          suggestedRadiusKm: widerRadius.radiusKm,
        }),
    },
    ...missingSkills.map(({ skill, requestCount: count, isInProfile }) => ({
      icon: isInProfile ? Hourglass : BadgePlus,
      title: t(isInProfile ? 'unverifiedSkill' : 'missingSkill', { count, skill }),
      subtitle: t(isInProfile ? 'unverifiedSkillFix' : 'missingSkillFix'),
      onPress: () => navigation.navigate('ProviderProfile'),
    })),
    outsideAvailabilityCount > 0 && {
      icon: Clock,
      title: t('availability', { count: outsideAvailabilityCount }),
      subtitle: t('availabilityFix'),
      onPress: () => navigation.navigate('ProviderProfile', { initialSection: 'availability' }),
    },
    timeOffCount > 0 && {
      icon: CalendarOff,
      title: t('timeOff', { count: timeOffCount }),
      subtitle: t('timeOffFix'),
      onPress: () => navigation.navigate('TimeOff'),
    },
    overlapCount > 0 && {
      icon: CalendarCheck,
      title: t('overlap', { count: overlapCount }),
      subtitle: t('overlapFix'),
      onPress: () => navigation.popTo('Home', { list: 'visits' }),
    },
  ];
  return rows.filter((row) => row !== false);
}

/** Counts the requests that one criterion hides, and links each count to its remedy. */
export function MatchHintList() {
  const { t } = useTranslation('provider');
  const rows = useHintRows();
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('hints.title')}>
      <ListGroup>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
    </Section>
  );
}
